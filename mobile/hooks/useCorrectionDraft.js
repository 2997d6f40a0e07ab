import { isStopUse } from '@eqi/core/faults';
import { dayOf, formatDay } from '@eqi/core/periods';
import { correctionSchema } from '@eqi/core/schemas/faults';
import { findProblem, hasDetails } from '@eqi/core/sheet';
import { announceSubmission } from '../components/checklist/SubmissionNotice.js';
import { confirm } from '../components/Modal/questions.js';
import { useWorkspace } from '../context/WorkspaceContext.js';
import { machineOf, startDraft, useFaultDraft } from './useFaultDraft.js';
import { useFault } from './useFaults.js';
import { useToday } from './useMachines.js';

// A report in a draft may yet say something else, so no repair can answer it.
const standingReports = (fault) => fault.reports.filter((report) => !report.draft_id);

/** `covers` is fixed now: what is reported while the form is open is not what its author repaired. */
export function startCorrectionDraft(site, fault) {
  const first_day = dayOf(fault.reported_at, site.time_zone);
  return {
    ...startDraft('correction', site, machineOf(fault)),
    fault_id: fault.id,
    item_text: fault.item_text,
    covers: standingReports(fault).map((report) => report.id),
    comment: '',
    first_day,
    corrected_at: [first_day, dayOf(Date.now(), site.time_zone)].sort().at(-1),
  };
}

const stoppingReports = (fault) =>
  standingReports(fault).filter((report) => isStopUse(report) && !report.covered);

/**
 * Asks before a correction clears a stop-use report. It asks even if another fault stops the machine,
 * since that one may have been corrected already.
 */
function confirmRepair(view, fault, { machine, machine_id, covers }) {
  if (!fault || !stoppingReports(fault).some(({ id }) => covers.includes(id))) return true;
  const covered = (other) => [...covers, ...other.queued_corrections.flatMap((queued) => queued.covers)];
  const staysStopped =
    view.machineById(machine_id)?.status === 'retired' ||
    view
      .faultsOf(machine_id)
      .some((other) => stoppingReports(other).some(({ id }) => !covered(other).includes(id)));
  return confirm({
    title: staysStopped ? 'Is the repair finished?' : `Return ${machine.mgmt_no} to service?`,
    message: `Send this only if the work is done: “parts ordered” is no repair.${staysStopped ? ` It does not by itself return ${machine.mgmt_no} to service.` : ''}`,
    label: 'It is repaired',
    dismissLabel: 'Not yet',
  });
}

/** A correction being written. `fault` is there while it is open, and `unseen` are its reports that came since. */
export function useCorrectionDraft(initial) {
  const workspace = useWorkspace();
  const { data } = useFault(initial.fault_id);
  const fault = data?.status === 'open' ? data : undefined;
  // The fault's day is ahead of today only on a phone whose clock is behind.
  const days = { min: initial.first_day, max: [initial.first_day, useToday()].sort().at(-1) };

  const form = useFaultDraft(initial, {
    isBlank: (draft) => !hasDetails(draft),
    findProblem: (draft) =>
      draft.corrected_at >= days.min && draft.corrected_at <= days.max
        ? findProblem(correctionSchema, draft)
        : { field: 'corrected_at', message: `Choose a date from ${formatDay(days.min)} to today.` },
  });

  async function queue(draft) {
    const { id, fault_id, machine, machine_id, site_id } = draft;
    await workspace.correct(
      { ...correctionSchema.parse(draft), fault_id, machine_id, site_id },
      { draftId: id },
    );
    announceSubmission(`Correction on ${machine.mgmt_no}`, [id], { isCheck: false });
  }

  return {
    ...form,
    fault,
    days,
    unseen: fault
      ? standingReports(fault).filter(({ id, covered }) => !covered && !initial.covers.includes(id))
      : [],
    change: (changes) => form.change((draft) => ({ ...draft, ...changes })),
    send: () => form.send(queue, (draft) => confirmRepair(workspace.getState().view, fault, draft)),
  };
}
