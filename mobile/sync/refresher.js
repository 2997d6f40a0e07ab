const REFRESH_EVERY_MS = 60_000;
const STALE_DOWNLOAD_MS = 5000;

/** Runs one download at a time: on request, and once a minute while the app is in front. */
export function createRefresher({ clock, download }) {
  let running;
  let next;
  let timer;
  let awake = true;
  let closed = false;

  function start() {
    if (closed) return Promise.resolve(false);
    clock.clearTimeout(timer);
    const controller = new AbortController();
    const done = download(controller.signal).then(({ reached, retryAfterMs }) => {
      running = undefined;
      if (awake) timer = clock.setTimeout(refresh, Math.max(REFRESH_EVERY_MS, retryAfterMs ?? 0));
      return reached;
    });
    running = { controller, done, startedAt: clock.now() };
    return done;
  }

  // A download that is under way may predate what the caller is looking for, so one more follows it.
  function refresh() {
    if (!running) return start();
    next ??= running.done.then(() => {
      next = undefined;
      return running?.done ?? start();
    });
    return next;
  }

  function rest() {
    awake = false;
    clock.clearTimeout(timer);
  }

  return {
    refresh,
    rest,

    /** For a new site: the download under way is of no use. */
    restart() {
      running?.controller.abort();
      return refresh();
    },

    /** A download that has hung since the old link would hold up the new one until its timeout. */
    wake() {
      awake = true;
      if (running && Math.abs(clock.now() - running.startedAt) > STALE_DOWNLOAD_MS)
        running.controller.abort();
      return refresh();
    },

    close() {
      closed = true;
      rest();
      running?.controller.abort();
    },
  };
}
