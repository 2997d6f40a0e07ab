import { faultIdOf, isStopUse } from '@eqi/core/faults';
import { findReportProblem, markFiled, readyToSend } from '@eqi/core/sheet';
import { tellToTagOut } from '../components/faults/TagOut.js';

/** The stop-use reports that are only in this draft. One that storage refused stays in it, but is on its way. */
export function heldStopUse(view, draft) {
  const isOnItsWay = (report) =>
    view?.faultById(faultIdOf(report))?.reports.some(({ id, draft_id }) => id === report.id && !draft_id);
  return draft.reports.filter((report) => isStopUse(report) && !isOnItsWay(report));
}

export const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

/**
 * Runs `queue()`, which holds these stop-use reports, and says to tag the machine out. If storage refuses
 * them they go from memory, and the same dialog says so. By its end they may have arrived, and then a
 * second `queue()` has nothing left to store. Otherwise this rejects.
 */
export async function queueStopUse(machine, reports, queue) {
  const isQueued = await succeeds(queue());
  const told = tellToTagOut(machine, reports);
  if (!isQueued) await told.then(queue);
}

/** Queues a sheet's stop-use reports ahead of it. Resolves to whether they are safe, stored or on the server. */
export function sendAheadOfSheet(workspace, { current, change }, written) {
  const { id, machine, machine_id, site_id } = current();
  const reports = written.map(readyToSend);
  async function queue(report) {
    await workspace.report({ ...report, machine_id, site_id, inspection_id: id });
    await change((sheet) => markFiled(sheet, report));
  }
  return succeeds(queueStopUse(machine, reports, () => Promise.all(reports.map(queue))));
}

/** Sends ahead each of these sheets' stop-use reports that lacks nothing. None waits for another's dialog. */
export const sendReadyStopUse = (actionsList) =>
  Promise.all(
    actionsList.map(({ current, sendAhead }) => {
      const ready = current().reports.filter((report) => isStopUse(report) && !findReportProblem(report));
      return ready.length > 0 && sendAhead(ready);
    }),
  );
