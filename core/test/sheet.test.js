import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { inspectionSchema } from '../schemas/inspections.js';
import * as sheets from '../sheet.js';

const item = (id, fields) => ({ id, text: id, answer: 'okng', unit: null, min: null, max: null, ...fields });
const HOOK = item('Hook', { critical: true });
const MIRROR = item('Mirror');
const PRESSURE = item('Pressure', { answer: 'number', unit: 'MPa', min: 0.5, max: 0.8 });
const TREAD = item('Tread', { answer: 'number', unit: 'mm' });

const stamp = (now = '2027-01-06T07:00:00.000Z') => ({ id: randomUUID(), now });
const start = (...items) =>
  sheets.startSheet({
    id: randomUUID(),
    machine: { id: randomUUID(), site_id: randomUUID() },
    kind: 'pre_use',
    method: 'qr',
    items,
  });
const enter = (sheet, target, typed) =>
  sheets.judgeReading(sheets.typeReading(sheet, target, typed, stamp()), target, stamp());
const resultOf = (sheet, target) => sheets.answerOf(sheet, target).result;
const describe = (sheet) =>
  sheet.reports.reduce(
    (next, { id }) => sheets.changeReport(next, id, { severity: 'caution', comment: 'Low' }),
    sheet,
  );

test('T3: limits of 0.5 to 0.8 judge each reading, and one that can’t be read blocks Submit', () => {
  const entered = ['0,7', '0.8', '0,81', '1,2.3', ''].map((typed) => enter(start(PRESSURE), PRESSURE, typed));
  assert.deepEqual(
    entered.map((sheet) => resultOf(sheet, PRESSURE)),
    ['ok', 'ok', 'ng', null, null],
  );
  assert.deepEqual(
    entered.map((sheet) => sheets.findBlockedItems(describe(sheet)).length),
    [0, 0, 0, 1, 1],
  );
});

test('a reading is not judged while it is typed', () => {
  const sheet = sheets.typeReading(start(PRESSURE), PRESSURE, '0', stamp());
  assert.deepEqual([resultOf(sheet, PRESSURE), sheet.reports], [null, []]);
});

test('mending a mistyped reading clears its NG, unless the fault has been described', () => {
  const mistyped = enter(start(PRESSURE), PRESSURE, '7');
  assert.equal(resultOf(enter(mistyped, PRESSURE, '0.7'), PRESSURE), 'ok');
  assert.equal(enter(describe(mistyped), PRESSURE, '0.7').reports[0].comment, 'Low');
});

test('a reading with no limits is left for the inspector to judge, and N/A drops a reading', () => {
  assert.equal(resultOf(enter(start(TREAD), TREAD, '4'), TREAD), null);
  const skipped = sheets.setResult(enter(start(PRESSURE), PRESSURE, '9'), PRESSURE, 'na', stamp());
  assert.equal(sheets.toInspection(skipped, 'UTC').answers[0].value, null);
});

test('only a critical item preselects stop use', () => {
  const sheet = [HOOK, MIRROR].reduce(
    (next, each) => sheets.setResult(next, each, 'ng', stamp()),
    start(HOOK, MIRROR),
  );
  assert.deepEqual(
    sheet.reports.map((report) => report.severity),
    ['stop_use', null],
  );
});

test('a sheet is timed by its first answer, and a copy first answered after midnight supersedes nothing', () => {
  const existing = { id: randomUUID(), period: '2027-01-05' };
  const answerAt = (...times) =>
    times.reduce(
      (next, now) => sheets.setResult(next, HOOK, 'ok', stamp(now)),
      sheets.supersede(start(HOOK), existing),
    );
  const [before, after] = ['2027-01-05T23:59:00.000Z', '2027-01-06T00:01:00.000Z'];
  const copy = sheets.toInspection(answerAt(before, after), 'UTC');
  assert.deepEqual([copy.performed_at, copy.supersedes_id], [before, existing.id]);
  assert.equal(sheets.toInspection(answerAt(after), 'UTC').supersedes_id, null);
});

test('a report sent ahead travels with its sheet whatever the answer becomes, and is never made twice', () => {
  const marked = sheets.setResult(start(HOOK), HOOK, 'ng', stamp());
  const report = sheets.readyToSend(marked.reports[0]);
  const passed = sheets.setResult(sheets.markFiled(marked, report), HOOK, 'ok', stamp());
  assert.deepEqual(sheets.toInspection(passed, 'UTC').faults, [report]);
  const { answers, faults } = sheets.toInspection(sheets.setResult(passed, HOOK, 'ng', stamp()), 'UTC');
  assert.deepEqual([answers[0].fault_id, faults], [report.id, [report]]);
});

test('a sheet begun from its own recorded answers keeps each fault and reports nothing new', () => {
  const original = sheets.toInspection(describe(enter(start(PRESSURE), PRESSURE, '0,9')), 'UTC');
  const copy = sheets.toInspection(sheets.withAnswersOf(start(MIRROR), original), 'UTC');
  assert.deepEqual([copy.answers, copy.faults], [original.answers, []]);
});

test('whatever the taps, a sheet that Submit lets through is one that the server accepts', () => {
  const items = [HOOK, PRESSURE, TREAD];
  const readings = fc.constantFrom('', '0.6', '0,9', '1,250', 'x', '-1');
  const step = fc.oneof(
    fc.tuple(fc.constantFrom(...items), fc.constantFrom('ok', 'ng', 'na')).map(
      ([target, result]) =>
        (sheet) =>
          sheets.setResult(sheet, target, result, stamp()),
    ),
    fc.tuple(fc.constantFrom(PRESSURE, TREAD), readings).map(
      ([target, typed]) =>
        (sheet) =>
          sheets.typeReading(sheet, target, typed, stamp()),
    ),
    fc.constant((sheet) => sheets.judgeAllReadings(sheet, stamp)),
    fc.constant(describe),
  );
  const property = fc.property(fc.array(step, { minLength: 15, maxLength: 40 }), (steps) => {
    const sheet = sheets.judgeAllReadings(
      steps.reduce((next, take) => take(next), start(...items)),
      stamp,
    );
    fc.pre(sheets.findBlockedItems(sheet).length === 0);
    inspectionSchema.parse({ ...sheets.toInspection(sheet, 'UTC'), status: 'submitted', revision: 1 });
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
