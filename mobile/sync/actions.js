// What a worker can do to the queue. Each action is one write, so a kill leaves all of it or none.
import { groupUnsent, isUnsent, stepOf } from '../database/records.js';
import {
  addCorrection,
  addInspection,
  addReport,
  setStar,
  settleConflict,
  withoutProblem,
} from './compose.js';
import { laterOf } from './inspectionOverlay.js';
import { isStopUseStep } from './order.js';

export function createActions({ clock, outbox, drafts, sender, getSnapshot, getView, onChange }) {
  const now = () => new Date(clock.now()).toISOString();

  function knownReports() {
    const { faults = [], returned = [] } = getSnapshot() ?? {};
    return [
      ...outbox.steps().flatMap(({ step }) => (step.type === 'report' ? step.body : [])),
      ...[...faults, ...returned.flatMap((inspection) => inspection.faults)].flatMap(
        (fault) => fault.reports,
      ),
    ];
  }

  function storedSummary(id) {
    const { returned = [], history = [] } = getSnapshot() ?? {};
    const downloaded = [...returned, ...history].find((inspection) => inspection.id === id);
    return laterOf(stepOf(outbox.get(id), 'inspection')?.reply, downloaded);
  }

  async function queue({ id, site_id, machine_id }, addSteps, draftId) {
    const { mgmt_no = 'Machine', name = '' } = getView()?.machineById(machine_id) ?? {};
    // If the app is killed before the draft is removed, its stamp shows that this record replaced it.
    const about = {
      id,
      site_id,
      machine_id,
      machine: { mgmt_no, name },
      draft_stamp: drafts.stampOf(draftId),
    };
    await outbox.update(id, (stored) => {
      const before = stored?.steps ?? [];
      const steps = addSteps(before);
      return steps === before ? stored : { ...about, queued_at: now(), steps };
    });
    sender.flush();
    const finishing = draftId && drafts.finish(draftId).catch(() => {});
    onChange();
    await finishing;
  }

  async function changeItem(id, change) {
    for (const record of groupUnsent(outbox.list()).get(id) ?? [])
      await outbox.updateSteps(record.id, change);
    sender.hurry();
    onChange();
  }

  return {
    submit: (inspection) =>
      queue(
        inspection,
        (steps) =>
          addInspection(steps, inspection, {
            known: knownReports(),
            stored: storedSummary(inspection.id),
            now: now(),
          }),
        inspection.id,
      ),

    report: (report, { draftId } = {}) =>
      queue(report, (steps) => addReport(steps, report, knownReports()), draftId),

    correct: (correction, { draftId } = {}) =>
      queue(correction, (steps) => addCorrection(steps, correction), draftId),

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
