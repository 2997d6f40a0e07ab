import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn, startBrowser } from './support/browser.js';
import { shown } from './support/checklist.js';
import { audit, button, link } from './support/office.js';
import { startProduct, startServer } from './support/product.js';

const PASSWORD = 'a long enough password';

async function fill(page, fields) {
  for (const [label, text] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(text);
}

test('set-up says what is wrong beside each field, then leads on to the phone app, signed in', async (t) => {
  const standIn = await startServer(t);
  const { openDesktop } = await startBrowser(t, standIn.url);
  const address = `/setup?code=${await standIn.newSetupCode()}`;
  const { page } = await openDesktop({ address, timezoneId: 'Asia/Tokyo' });
  assert.equal(await page.getByLabel('Time zone').inputValue(), 'Asia/Tokyo');
  await audit(page, 'setup');

  const account = { 'Site name': 'Demo Site', 'Your name': 'Demo Admin', Email: 'Admin@Example.com' };
  await fill(page, { ...account, 'Time zone': 'Mars', Password: 'short' });
  await button(page, 'Create organisation').click();
  for (const problem of ["name can't be empty", 'time zone is not known', 'needs at least 8 characters']) {
    await page.getByText(problem).waitFor();
  }
  await audit(page, 'setup-errors');

  const mended = {
    'Organisation name': 'Demo Construction',
    'Time zone': 'europe/london',
    Password: PASSWORD,
  };
  await fill(page, mended);
  await page.keyboard.press('Enter');
  await page.waitForURL('**/app/');
  await button(page, 'Add machine').waitFor();

  await page.goto('/');
  await page.getByText('Times in Europe/London').waitFor();
  await link(page, 'Add a machine in the phone app').waitFor();
  await audit(page, 'today-empty');

  await page.goto(address);
  await fill(page, { ...account, ...mended });
  await button(page, 'Create organisation').click();
  await page.getByRole('alert').getByText('has been used or has expired').waitFor();
});

test('an invitation sets the password, gives the address, and leads to the phone app, once', async (t) => {
  const { standIn, world, openPhone } = await startProduct(t);
  await world.addMachine();
  const invited = { email: 'new@example.com', roles: ['inspector'], site_ids: [world.site.id] };
  const invitation = await world.admin.post('/invitations', invited);
  const { page } = await openPhone();
  await page.goto(invitation.link);
  assert.equal(await page.getByLabel('Email').inputValue(), invited.email);
  await audit(page, 'invite');

  await fill(page, { 'Your name': 'Demo Newcomer', Password: PASSWORD });
  await button(page, 'Set password').tap();
  await page.getByText(standIn.url, { exact: true }).waitFor();
  await page.getByRole('heading', { name: 'Add it to your home screen' }).waitFor();
  await audit(page, 'invite-done');
  await link(page, 'Open the phone app').tap();
  await shown(page, 'Scan QR').waitFor();
  const { member } = await world.anonymous.post('/auth/login', { email: invited.email, password: PASSWORD });
  assert.equal(member.display_name, 'Demo Newcomer');

  await page.goto(invitation.link);
  await page.getByRole('alert').getByText('has been used or has expired').waitFor();
  await audit(page, 'invite-used');
});

test('a shared link survives Sign in, and the next person sees nothing of the last', async (t) => {
  const { world, openDesktop } = await startProduct(t);
  const stranger = await world.addMember(['inspector'], [(await world.addSite()).id]);
  await world.addMachine({ mgmt_no: 'MC-003' });
  const { page } = await openDesktop({ address: `/sites/${world.site.id}/machines?status=active` });
  await fill(page, { Email: world.inspector.email, Password: 'not the password' });
  await page.keyboard.press('Enter');
  await page.getByRole('alert').getByText('The email or password is wrong.').waitFor();
  await audit(page, 'sign-in');

  await signIn(page, world.inspector);
  await page.getByText('MC-003').waitFor();
  assert.equal(await page.getByLabel('Status').inputValue(), 'active');
  await button(page, 'Sign out').click();
  await signIn(page, stranger);
  await page.getByText('That site is not one of yours.').waitFor();
  await link(page, 'Go to the first page').click();
  await page.getByText('Ask your administrator to add them.').waitFor();

  await world.admin.put(`/members/${stranger.member.user_id}`, { ...stranger.member, active: false });
  await link(page, 'Faults').click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
});
