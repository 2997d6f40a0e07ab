// The unsent work as the banner and its list show it.
import { isStopUse } from '@eqi/core/faults';
import { KIND_NAMES } from '@eqi/core/words';
import { groupUnsent, isUnsent, stepOf } from '../database/records.js';
import { isStopUseStep } from './order.js';

const UNSAVED =
  'This phone could not save it, so keep the app open until it is sent. Tell your supervisor in person.';

function describe(record) {
  const inspection = stepOf(record, 'inspection');
  if (inspection) return { type: 'inspection', name: `${KIND_NAMES[inspection.body.kind]} check` };
  if (stepOf(record, 'correction')) return { type: 'correction', name: 'Correction' };
  return { type: 'report', name: 'Fault report' };
}

function progressOf(unsent, sender) {
  const stuck = unsent.filter((step) => step.problem);
  const { problem } = stuck.find((step) => step.type === 'inspection') ?? stuck[0] ?? {};
  if (problem) {
    const state = problem.status === 409 ? 'conflict' : 'refused';
    return { state, reason: problem.message, existing: problem.existing };
  }
  const reason = unsent.map(sender.reasonFor).find(Boolean) ?? null;
  if (unsent.every((step) => step.type === 'photo')) return { state: 'photos', reason };
  return { state: unsent.some(sender.isSending) ? 'sending' : 'waiting', reason };
}

export function listQueue(records, sender) {
  return [...groupUnsent(records)].map(([id, group]) => {
    const [main] = group;
    const { type, name } = describe(main);
    const steps = group.flatMap((record) => record.steps);
    const unsent = steps.filter(isUnsent);
    const unsaved = group.some((record) => record.unsaved);
    return {
      id,
      type,
      site_id: main.site_id,
      machine_id: main.machine_id,
      title: `${main.machine.mgmt_no} · ${name}`,
      stop_use: steps.some((step) => isStopUseStep(step) || step.body.faults?.some(isStopUse)),
      queued_at: main.queued_at,
      photos_left: unsent.filter((step) => step.type === 'photo').length,
      unsaved,
      ...progressOf(unsent, sender),
      ...(unsaved && !unsent.some((step) => step.problem) && { reason: UNSAVED }),
    };
  });
}

export const listUnsentIds = (entries) =>
  new Set(
    entries.filter(({ step }) => isUnsent(step) && step.type !== 'favorite').map(({ step }) => step.id),
  );
