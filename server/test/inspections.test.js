import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../clock.js';
import { MORNING, aReport } from './support/records.js';
import { everythingStored, idsOf, outcomesOf, refused, startSuite } from './support/suite.js';

const { standIn, fresh, clock } = await startSuite();
const TOMORROW = '2027-01-07T07:30:00.000Z';
const reading = (value, result) => ({
  item_text: 'Air pressure',
  result,
  value,
  unit: 'MPa',
  min: 0.5,
  max: 0.8,
});

test('check 5: an NG opens a fault and stops the machine, and the reply is what was stored', async () => {
  const { inspect, inspector, machine, statusOf } = await fresh();
  const faults = [
    aReport({ photo_ids: [randomUUID()] }),
    aReport({ item_id: 'mirror', severity: 'caution' }),
  ];
  const saved = await inspect({ faults });
  assert.deepEqual(await inspector.get(`/inspections/${saved.id}`), saved);
  assert.deepEqual([saved.status, saved.result, saved.inspector_name], ['submitted', 'ng', 'Demo Inspector']);
  assert.deepEqual(
    saved.answers.map((answer) => answer.item_id),
    ['horn', 'hoses', 'mirror'],
  );
  assert.deepEqual(idsOf(saved.faults), idsOf(faults).sort());
  assert.equal(await statusOf(machine), 'out_of_service');
});

test('the reply to a new inspection with no fault, or one, is what was stored', async () => {
  const { inspect, inspector } = await fresh();
  for (const sent of [{ kind: 'monthly' }, { faults: [aReport({ photo_ids: [randomUUID()] })] }]) {
    const saved = await inspect({ ...sent, submitted_at: '2027-01-06T16:30:00+09:00' });
    assert.deepEqual(await inspector.get(`/inspections/${saved.id}`), saved);
  }
});

test('a repeat changes nothing; other content needs a higher revision, which a submitted record refuses', async () => {
  const { inspect, admin } = await fresh();
  const sent = { revision: 2, faults: [aReport()] };
  const saved = await inspect(sent);
  const { id } = saved;
  const before = await everythingStored(standIn);
  clock.advance(60_000);
  assert.deepEqual(await inspect(sent, { id }), saved);
  assert.deepEqual(await inspect({ revision: 1, faults: [aReport()] }, { id }), saved);
  await refused(inspect({ revision: 2 }, { id }), 409, 'edit_conflict');
  await refused(inspect({ revision: 3 }, { id }), 409, 'read_only');
  await refused(inspect({ revision: 3 }, { id, by: admin }), 403, 'not_author');
  assert.deepEqual(await everythingStored(standIn), before);
});

test('the same PUT arriving many times at once is stored once', async () => {
  const { inspect, inspector, site } = await fresh();
  const [id, sent] = [randomUUID(), { faults: [aReport()] }];
  const replies = await Promise.all(Array.from({ length: 6 }, () => inspect(sent, { id })));
  for (const reply of replies) assert.deepEqual(reply, replies[0]);
  assert.equal(replies[0].faults[0].reports.length, 1);
  assert.deepEqual(idsOf((await inspector.get(`/sites/${site.id}/inspections`)).items), [id]);
});

test('of phones racing for one machine, one wins', async () => {
  const { inspect, inspector, site } = await fresh();
  const outcomes = await outcomesOf(Array.from({ length: 6 }, () => inspect({ faults: [aReport()] })));
  assert.deepEqual(outcomes, [...Array(5).fill('already_inspected'), 'ok']);
  assert.equal((await inspector.get(`/sites/${site.id}/faults`)).items.length, 1);
});

test('check 11: a second check names the first; the other kind, a draft and the next day are free', async () => {
  const { inspect } = await fresh();
  const first = await inspect();
  const { error } = (await inspect().catch((refusal) => refusal)).body;
  assert.deepEqual([error.code, error.existing_id], ['already_inspected', first.id]);
  assert.equal(error.existing.inspector_name, 'Demo Inspector');
  await inspect({ kind: 'monthly' });
  const draft = await inspect({ status: 'draft', answers: [] });
  await refused(inspect({ revision: 2 }, draft), 409, 'already_inspected');
  clock.set(TOMORROW);
  await inspect({ performed_at: TOMORROW });
  await refused(inspect({ kind: 'monthly', performed_at: TOMORROW }), 409, 'already_inspected', /month/);
});

test("T1: months are the site's", async () => {
  const { inspect } = await fresh({ timeZone: 'Asia/Tokyo' });
  clock.set('2027-01-31T23:00:00Z');
  assert.equal((await inspect({ kind: 'monthly', performed_at: '2027-01-31T14:50:00Z' })).period, '2027-01');
  assert.equal((await inspect({ kind: 'monthly', performed_at: '2027-01-31T22:30:00Z' })).period, '2027-02');
});

test('T2: a clock a day ahead is filed today with a warning, and a retry tomorrow changes nothing', async () => {
  const { inspect } = await fresh();
  const sent = { performed_at: TOMORROW, faults: [aReport({ reported_at: TOMORROW })] };
  const saved = await inspect(sent);
  assert.deepEqual([saved.performed_at, saved.claimed_at, saved.period], [MORNING, TOMORROW, '2027-01-06']);
  const [report] = saved.faults[0].reports;
  assert.deepEqual([report.reported_at, report.claimed_at], [MORNING, TOMORROW]);
  clock.set(TOMORROW);
  assert.deepEqual(await inspect(sent, saved), saved);
  assert.equal((await inspect({ performed_at: TOMORROW })).period, '2027-01-07');
});

