import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, openSite } from './support/site.js';
import { aDraft, anInspection, aReport, asSent, essenceOf } from './support/work.js';

const TODAY = '2027-01-11';

/** This phone's inspection, with a stop-use fault, arrives after another phone's. */
async function loseTheRace(t) {
  const site = await openSite(t);
  const { ws, phone, clock, machines, admin } = site;
  phone.online = false;
  const mine = anInspection(machines[0], clock.now(), { reports: [aReport(machines[0], clock.now())] });
  await ws.submit(mine);
  await clock.advance(MINUTE_MS);
  const theirs = anInspection(machines[0], clock.now());
  await admin.put(`/inspections/${theirs.id}`, asSent(theirs));
  await phone.reconnect(ws);
  return { ...site, mine, theirs };
}

test('Q5: on a 409 the stop-use fault still arrives, and the conflict outlasts a restart', async (t) => {
  const { phone, machines, stored, mine, theirs } = await loseTheRace(t);
  assert.equal((await stored(`/machines/${machines[0].id}`)).status, 'out_of_service');

  phone.online = false;
  const { queue, view } = (await phone.start()).getState();
  assert.deepEqual(
    queue.map((item) => [item.id, item.state, item.existing.id]),
    [[mine.id, 'conflict', theirs.id]],
  );
  assert.equal(view.countingFor(machines[0].id, 'pre_use', TODAY).id, theirs.id);
});

test('as a correction copy, the loser keeps its own answers and time, and counts', async (t) => {
  const { ws, clock, machines, stored, mine, theirs } = await loseTheRace(t);
  await ws.resolveConflict(mine.id, 'copy');
  assert.equal(ws.getState().view.countingFor(machines[0].id, 'pre_use', TODAY).id, mine.id);
  await clock.settle();
  const copy = await stored(`/inspections/${mine.id}`);
  assert.deepEqual(
    [copy.supersedes_id, copy.performed_at, essenceOf(copy.answers)],
    [theirs.id, mine.performed_at, essenceOf(mine.answers)],
  );
  assert.deepEqual(ws.getState().queue, []);
});

test('keeping the existing one stores the loser as not counted', async (t) => {
  const { ws, clock, machines, stored, mine, theirs } = await loseTheRace(t);
  await ws.resolveConflict(mine.id, 'keep');
  await clock.settle();
  const kept = await stored(`/inspections/${mine.id}`);
  assert.deepEqual([kept.status, essenceOf(kept.answers)], ['draft', essenceOf(mine.answers)]);
  const { queue, view } = ws.getState();
  assert.deepEqual([queue, view.history[0].status], [[], 'draft']);
  assert.equal(view.countingFor(machines[0].id, 'pre_use', TODAY).id, theirs.id);
});

async function haveOneReturned(t) {
  const site = await openSite(t);
  const { ws, clock, machines, approver } = site;
  const inspection = anInspection(machines[0], clock.now(), { reports: [aReport(machines[0], clock.now())] });
  await ws.saveDraft(aDraft(inspection));
  await ws.submit(inspection);
  await clock.settle();
  const sendBack = () => approver.post(`/inspections/${inspection.id}/return`, { reason: 'Check the hook' });
  await sendBack();
  await ws.refresh();
  const edited = (result) => ({
    ...inspection,
    faults: [],
    answers: inspection.answers.with(2, { ...inspection.answers[2], result }),
  });
  return { ...site, inspection, sendBack, edited };
}

test('a returned inspection is edited and resubmitted, even unchanged, and even from another phone', async (t) => {
  const { ws, phone, addPhone, clock, stored, listed, inspection, sendBack, edited } =
    await haveOneReturned(t);
  await ws.saveDraft(aDraft(inspection, { edit_id: 'first' }));
  const restarted = await phone.start();
  assert.equal(restarted.getState().drafts.length, 1);
  await restarted.submit(edited('ok'));
  assert.deepEqual([restarted.getState().view.returned, restarted.getState().drafts], [[], []]);
  await clock.settle();
  assert.equal((await stored(`/inspections/${inspection.id}`)).revision, 2);

  await sendBack();
  await (await addPhone().start()).submit(edited('na'));
  await clock.settle();
  const { status, revision, answers } = await stored(`/inspections/${inspection.id}`);
  assert.deepEqual([status, revision, essenceOf(answers)], ['submitted', 3, essenceOf(edited('na').answers)]);
  assert.equal((await listed('faults'))[0].reports.length, 1);
});

