// Random histories of one machine, against a model that knows only sets of ids.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { aReport } from './support/records.js';
import { idsOf, refused, startSuite } from './support/suite.js';

const { fresh } = await startSuite();
const world = await fresh();
const { admin, approver, inspect, report, correct } = world;

const pickFrom = (list, pick) => list[pick % list.length];

function statusOfFault(reports) {
  if (reports.some((each) => !each.covered)) return 'open';
  return reports.every((each) => each.closed) ? 'closed' : 'corrected';
}

/** A report in the model. It counts once it is marked as arrived. */
function makeReport(model, { stopUse }, repeated) {
  const body = aReport({ severity: stopUse ? 'stop_use' : 'caution', repeats_id: repeated?.id });
  const made = { id: body.id, faultId: repeated?.faultId ?? body.id, stopUse, body };
  model.reports.push(made);
  return made;
}

const arrivedOf = (model, faultId) =>
  model.reports.filter((each) => each.arrived && (!faultId || each.faultId === faultId));

async function deliver(model, made) {
  await report(made.body, { on: model.machine });
  made.arrived = true;
}

async function sendSheet(model, step, fields, id) {
  const made = step.flag
    ? [makeReport(model, step, pickFrom([undefined, ...firstReports(model)], step.pick))]
    : [];
  model.counting = await inspect(
    { ...fields, faults: made.map((each) => each.body) },
    { on: model.machine, id },
  );
  for (const each of made) each.arrived = true;
}

// Repeats name the first report, so that each fault's id is known before its reports arrive.
const firstReports = (model) => model.reports.filter((each) => each.id === each.faultId);

const ACTIONS = {
  report: (model, step) => deliver(model, makeReport(model, step)),
  holdBack: (model, step) => makeReport(model, step),
  repeat: (model, step) => deliver(model, makeReport(model, step, pickFrom(firstReports(model), step.pick))),
  resend: (model, step) => model.reports.length > 0 && deliver(model, pickFrom(model.reports, step.pick)),
  async correct(model, { pick, flag }) {
    const seen = pickFrom(arrivedOf(model), pick);
    if (!seen) return;
    await correct(seen.faultId, { covers: flag ? [seen.id] : undefined });
    for (const each of flag ? [seen] : arrivedOf(model, seen.faultId)) each.covered = true;
  },
  async close(model, { pick }) {
    const seen = pickFrom(arrivedOf(model), pick);
    if (!seen) return;
    const reports = arrivedOf(model, seen.faultId);
    const closing = approver.post(`/faults/${seen.faultId}/close`);
    if (statusOfFault(reports) === 'open') return refused(closing, 409, 'fault_open');
    await closing;
    for (const each of reports) each.closed = true;
  },
  copy: (model, step) => sendSheet(model, step, { supersedes_id: model.counting?.id }),
  async edit(model, step) {
    if (!model.counting) return;
    const { id, revision } = model.counting;
    await approver.post(`/inspections/${id}/return`, { reason: 'Look again' });
    await sendSheet(model, step, { revision: revision + 1 }, id);
  },
  async retire(model, { flag }) {
    await admin.post(`/machines/${model.machine.id}/${flag ? 'retire' : 'restore'}`);
    model.retired = flag;
  },
};

async function compare(model) {
  const arrived = arrivedOf(model);
  const inService = arrived.some((each) => each.stopUse && !each.covered) ? 'out_of_service' : 'active';
  assert.equal(await world.statusOf(model.machine), model.retired ? 'retired' : inService);

  const { items } = await admin.get(`/sites/${world.site.id}/faults?machine_id=${model.machine.id}`);
  const expected = [...new Set(arrived.map((each) => each.faultId))].map((id) => {
    const reports = arrivedOf(model, id);
    return [id, statusOfFault(reports), idsOf(reports).sort()];
  });
  const listed = items.map((fault) => [fault.id, fault.status, idsOf(fault.reports).sort()]);
  assert.deepEqual(listed.sort(), expected.sort());
}

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'correct'),
  pick: fc.nat(20),
  stopUse: fc.boolean(),
  flag: fc.boolean(),
});

test("in any order of events, a machine's status follows the rule and no fault disappears", async () => {
  const holds = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 24 }), async (steps) => {
    const model = { machine: await world.addMachine(), reports: [] };
    for (const each of steps) {
      await ACTIONS[each.action](model, each);
      await compare(model);
    }
  });
  await fc.assert(holds, { seed: 20270106, numRuns: 40 });
});
