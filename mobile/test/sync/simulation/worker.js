// Whoever holds one phone in the simulation. They do what the screens allow, and note it in the ledger.
import assert from 'node:assert/strict';
import { stopsUse } from '@eqi/core/faults';
import { periodOf } from '@eqi/core/periods';
import { REFUSAL } from '../support/phone.js';
import { aCorrection, aDraft, anInspection, aReport } from '../support/work.js';

export function createWorker({ phone, dice, ledger, siteId, onDraftStored }) {
  let ws;
  let person;
  let busy = false;

  function newReport(machine) {
    const open = ws.getState().view.faultsOf(machine.id);
    return aReport(machine, phone.now(), {
      id: dice.id(),
      severity: dice.pick(['stop_use', 'caution']),
      repeats_id: open.length > 0 && dice.chance(0.5) ? dice.pick(open).id : null,
      photo_ids: newPhotos(),
    });
  }

  const newPhotos = () => (dice.chance(0.25) ? [phone.takePhoto(dice.pick([5000, 200_000]), dice.id())] : []);

  /** From the moment that a draft is stored, its work must reach the server. */
  async function finish({ id, type, work, sendsAhead }) {
    ledger.promise(type, work, { phone, person });
    if (sendsAhead)
      for (const report of work.faults)
        await ws.report({ ...report, machine_id: work.machine_id, site_id: work.site_id, inspection_id: id });
    const queue = { inspection: ws.submit, report: ws.report, correction: ws.correct }[type];
    await Promise.all([queue(work, { draftId: id }), dice.chance(0.2) && queue(work, { draftId: id })]);
  }

  async function begin(type, work) {
    const reports = { inspection: work.faults, report: [work] }[type] ?? [];
    const draft = aDraft(work, {
      type,
      edit_id: dice.id(),
      work,
      reports,
      sendsAhead: type === 'inspection' && dice.chance(0.3),
    });
    await ws.saveDraft(draft);
    onDraftStored();
    await finish(draft);
  }

  // A mark in the first answer tells each version of an inspection from the others.
  const marked = (work) => ({
    ...work,
    answers: work.answers.with(0, { ...work.answers[0], item_text: dice.id() }),
  });

  const jobs = {
    inspect(view, machine) {
      const kind = dice.chance(0.8) ? 'pre_use' : 'monthly';
      const existing = view.countingFor(machine.id, kind, periodOf(kind, phone.now(), view.site.time_zone));
      const reports = dice.chance(0.35) ? [newReport(machine)] : [];
      const fields = { id: dice.id(), kind, reports, supersedes_id: existing?.id ?? null };
      return begin('inspection', marked(anInspection(machine, phone.now(), fields)));
    },
    resubmit({ returned }) {
      if (returned.length === 0) return;
      const { id, machine_id, site_id, kind, method, performed_at, supersedes_id, answers, revision } =
        dice.pick(returned);
      const kept = { id, machine_id, site_id, kind, method, performed_at, supersedes_id, answers };
      return begin('inspection', marked({ ...kept, faults: [], returned_revision: revision }));
    },
    report: (view, machine) => begin('report', newReport(machine)),
    correct({ openFaults }) {
      if (openFaults.length === 0) return;
      return begin(
        'correction',
        aCorrection(dice.pick(openFaults), phone.now(), { id: dice.id(), photo_ids: newPhotos() }),
      );
    },
    star: (view, machine) => ws.setFavorite(machine.id, dice.chance(0.5)),
  };

  async function catchUp() {
    if (ws.getState().siteId !== siteId) await ws.selectSite(siteId);
    for (const draft of ws.getState().drafts) await finish(draft);
    for (const { id, existing, state } of ws.getState().queue) {
      if (existing) await ws.resolveConflict(id, dice.pick(['copy', 'keep']));
      else if (state === 'refused') await ws.retry(id);
    }
  }

  /** One thing at a time. A kill leaves the task hanging, and the worker busy until the next start. */
  function run(task) {
    if (busy) return;
    busy = true;
    // A refused write is shown to the worker, who tries again later.
    const unlessRefused = (error) => (error.cause ?? error).message === REFUSAL || ledger.fail(error);
    task()
      .catch(unlessRefused)
      .then(() => (busy = false));
  }

  return {
    phone,
    state: () => ws.getState(),
    findInspection: (id) => ws.findInspection(id),
    wake: () => ws?.wake(),
    catchUp: () => run(catchUp),

    start(next = person) {
      [ws, person, busy] = [undefined, next, false];
      run(async () => (ws = await phone.open(person)));
    },

    work: (job) =>
      run(async () => {
        const { view, drafts } = ws.getState();
        if (phone.refusesWrites) return;
        const machines = view?.machines.filter((machine) => machine.status !== 'retired') ?? [];
        if (machines.length === 0 || drafts.length > 0 || view.site.id !== siteId) await catchUp();
        else await jobs[job](view, dice.pick(machines));
      }),

    /** A stop-use report that was made here, and that nobody has corrected, shows at every moment. */
    checkWarnings() {
      const view = ws?.getState().view;
      for (const report of view ? ledger.uncorrectedStops(phone, person) : []) {
        if (!view.machineById(report.machine_id)) continue;
        assert.ok(
          view.faultsOf(report.machine_id).some(stopsUse),
          `The phone hides stop-use report ${report.id}`,
        );
      }
    },
  };
}
