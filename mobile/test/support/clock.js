const TIMERS = ['Timeout', 'Interval', 'Immediate'].flatMap((name) => [`set${name}`, `clear${name}`]);
const OTHERS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

afterEach(() => jest.useRealTimers());

/** Sets the phone's date and time. Its timers run as ever. */
export const setPhoneClock = (time) =>
  jest.useFakeTimers({ now: new Date(time), doNotFake: [...TIMERS, ...OTHERS] });
