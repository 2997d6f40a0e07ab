import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { labelPayload } from '@eqi/core/labels';
import { fromRoot } from '../scripts/lib/run.js';
import { startStandIn } from '../server/test/support/standIn.js';
import { createWorld } from '../server/test/support/world.js';
import { webApps } from '../server/webApps.js';
import { startBrowser, waitUntilStored } from './support/browser.js';
import { answerAllOk, itemCard, shown, tap } from './support/checklist.js';
import { UNTRUSTED_HOST } from './support/chromium.js';
import { startServer } from './support/product.js';

test("with the server gone, the app starts, and reads its first ever code from Chromium's own camera feed", async (t) => {
  const standIn = await startServer(t);
  const world = await createWorld(standIn);
  const crane = await world.addMachine({ mgmt_no: 'MC-003' });
  const { openPhone } = await startBrowser(t, standIn.url, { filmedLabel: labelPayload(crane.qr_code) });
  const { page, context, goOffline } = await openPhone({ as: world.inspector });
  await shown(page, '0 of 1').waitFor();

  await goOffline();
  standIn.app.server.close().closeAllConnections();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto('/app');
  await tap(page, 'Scan QR');
  await itemCard(page, 1).waitFor();

  const fonts = await page.evaluate(() => [...document.fonts].map((font) => font.status));
  assert.ok(fonts.includes('loaded') && !fonts.includes('error'), `fonts: ${fonts}`);
});

test('a new release waits while the old one is open in another tab, and takes over at the next start', async (t) => {
  const phoneRoot = await mkdtemp(path.join(tmpdir(), 'eqi-release-'));
  t.after(() => rm(phoneRoot, { recursive: true }));
  await cp(fromRoot('mobile/dist'), phoneRoot, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  const standIn = await startStandIn({ extend: (app) => app.register(webApps, { phoneRoot }) });
  t.after(() => standIn.close());
  const { page, context } = await (await startBrowser(t, standIn.url)).openPhone();
  await waitUntilStored(page);

  async function edit(name, from, to) {
    const file = path.join(phoneRoot, name);
    await writeFile(file, (await readFile(file, 'utf8')).replace(from, to));
  }
  await edit('index.html', '<body>', '<body data-release="new">');
  await edit('sw.js', 'url:"index.html",revision:"', '$&new');
  const isWaiting = () =>
    page.evaluate(async () => Boolean((await navigator.serviceWorker.getRegistration('/app/')).waiting));

  await page.reload();
  for (let tries = 0; tries < 300 && !(await isWaiting()); tries++) await sleep(100);
  const secondTab = await context.newPage();
  await secondTab.goto('/app/');
  await secondTab.getByLabel('Email', { exact: true }).waitFor();
  assert.equal(await isWaiting(), true);
  assert.equal(await secondTab.locator('[data-release]').count(), 0);

  await secondTab.close();
  await page.goto('/');
  for (let tries = 0; tries < 300 && (await isWaiting()); tries++) await sleep(100);
  await page.goto('/app/');
  await page.locator('[data-release=new]').getByLabel('Email', { exact: true }).waitFor();
});

test('the app can be added to a home screen', async (t) => {
  const { page, context } = await (await startBrowser(t, (await startServer(t)).url)).openPhone();
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  const { icons, display } = JSON.parse(data);
  assert.equal(display, 'standalone');
  for (const { src } of icons) assert.equal((await page.request.get(`/app/${src}`)).status(), 200);
});

test('on plain http, Scan says that the camera needs https, and picking by hand works', async (t) => {
  const standIn = await startServer(t);
  const world = await createWorld(standIn);
  await world.addMachine({ mgmt_no: 'MC-003' });
  const { openPhone } = await startBrowser(t, standIn.url.replace('127.0.0.1', UNTRUSTED_HOST));
  const { page, screenshot } = await openPhone({ as: world.inspector, cameraAllowed: false });
  await tap(page, 'Scan QR');
  await shown(page, 'The camera needs a secure address').waitFor();
  await screenshot('scan-plain-http');

  await tap(page, 'Pick from list');
  await tap(page, /^MC-003 ·/);
  await answerAllOk(page);
  await tap(page, 'Submit');
  await shown(page, /MC-003 sent/).waitFor();
});
