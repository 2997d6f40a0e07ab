const FIRST_WAIT_MS = 1000;

/** A wait that doubles with each failure. `held` marks one that the server asked for, which nothing cuts short. */
export function createBackoff({ clock, longestMs, onOver }) {
  let timer;
  const backoff = {
    failures: 0,
    waiting: false,
    held: false,
    reason: null,

    fail({ reason, retryAfterMs }) {
      backoff.reason = reason;
      if (backoff.waiting && !retryAfterMs) return;
      const fullMs = Math.min(longestMs, FIRST_WAIT_MS * 2 ** backoff.failures);
      // Jitter keeps a site's phones from all returning in the same instant.
      const waitMs = (retryAfterMs ?? 0) + (fullMs * (1 + clock.random())) / 2;
      backoff.stop();
      Object.assign(backoff, { failures: backoff.failures + 1, waiting: true, held: Boolean(retryAfterMs) });
      timer = clock.setTimeout(() => {
        backoff.stop();
        onOver();
      }, waitMs);
    },

    reset() {
      if (backoff.held) return;
      backoff.stop();
      Object.assign(backoff, { failures: 0, reason: null });
    },

    stop() {
      if (backoff.waiting) clock.clearTimeout(timer);
      Object.assign(backoff, { waiting: false, held: false });
    },
  };
  return backoff;
}
