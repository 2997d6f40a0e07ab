const GATHER_MS = 200;

/** The worker's own actions are told at once. Progress is gathered, so a long flush redraws a few times a second. */
export function createListeners(clock) {
  const listeners = new Set();
  let timer = null;

  function stopGathering() {
    if (timer !== null) clock.clearTimeout(timer);
    timer = null;
  }

  function tell() {
    stopGathering();
    for (const listener of [...listeners]) listener();
  }

  return {
    tell,

    tellSoon() {
      if (listeners.size > 0) timer ??= clock.setTimeout(tell, GATHER_MS);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    close() {
      stopGathering();
      listeners.clear();
    },
  };
}
