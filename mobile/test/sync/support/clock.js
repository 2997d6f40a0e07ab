import { setImmediate as nextTurn } from 'node:timers/promises';

/** Numbers from 0 to 1 that depend only on the seed. */
export function seededRandom(seed) {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

/** Time that moves only when told to, and stands still while real work that it tracks is under way. */
export function createClock(start, random = seededRandom(1)) {
  let now = new Date(start).getTime();
  const timers = new Set();
  const work = new Set();

  async function settle() {
    do {
      await Promise.allSettled(work);
      await nextTurn();
    } while (work.size > 0);
  }

  /** Runs timers for `ms`, or until `isDone`, and says whether it was done. */
  async function advance(ms, isDone = () => false) {
    const end = now + ms;
    for (await settle(); !isDone(); await settle()) {
      let next;
      for (const timer of timers) if (timer.at <= end && !(next?.at <= timer.at)) next = timer;
      now = next?.at ?? end;
      if (!next) return false;
      timers.delete(next);
      next.task();
    }
    return true;
  }

  const clock = {
    now: () => Math.floor(now),
    random,
    settle,
    advance,
    setTimeout(task, ms) {
      const timer = { at: now + ms, task };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    sleep: (ms) => new Promise((resolve) => clock.setTimeout(resolve, ms)),
    track(promise) {
      const tracked = promise.finally(() => work.delete(tracked));
      work.add(tracked);
      return tracked;
    },
  };
  return clock;
}
