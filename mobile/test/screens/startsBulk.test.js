import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { aFault, submitAs } from '../../../server/test/support/records.js';
import { launchAs, press, relaunch, startSite, type } from '../support/app.js';
import { breakStorage, setAppState } from '../support/device.js';
import {
  addShortMachine,
  answerItem,
  HORN,
  HOSES,
  pick,
  PRESSURE,
  storedInspections,
} from '../support/shortSheets.js';

const sheetOf = (number) => within(screen.getByTestId(`sheet-${number}`));

/** One machine for each list of items, all selected. `prepare` runs before the phone downloads the site. */
async function beginBulk(checklists, prepare) {
  const site = await startSite();
  const machines = [];
  for (const items of checklists) machines.push(await addShortMachine(site.world, { items }));
  await prepare?.(site.world, machines);
  await launchAs(site.world, site.world.inspector);
  await press('Bulk check');
  await pick('checkbox', 'Select all');
  await press(`Check ${machines.length} machines`);
  await screen.findByText(`0 of ${machines.length} ready`);
  return { ...site, machines };
}

async function resultsByMachine(world) {
  const results = {};
  for (const { id, machine } of await storedInspections(world)) {
    const { answers } = await world.admin.get(`/inspections/${id}`);
    results[machine.mgmt_no] = answers.map(
      (answer) => `${answer.item_text} ${answer.value ?? answer.result}`,
    );
  }
  return results;
}

async function markHosesBurst(number) {
  await press(new RegExp(`^${number}.*show its`));
  await answerItem(2, 'NG', sheetOf(number));
  await type('Comment', 'Burst at the clamp');
}

const statusOf = async (world, { id }) => (await world.admin.get(`/machines/${id}`)).status;

const STANDARD = [HORN, HOSES];

test('All OK leaves readings and open faults to the inspector, and each machine has its own checklist', async () => {
  const { world } = await beginBulk([[HOSES], [...STANDARD, PRESSURE], STANDARD], ({ admin }, machines) =>
    admin.post('/faults', aFault(machines[2], { item_id: HORN.id, item_text: 'Horn', severity: 'caution' })),
  );
  await press('All OK');
  await screen.findByText('1 of 3 ready');
  await press('Submit');
  await sheetOf('M-002').findByText('Enter the reading, or choose NG or N/A.');
  await type(/^Reading for Pressure/, '3,5');
  await press('Submit');
  await sheetOf('M-003').findByText('Answer this item to submit');
  expect(await storedInspections(world)).toEqual([]);

  await answerItem(1, 'NG', sheetOf('M-003'));
  await press('Same fault');
  await press('Submit');
  await screen.findByText('3 inspections sent · 3 of 3 today');
  await screen.findByText('None of this type is left to check today.');
  expect(await resultsByMachine(world)).toEqual({
    'M-001': ['Hoses ok'],
    'M-002': ['Horn ok', 'Hoses ok', 'Pressure 3.5'],
    'M-003': ['Horn ng', 'Hoses ok'],
  });
});

test('an override made before All OK stays, through going back and through a kill', async () => {
  const { world } = await beginBulk([STANDARD, STANDARD]);
  await press(/^M-002.*show its/);
  await answerItem(1, 'N/A', sheetOf('M-002'));
  await press('Back');
  await press('Check 2 machines');
  await press('All OK');
  await screen.findByText('2 of 2 ready');
  await relaunch();

  await press(/^Finish the bulk check.*2 machines/);
  await press('Submit');
  await screen.findByText('2 inspections sent · 2 of 2 today');
  expect(screen.queryByText(/^Finish/)).toBeNull();
  expect(await resultsByMachine(world)).toEqual({
    'M-001': ['Horn ok', 'Hoses ok'],
    'M-002': ['Horn na', 'Hoses ok'],
  });
});

test('a stop-use report is sent though another machine blocks Submit, and is reported once', async () => {
  const { world, machines } = await beginBulk([[PRESSURE], STANDARD]);
  await press('All OK');
  await markHosesBurst('M-002');
  await press('Submit');
  await screen.findByText('Tag out M-002');
  await screen.findByText('The report has reached the server');
  expect(await statusOf(world, machines[1])).toBe('out_of_service');
  expect(await storedInspections(world)).toEqual([]);

  await press('Got it');
  await answerItem(1, 'N/A', sheetOf('M-001'));
  await press('Submit');
  await press('Got it');
  await screen.findByText(/2 inspections sent/);
  const { items: faults } = await world.admin.get(`/sites/${world.site.id}/faults`);
  expect(faults.map(({ reports }) => reports.map((report) => report.comment))).toEqual([
    ['Burst at the clamp'],
  ]);
});

test.each([
  ['going back', ['Back']],
  ['discarding', ['Discard this bulk check', 'Discard']],
  ['leaving the machine out', ['Leave out M-002', 'Leave out']],
])('%s asks about a stop-use report, and sends it', async (name, buttons) => {
  const { world, machines } = await beginBulk([STANDARD, STANDARD]);
  await markHosesBurst('M-002');
  for (const button of buttons) await press(button);
  await press('Send it now');
  await press('Got it');
  await waitFor(() => expect(screen.queryByTestId('sheet-M-002')).not.toBeOnTheScreen());
  await waitFor(async () => expect(await statusOf(world, machines[1])).toBe('out_of_service'));
});

test('a selection that was never answered leaves nothing to finish', async () => {
  await beginBulk([STANDARD, STANDARD]);
  await press('Back');
  await press('Back');
  await screen.findByText('0 of 2');
  expect(screen.queryByText(/^Finish/)).toBeNull();
});

test('a machine that someone else checks in the meantime says so, and can be left out', async () => {
  const { world, machines } = await beginBulk([STANDARD, STANDARD]);
  await press('All OK');
  await submitAs(world.admin, machines[0]);
  await setAppState('active');
  await sheetOf('M-001').findByText('Demo Admin has checked it in the meantime.');
  await press('Leave out M-001');
  await press('Leave out');
  await press('Submit');
  await screen.findByText('1 inspection sent · 2 of 2 today');
});

test('when the phone is full, Submit says so and every answer stays', async () => {
  const { world } = await beginBulk([STANDARD, STANDARD]);
  await press('All OK');
  const submit = await screen.findByRole('button', { name: 'Submit' });
  const mendStorage = breakStorage();
  await act(async () => void fireEvent.press(submit));
  await screen.findByText('Not all were submitted');
  mendStorage();
  await press('Got it');
  await screen.findByText('2 of 2 ready');
  await press('Submit');
  await screen.findByText(/2 inspections sent/);
  expect(await storedInspections(world)).toHaveLength(2);
});
