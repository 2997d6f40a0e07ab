import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { choose, openAsAdmin } from '../support/admin.js';
import { press, type } from '../support/app.js';

/** Shares the link that is on show, closes its dialog, and gives its code. */
async function takeCode() {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await press('Share link');
  await press('Done');
  return new URL(share.mock.lastCall[0].message).searchParams.get('code');
}

const lookUp = (world, code) => world.anonymous.request('POST', '/invitations/lookup', { code });

test('an invitation shows its link, and can be renewed and withdrawn', async () => {
  const { world } = await openAsAdmin('Members');
  await press('Invite');
  await type('Email', world.inspector.email.toUpperCase());
  await press('Send invitation');
  expect(await screen.findByText(/already a member/)).toBeOnTheScreen();
  await type('Email', 'starter@example.com');
  await choose('Inspector');
  await press('Send invitation');
  expect(await screen.findByText('Choose at least one role.')).toBeOnTheScreen();
  await choose('Repairer');
  await press('Send invitation');
  const first = await takeCode();
  expect((await lookUp(world, first)).body.email).toBe('starter@example.com');

  await press('starter@example.com, Repairer, Invited');
  await press('Send a new link');
  const second = await takeCode();
  expect([(await lookUp(world, first)).status, (await lookUp(world, second)).status]).toEqual([403, 200]);

  await press(/^starter@example.com/);
  await press('Withdraw invitation');
  await waitFor(() => expect(screen.queryByText('starter@example.com')).not.toBeOnTheScreen());
  expect((await lookUp(world, second)).status).toBe(403);
});

test('a member gets a new link, another role, and is deactivated', async () => {
  const { world } = await openAsAdmin('Members');
  await press(/^Demo Inspector/);
  await press('Send a new link');
  expect((await lookUp(world, await takeCode())).body.display_name).toBe('Demo Inspector');
  await choose('Approver');
  await press('Save');
  await press(/^Demo Inspector.*Inspector, Approver, New link not used yet$/);
  await choose('Active');
  await press('Save');
  expect(await screen.findByRole('button', { name: /^Demo Inspector.*Deactivated$/ })).toBeOnTheScreen();
  expect((await world.inspector.request('GET', '/me')).status).toBe(401);
});

test("the last admin can't step down, and one of two lands on Home without the admin's entries", async () => {
  const { world } = await openAsAdmin('Members');
  await press(/^Demo Admin/);
  await choose('Administrator');
  await press('Save');
  expect(await screen.findByText(/needs an administrator/)).toBeOnTheScreen();

  await world.addMember(['admin']);
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Sign out Demo Admin' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Members|Discard)$/ })).toBeNull();
});

test.each([
  ['https://localhost:3000', /only on the server's own computer/],
  ['http://192.168.1.20:3000', /Without HTTPS/],
])('Members warns that phones cannot use links to %s', async (PUBLIC_URL, words) => {
  await openAsAdmin('Members', { env: { PUBLIC_URL } });
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('a site is added with a time zone found by search, renamed and deactivated', async () => {
  const { world } = await openAsAdmin('Sites');
  await press('Add site');
  await type('Site name', 'Harbour');
  await type('Time zone', 'são paulo');
  await press('Save');
  expect(await screen.findByText(/That time zone is not known/)).toBeOnTheScreen();
  await press(/^Sao Paulo/);
  await press('Save');

  await press('Harbour, America/Sao_Paulo');
  await type('Site name', 'Harbour Works');
  await choose('Active');
  await press('Save');
  expect(await screen.findByRole('button', { name: /^Harbour Works.*Deactivated/ })).toBeOnTheScreen();
  expect((await world.admin.get('/sites'))[1]).toMatchObject({
    name: 'Harbour Works',
    time_zone: 'America/Sao_Paulo',
    active: false,
  });
});

test('an admin who deactivates the site in use goes on at the other', async () => {
  await openAsAdmin('Sites', {
    async prepare({ addSite, addMachine }) {
      await addMachine({ site_id: (await addSite({ name: 'Quarry' })).id });
    },
  });
  await press(/^Demo Site,/);
  await choose('Active');
  await press('Save');
  // Home's count, underneath, shows once the other site has been downloaded.
  await screen.findByText('0 of 1', { includeHiddenElements: true });
  await screen.findByRole('button', { name: /^Demo Site,.*Deactivated/ });
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Scan QR' })).toBeOnTheScreen();
  expect(screen.getByText('Quarry')).toBeOnTheScreen();
});
