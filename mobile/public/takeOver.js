// Part of the service worker. Taking over deletes the last release's files, so it waits while another
// tab may still need them.
self.addEventListener('message', (event) => {
  if (event.data === 'take-over') event.waitUntil(takeOverIfAlone());
});

async function takeOverIfAlone() {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const appTabs = tabs.filter((tab) => new URL(tab.url).pathname.split('/')[1] === 'app');
  if (appTabs.length === 1) await self.skipWaiting();
}
