import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';
import { aReport, submitAs } from '../../../server/test/support/records.js';
import { launchAs, press, relaunch, startSite, type } from '../support/app.js';
import { addShortMachine, answerItem, storedInspections } from '../support/shortSheets.js';

const DAY_MS = 86_400_000;

const answerIn = (card, number) => within(screen.getByTestId(card)).getByTestId(`answer-${number}`);

test('without signal, History holds the user’s own, and a queued inspection can be read whole', async () => {
  const { world, goOffline, goOnline } = await startSite();
  const [crane, other] = [await addShortMachine(world), await addShortMachine(world)];
  await submitAs(world.inspector, crane, { ago: DAY_MS });
  await submitAs(world.admin, other, { ago: DAY_MS });
  await launchAs(world, world.inspector);
  await press('Pick machine');
  await goOffline();
  await press(/^M-001/);
  await answerItem(1, 'OK');
  await answerItem(2, 'NG');
  await type('Comment', 'Burst at the clamp');
  await press('Submit');
  await press('Got it');
  await screen.findByText(/M-001 saved/);
  await press('Back');

  await press('Inspection history');
  await screen.findByText(/Only your own are shown/);
  expect(screen.getAllByText(/^M-00/)).toHaveLength(2);
  await press(/^M-001.*Not sent yet, NG: Hoses/);
  await screen.findByRole('button', { name: 'Fault: Hoses, Burst at the clamp, Stop use, Open' });
  expect(answerIn('answers', 2)).toHaveTextContent(/Hoses.*NG/);
  expect(screen.getByText('Not yet')).toBeOnTheScreen();

  await goOnline();
  await screen.findByText('Submitted by Demo Inspector');
  expect(screen.queryByText('Not yet')).toBeNull();
  await press('Back');
  await screen.findByRole('button', { name: /^M-002.*Demo Admin/ });
  expect(screen.getAllByText(/^M-00/)).toHaveLength(3);
});

test('without signal, another’s inspection shows who, when and each NG, and the rest follows', async () => {
  const { world, goOffline, goOnline } = await startSite();
  await submitAs(world.admin, await world.addMachine(), { faults: [aReport()] });
  await launchAs(world, world.inspector);
  await press('Pick machine');
  await goOffline();
  await press(/^M-001/);
  await press('Open existing');
  await screen.findByText(/Its answers are not on this phone/);
  for (const words of ['Demo Admin', 'Performed', 'NG: Hydraulic hoses', 'Do not use']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  await goOnline();
  await press(/^Connect to continue/);
  await screen.findByText('1. Horn');
  expect(screen.queryByRole('button', { name: /Approve|Return|guidance/ })).toBeNull();
  await press(/^Fault: Hydraulic hoses/);
  await waitFor(() => expect(screen.queryByText('1. Horn')).not.toBeOnTheScreen());
});

test('a superseded record, a record that is not counted and a clock warning each say so', async () => {
  const { world } = await startSite();
  const crane = await world.addMachine();
  const original = await submitAs(world.admin, crane);
  await submitAs(world.admin, crane, { supersedes_id: original.id, ago: -DAY_MS });
  await submitAs(world.admin, crane, { status: 'draft' });
  await launchAs(world, world.repairer);
  await press('Inspection history');

  await press(/Not counted$/);
  await screen.findByText(/does not count as the machine’s check/);
  await press('Back');
  await press(/Superseded$/);
  await screen.findByText('Superseded by Demo Admin');
  await press('A correction copy counts in its place');
  await screen.findByText(/The phone’s clock said/);
  expect(screen.getByRole('button', { name: 'Correction copy of an earlier record' })).toBeOnTheScreen();
});

test('an edit of a returned inspection is discarded, and the next edit is kept and sent', async () => {
  const { world } = await startSite();
  const { id } = await submitAs(world.inspector, await world.addMachine());
  await world.approver.post(`/inspections/${id}/return`, { reason: 'Look again' });
  await launchAs(world, world.inspector);
  await press(/^Returned: M-001/);
  await answerItem(1, 'N/A');
  await press('Discard this sheet');
  await press('Discard');
  await press(/^Returned: M-001/);
  expect(screen.queryByRole('radio', { name: 'N/A', checked: true })).toBeNull();
  await answerItem(1, 'N/A');
  await press('Submit');
  await screen.findByText(/^M-001 sent/);
  expect((await world.admin.get(`/inspections/${id}`)).answers[0].result).toBe('na');
});

test('an edit is sent as the next revision, though the phone restarts with a copy from before the return', async () => {
  const { world, goOffline, goOnline } = await startSite();
  const machine = await world.addMachine();
  await launchAs(world, world.inspector);
  await screen.findByText('0 of 1');
  const older = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const { id } = await submitAs(world.inspector, machine);
  await world.approver.post(`/inspections/${id}/return`, { reason: 'Look again' });
  await relaunch();
  await press(/^Returned: M-001/);
  await answerItem(1, 'N/A');

  await goOffline();
  await AsyncStorage.multiSet(older);
  await relaunch();
  await press(/^Finish M-001/);
  await press('Submit');
  await goOnline();
  await screen.findByText(/^M-001 sent/);
  expect(await storedInspections(world)).toMatchObject([{ id, revision: 2, status: 'submitted' }]);
});

test('an inspection returned since the last download is edited from its detail, twice over, and keeps its fault', async () => {
  const { world, goOffline, goOnline } = await startSite();
  const { id, performed_at } = await submitAs(world.inspector, await world.addMachine(), {
    ago: DAY_MS,
    faults: [aReport()],
  });
  await launchAs(world, world.inspector);
  await press('Inspection history');

  for (const [revision, result] of [
    [2, 'N/A'],
    [3, 'OK'],
  ]) {
    await world.approver.post(`/inspections/${id}/return`, { reason: `Make it ${result}` });
    await press(/^M-001/);
    await press('Edit and resubmit');
    await screen.findByText('This fault has been reported. The NG stays linked to it.');
    expect(screen.getByText(`Make it ${result}`)).toBeOnTheScreen();
    await goOffline();
    await answerItem(1, result);
    await press('Submit');
    await screen.findByText('Not sent yet');
    expect(answerIn('answers', 1)).toHaveTextContent(new RegExp(`${result}$`));
    expect(screen.queryByRole('button', { name: 'Edit and resubmit' })).toBeNull();

    await goOnline();
    // By number: printing elements for each failed try takes so long that the app gets no turn.
    await waitFor(() =>
      expect(screen.getAllByText('Resubmitted by Demo Inspector').length).toBe(revision - 1),
    );
    expect(await storedInspections(world)).toMatchObject([
      { id, revision, performed_at, status: 'submitted', method: 'qr' },
    ]);
    await press('Back');
    await screen.findByRole('button', { name: /^M-001.*Submitted/ });
  }
  const { faults } = await world.admin.get(`/inspections/${id}`);
  expect(faults.map(({ status, reports }) => [status, reports.length])).toEqual([['open', 1]]);
});
