// Keeps the tabs of one browser in step. They share one localStorage, but a write reaches another tab a
// little later than a Web Lock or a BroadcastChannel message does, so neither is enough by itself.

const TURN = 'eqi-turn';
const CATCH_UP_MS = 1000;
const CHECK_EVERY_MS = 2;

const storedTurn = () => Number(localStorage.getItem(TURN));
let unmarkTurn;

/** Writes arrive in order, so a tab that sees the last turn's number sees all that was written in it. */
async function catchUp() {
  const { held } = await navigator.locks.query();
  const lastTurn = Math.max(...held.map(({ name }) => Number(name.split(`${TURN}:`)[1] ?? 0)));
  const deadline = performance.now() + CATCH_UP_MS;
  while (storedTurn() < lastTurn && performance.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, CHECK_EVERY_MS));
  }
  return Math.max(lastTurn, storedTurn());
}

/** Puts a turn's number in storage, and in the name of a lock, which every tab sees at once. */
async function markTurn(turn) {
  // Always the same length, so that it still fits when storage is full.
  localStorage.setItem(TURN, String(turn).padStart(12, '0'));
  const unmarkLast = unmarkTurn;
  unmarkTurn = await new Promise((onHeld, reject) =>
    navigator.locks.request(`${TURN}:${turn}`, { mode: 'shared' }, () => new Promise(onHeld)).catch(reject),
  );
  unmarkLast?.();
}

const withLocks = {
  withLock: (name, work) => navigator.locks.request(name, work),

  withStorage: (work) =>
    navigator.locks.request('eqi-storage', async () => {
      const lastTurn = await catchUp();
      // Failing to mark a turn must not undo its work.
      return Promise.resolve()
        .then(work)
        .finally(() => markTurn(lastTurn + 1).catch(() => {}));
    }),
};

// Plain-http origins have no Web Locks. Two tabs may then send a record twice, and the server keeps one.
const withoutLocks = { withLock: (name, work) => work(), withStorage: (work) => work() };

export const tabs = {
  ...(navigator.locks ? withLocks : withoutLocks),

  /** Tells of each key that another tab has changed, once this tab can read the change. */
  onChange(listener) {
    const hear = ({ key }) => key && listener(key);
    window.addEventListener('storage', hear);
    return () => window.removeEventListener('storage', hear);
  },
};
