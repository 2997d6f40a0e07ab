import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 20_000;

/** The time, kept fresh enough that midnight makes every machine due again without a tap. */
export function useNow() {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const tick = () => setTicks((ticks) => ticks + 1);
    const timer = setInterval(tick, TICK_MS);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);
  return Date.now();
}
