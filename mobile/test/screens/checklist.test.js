import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchAs, press, relaunch, signIn, startSite, type } from '../support/app.js';
import { setPhoneClock } from '../support/clock.js';
import { breakStorage, setAppState } from '../support/device.js';
import {
  addMachineWith,
  answer,
  choose,
  HORN,
  HOSES,
  itemCard,
  pick,
  storedInspections,
} from '../support/sheet.js';

const sent = () => screen.findByText(/^M1 sent/);

async function openChecklist(items, { phoneTime, ...siteOptions } = {}) {
  const site = await startSite(siteOptions);
  const machine = await addMachineWith(site.world, items, { mgmt_no: 'M1' });
  if (phoneTime) setPhoneClock(phoneTime);
  await launchAs(site.world, site.world.inspector);
  await pick(machine);
  return { ...site, machine };
}

test('no item starts answered, an unanswered one blocks Submit, and a double tap submits once', async () => {
  const { world } = await openChecklist([HORN, HOSES]);
  expect(await screen.findByText('0 of 2 answered')).toBeOnTheScreen();
  await answer('N/A');
  await press('Submit');
  expect((await itemCard(2)).getByText('Answer this item to submit')).toBeOnTheScreen();
  expect((await itemCard(1)).queryByText('Answer this item to submit')).toBeNull();

  await answer('N/A', 'OK');
  const submit = screen.getByRole('button', { name: 'Submit' });
  await act(async () => [fireEvent.press(submit), fireEvent.press(submit)]);
  await sent();
  expect(screen.getByText('Pick machine')).toBeOnTheScreen();
  expect(await storedInspections(world)).toMatchObject([{ method: 'select', revision: 1, result: 'ok' }]);
});

test('a negative reading is typed with the sign key, and one still being typed is judged on Submit', async () => {
  const { world } = await openChecklist([
    { text: 'Frost point', answer: 'number', unit: '°C', min: -30, max: -15 },
  ]);
  expect(await screen.findByText('Limits: -30 to -15 °C')).toBeOnTheScreen();
  await answer('OK');
  expect(screen.getByText('Enter the reading, or choose NG or N/A.')).toBeOnTheScreen();

  await type('Reading for Frost point, in °C', '20,5');
  await press('Plus or minus');
  expect(screen.getByText('0 of 1 answered')).toBeOnTheScreen();
  await press('Submit');
  await sent();
  const [{ id }] = await storedInspections(world);
  expect((await world.admin.get(`/inspections/${id}`)).answers).toMatchObject([
    { result: 'ok', value: -20.5, min: -30 },
  ]);
});

test('a killed app loses no answer, and a discarded sheet is gone', async () => {
  await openChecklist([HORN, HOSES]);
  await answer('OK');
  await relaunch();
  await press(/^Finish M1, Pre-use .* 1 of 2 answered/);
  expect((await itemCard(1)).getByRole('radio', { name: 'OK' })).toBeChecked();

  await press('Discard this sheet');
  await press('Discard');
  await relaunch();
  await screen.findByRole('button', { name: 'Scan QR' });
  expect(screen.queryByText('Finish M1')).toBeNull();
});

test('Q8: a save that fails is shown, and the checklist stays open until it works', async () => {
  const { world } = await openChecklist([HORN]);
  const mendStorage = breakStorage();
  await answer('OK');
  expect(await screen.findByText(/Storage is full/)).toBeOnTheScreen();
  await press('Submit');
  expect(await screen.findByText('Not submitted')).toBeOnTheScreen();
  await press('Got it');

  mendStorage();
  await press('Submit');
  await sent();
  expect(await storedInspections(world)).toHaveLength(1);
});

test('the prompt leads to the other kind while it is due, and a copy can start from one’s own answers', async () => {
  const { world } = await openChecklist([HORN, HOSES]);
  await answer('OK', 'N/A');
  await press('Submit');
  await sent();

  await press(/^M1 ·/);
  await press('Start monthly inspection');
  expect(await screen.findByRole('radio', { name: 'Monthly', checked: true })).toBeOnTheScreen();
  await answer('OK', 'OK');
  await press('Submit');
  await sent();

  await press(/^M1 ·/);
  await screen.findByText('Already checked today');
  expect(screen.queryByRole('button', { name: 'Start monthly inspection' })).toBeNull();
  await press('Make a correction copy');
  await press('Start from my answers');
  expect((await itemCard(2)).getByRole('radio', { name: 'N/A' })).toBeChecked();
  await press('Submit');
  await sent();
  const daily = (await storedInspections(world)).filter(({ kind }) => kind === 'pre_use');
  expect(daily.map(({ superseded_by }) => Boolean(superseded_by)).sort()).toEqual([false, true]);
});

test('a copy of someone else’s inspection starts unanswered', async () => {
  const { world, machine } = await openChecklist([HORN]);
  await answer('OK');
  await press('Submit');
  await sent();
  await press('Back');
  await press(/^Sign out/);
  await press('Sign out');

  await signIn(world, world.admin);
  await pick(machine);
  expect(await screen.findByText(/pre-use check at \d\d:\d\d today by Demo Inspector/)).toBeOnTheScreen();
  await press('Make a correction copy');
  expect(await screen.findByText('Correction copy')).toBeOnTheScreen();
  expect(screen.getByText('0 of 1 answered')).toBeOnTheScreen();
});

test('T1: at the site’s midnight a machine is due again, and yesterday’s draft keeps its own date', async () => {
  const [evening, morning] = ['2027-01-31T14:50:00Z', '2027-01-31T22:30:00Z'];
  const { world, standIn, goOffline, goOnline } = await openChecklist([HORN], {
    timeZone: 'Asia/Tokyo',
    now: evening,
    phoneTime: evening,
  });
  await answer('OK');
  await choose('Monthly');
  await answer('OK');
  await press('Submit');
  await sent();

  await goOffline();
  standIn.clock.set(morning);
  setPhoneClock(morning);
  await setAppState('active');
  await press(/^M1 ·/);
  expect(await screen.findByText('0 of 1 answered')).toBeOnTheScreen();
  expect(screen.getByText('Site last updated 8 hours ago')).toBeOnTheScreen();
  await press(/^Unfinished sheet from Sun 31 Jan 2027/);
  await press('Submit');

  await press(/^M1 ·.*Not checked today/);
  await choose('Monthly');
  await answer('OK');
  await press('Submit');
  await goOnline();
  await sent();
  await waitFor(async () =>
    expect((await storedInspections(world)).map(({ period }) => period).sort()).toEqual([
      '2027-01',
      '2027-01-31',
      '2027-02',
    ]),
  );
});

test('T2: Home warns of a clock that is a day ahead, and the check is filed today', async () => {
  const { world } = await openChecklist([HORN], {
    now: '2027-01-06T07:00:00Z',
    phoneTime: '2027-01-07T07:00:00Z',
  });
  await answer('OK');
  await press('Submit');
  await sent();
  await press('Back');
  expect(await screen.findByText('This phone’s clock is a day ahead')).toBeOnTheScreen();
  expect(await storedInspections(world)).toMatchObject([
    { period: '2027-01-06', claimed_at: '2027-01-07T07:00:00.000Z' },
  ]);
});
