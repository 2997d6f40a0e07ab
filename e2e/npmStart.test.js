import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromRoot } from '../scripts/lib/run.js';
import { createInstallation } from '../server/test/support/installation.js';
import { startBrowser } from './support/browser.js';
import { answerAllOk, shown, tap } from './support/checklist.js';
import { button, link } from './support/office.js';

const NPM = [process.execPath, process.env.npm_execpath, '--prefix', fromRoot()];
const ADMIN = { email: 'admin@example.com', password: 'a long enough password' };
const options = { timeout: 240_000, skip: process.platform === 'win32' && 'Windows has no SIGTERM' };

test(
  'a later npm start builds nothing, serves both apps, and stops when npm is told to',
  options,
  async (t) => {
    const server = await (await createInstallation(t, { command: NPM })).start();
    assert.doesNotMatch(server.output(), /Installing|Updating|Building/);
    for (const address of ['/', '/app'])
      assert.match(await (await fetch(server.url + address)).text(), /<script/);

    await server.stop('SIGTERM');
    assert.match(server.output(), /Stopping/);
    await assert.rejects(fetch(server.url));
  },
);

/** Follows the README up to a saved machine, and gives a picture of its QR code. */
async function setUpWithCrane(t, server) {
  const { openPhone } = await startBrowser(t, server.url);
  const { page } = await openPhone({ timezoneId: 'UTC' });
  await page.goto(`/setup?code=${server.setupCode}`);
  assert.equal(await page.getByLabel('Time zone').inputValue(), 'UTC');
  const fields = {
    'Organisation name': 'Demo Construction',
    'Site name': 'Demo Site',
    'Your name': 'Demo Admin',
    Email: ADMIN.email,
    Password: ADMIN.password,
  };
  for (const [label, text] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(text);
  await tap(page, 'Create organisation');

  await tap(page, 'Add machine');
  await page.getByRole('textbox', { name: 'Search types' }).fill('mobile crane');
  await tap(page, /^Mobile crane,/);
  await page.getByRole('textbox', { name: 'Management number' }).fill('MC-003');
  await tap(page, 'Save');
  return page.getByRole('img', { name: 'QR code of MC-003' }).screenshot();
}

test('the main job, through screens alone, outlasts a restart', options, async (t) => {
  const installation = await createInstallation(t, { command: NPM });
  const server = await installation.start();
  const filmedLabel = await setUpWithCrane(t, server);

  const { openPhone, openDesktop } = await startBrowser(t, server.url, { filmedLabel });
  const { page } = await openPhone({ as: ADMIN });
  await tap(page, 'Scan QR');
  const itemCount = await answerAllOk(page);
  await tap(page, 'Submit');
  await shown(page, /MC-003 sent/).waitFor();

  await server.stop();
  await installation.start();
  const office = await openDesktop({ as: ADMIN });
  await link(office.page, 'Inspections').click();
  await office.page
    .getByRole('row', { name: /MC-003/ })
    .getByRole('link')
    .first()
    .click();
  await button(office.page, 'Approve').waitFor();
  await office.screenshot('main-job-read-back');
  assert.equal(await office.page.getByRole('cell', { name: 'OK', exact: true }).count(), itemCount);
});
