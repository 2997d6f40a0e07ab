import { useCallback, useEffect, useRef, useState } from 'react';
import { space } from '../styles/theme.js';

/** Scrolls a Screen to a card. Give `scrollRef` to the Screen, and call `onPlaced(id, view)` as each card's ref. */
export function useScrollToItem() {
  const scrollRef = useRef(null);
  const cards = useRef(new Map());
  const onPlaced = useCallback((id, view) => void cards.current.set(id, view), []);
  const [target, setTarget] = useState(null);

  // Measured a frame after it is drawn, once the reminders above it have taken their room.
  useEffect(() => {
    if (!target) return;
    requestAnimationFrame(() =>
      cards.current
        .get(target.id)
        ?.measureLayout(scrollRef.current.getInnerViewRef(), (x, y) =>
          scrollRef.current.scrollTo({ y: y - space.md }),
        ),
    );
  }, [target]);

  return { scrollRef, onPlaced, scrollTo: ({ id }) => setTarget({ id }) };
}
