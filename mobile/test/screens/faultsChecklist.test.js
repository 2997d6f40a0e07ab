import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { launchAs, press, relaunch, type } from '../support/app.js';
import { noButton, see, startWithMachine } from '../support/faults.js';
import { answer, choose, itemCard, pick, storedInspections } from '../support/sheet.js';

const chosen = (name) => expect(screen.getByRole('radio', { name })).toBeChecked();

async function open({ items, before } = {}) {
  const site = await startWithMachine(items);
  await before?.(site);
  await launchAs(site.world, site.world.inspector);
  await pick(site.machine);
  return site;
}

test('check 5: an NG needs a severity and a comment, and a stop-use one takes the machine out of service', async () => {
  const { storedFaults, machineStatus } = await open();
  await answer('NG', 'OK');
  await press('Submit');
  await see('Choose “Stop use” or “Usable with caution”.');
  await choose('Stop use');
  await type('Comment', '   ');
  await see('Describe the fault, or add a photo.');
  await type('Comment', '😀'.repeat(501));
  await press('Submit');
  await see('Too long: shorten it by 1.');

  await type('Comment', '😀'.repeat(500));
  await press('Submit');
  await see('Tag out M1');
  await see('The report has reached the server');
  expect(await storedFaults()).toMatchObject([
    { status: 'open', item_text: 'Horn', comment: '😀'.repeat(500) },
  ]);
  expect(await machineStatus()).toBe('out_of_service');
});

test('NG back to OK asks only when there is something to lose', async () => {
  const { storedFaults } = await open();
  await answer('NG');
  await answer('OK');
  expect(screen.queryByLabelText('Comment')).toBeNull();

  await answer('NG');
  await type('Comment', 'Faint');
  await answer('OK');
  await press('Keep it');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Faint');
  await answer('OK');
  await press('Discard report');
  await answer('OK', 'OK');
  await press('Submit');
  await see(/^M1 sent/);
  expect(await storedFaults()).toEqual([]);
});

test('a reading outside the limits opens the report, and a mended one closes it', async () => {
  await open({ items: [{ text: 'Air', answer: 'number', unit: 'MPa', min: 0.5, max: 0.8 }] });
  await type('Reading for Air, in MPa', '0,81');
  await choose('OK', await itemCard(3));
  await see('0.81 MPa is outside the limits: 0.5 to 0.8 MPa');
  expect(screen.getByLabelText('Comment')).toBeOnTheScreen();
  await type('Reading for Air, in MPa', '0,8');
  await choose('OK', await itemCard(3));
  expect(screen.queryByLabelText('Comment')).toBeNull();
});

test('Report now sends ahead, and changing the answer afterwards takes nothing back', async () => {
  const { world, storedFaults, machineStatus } = await open();
  await answer('OK', 'NG');
  chosen('Stop use');
  await press('Report now');
  await see('Describe the fault, or add a photo.');
  await type('Comment', 'Burst');
  await press('Report now');
  await see('The report has reached the server');
  await press('Got it');
  expect([await machineStatus(), await storedInspections(world)]).toEqual(['out_of_service', []]);

  await answer('OK', 'OK');
  await see('The fault stays reported');
  await press('Change the answer');
  await press('Submit');
  await press('Got it');
  await see(/^M1 sent/);
  expect(await storedFaults()).toMatchObject([{ status: 'open', reports: [{ comment: 'Burst' }] }]);
});

test('leaving asks about a stop-use report, which warns on this phone even while it is only a draft', async () => {
  const { machine, goOffline, goOnline, machineStatus } = await open();
  await goOffline();
  await answer('OK', 'NG');
  expect(screen.queryByText('Do not use')).toBeNull();
  await press('Back');
  await press('Leave without sending');
  await see('Do not use: Hoses');

  await relaunch();
  await press('Open faults: 1');
  await press(/^M1 · Hoses/);
  await see('Do not use M1');
  noButton('Still faulty');
  await press('Go to Home');
  await pick(machine);
  await press('Discard this sheet');
  await press('Discard');
  await press('Send it now');
  await see(/Tell your supervisor in person/);
  await goOnline();
  await see('The report has reached the server');
  expect(await machineStatus()).toBe('out_of_service');
});

test('Same fault makes one fault of three days’ reports, though the first had only a photo', async () => {
  const daysAgo = (days) => new Date(Date.now() - days * 24 * 3600_000).toISOString();
  const byPhoto = { severity: 'caution', comment: '' };
  const { storedFaults, machineStatus } = await open({
    async before({ report }) {
      const { id } = await report('Hoses', {
        ...byPhoto,
        photo_ids: [randomUUID()],
        reported_at: daysAgo(2),
      });
      await report('Hoses', {
        ...byPhoto,
        photo_ids: [randomUUID()],
        reported_at: daysAgo(1),
        repeats_id: id,
      });
    },
  });
  await answer('OK', 'NG');
  await press('Same fault');
  chosen('Usable with caution');
  await press('Submit');
  await see(/^M1 sent/);
  const [fault, ...others] = await storedFaults();
  expect([fault.reports.map(({ comment }) => comment), others]).toEqual([['', '', 'Seen again.'], []]);
  expect(await machineStatus()).toBe('active');
});

test('Same fault can be changed to a new one and back, and keeps what the inspector wrote', async () => {
  const { storedFaults } = await open({
    before: ({ report }) => report('Horn', { severity: 'caution', comment: 'Faint' }),
  });
  await answer('NG', 'OK');
  await press('Same fault');
  await press('Change');
  await press('New fault');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  await choose('Stop use');
  await type('Comment', 'Dead');
  await press('Change');
  await press('Same fault');
  await press('Submit');
  await waitFor(async () =>
    expect(await storedFaults()).toMatchObject([
      { severity: 'stop_use', reports: [{ comment: 'Faint' }, { comment: 'Dead' }] },
    ]),
  );
});