test('answers are judged by their own snapshot', async () => {
  const { inspect, report, addMachine } = await fresh();
  const refuses = (answers, words) => refused(inspect({ answers }), 400, 'invalid', words);
  await refuses([], /at least one answer/);
  await refuses([reading(0.81, 'ok')], /outside its limits/);
  await refuses([reading(null, 'ok')], /needs a reading/);
  await refuses([reading(0.81, 'ng')], /needs a fault report/);
  await refuses([{ ...reading(0.81, 'ng'), fault_id: randomUUID() }], /does not have/);
  const elsewhere = await report({}, { on: await addMachine() });
  await refuses([{ ...reading(0.81, 'ng'), fault_id: elsewhere.id }], /does not have/);
  await refuses(Array(201).fill(reading(0.8, 'ok')), /at most 200/);
  assert.equal((await inspect({ answers: Array(200).fill(reading(0.8, 'ok')) })).answers[199].value, 0.8);
});

test('Q12: a record made before the checklist changed is accepted as it was answered', async () => {
  const { admin, inspect, machine } = await fresh();
  const [a, b, c, d] = [...'ABCD'].map((text) => ({ id: randomUUID(), text, answer: 'okng' }));
  const save = (items) => admin.put(`/machines/${machine.id}/items`, { kind: 'pre_use', items });
  await save([a, b, { ...c, answer: 'number', max: 10 }]);
  await save([a, { ...b, hidden: true }, { ...c, answer: 'number', max: 8 }, d]);
  const answers = [a, b, c].map(({ id, text }) => ({ item_id: id, item_text: text, result: 'ok' }));
  const saved = await inspect({ answers: answers.with(2, { ...answers[2], value: 9, max: 10 }) });
  assert.deepEqual(
    saved.answers.map((answer) => answer.item_text + answer.result),
    ['Aok', 'Bok', 'Cok'],
  );
  assert.deepEqual(idsOf(await admin.get(`/machines/${machine.id}/checklist`)), idsOf([a, c, d]));
});

test('Q6: a record is accepted after its machine is retired or moved, or its site deactivated', async () => {
  const { admin, inspect, report, machine, site, addSite, change, statusOf } = await fresh();
  await change(machine, { site_id: (await addSite()).id });
  await admin.post(`/machines/${machine.id}/retire`);
  await admin.put(`/sites/${site.id}`, { ...site, active: false });
  assert.equal((await inspect({ faults: [aReport()] })).site_id, site.id);
  assert.equal((await report()).fault.site_id, site.id);
  assert.equal(await statusOf(machine), 'retired');
});

test('Q6: an inspector who was taken off the site is told so', async () => {
  const { admin, inspector, inspect, addSite } = await fresh();
  const site_ids = [(await addSite()).id];
  await admin.put(`/members/${inspector.member.user_id}`, { ...inspector.member, site_ids });
  await refused(inspect(), 403, 'site_not_held', /administrator/);
});

test("naming one's own site gives no reach to a machine that was never there", async () => {
  const { admin, inspect, report, site, addSite, addMachine } = await fresh();
  const on = { ...(await addMachine({ site_id: (await addSite()).id })), site_id: site.id };
  await refused(inspect({}, { on }), 403, 'site_not_held');
  await refused(report({}, { on }), 403, 'site_not_held');
  await refused(inspect({}, { on, by: admin }), 400, 'invalid', /never been/);
});

test('a correction copy counts in place of its original, which stays readable', async () => {
  const { inspect, inspector, approver, admin, site } = await fresh();
  const pending = async () =>
    idsOf((await approver.get(`/sites/${site.id}/inspections?pending=true`)).items).sort();
  const original = await inspect();
  const own = await inspect({ supersedes_id: original.id });
  assert.deepEqual(await pending(), [own.id]);
  await refused(inspect({ supersedes_id: original.id }), 409, 'already_inspected');
  await refused(approver.post(`/inspections/${original.id}/approve`), 409, 'not_pending');

  const secondShift = await inspect({ supersedes_id: own.id }, { by: admin });
  assert.deepEqual(await pending(), [own.id, secondShift.id].sort());
  await approver.post(`/inspections/${own.id}/return`, { reason: 'Look again' });
  await refused(inspect({ revision: 2 }, own), 409, 'read_only');
  const { superseded_by, supersedes_id, trail } = await inspector.get(`/inspections/${own.id}`);
  assert.deepEqual([supersedes_id, superseded_by], [original.id, secondShift.id]);
  assert.deepEqual(
    trail.map(({ event }) => event),
    ['submitted', 'superseded', 'returned'],
  );
});

test('of two copies racing, one wins', async () => {
  const { inspect } = await fresh();
  const copy = { supersedes_id: (await inspect()).id };
  assert.deepEqual(await outcomesOf([inspect(copy), inspect(copy)]), ['already_inspected', 'ok']);
});

test('a copy supersedes nothing as a draft, on another day or on another machine', async () => {
  const { inspect, inspector, addMachine } = await fresh();
  const original = await inspect();
  const copy = { supersedes_id: original.id };
  await inspect({ ...copy, status: 'draft' });
  await refused(inspect(copy, { on: await addMachine() }), 400, 'invalid', /same machine/);
  clock.advance(DAY_MS);
  assert.equal((await inspect({ ...copy, performed_at: TOMORROW })).supersedes_id, null);
  assert.deepEqual(await inspector.get(`/inspections/${original.id}`), original);
});

test('an inspection that passes an item with an open fault is marked, unless the fault came later', async () => {
  const { inspect, report } = await fresh();
  await report({ item_id: 'horn', severity: 'caution' });
  assert.equal((await inspect({ submitted_at: MORNING })).passes_open_fault, true);
  const earlier = '2027-01-05T07:00:00Z';
  assert.equal((await inspect({ performed_at: earlier, submitted_at: earlier })).passes_open_fault, false);
});
