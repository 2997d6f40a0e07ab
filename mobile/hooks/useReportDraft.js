import { isStopUse } from '@eqi/core/faults';
import { reportSchema } from '@eqi/core/schemas/faults';
import { findReportProblem, hasDetails, readyToSend, repeatOf, startReport } from '@eqi/core/sheet';
import { announceSubmission } from '../components/checklist/SubmissionNotice.js';
import { useWorkspace } from '../context/WorkspaceContext.js';
import { queueStopUse, succeeds } from './stopUse.js';
import { machineOf, startDraft, useFaultDraft } from './useFaultDraft.js';
import { newStamp } from './useSheet.js';

/** "Still faulty": a draft that repeats `fault`. */
export const startRepeatDraft = (site, fault) => ({
  ...startDraft('report', site, machineOf(fault)),
  fault_id: fault.id,
  reports: [{ ...startReport({ id: fault.item_id, text: fault.item_text }, newStamp()), ...repeatOf(fault) }],
});

/** Moves a report to another item. What was written stays, but not the fault that it repeated. */
function moveReport(report, item) {
  const fresh = startReport(item, newStamp());
  if (!report || !hasDetails(report)) return fresh;
  return { ...report, item_id: item.id, item_text: item.text, repeats_id: null, is_new: false };
}

const isBlank = ({ reports }) => !reports.some((report) => isStopUse(report) || hasDetails(report));

/** A fault report outside any checklist. `report` is undefined until its item is chosen. */
export function useReportDraft(initial) {
  const workspace = useWorkspace();

  async function queue(report) {
    const { id, machine, machine_id, site_id } = initial;
    const store = () => workspace.report({ ...report, machine_id, site_id }, { draftId: id });
    await (isStopUse(report) ? queueStopUse(machine, [report], store) : store());
    announceSubmission(`Fault report on ${machine.mgmt_no}`, [report.id], { isCheck: false });
  }

  const form = useFaultDraft(initial, {
    isBlank,
    findProblem: ({ reports }) => findReportProblem(reports[0]),
    sendAhead: ([report]) => succeeds(queue(readyToSend(report))),
  });
  const setReport = (update) => form.change((draft) => ({ ...draft, reports: [update(draft.reports[0])] }));

  return {
    ...form,
    report: form.draft.reports[0],
    chooseItem: (item) =>
      setReport((report) => (report && report.item_id === item.id ? report : moveReport(report, item))),
    changeReport: (changes) => setReport((report) => ({ ...report, ...changes })),
    send: () => form.send(({ reports }) => queue(reportSchema.parse(reports[0]))),
  };
}
