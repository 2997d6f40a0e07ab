// With storage that refuses every write, a stop-use report still goes, and no screen claims that it is saved.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { launchAs, press, type } from '../support/app.js';
import { breakStorage } from '../support/device.js';
import { see, startWithMachine } from '../support/faults.js';
import { addMachineWith, answer, choose, HOSES, pick, storedInspections } from '../support/sheet.js';
import { answerItem, pick as pickControl } from '../support/shortSheets.js';

const UNSAVED = /could not save it, so keep the app open/;

test('Submit fails with no signal, Home says what is at risk, and the report goes when signal returns', async () => {
  const { world, machine, goOffline, goOnline, machineStatus, storedFaults } = await startWithMachine();
  await launchAs(world, world.inspector);
  await pick(machine);
  await goOffline();
  const mendStorage = breakStorage();
  await answer('OK', 'NG');
  await type('Comment', 'Burst');
  await press('Submit');
  await see(UNSAVED);
  await press('Got it');
  await see('Not submitted');
  await press('Got it');

  await press('Back');
  await see('Your changes are not saved');
  await press('Leave anyway');
  await press('Back');
  await press(/^Sign out/);
  await see(/could not save a stop-use report/);
  await press('Cancel');
  await press('1 queued · 1 needs your attention');
  await see(UNSAVED);

  await goOnline();
  await see('Nothing is waiting to be sent');
  expect([await machineStatus(), await storedInspections(world)]).toEqual(['out_of_service', []]);
  await press('Back');
  expect(screen.queryByText('Stop-use report not sent')).toBeNull();

  mendStorage();
  await press(/^Finish M1/);
  await press('Submit');
  await waitFor(async () => expect(await storedInspections(world)).toHaveLength(1));
  expect(await storedFaults()).toMatchObject([{ reports: [{ comment: 'Burst' }] }]);
});

test('Report a fault, with signal, ends as sent', async () => {
  const { world, machineStatus } = await startWithMachine();
  await launchAs(world, world.repairer);
  await press('Report a fault');
  breakStorage();
  await press(/^M1 ·/);
  await press(/^Other/);
  await choose('Stop use');
  await type('Comment', 'Boom is cracked');
  await press('Send report');
  await see('The report has reached the server');
  await press('Got it');
  await see('Fault report on M1 sent');
  expect(await machineStatus()).toBe('out_of_service');
});

test('a bulk check sends the stop-use report of every machine', async () => {
  const { world, storedFaults } = await startWithMachine();
  await addMachineWith(world, [HOSES], { mgmt_no: 'M2' });
  await launchAs(world, world.inspector);
  await press('Bulk check');
  await pickControl('checkbox', 'Select all');
  await press('Check 2 machines');
  await see('0 of 2 ready');
  breakStorage();
  for (const [name, number] of Object.entries({ M1: 2, M2: 1 })) {
    await press(new RegExp(`^${name} ·`));
    const sheet = within(screen.getByTestId(`sheet-${name}`));
    await answerItem(number, 'NG', sheet);
    await act(async () => void fireEvent.changeText(sheet.getByLabelText('Comment'), 'Burst'));
  }
  await press('All OK');
  await press('Submit');
  for (const name of ['M1', 'M2']) {
    await see(`Tag out ${name}`);
    await see('The report has reached the server');
    await press('Got it');
  }
  await see('Not all were submitted');
  expect([await storedFaults(), await storedInspections(world)]).toMatchObject([[{}, {}], []]);
});
