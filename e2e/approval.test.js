import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aReport, submitAs } from '../server/test/support/records.js';
import { answer, shown, tap } from './support/checklist.js';
import { startProduct } from './support/product.js';

const DAY_MS = 86_400_000;

const approveButton = (page) => page.getByRole('button', { name: 'Approve', exact: true });

test('check 9: an approved inspection is read-only, and the approver’s own has Approve disabled', async (t) => {
  const { world, openPhone } = await startProduct(t);
  const supervisor = await world.addMember(['approver', 'inspector'], undefined, 'Demo Supervisor');
  const [first, second, third] = [
    await world.addMachine(),
    await world.addMachine(),
    await world.addMachine(),
  ];
  const faults = [aReport({ reported_at: new Date(Date.now() - DAY_MS).toISOString() })];
  const older = await submitAs(world.inspector, second, { ago: DAY_MS, method: 'bulk', faults });
  const own = await submitAs(supervisor, third, { ago: 1000 });
  const newest = await submitAs(world.inspector, first);
  const statusOf = async ({ id }) => (await supervisor.get(`/inspections/${id}`)).status;
  const { page, screenshot } = await openPhone({ as: supervisor });

  await tap(page, 'To approve: 3');
  await page.getByRole('button', { name: /M-002.*NG: Hydraulic hoses, Bulk check/ }).waitFor();
  await screenshot('approval-queue');
  await tap(page, /^M-001/);
  await approveButton(page).dblclick({ delay: 100 });
  await shown(page, 'M-001 approved. This is the next.').waitFor();
  await shown(page, 'Fault: Hydraulic hoses').waitFor();
  await screenshot('inspection-detail');
  assert.deepEqual([await statusOf(newest), await statusOf(older)], ['approved', 'submitted']);

  await tap(page, 'Approve');
  await tap(page, /^M-003.*Yours/);
  await shown(page, 'This is your own inspection, so another approver has to approve it.').waitFor();
  await tap(page, 'Add guidance');
  await page.getByLabel('Guidance for the inspector').fill('Check it from the ground too');
  await tap(page, 'Save guidance');
  await shown(page, 'Guidance by Demo Supervisor').waitFor();
  assert.ok(await approveButton(page).isDisabled());
  assert.equal(await statusOf(own), 'submitted');

  await tap(page, 'Back');
  await tap(page, 'Back');
  await page.getByRole('button', { name: 'To approve: 1' }).waitFor();
  await tap(page, 'Inspection history');
  await page.getByRole('button', { name: /^M-002.*Approved/ }).waitFor();
  await screenshot('history');
  await tap(page, /^M-001.*Approved/);
  await shown(page, 'Approved by Demo Supervisor').waitFor();
  assert.equal(await page.getByRole('button', { name: /^(Approve|Return|Edit and resubmit)$/ }).count(), 0);
  assert.equal(await page.getByRole('radio').count(), 0);
  const edit = world.inspector.put(`/inspections/${newest.id}`, { ...newest.body, revision: 2 });
  await assert.rejects(edit, { code: 'read_only' });
});

test('a returned inspection is edited from Home, and its earlier answers stay in the trail', async (t) => {
  const { world, openPhone } = await startProduct(t);
  const answers = [
    { item_id: 'horn', item_text: 'Horn', result: 'na' },
    {
      item_id: 'tyres',
      item_text: 'Tyre pressure',
      result: 'ok',
      value: 880,
      unit: 'kPa',
      min: 850,
      max: 900,
    },
  ];
  await submitAs(world.inspector, await world.addMachine(), { answers });
  const approver = await openPhone({ as: world.approver, width: 320, height: 568 });
  await tap(approver.page, 'To approve: 1');
  await tap(approver.page, /^M-001/);
  await tap(approver.page, 'Return');
  await approver.page.getByLabel('Reason for returning').fill('This crane has a horn');
  await approver.goOffline();
  await tap(approver.page, 'Return to inspector');
  await shown(approver.page, 'Connect to continue').waitFor();
  await approver.screenshot('return-offline-320');
  await approver.goOnline();
  await tap(approver.page, 'Return to inspector');
  await shown(approver.page, 'Nothing to approve').waitFor();

  const { page } = await openPhone({ as: world.inspector });
  await tap(page, 'Returned: M-001, This crane has a horn');
  await answer(page, 1, 'OK');
  await tap(page, 'Submit');
  await shown(page, /M-001 sent/).waitFor();
  assert.equal(await shown(page, 'Returned: M-001').count(), 0);

  await tap(approver.page, 'Back');
  await tap(approver.page, /^To approve/);
  await tap(approver.page, /^M-001/);
  await tap(approver.page, 'Answers at the time');
  const firstAnswerIn = (id) => approver.page.getByTestId(id).getByTestId('answer-1').innerText();
  assert.match(await firstAnswerIn('trail'), /N\/A/);
  assert.match(await firstAnswerIn('answers'), /OK/);
  await approver.page.setViewportSize({ width: 320, height: 1400 });
  await approver.screenshot('inspection-trail-320');
});
