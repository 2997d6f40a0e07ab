// The service worker lets the browser build start without signal. A new release downloads in the
// background, and the browser lets it take over once every tab of the app has closed.
// Browsers offer service workers only on HTTPS and localhost.
if (process.env.NODE_ENV === 'production' && navigator.serviceWorker) {
  // No closing slash, so that the address as people type it is covered too.
  navigator.serviceWorker
    .register('/app/sw.js', { scope: '/app' })
    .catch((error) => console.warn('The app could not be stored for use without signal.', error));
}
