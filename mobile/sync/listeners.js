const GATHER_MS = 200;

/** The worker's own actions are told at once. Progress is gathered, so a long flush redraws a few times a second. */
export function createListeners(clock) {
  const listeners = new Set();
  let timer = null;
  let batches = 0;

  function stopGathering() {
    if (timer !== null) clock.clearTimeout(timer);
    timer = null;
  }

  function tell() {
    stopGathering();
    for (const listener of [...listeners]) listener();
  }

  function tellSoon() {
    if (listeners.size > 0) timer ??= clock.setTimeout(tell, GATHER_MS);
  }

  return {
    tell: () => (batches > 0 ? tellSoon() : tell()),
    tellSoon,

    /** While `work` does many actions in a row, they count as progress. Its end is told at once. */
    async batch(work) {
      batches += 1;
      try {
        return await work();
      } finally {
        batches -= 1;
        tell();
      }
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
