/**
 * Registers the service worker that lets the browser build start without signal.
 * A new release downloads in the background and takes over at the next start, never during an inspection.
 */
async function keepAppOnDevice(workers) {
  const installed = await workers.getRegistration();
  if (installed?.waiting) {
    workers.addEventListener('controllerchange', () => location.reload());
    installed.waiting.postMessage('take-over');
  }
  // No closing slash, so that the address as people type it is covered too.
  await workers.register('/app/sw.js', { scope: '/app' });
}

// Browsers offer service workers only on HTTPS and localhost.
if (process.env.NODE_ENV === 'production' && navigator.serviceWorker) {
  keepAppOnDevice(navigator.serviceWorker).catch((error) =>
    console.warn('The app could not be stored for use without signal.', error),
  );
}
