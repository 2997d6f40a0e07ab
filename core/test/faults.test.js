import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFault, leadingReport, machineStatus } from '../faults.js';

const report = (id, severity, day, repeats_id = null) => ({
  id,
  severity,
  repeats_id,
  comment: id,
  reported_at: `2027-01-0${day}T07:00:00.000Z`,
});
const WEEPING = report('weeping', 'caution', 4);
const BURST = report('burst', 'stop_use', 5, 'weeping');

function stateOf(reports, corrected = [], closed = []) {
  const fault = buildFault({ reports, corrections: [{ covers: corrected }], closures: [{ covers: closed }] });
  return [fault.status, fault.severity, leadingReport(fault).id];
}

test('a fault is as severe as its worst uncovered report', () => {
  assert.deepEqual(stateOf([BURST, WEEPING]), ['open', 'stop_use', 'burst']);
  assert.deepEqual(stateOf([BURST, WEEPING], ['burst']), ['open', 'caution', 'weeping']);
});

test('a report that no correction saw keeps the fault open, even after it was closed', () => {
  assert.equal(stateOf([WEEPING], ['weeping'])[0], 'corrected');
  assert.equal(stateOf([WEEPING], ['weeping'], ['weeping'])[0], 'closed');
  assert.equal(stateOf([WEEPING, BURST], ['weeping'], ['weeping'])[0], 'open');
  assert.equal(stateOf([WEEPING, BURST], ['weeping', 'burst'], ['weeping'])[0], 'corrected');
});

test('a repeat that arrives first already makes the fault', () => {
  const fault = buildFault({ reports: [BURST] });
  assert.deepEqual([fault.id, fault.status], ['weeping', 'open']);
});

test('retired outranks out of service', () => {
  assert.equal(machineStatus({ retired: true, stopped: true }), 'retired');
  assert.equal(machineStatus({ retired: false, stopped: true }), 'out_of_service');
});
