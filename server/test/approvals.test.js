import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../clock.js';
import { aReport } from './support/records.js';
import { idsOf, outcomesOf, refused, startSuite } from './support/suite.js';

const { fresh, clock } = await startSuite();
const approve = (person, { id }, body) => person.post(`/inspections/${id}/approve`, body);
const sendBack = (person, { id }) => person.post(`/inspections/${id}/return`, { reason: 'Look again' });
const eventsOf = ({ trail }) => trail.map(({ event }) => event);

test('check 9: an approved record is read-only, and nobody approves their own', async () => {
  const { inspect, admin, approver } = await fresh();
  const saved = await inspect({}, { by: admin });
  await refused(approve(admin, saved), 403, 'own_inspection');
  const approved = await approve(approver, saved);
  assert.deepEqual([approved.status, approved.approver_id], ['approved', approver.member.user_id]);
  assert.deepEqual(await approver.get(`/inspections/${saved.id}`), approved);
  await refused(inspect({ revision: 2 }, { id: saved.id, by: admin }), 409, 'read_only');
  await refused(sendBack(approver, saved), 409, 'not_pending', /Demo Approver has already approved/);
});

test('when two approvers act at once, one wins and the other is told', async () => {
  const { inspect, admin, approver } = await fresh();
  const saved = await inspect();
  const acts = [approve(admin, saved), approve(approver, saved), sendBack(admin, saved)];
  assert.deepEqual(await outcomesOf(acts), ['not_pending', 'not_pending', 'ok']);
  assert.equal((await admin.get(`/inspections/${saved.id}`)).trail.length, 2);
});

test('Q2: a late retry undoes neither a return nor an approval', async () => {
  const { inspect, approver } = await fresh();
  for (const [kind, decide] of [
    ['pre_use', sendBack],
    ['monthly', approve],
  ]) {
    const decided = await decide(approver, await inspect({ kind }));
    assert.deepEqual(await inspect({ kind }, decided), decided);
  }
});

test('a resubmission keeps its time, period, faults and earlier answers, though the time zone changed', async () => {
  const { inspect, admin, approver, site, machine, statusOf } = await fresh();
  const first = await inspect({ faults: [aReport()] });
  await sendBack(approver, first);
  await refused(inspect(), 409, 'already_inspected');
  await refused(inspect({ revision: 2, kind: 'monthly' }, first), 400, 'invalid', /machine, site or kind/);
  await admin.put(`/sites/${site.id}`, { ...site, time_zone: 'Pacific/Honolulu' });
  clock.advance(DAY_MS);

  const edit = { revision: 2, performed_at: new Date(clock.now()).toISOString() };
  const second = await inspect(edit, first);
  assert.deepEqual([second.performed_at, second.period], [first.performed_at, first.period]);
  assert.deepEqual([second.status, second.result, second.return_reason], ['submitted', 'ok', null]);
  assert.deepEqual(eventsOf(second), ['submitted', 'returned', 'resubmitted']);
  assert.deepEqual([second.trail[0].answers, second.trail[1].note], [first.answers, 'Look again']);
  assert.deepEqual(idsOf(second.faults), idsOf(first.faults));
  assert.equal(await statusOf(machine), 'out_of_service');
  assert.deepEqual(await inspect(edit, first), second);

  await refused(approve(approver, first, { revision: 1 }), 409, 'edit_conflict');
  await approve(approver, first, { revision: 2 });
});

test('a returned record that is saved unfinished stays returned, with its first answers in the trail', async () => {
  const { inspect, approver } = await fresh();
  const first = await inspect();
  await sendBack(approver, first);
  const unfinished = await inspect({ revision: 2, status: 'draft', answers: [] }, first);
  assert.deepEqual(
    [unfinished.status, unfinished.revision, unfinished.return_reason],
    ['returned', 2, 'Look again'],
  );
  assert.deepEqual((await inspect({ revision: 3 }, first)).trail[0].answers, first.answers);
});

test("a draft can't be approved until it is submitted", async () => {
  const { inspect, approver } = await fresh();
  const draft = await inspect({ status: 'draft', answers: [] });
  await refused(approve(approver, draft), 409, 'not_pending');
  assert.deepEqual(eventsOf(await approve(approver, await inspect({ revision: 2 }, draft))), [
    'submitted',
    'approved',
  ]);
});

test('guidance can follow approval, and each wording stays in the trail', async () => {
  const { inspect, approver } = await fresh();
  const { id } = await approve(approver, await inspect());
  for (const guidance of ['Use a torch', 'Use a torch', 'Use a mirror', ' ']) {
    await approver.put(`/inspections/${id}/guidance`, { guidance });
  }
  const { guidance, trail, status } = await approver.get(`/inspections/${id}`);
  assert.deepEqual([guidance, status], [null, 'approved']);
  assert.deepEqual(
    trail.slice(2).map(({ note }) => note),
    ['Use a torch', 'Use a mirror', null],
  );
});
