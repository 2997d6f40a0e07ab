import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { serverAddress } from '../../api/serverAddress.js';
import { launch, launchAs, press, relaunch, signIn, startSite, type } from '../support/app.js';

test('a member of one site goes straight to Home, and is still signed in after a start with no signal', async () => {
  const { world, goOffline } = await startSite();
  await launch();
  await signIn(
    { url: ` ${world.url.toUpperCase()}/app/ ` },
    { ...world.inspector, email: ` ${world.inspector.email.toUpperCase()}` },
  );
  expect(await screen.findByText('Ask your administrator to add them.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /To approve|Machines|Members|Add machine/ })).toBeNull();

  await goOffline();
  await relaunch();
  expect(await screen.findByRole('button', { name: 'Scan QR' })).toBeOnTheScreen();
  expect(await screen.findByText(/Site updated just now · no connection/)).toBeOnTheScreen();
});

test('a member of two sites chooses one, which is kept, and can switch', async () => {
  const { world } = await startSite();
  const quarry = await world.addSite({ name: 'Quarry' });
  await world.addMachine({ site_id: quarry.id });
  await launchAs(world, await world.addMember(['approver'], [world.site.id, quarry.id]));
  await press(/^Quarry/);
  expect(await screen.findByText('0 of 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To approve: 0' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan QR' })).toBeNull();

  await relaunch();
  expect(await screen.findByText('Quarry')).toBeOnTheScreen();
  await press('Switch site');
  await press(/^Demo Site/);
  expect(await screen.findByText('0 of 0')).toBeOnTheScreen();
});

test('a wrong password and an unreachable server each say so, and keep what was typed', async () => {
  const { world, goOffline } = await startSite();
  await launch();
  await press('Sign in');
  expect(await screen.findByText(/Type the server’s address/)).toBeOnTheScreen();

  await type('Server address', world.url);
  await type('Email', world.inspector.email);
  await type('Password', 'not this one');
  await press('Sign in');
  expect(await screen.findByText(/email or password/i)).toBeOnTheScreen();

  await goOffline();
  await press('Sign in');
  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(world.inspector.email);
});

test('signing out ends the token on the phone and on the server', async () => {
  const { world } = await startSite();
  await launchAs(world, world.inspector);
  const authorization = `Bearer ${await SecureStore.getItemAsync('eqi.token')}`;
  const statusOfToken = async () =>
    (await world.anonymous.request('GET', '/me', undefined, { headers: { authorization } })).status;
  expect(await statusOfToken()).toBe(200);

  await press('Sign out Demo Inspector');
  await press('Sign out');
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(world.url);
  expect(await SecureStore.getItemAsync('eqi.token')).toBeNull();
  await waitFor(async () => expect(await statusOfToken()).toBe(401));
});

test('one server has one address, however it is typed', () => {
  for (const typed of [
    'Site.Example.com',
    'https://site.example.com:443/',
    'ｓｉｔｅ.example.com/invite?code=A',
  ]) {
    expect(serverAddress.parse(typed)).toBe('https://site.example.com');
  }
  for (const typed of [
    '',
    'two words',
    'name@example.com',
    'https://',
    'ftp://example.com',
    'http:/example.com',
  ]) {
    expect(serverAddress.safeParse(typed).success).toBe(false);
  }
});
