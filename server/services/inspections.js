import { isOwnInspection } from '@eqi/core/permissions';
import { timestamp } from '../clock.js';
import { assembleFault } from '../data/faults.js';
import { readFilingContext } from '../data/filing.js';
import {
  commitNewInspection,
  findCounting,
  findInspection,
  insertInspection,
  updateInspection,
} from '../data/inspections.js';
import { withMachineLock } from '../data/machines.js';
import { findReports } from '../data/reports.js';
import { retryOnDuplicate } from '../data/rows.js';
import { ApiError } from '../errors.js';
import {
  reportIdsIn,
  showInspection,
  toEditedRecord,
  toRecord,
  trailEntry,
  withFaults,
} from './inspectionRecords.js';
import { requireAnySite, requireFilingPlace, requireOwn } from './reach.js';
import { fileCarriedReports, toReportRow } from './reports.js';

const isSameSheet = (a, b) => a.machine_id === b.machine_id && a.site_id === b.site_id && a.kind === b.kind;

/** Whether an inspection has at most one report, and names nothing outside itself. */
const standsAlone = ({ supersedes_id, faults }, reportIds) =>
  !supersedes_id && faults.length <= 1 && reportIds.length === faults.length && !faults[0]?.repeats_id;

/** The morning's common case, with no lock and no further read: the unique indexes catch any race. */
async function storeNew(db, record, reports, machine) {
  await commitNewInspection(db, record, reports[0]);
  const faults = reports.map((report) => assembleFault(machine, [report]));
  return withFaults({ machine: { mgmt_no: machine.mgmt_no, name: machine.name }, ...record }, faults);
}

/** Whether what was sent replaces the stored record. A late retry does not, and is no error. */
function replacesStored(stored, record, member) {
  requireOwn(member, stored, 'inspection');
  requireAnySite(member, [stored.site_id]);
  if (!isOwnInspection(member, stored)) throw new ApiError('not_author');
  if (record.revision < stored.revision || record.content_hash === stored.content_hash) return false;
  if (record.revision === stored.revision) throw new ApiError('edit_conflict');
  if (stored.superseded_by || !['draft', 'returned'].includes(stored.status)) throw new ApiError('read_only');
  if (!isSameSheet(stored, record)) {
    throw new ApiError('invalid', "An edit can't change an inspection's machine, site or kind.");
  }
  return true;
}

/** Makes room for a record that is to count, and gives the id of the one that it supersedes, if any. */
async function claimPeriod(trx, record, supersedesId, member) {
  const existing = await findCounting(trx, record);
  if (existing && existing.id !== supersedesId) {
    const when = record.kind === 'monthly' ? 'month' : 'day';
    const message = `${existing.inspector_name} has already inspected ${existing.machine.mgmt_no} for that ${when}.`;
    throw new ApiError('already_inspected', message, { existing_id: existing.id, existing });
  }
  const original = supersedesId && (await findInspection(trx, supersedesId));
  if (original && !isSameSheet(original, record)) {
    throw new ApiError(
      'invalid',
      'A correction copy must be of the same machine, site and kind as its original.',
    );
  }
  // A copy that was begun after midnight is simply the new day's inspection.
  if (!existing) return null;
  await updateInspection(trx, original.id, {
    superseded_by: record.id,
    pending: original.pending && !isOwnInspection(member, original),
    trail: [...original.trail, trailEntry('superseded', member, record.received_at)],
  });
  return original.id;
}

async function requireNamedReports(trx, { answers, machine_id }) {
  const naming = answers.filter((answer) => answer.fault_id);
  const stored = await findReports(
    trx,
    naming.map((answer) => answer.fault_id),
  );
  for (const { fault_id, item_text } of naming) {
    if (!stored.some((report) => report.id === fault_id && report.machine_id === machine_id)) {
      throw new ApiError('invalid', `“${item_text}” names a fault report that this machine does not have.`);
    }
  }
}

async function storeUnderLock(trx, member, sent, fresh, reports) {
  const stored = await findInspection(trx, fresh.id);
  if (stored && !replacesStored(stored, fresh, member)) return stored;
  const record = stored ? toEditedRecord(stored, fresh) : { ...fresh };
  if (record.status === 'submitted' && stored?.status !== 'returned') {
    record.supersedes_id = await claimPeriod(trx, record, sent.supersedes_id, member);
  }
  if (stored) await updateInspection(trx, record.id, record);
  else await insertInspection(trx, record);
  await fileCarriedReports(trx, sent.faults, reports);
  await requireNamedReports(trx, sent);
  return findInspection(trx, record.id);
}

export async function saveInspection({ db, clock }, member, id, sent) {
  const now = timestamp(clock);
  const reportIds = reportIdsIn(sent);
  const filing = await readFilingContext(db, sent, id, reportIds[0]);
  requireFilingPlace(member, filing);
  requireAnySite(member, [sent.site_id]);
  const place = { machine_id: sent.machine_id, site_id: sent.site_id, inspection_id: id };
  const reports = sent.faults.map((report) => toReportRow(report, place, member, now));
  const record = toRecord(
    id,
    sent,
    member,
    { timeZone: filing.timeZone, openReports: [...filing.openReports, ...reports] },
    now,
  );

  return retryOnDuplicate(async (isFirstTry) => {
    if (isFirstTry && !filing.seen && standsAlone(sent, reportIds)) {
      return storeNew(db, record, reports, filing.machine);
    }
    const store = (trx) => storeUnderLock(trx, member, sent, record, reports);
    return showInspection(db, await withMachineLock(db, sent.machine_id, store));
  });
}
