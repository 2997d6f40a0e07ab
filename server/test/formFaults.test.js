// Faults and corrections that straddle the edges of a form's period, which is always January here.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { csvRows, fetchForm, pageTexts } from './support/formFiles.js';
import { aCorrection, aFault, aReport, anInspection } from './support/records.js';
import { JANUARY } from './support/siteWeek.js';
import { startStandIn } from './support/standIn.js';
import { createWorld } from './support/world.js';

const standIn = await startStandIn({ onDisk: true });
after(() => standIn.close());

const KINDS = { 'pre-work': 'pre_use', monthly: 'monthly' };

/** One machine. Each step happens on the morning of the day that it is given. */
async function startStory() {
  const on = (day) => new Date(standIn.clock.set(`${day}T08:00:00Z`)).toISOString();
  on('2026-12-01');
  const world = await createWorld(standIn);
  const machine = await world.addMachine();
  const print = (name, span = JANUARY) => {
    on('2027-02-20');
    return fetchForm(world.admin, world.site, name, span);
  };
  return {
    world,
    on,
    async report(day, fields) {
      const report = aFault(machine, { reported_at: on(day), ...fields });
      await world.inspector.post('/faults', report);
      return report;
    },
    correct(day, { id }, fields) {
      on(day);
      return world.repairer.post(`/faults/${id}/corrections`, aCorrection({ corrected_at: day, ...fields }));
    },
    inspect(day, { id = randomUUID(), ...fields }) {
      const at = on(day);
      return world.inspector.put(
        `/inspections/${id}`,
        anInspection(machine, { performed_at: at, submitted_at: at, ...fields }),
      );
    },
    textOf: async (form, span) => (await pageTexts(await print(`${form}.pdf`, span))).join(' '),
    rowsOf: async (form, span) => csvRows(await print(`${form}.csv`, span)),
  };
}

const hoses = (fields) => [{ item_id: 'hoses', item_text: 'Hydraulic hoses', ...fields }];

for (const [form, kind] of Object.entries(KINDS)) {
  test(`${form}: a fault that a record names is shown, though it was corrected before the period`, async () => {
    const { report, correct, inspect, textOf, rowsOf } = await startStory();
    await correct('2026-12-03', await report('2026-12-02', { comment: 'Unrelated' }));
    const leak = await report('2026-12-05', { comment: 'Old leak' });
    await correct('2026-12-06', leak);
    await inspect('2027-01-10', { kind, answers: hoses({ result: 'ng', fault_id: leak.id }) });
    const text = await textOf(form);
    assert.match(text, /Stop use: Old leak Corrected Sun 6 Dec 2026/);
    assert.doesNotMatch(text, /Unrelated/);
    const [row] = await rowsOf(form);
    assert.deepEqual([row['Fault comment'], row['Corrected on']], ['Old leak', '2026-12-06']);
  });

  test(`${form}: a fault that was added to a returned record after the period is shown`, async () => {
    const { world, on, inspect, textOf, rowsOf } = await startStory();
    const { id, performed_at } = await inspect('2027-01-31', { kind });
    await world.approver.post(`/inspections/${id}/return`, { reason: 'Look at the hoses' });
    const faults = [aReport({ comment: 'Found later', reported_at: on('2027-02-10') })];
    await inspect('2027-02-10', { id, kind, performed_at, faults, revision: 2 });
    assert.match(await textOf(form), /Reported 10 Feb 2027, 08:00 by Demo Inspector\. Stop use: Found later/);
    assert.equal((await rowsOf(form))[1]['Fault comment'], 'Found later');
  });

  test(`${form}: the fault that a record passed is shown, though its correction was dated back`, async () => {
    const { report, correct, inspect, textOf } = await startStory();
    const leak = await report('2026-12-05', { comment: 'Old leak' });
    await inspect('2027-01-10', { kind, answers: hoses({ result: 'ok' }) });
    await correct('2027-01-11', leak, { corrected_at: '2026-12-06' });
    assert.match(await textOf(form), /Passes an open fault.*Old leak Corrected Sun 6 Dec 2026/);
  });

  test(`${form}: a repeat from another month is shown if it raised or reopened the fault`, async () => {
    const { report, correct, textOf } = await startStory();
    const first = await report('2026-12-02', { severity: 'caution', comment: 'Step1' });
    const repeat = (day, severity, comment) => report(day, { repeats_id: first.id, severity, comment });
    await repeat('2026-12-03', 'caution', 'Step2');
    await repeat('2026-12-20', 'stop_use', 'Step3');
    await repeat('2027-01-05', 'stop_use', 'Step4');
    await repeat('2027-02-02', 'stop_use', 'Step5');
    await correct('2027-02-03', first);
    await repeat('2027-02-10', 'stop_use', 'Step6');
    assert.deepEqual((await textOf(form)).match(/Step\d/g), ['Step1', 'Step3', 'Step4', 'Step6']);
  });
}

test('a fault is on a form for the days that it stood, and for no others', async () => {
  const { report, correct, textOf, rowsOf } = await startStory();
  await correct('2026-12-31', await report('2026-12-02', { comment: 'Leak1' }));
  await correct('2027-01-01', await report('2026-12-31', { comment: 'Leak2' }));
  await correct('2027-02-01', await report('2027-01-31', { comment: 'Leak3' }));
  await report('2027-02-01', { comment: 'Leak4' });
  const preWork = await textOf('pre-work');
  assert.match(preWork, /Mobile crane – X( –){30} FX Checks/);
  assert.deepEqual(preWork.match(/Leak\d/g), ['Leak2', 'Leak3']);
  assert.deepEqual((await textOf('monthly')).match(/Leak\d/g), ['Leak2', 'Leak3']);
  const [machine] = await rowsOf('machines');
  assert.deepEqual(
    [machine.Status, machine['Open fault details']],
    ['Out of service', 'Hydraulic hoses (Stop use): Leak3'],
  );
});

test('a closed fault says when and by whom', async () => {
  const { world, report, correct, textOf } = await startStory();
  const leak = await report('2027-01-02');
  await correct('2027-01-03', leak);
  await world.approver.post(`/faults/${leak.id}/close`);
  for (const form of Object.keys(KINDS))
    assert.match(await textOf(form), /Closed 3 Jan 2027, 08:00 by Demo Approver/);
});

test('a fault from months before is on the form while it is open', async () => {
  const { report, textOf } = await startStory();
  await report('2026-12-02', { comment: 'Still leaking' });
  assert.match(await textOf('pre-work'), /Mobile crane( – X){31} Checks.*Still leaking None Open/);
});
