import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startProvider } from '../server/test/support/provider.js';
import { createWorld } from '../server/test/support/world.js';
import { screenshot, startBrowser, waitUntilStored } from './support/browser.js';
import { shown } from './support/checklist.js';
import { startProduct, startServer } from './support/product.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function startWithProvider(t) {
  const provider = await startProvider();
  t.after(provider.close);
  const standIn = await startServer(t, { env: provider.env });
  provider.register(standIn.url);
  const browser = await startBrowser(t, standIn.url, { otherOrigins: [provider.url] });
  return { world: await createWorld(standIn), ...browser };
}

async function signOn(page, email) {
  await button(page, 'Use single sign-on').click();
  await page.getByLabel('Work email').fill(email);
  await button(page, 'Continue').click();
}

test('the phone app signs in an invited worker, then the next, and no address holds a token', async (t) => {
  const { world, openPhone } = await startWithProvider(t);
  const email = 'starter@example.com';
  await world.admin.post('/invitations', { email, roles: ['inspector'], site_ids: [world.site.id] });
  const { page, context } = await openPhone({ width: 320 });
  const addresses = [];
  context.on('request', (request) => addresses.push(request.url()));
  page.on('framenavigated', (frame) => addresses.push(frame.url()));
  await waitUntilStored(page);
  await screenshot(page, 'sso-phone-320');

  await signOn(page, email);
  await button(page, 'Scan QR').waitFor();
  const token = await page.evaluate(() => localStorage.getItem('eqi.token'));
  assert.ok(token && !addresses.some((address) => address.includes(token)));
  assert.doesNotMatch(page.url(), /sso/);

  await button(page, 'Sign out Demo Starter').click();
  await button(page, 'Sign out').click();
  await signOn(page, world.repairer.email);
  await button(page, 'Sign out Demo Repairer').waitFor();
});

test('the phone app says why a stranger is refused, and when sign-on was cancelled', async (t) => {
  const { openPhone } = await startWithProvider(t);
  const { page } = await openPhone();
  await signOn(page, 'stranger@example.com');
  await shown(page, 'stranger@example.com has not been invited').waitFor();
  await screenshot(page, 'sso-phone-refused');

  await button(page, 'Use single sign-on').click();
  await button(page, 'Cancel').click();
  await shown(page, 'Single sign-on did not finish').waitFor();
});

test('the web app refuses a stranger, and brings a member to the page that they asked for', async (t) => {
  const { world, openDesktop } = await startWithProvider(t);
  const address = `/sites/${world.site.id}/faults`;
  const { page } = await openDesktop({ address });
  await signOn(page, 'stranger@example.com');
  await shown(page, 'stranger@example.com has not been invited').waitFor();
  await screenshot(page, 'sso-web-refused');

  await page.context().clearCookies();
  await signOn(page, world.approver.email);
  await page.getByRole('heading', { name: 'Faults', exact: true }).waitFor();
  assert.equal(page.url(), world.url + address);
});

test('neither app shows the button when single sign-on is not set up', async (t) => {
  const { openPhone, openDesktop } = await startProduct(t);
  for (const { page } of [await openPhone(), await openDesktop()]) {
    const answered = page.waitForResponse('**/api/auth/options');
    await page.reload();
    await (await answered).finished();
    await button(page, 'Sign in').click();
    await shown(page, "The email can't be empty.").waitFor();
    assert.equal(await button(page, 'Use single sign-on').count(), 0);
  }
});
