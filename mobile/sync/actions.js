// What a worker can do to the queue. Each action is one write, so a kill leaves all of it or none.
import { isStopUse } from '@eqi/core/faults';
import { groupUnsent, isUnsent, stepOf } from '../database/records.js';
import {
  addCorrection,
  addInspection,
  addReport,
  reportsOf,
  setStar,
  settleConflict,
  withoutProblem,
} from './compose.js';
import { createOrder } from './inOrder.js';
import { laterOf } from './inspectionOverlay.js';
import { isStopUseStep } from './order.js';

export function createActions({ clock, newId, outbox, drafts, sender, getSnapshot, getView, onChange }) {
  const inOrder = createOrder();
  const now = () => new Date(clock.now()).toISOString();

  /** `known` lists the reports that are queued or stored. */
  function faultsSoFar() {
    const { faults = [], returned = [] } = getSnapshot() ?? {};
    const stored = [...faults, ...returned.flatMap((inspection) => inspection.faults)];
    const steps = outbox.steps().map(({ step }) => step);
    return {
      known: [
        ...steps.flatMap((step) => (step.type === 'report' ? step.body : [])),
        ...stored.flatMap((fault) => fault.reports),
      ],
      downloaded: faults,
      stepIds: new Set(steps.map((step) => step.id)),
    };
  }

  function storedSummary(id) {
    const { returned = [], history = [] } = getSnapshot() ?? {};
    const downloaded = [...returned, ...history].find((inspection) => inspection.id === id);
    return laterOf(stepOf(outbox.get(id), 'inspection')?.reply, downloaded);
  }

  /** Gives the change that adds steps to the record of this work. */
  function adding({ id, site_id, machine_id }, addSteps, draftId) {
    const { mgmt_no = 'Machine', name = '' } = getView()?.machineById(machine_id) ?? {};
    // If the app is killed before the draft is removed, its stamp shows that this record replaced it.
    const about = {
      id,
      site_id,
      machine_id,
      machine: { mgmt_no, name },
      draft_stamp: drafts.stampOf(draftId),
    };
    return (stored) => {
      const before = stored?.steps ?? [];
      const steps = addSteps(before, { ...faultsSoFar(), newId });
      return steps === before ? stored : { ...about, queued_at: now(), steps };
    };
  }

  const withReport = (report) => (steps, context) => addReport(steps, report, context);

  /** If storage refuses the work this rejects and the draft stays, but its stop-use `reports` still go. */
  function queue(work, addSteps, { draftId, reports = [] } = {}) {
    const change = adding(work, addSteps, draftId);
    return inOrder('queue', async () => {
      let finishing;
      try {
        // New work leaves out the reports that are known, so those must be safe first.
        await outbox.saveUnsaved();
        await outbox.add(work.id, change);
        finishing = draftId && drafts.finish(draftId).catch(() => {});
      } catch (error) {
        for (const report of reports.filter(isStopUse))
          await outbox.addUnsaved(report.id, adding(report, withReport(report)));
        throw error;
      } finally {
        sender.flush();
        onChange();
      }
      await finishing;
    });
  }

  async function changeItem(id, change) {
    try {
      for (const record of groupUnsent(outbox.list()).get(id) ?? [])
        await outbox.updateSteps(record.id, change);
    } finally {
      sender.hurry();
      onChange();
    }
  }

  return {
    submit: (inspection) =>
      queue(
        inspection,
        (steps, context) =>
          addInspection(steps, inspection, { ...context, stored: storedSummary(inspection.id), now: now() }),
        { draftId: inspection.id, reports: reportsOf(inspection) },
      ),

    report: (report, { draftId } = {}) => queue(report, withReport(report), { draftId, reports: [report] }),

    correct: (correction, { draftId } = {}) =>
      queue(correction, (steps) => addCorrection(steps, correction), { draftId }),

    async setFavorite(machineId, starred) {
      const { site_id } = getView().machineById(machineId);
      await queue({ id: `star-${machineId}`, site_id, machine_id: machineId }, () =>
        setStar(machineId, starred),
      );
    },

    retry: (id) => changeItem(id, withoutProblem),

    resolveConflict: (id, choice) => changeItem(id, (step) => settleConflict(step, choice)),

    /** Removing an inspection leaves its stop-use reports, and their photos, on their way. */
    remove(id) {
      const group = groupUnsent(outbox.list()).get(id) ?? [];
      const steps = group.flatMap((record) => record.steps);
      const hasInspection = steps.some((step) => step.type === 'inspection' && isUnsent(step));
      const spared = steps
        .filter((step) => hasInspection && isStopUseStep(step) && !step.problem)
        .map((step) => step.id);
      const stays = (step) =>
        !isUnsent(step) || spared.includes(step.id) || spared.includes(step.body.owner_id);
      return changeItem(id, (step) => (stays(step) ? step : undefined));
    },
  };
}
