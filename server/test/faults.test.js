import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../clock.js';
import { aCorrection, aReport } from './support/records.js';
import { idsOf, refused, startSuite } from './support/suite.js';

const { fresh, clock } = await startSuite();
const newIds = (count) => Array.from({ length: count }, () => randomUUID());

test('check 6: a machine returns to service when its last stop-use fault is corrected', async () => {
  const { report, correct, machine, statusOf } = await fresh();
  const [first, second] = [await report(), await report(), await report({ severity: 'caution' })];
  assert.equal((await correct(first.id)).fault.status, 'corrected');
  assert.equal(await statusOf(machine), 'out_of_service');
  await correct(second.id);
  assert.equal(await statusOf(machine), 'active');
});

test('only a corrected fault can be closed, and a repeat reopens it', async () => {
  const { report, correct, approver } = await fresh();
  const { id } = await report();
  const close = () => approver.post(`/faults/${id}/close`);
  await refused(close(), 409, 'fault_open');
  await correct(id);
  const closed = await close();
  assert.equal(closed.status, 'closed');
  assert.deepEqual(await close(), closed);
  const { fault } = await report({ repeats_id: id, severity: 'caution' }, { by: approver });
  assert.deepEqual([fault.id, fault.status, fault.severity], [id, 'open', 'caution']);
  assert.equal((await correct(id)).fault.status, 'corrected');
});

test("Q13: a repair filed on Monday can't clear a leak seen on Tuesday", async () => {
  const { report, inspect, correct, machine, statusOf } = await fresh();
  const { id } = await report();
  await inspect({ faults: [aReport({ repeats_id: id })] });
  assert.equal((await correct(id, { covers: [id] })).fault.status, 'open');
  assert.equal(await statusOf(machine), 'out_of_service');
});

test('a correction that is sent again does not cover a report made since', async () => {
  const { report, correct } = await fresh();
  const { id } = await report();
  const correction = aCorrection();
  await correct(id, correction);
  await report({ repeats_id: id });
  const { fault } = await correct(id, correction);
  assert.deepEqual([fault.status, fault.corrections.length], ['open', 1]);
  await refused(correct(id, { ...correction, comment: 'Something else' }), 409, 'edit_conflict');
  await refused(correct(id, { covers: [(await report()).id] }), 400, 'invalid', /its own fault/);
});

test('Q5: a report stands whatever becomes of its inspection', async () => {
  const { report, inspect, admin, machine, statusOf } = await fresh();
  await inspect({}, { by: admin });
  const [id, leak] = [randomUUID(), aReport()];
  await report({ ...leak, inspection_id: id });
  await refused(inspect({ faults: [leak] }, { id }), 409, 'already_inspected');
  assert.equal(await statusOf(machine), 'out_of_service');
  const { faults } = await inspect({ status: 'draft' }, { id });
  assert.deepEqual(idsOf(faults), [leak.id]);
});

test('a report that travels alone and in its inspection, in either order or at once, is stored once', async () => {
  const { report, inspect, inspector, addMachine } = await fresh();
  const orders = [
    (a, b) => a().then(b),
    (a, b) => b().then(a),
    ...Array(5).fill((a, b) => Promise.all([a(), b()])),
  ];
  for (const send of orders) {
    const [on, id, leak] = [await addMachine(), randomUUID(), aReport()];
    await send(
      () => report({ ...leak, inspection_id: id }, { on }),
      () => inspect({ faults: [leak] }, { on, id }),
    );
    const { faults } = await inspector.get(`/inspections/${id}`);
    assert.deepEqual(
      faults.map((fault) => idsOf(fault.reports)),
      [[leak.id]],
    );
  }
});

test('a report never changes, and a raised severity is refused rather than dropped', async () => {
  const { report, inspect } = await fresh();
  const weep = aReport({ severity: 'caution' });
  const saved = await report(weep);
  assert.deepEqual(await report(weep), saved);
  await refused(report({ ...weep, comment: 'Other words' }), 409, 'edit_conflict');
  await refused(inspect({ faults: [{ ...weep, severity: 'stop_use' }] }), 409, 'edit_conflict');
  assert.deepEqual((await inspect({ faults: [{ ...weep, comment: 'Other words' }] })).faults, [saved.fault]);
});

test('a report needs a comment or a photo, and a comment is 500 code points', async () => {
  const { report } = await fresh();
  await refused(report({ comment: ' \n ' }), 400, 'invalid', /add a photo/);
  await refused(report({ comment: '🚧'.repeat(501) }), 400, 'invalid', /500 characters/);
  await refused(report({ photo_ids: newIds(6) }), 400, 'invalid', /5 photos/);
  assert.equal((await report({ comment: '🚧'.repeat(500) })).fault.comment, '🚧'.repeat(500));
  await report({ comment: null, photo_ids: newIds(1) });
});