test('an edit of a returned inspection is accepted though the copy that it was opened from is gone', async (t) => {
  const { phone, addPhone, stored, inspection, sendBack, edited } = await haveOneReturned(t);
  // First unchanged, on the phone that made it, then on one that holds no record of it.
  for (const [each, returned_revision, result] of [
    [phone, 1, 'ok'],
    [addPhone(), 2, 'na'],
  ]) {
    for (const key of each.values.keys()) if (key.includes('|copy|')) each.values.delete(key);
    each.online = false;
    const ws = await each.start();
    const edit = { ...edited(result), returned_revision };
    await Promise.all([ws.submit(edit), ws.submit(edit)]);
    await each.reconnect(ws);
    const { status, revision } = await stored(`/inspections/${inspection.id}`);
    assert.deepEqual([status, revision, ws.getState().queue], ['submitted', returned_revision + 1, []]);
    await sendBack();
  }
});

test("a late save can't bring back a discarded edit of a returned inspection, or spoil the next", async (t) => {
  const { ws, phone, inspection } = await haveOneReturned(t);
  const [discarded, next] = ['first', 'second'].map((edit_id) => aDraft(inspection, { edit_id }));
  await ws.saveDraft(discarded);
  await ws.discardDraft(inspection.id);
  await ws.saveDraft(discarded);
  assert.deepEqual(ws.getState().drafts, []);

  await ws.saveDraft(next);
  await ws.saveDraft(discarded);
  for (const each of [ws, await phone.start()]) assert.deepEqual(each.getState().drafts, [next]);
});

for (const revision of [2, 3]) {
  test(`a stored revision ${revision} that this phone never sent is a conflict, not an acknowledgement`, async (t) => {
    const { ws, phone, inspector, inspection, edited } = await haveOneReturned(t);
    phone.online = false;
    await ws.submit(edited('na'));
    await inspector.put(`/inspections/${inspection.id}`, asSent(edited('ok'), revision));
    await phone.reconnect(ws);
    assert.deepEqual(
      ws.getState().queue.map((item) => [item.state, item.existing]),
      [['conflict', undefined]],
    );
    assert.deepEqual((await ws.findInspection(inspection.id)).answers, edited('na').answers);
  });
}

test('Q12: an inspection is judged by the checklist that it was made with', async (t) => {
  const { ws, phone, clock, machines, admin, stored } = await openSite(t);
  const [machine] = machines;
  const [a, b, c, d] = ['A', 'B', 'C', 'D'].map((text) => ({
    id: crypto.randomUUID(),
    text,
    answer: 'okng',
  }));
  const reading = (max) => ({ ...c, answer: 'number', max });
  const setItems = (items) => admin.put(`/machines/${machine.id}/items`, { kind: 'pre_use', items });
  const checklist = () => ws.getState().view.checklistFor(machine.id, 'pre_use');
  await setItems([a, b, reading(10)]);
  await ws.refresh();

  phone.online = false;
  const answers = checklist().map(({ id, text, max }) => ({
    item_id: id,
    item_text: text,
    result: 'ok',
    max,
    value: max && 9,
  }));
  const inspection = anInspection(machine, clock.now(), { answers });
  await ws.submit(inspection);
  await setItems([a, { ...b, hidden: true }, reading(8), d]);
  await phone.reconnect(ws);
  assert.deepEqual(essenceOf((await stored(`/inspections/${inspection.id}`)).answers), [
    ['A', 'ok', null, null],
    ['B', 'ok', null, null],
    ['C', 'ok', 9, null],
  ]);
  assert.deepEqual(
    checklist().map((item) => [item.text, item.max]),
    [
      ['A', null],
      ['C', 8],
      ['D', null],
    ],
  );
});
