import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchAs, press, type } from '../support/app.js';
import { noButton, see, startWithMachine } from '../support/faults.js';

async function beginCorrection({ world }, item = 'Hoses') {
  await launchAs(world, world.repairer);
  await press(/^Open faults: [1-9]/);
  await press(new RegExp(`^M1 · ${item}`));
  await press('Report correction');
  await type('What was done', 'Hose replaced');
}

async function sendCorrection(question) {
  await press('Send correction');
  await see(question);
  await press('It is repaired');
}

test('check 6: a correction asks first, waits with no signal, and returns the machine once the server has it', async () => {
  const site = await startWithMachine();
  await site.report('Hoses');
  await beginCorrection(site);
  await site.goOffline();
  await type('What was done', ' ');
  await press('Send correction');
  await see('Say what was done, or add a photo.');
  await type('What was done', 'Hose replaced');
  await press('Send correction');
  await press('Not yet');
  await sendCorrection('Return M1 to service?');

  await see('Correction on M1 saved');
  await see('It stays out of service until the server has the correction.');
  noButton('Report correction');
  await site.goOnline();
  await see('Correction on M1 sent');
  expect(screen.queryByText('Do not use M1')).toBeNull();
  expect(await site.storedFaults()).toMatchObject([{ status: 'corrected' }]);
  expect(await site.machineStatus()).toBe('active');
});

test('with two stop-use faults, correcting one leaves the machine out of service', async () => {
  const site = await startWithMachine();
  await site.report('Hoses');
  await site.report('Horn');
  await beginCorrection(site);
  await sendCorrection('Is the repair finished?');
  await see('Another open fault keeps it out of service.');
  expect(await site.machineStatus()).toBe('out_of_service');
});

test('a correction never revives a retired machine', async () => {
  const site = await startWithMachine();
  await site.report('Hoses');
  await site.world.admin.post(`/machines/${site.machine.id}/retire`);
  await beginCorrection(site);
  await sendCorrection('Is the repair finished?');
  await see('Correction on M1 sent');
  await see('Machine retired');
  expect(await site.machineStatus()).toBe('retired');
});

test.each([
  ['is left open', false, 'open'],
  ['is covered if the repairer says so', true, 'corrected'],
])('Q13: a report that comes while the form is open %s', async (name, isCovered, status) => {
  const site = await startWithMachine();
  const { id } = await site.report('Hoses');
  await beginCorrection(site);
  await site.report('Hoses', { repeats_id: id, comment: 'Second leak' });
  await site.goOnline();
  await see('Second leak');
  if (isCovered) await act(async () => fireEvent.press(screen.getByRole('checkbox')));
  await sendCorrection(isCovered ? 'Return M1 to service?' : 'Is the repair finished?');
  await see('Correction on M1 sent');
  expect(await site.storedFaults()).toMatchObject([{ status }]);
});

test('the platform’s picker offers the fault’s day to today, and the day chosen is the day stored', async () => {
  const site = await startWithMachine();
  const daysAgo = (days) => new Date(Date.now() - days * 24 * 3600_000).toISOString();
  const onPhone = (days, time) => new Date(`${daysAgo(days).slice(0, 10)}T${time}`);
  await site.report('Horn', { severity: 'caution', reported_at: daysAgo(3) });
  await beginCorrection(site, 'Horn');
  if (Platform.OS === 'android') await press(/^Date of repair/);
  const picker =
    DateTimePickerAndroid.open.mock.lastCall?.[0] ?? screen.getByLabelText('Date of repair').props;
  expect(picker).toMatchObject({ minimumDate: onPhone(3, '00:00'), maximumDate: onPhone(0, '23:59:59') });

  await act(async () => picker.onValueChange({}, onPhone(2, '23:30')));
  await press('Send correction');
  await waitFor(async () =>
    expect(await site.storedFaults()).toMatchObject([
      { corrections: [{ corrected_at: daysAgo(2).slice(0, 10) }] },
    ]),
  );
});