test('a chain of repeats is one fault in any order of arrival, or all at once', async () => {
  const { report, inspector } = await fresh();
  for (const order of ['012', '021', '102', '120', '201', '210', null, null, null]) {
    const ids = newIds(3);
    const send = (index) => report({ id: ids[index], repeats_id: ids[index - 1] });
    if (order) for (const index of order) await send(index);
    else await Promise.all([2, 1, 0].map(send));
    const fault = await inspector.get(`/faults/${ids[2]}`);
    assert.deepEqual([fault.id, idsOf(fault.reports).sort()], [ids[0], ids.toSorted()], `order ${order}`);
  }
});

test('a repeat that is early stops the machine, and can be corrected before its original arrives', async () => {
  const { report, inspect, correct, machine, statusOf } = await fresh();
  const [original, repeat] = newIds(2);
  assert.equal((await report({ id: repeat, repeats_id: original })).fault.id, original);
  assert.equal(await statusOf(machine), 'out_of_service');
  await correct(original, { covers: [original, repeat] });
  const { faults } = await inspect({ faults: [aReport({ id: original })] });
  assert.deepEqual([faults[0].status, faults[0].reports.length], ['corrected', 2]);
  assert.equal(await statusOf(machine), 'active');
});

test('reports that name each other are one fault', async () => {
  const { report } = await fresh();
  const [a, b] = newIds(2);
  await report({ id: a, repeats_id: b });
  assert.deepEqual(idsOf((await report({ id: b, repeats_id: a })).fault.reports), [b, a]);
});

test("a repeat of another machine's fault counts as a fault of its own, whichever is first", async () => {
  const [ours, theirs] = [await fresh(), await fresh()];
  const [stored, late] = [(await theirs.report()).id, randomUUID()];
  const repeats = [await ours.report({ repeats_id: stored }), await ours.report({ repeats_id: late })];
  assert.deepEqual(idsOf((await theirs.report({ id: late })).fault.reports), [late]);
  for (const { id } of repeats) {
    const fault = await ours.inspector.get(`/faults/${id}`);
    assert.deepEqual([fault.id, idsOf(fault.reports), fault.machine_id], [id, [id], ours.machine.id]);
  }
});

test("a correction's date is clamped between the fault's day and today at the site", async () => {
  const { report, correct } = await fresh({ timeZone: 'Pacific/Honolulu' });
  const { id } = await report();
  clock.advance(2 * DAY_MS);
  const dates = { '2020-01-01': '2027-01-05', '2027-01-06': '2027-01-06', '2030-01-01': '2027-01-07' };
  for (const [corrected_at, filed] of Object.entries(dates)) {
    assert.equal((await correct(id, { corrected_at })).corrected_at, filed);
  }
});

test('a fault goes with its machine to another site, and can still be read where it was reported', async () => {
  const { report, inspector, machine, site, addSite, addMember, change } = await fresh();
  const { id } = await report();
  const yard = await addSite();
  const fitter = await addMember(['repairer'], [yard.id]);
  await refused(fitter.get(`/faults/${id}`), 403, 'site_not_held');
  await change(machine, { site_id: yard.id });
  assert.deepEqual(idsOf((await fitter.get(`/sites/${yard.id}/snapshot`)).faults), [id]);
  assert.deepEqual(idsOf((await fitter.get(`/sites/${yard.id}/faults`)).items), [id]);
  await report({ repeats_id: id }, { by: fitter });
  await fitter.post(`/faults/${id}/corrections`, aCorrection());
  assert.deepEqual(idsOf((await fitter.get(`/sites/${yard.id}/faults`)).items), [id]);
  assert.deepEqual(idsOf((await inspector.get(`/sites/${site.id}/faults?status=corrected`)).items), [id]);
});

test("a machine's closed faults are listed once at each site that it returns to", async () => {
  const { report, correct, admin, machine, site, addSite, change } = await fresh();
  const { id } = await report();
  await correct(id);
  await admin.post(`/faults/${id}/close`);
  const yard = await addSite();
  const listedAt = async (place) => idsOf((await admin.get(`/sites/${place.id}/faults?status=closed`)).items);
  await change(machine, { site_id: yard.id });
  assert.deepEqual([await listedAt(site), await listedAt(yard)], [[id], [id]]);
  await change(machine, { site_id: site.id });
  assert.deepEqual([await listedAt(site), await listedAt(yard)], [[id], []]);
});

test('a fault and a correction that race leave the right status', async () => {
  const { report, inspect, correct, inspector, addMachine, statusOf } = await fresh();
  for (let round = 0; round < 12; round += 1) {
    const on = await addMachine();
    const { id } = await report({}, { on });
    const next = aReport({ repeats_id: round % 2 ? id : null });
    const covers = round % 3 ? [id] : undefined;
    const send = round % 4 < 2 ? report(next, { on }) : inspect({ faults: [next] }, { on });
    const [correction] = await Promise.all([correct(id, { covers }), send]);
    const isCovered = correction.covers.includes(next.id);
    assert.equal(await statusOf(on), isCovered ? 'active' : 'out_of_service');
    assert.equal((await inspector.get(`/faults/${next.id}`)).status, isCovered ? 'corrected' : 'open');
  }
});
