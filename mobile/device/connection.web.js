export function watchConnection(server, listener) {
  addEventListener('online', listener);
  return () => removeEventListener('online', listener);
}
