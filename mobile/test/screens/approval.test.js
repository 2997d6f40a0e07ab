import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aFault, aReport, submitAs } from '../../../server/test/support/records.js';
import { launchAs, press, startSite, type } from '../support/app.js';

const HOUR_MS = 3_600_000;

/** An approver with the queue's only inspection open. */
async function openForReview() {
  const site = await startSite();
  const { world } = site;
  const inspection = await submitAs(world.inspector, await world.addMachine());
  await launchAs(world, world.approver);
  await press('To approve: 1');
  await press(/^M-001/);
  await screen.findByText('1. Horn');
  const path = `/inspections/${inspection.id}`;
  return { ...site, inspection, path, stored: () => world.admin.get(path) };
}

async function approve() {
  await screen.findByRole('button', { name: 'Approve', disabled: false });
  await press('Approve');
}

test('the queue is grouped by the site’s day, and marks what needs a second look', async () => {
  const { world } = await startSite({ timeZone: 'Asia/Tokyo' });
  const submit = async (time, fields, machine) =>
    submitAs(world.inspector, machine ?? (await world.addMachine()), {
      performed_at: time,
      submitted_at: null,
      ...fields,
    });
  await submit('2026-03-02T15:30:00Z', { faults: [aReport()] });
  await submit('2026-03-02T14:50:00Z', { answers: [{ item_text: 'Horn', result: 'na' }], method: 'bulk' });
  const faulty = await world.addMachine();
  await world.admin.post('/faults', aFault(faulty, { item_id: 'horn', severity: 'caution' }));
  await submit('2026-03-02T01:00:00Z', {}, faulty);
  await launchAs(world, world.approver);

  await press('To approve: 3');
  await screen.findByRole('button', { name: /^M-001.*00:30.*NG: Hydraulic hoses$/ });
  screen.getByRole('button', { name: /^M-002.*23:50.*All N\/A, Bulk check$/ });
  screen.getByRole('button', { name: /^M-003.*Passes an open fault$/ });
  expect(screen.getAllByText(/Mar 2026$|^M-00/).map((text) => text.props.children.slice(0, 5))).toEqual([
    'Tue 3',
    'M-001',
    'Mon 2',
    'M-002',
    'M-003',
  ]);
});

test('a decision opens the next one down, then any that was skipped, then the empty queue', async () => {
  const { world } = await startSite();
  for (const hours of [1, 2, 3])
    await submitAs(world.inspector, await world.addMachine(), { ago: hours * HOUR_MS });
  await launchAs(world, world.approver);
  await press('To approve: 3');
  await press(/^M-002/);
  await approve();
  await screen.findByRole('heading', { name: /^M-003/ });
  await press('Return');
  await press('Return to inspector');
  await screen.findByText(/^The reason/);
  await type('Reason for returning', 'Check the horn again');
  await press('Return to inspector');
  await screen.findByText('M-003 returned. This is the next.');
  await screen.findByRole('heading', { name: /^M-001/ });
  await approve();
  await screen.findByText('Nothing to approve');
  await press('Back');
  await screen.findByRole('button', { name: 'To approve: 0' });
});

test('a long queue loads its next page as it is scrolled', async () => {
  const { world } = await startSite();
  const machine = await world.addMachine();
  for (let day = 1; day <= 51; day++) {
    await submitAs(world.inspector, machine, { ago: day * 24 * HOUR_MS, method: day === 51 ? 'bulk' : 'qr' });
  }
  await launchAs(world, world.approver);
  await press('To approve: 51');
  await screen.findAllByText(/^M-001/);
  expect(screen.queryByText('Bulk check')).toBeNull();
  await waitFor(() => {
    const size = { width: 390, height: 4000 };
    const nativeEvent = {
      contentOffset: { x: 0, y: 6500 },
      layoutMeasurement: size,
      contentSize: { ...size, height: 10_500 },
    };
    fireEvent.scroll(screen.getAllByText(/^M-001/)[0], { nativeEvent });
    expect(screen.getByText('Bulk check')).toBeOnTheScreen();
  });
});

test('the approver who loses a race is told, and sees what the other decided', async () => {
  const { world, path, stored } = await openForReview();
  await world.admin.post(`${path}/return`, { reason: 'Wrong machine' });
  await approve();
  await screen.findByText('Demo Admin has already returned this inspection.');
  await press('Got it');
  await screen.findByText('Returned by Demo Admin');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  expect((await stored()).status).toBe('returned');
  await press('Back');
  await screen.findByText('Nothing to approve');
});

test('a return that loses a race says so, and keeps its reason', async () => {
  const { world, path } = await openForReview();
  await press('Return');
  await type('Reason for returning', 'Check the horn again');
  await world.admin.post(`${path}/approve`);
  await press('Return to inspector');
  await screen.findByText('Demo Admin has already approved this inspection.');
  await screen.findByText('Approved by Demo Admin');
  expect(screen.getByLabelText('Reason for returning')).toHaveDisplayValue('Check the horn again');
});

test('answers that changed after they were opened are not approved unseen', async () => {
  const { world, inspection, path, stored } = await openForReview();
  await world.admin.post(`${path}/return`, { reason: 'Add the lights' });
  await world.inspector.put(path, {
    ...inspection.body,
    revision: 2,
    answers: [{ item_text: 'Lights', result: 'ok' }],
  });
  await approve();
  await screen.findByText(/has changed since you opened it/);
  expect((await stored()).status).toBe('submitted');
  await press('Got it');
  await screen.findByText('1. Lights');
  await approve();
  await screen.findByText('Nothing to approve');
  expect(await stored()).toMatchObject({ status: 'approved', revision: 2 });
});

test('without signal it says "Connect to continue", and what was typed goes only after a question', async () => {
  const { goOffline, goOnline, stored } = await openForReview();
  await goOffline();
  await approve();
  await screen.findByText('Connect to continue');
  await press('Add guidance');
  await type('Guidance for the inspector', 'Test the horn from the cab');
  await press('Save guidance');
  await screen.findByText('Connect to continue');
  for (const exit of ['Back', 'Cancel']) {
    await press(exit);
    await press('Keep editing');
  }
  await goOnline();
  await press('Save guidance');
  await screen.findByText('Guidance by Demo Approver');
  expect(await stored()).toMatchObject({ status: 'submitted', guidance: 'Test the horn from the cab' });
});

test('a queue that can’t be loaded does not read as an empty one', async () => {
  const { world, goOffline, goOnline } = await startSite();
  await launchAs(world, world.approver);
  await screen.findByRole('button', { name: 'To approve: 0' });
  await goOffline();
  await press('To approve: 0');
  await screen.findByText('Connect to continue');
  expect(screen.queryByText('Nothing to approve')).toBeNull();
  await goOnline();
  await press('Try again');
  await screen.findByText('Nothing to approve');
});
