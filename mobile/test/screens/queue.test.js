import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { anInspection } from '../../../server/test/support/records.js';
import { launchAs, press, relaunch, signIn, startSite, type } from '../support/app.js';
import { setPhoneClock } from '../support/clock.js';
import { addMachineWith, answer, HOSES, pick, storedInspections } from '../support/sheet.js';

const BANNER = /^\d+ queued/;
const bannerClears = () => waitFor(() => expect(screen.queryByText(BANNER)).not.toBeOnTheScreen());

/** Leaves the inspector on Home with no signal, and one inspection queued. */
async function queueOne(result = 'OK') {
  const site = await startSite();
  const machine = await addMachineWith(site.world, [HOSES], { mgmt_no: 'M1' });
  await launchAs(site.world, site.world.inspector);
  await pick(machine);
  await site.goOffline();
  await answer(result);
  if (result === 'NG') await type('Comment', 'Burst');
  await press('Submit');
  if (result === 'NG') await press('Got it');
  await screen.findByText('Not sent yet. Open the app where there is signal.');
  await press('Back');
  await screen.findByText('1 queued · saved on this phone');
  // The admin, elsewhere, has signal.
  site.standIn.switches.offline = ({ headers }) => !headers.authorization?.endsWith(site.world.admin.token);
  return { ...site, machine };
}

const inspectElsewhere = (world, machine) =>
  world.admin.put(
    `/inspections/${randomUUID()}`,
    anInspection(machine, { performed_at: new Date().toISOString() }),
  );

test('the banner opens the list, which gives the reason and retries', async () => {
  const { world, standIn } = await queueOne();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  await press(BANNER);
  expect(await screen.findByText('M1 · Pre-use check')).toBeOnTheScreen();
  expect(await screen.findByText(/^No signal/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();

  standIn.switches.offline = false;
  await press('Retry');
  expect(await screen.findByText('Nothing is waiting to be sent')).toBeOnTheScreen();
  expect(await storedInspections(world)).toHaveLength(1);
});

test('Home says how old its copy of the site is, and past an hour the checklist does too', async () => {
  const { world, goOffline } = await startSite();
  const machine = await addMachineWith(world, [HOSES]);
  await launchAs(world, world.inspector);
  await screen.findByText('Site updated just now');
  await goOffline();
  const downloaded = Date.now();
  for (const [minutes, age, warnings] of [
    [30, '30 minutes', 0],
    [180, '3 hours', 1],
  ]) {
    setPhoneClock(downloaded + minutes * 60_000);
    await relaunch();
    await screen.findByText(`Site updated ${age} ago · no connection`);
    await pick(machine);
    await screen.findByText('0 of 1 answered');
    expect(screen.queryAllByText(`Site last updated ${age} ago`)).toHaveLength(warnings);
  }
});

test('Q5: a stop-use fault arrives with no tap though its inspection is refused, and the prompt opens', async () => {
  const { world, machine, goOnline } = await queueOne('NG');
  const theirs = await inspectElsewhere(world, machine);
  await goOnline();
  await screen.findByText('Already checked today');
  await waitFor(async () =>
    expect((await world.admin.get(`/machines/${machine.id}`)).status).toBe('out_of_service'),
  );

  await press('Make mine a correction copy');
  await bannerClears();
  expect(await storedInspections(world)).toContainEqual(
    expect.objectContaining({ supersedes_id: theirs.id, result: 'ng' }),
  );
});

test('a conflict left for later waits in the list, and keeping the other record stores ours as not counted', async () => {
  const { world, machine, goOnline } = await queueOne();
  await inspectElsewhere(world, machine);
  await goOnline();
  await press('Decide later');
  await press('1 queued · 1 needs your attention');
  await press('Decide');
  await press('Keep the existing one');
  await screen.findByText('Nothing is waiting to be sent');
  expect((await storedInspections(world)).map(({ status }) => status).sort()).toEqual(['draft', 'submitted']);
});

test('a refused record stays with its reason, and goes only when the user confirms it', async () => {
  const { world, goOnline } = await queueOne();
  const { user_id, site_ids } = world.inspector.member;
  await world.admin.put(`/members/${user_id}`, { roles: ['repairer'], site_ids, active: true });
  await goOnline();
  await press('1 queued · 1 needs your attention');
  expect(await screen.findByText(/inspector role/i)).toBeOnTheScreen();
  expect(screen.getByText(/show this to your supervisor/)).toBeOnTheScreen();
  await press('Remove');
  await press('Cancel');
  expect(screen.getByText('M1 · Pre-use check')).toBeOnTheScreen();
  await press('Remove');
  await press('Remove for good');
  expect(await screen.findByText('Nothing is waiting to be sent')).toBeOnTheScreen();
});

test('Q10: a 401 says that the sign-in ended, and the queue sends after signing in again', async () => {
  const { world, standIn, goOnline } = await queueOne();
  standIn.switches.status = 401;
  await goOnline();
  expect(await screen.findByText('Your sign-in has ended')).toBeOnTheScreen();
  expect(await screen.findByText('1 record waiting on this phone')).toBeOnTheScreen();

  standIn.switches.reset();
  await signIn(world, world.inspector);
  await waitFor(async () => expect(await storedInspections(world)).toHaveLength(1));
});

test('Q11: sign-out warns of unsent work, and the next user sees only its "Do not use"', async () => {
  const { world, goOnline } = await queueOne('NG');
  await press(/^Sign out/);
  expect(await screen.findByText('1 record not sent yet')).toBeOnTheScreen();
  await press('Sign out anyway');
  expect(await screen.findByText('Demo Inspector must sign in to send it.')).toBeOnTheScreen();
  expect(screen.getByText('Do not use M1')).toBeOnTheScreen();

  await goOnline();
  await signIn(world, world.admin);
  expect(await screen.findByText('0 of 1')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();
  await press('Pick machine');
  expect(await screen.findByText('Do not use: Hoses')).toBeOnTheScreen();
  expect(await storedInspections(world)).toEqual([]);
});

test('a record that can’t be read is reported until that is dismissed, and stays on the phone', async () => {
  await queueOne();
  const key = (await AsyncStorage.getAllKeys()).find((name) => name.includes('record'));
  await AsyncStorage.setItem(key, '{"cut short');
  await relaunch();
  await press('1 stored record could not be read');
  await press('Dismiss this notice');
  expect(screen.queryByText(/could not be read/)).toBeNull();

  await relaunch();
  await screen.findByText('0 of 1');
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect(await AsyncStorage.getItem(key)).toBe('{"cut short');
});
