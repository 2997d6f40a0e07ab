const channel = new BroadcastChannel('eqi-store');

/** Keeps the tabs of one browser in step, since they share one localStorage. */
export const tabs = {
  // Plain-http origins have no Web Locks. Two tabs may then send a record twice, and the server keeps one.
  withLock: (name, work) => (navigator.locks ? navigator.locks.request(name, work) : work()),

  announce: (key) => channel.postMessage(key),

  onAnnounce(listener) {
    const hear = (event) => listener(event.data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
