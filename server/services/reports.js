import { isStopUse } from '@eqi/core/faults';
import { fileTime } from '@eqi/core/periods';
import { timestamp } from '../clock.js';
import { listCorrections } from '../data/corrections.js';
import { findFault } from '../data/faults.js';
import { readFilingContext } from '../data/filing.js';
import { withMachineLock } from '../data/machines.js';
import { advanceReports, findReports, insertReport, locateFault, moveFault } from '../data/reports.js';
import { retryOnDuplicate } from '../data/rows.js';
import { ApiError } from '../errors.js';
import { requireAnySite, requireFilingPlace } from './reach.js';
import { fingerprint } from './secrets.js';

const changedReport = () =>
  new ApiError('edit_conflict', "A fault report can't be changed once it is sent. Report the fault again.");

/** A report as it is stored, filed as a fault of its own. */
export function toReportRow(report, { machine_id, site_id, inspection_id }, member, now) {
  const { id, item_id, item_text, severity, comment, photo_ids, repeats_id } = report;
  const content = { id, machine_id, item_id, item_text, severity, comment, photo_ids };
  const { time, claimed_at } = fileTime(report.reported_at, now);
  // The spread comes last: Node is slow to add fields after one.
  return {
    fault_id: id,
    site_id,
    inspection_id,
    state: 'open',
    reported_by: member.user_id,
    reported_by_name: member.display_name,
    reported_at: time,
    claimed_at,
    received_at: now,
    content_hash: fingerprint(JSON.stringify([content, claimed_at ?? time, repeats_id])),
    ...content,
  };
}

/** The fault that a report joins. One that repeats another machine's fault must still count, so it stands alone. */
async function chooseFault(trx, row, repeatsId) {
  if (!repeatsId) return row.id;
  const repeated = await locateFault(trx, repeatsId);
  if (!repeated) return repeatsId;
  return repeated.machine_id === row.machine_id ? repeated.fault_id : row.id;
}

/** Stores a new report, under its machine's lock, and joins it to whatever named it before it arrived. */
async function fileReport(trx, row, repeatsId) {
  const early = await locateFault(trx, row.id);
  const isEarlyKin = early?.machine_id === row.machine_id;
  if (early && !isEarlyKin) await moveFault(trx, row.id, early.id);
  const fault_id = await chooseFault(trx, row, repeatsId);
  await insertReport(trx, { ...row, fault_id });
  if (!early && fault_id === row.id) return;
  if (isEarlyKin) await moveFault(trx, row.id, fault_id);
  for (const { covers } of await listCorrections(trx, [fault_id])) {
    if (isEarlyKin || covers.includes(row.id))
      await advanceReports(trx, fault_id, covers, 'open', 'corrected');
  }
}

/** Stores those of an inspection's reports that are new. Stored ones stay as they are. */
export async function fileCarriedReports(trx, reports, rows) {
  const stored = await findReports(
    trx,
    reports.map((report) => report.id),
  );
  for (const [index, row] of rows.entries()) {
    const twin = stored.find((report) => report.id === row.id);
    if (!twin) await fileReport(trx, row, reports[index].repeats_id);
    // To acknowledge this would hide a stop-use report.
    else if (twin.machine_id !== row.machine_id || (isStopUse(row) && !isStopUse(twin)))
      throw changedReport();
  }
}

/** A report that travels by itself. Nothing about its inspection, or its machine's status, can refuse it. */
export async function reportFault({ db, clock }, member, report) {
  const filing = await readFilingContext(db, report);
  requireFilingPlace(member, filing);
  requireAnySite(member, [report.site_id, filing.machine.site_id]);
  const row = toReportRow(report, report, member, timestamp(clock));
  await retryOnDuplicate(() =>
    withMachineLock(db, report.machine_id, async (trx) => {
      const [stored] = await findReports(trx, [report.id]);
      if (!stored) await fileReport(trx, row, report.repeats_id);
      else if (stored.content_hash !== row.content_hash) throw changedReport();
    }),
  );
  return { id: report.id, fault: await findFault(db, report.id) };
}
