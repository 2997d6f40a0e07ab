import { randomUUID } from 'node:crypto';
import { dayOf } from '@eqi/core/periods';
import { timestamp } from '../clock.js';
import { findCorrection, insertClosure, insertCorrection } from '../data/corrections.js';
import { findFault } from '../data/faults.js';
import { withMachineLock } from '../data/machines.js';
import { advanceReports, findReports } from '../data/reports.js';
import { retryOnDuplicate } from '../data/rows.js';
import { findSite } from '../data/sites.js';
import { ApiError } from '../errors.js';
import { fingerprint } from './secrets.js';

const reportIdsOf = (fault) => fault.reports.map((report) => report.id);

/** Runs `change` on the fault as it is under its machine's lock, and gives the fault as it is afterwards. */
const changeFault = (db, { machine_id, reports }, change) =>
  withMachineLock(db, machine_id, async (trx) => {
    await change(trx, await findFault(trx, reports[0].id));
    return findFault(trx, reports[0].id);
  });

/** The nearest day from the fault's to today, at the site where the machine is. */
async function clampDay(trx, fault, day, now) {
  const { time_zone } = await findSite(trx, fault.machine_site_id);
  const [, middle] = [dayOf(fault.reported_at, time_zone), day, dayOf(now, time_zone)].sort();
  return middle;
}

export async function correctFault({ db, clock }, member, target, correction) {
  const content_hash = fingerprint(JSON.stringify(correction));
  const now = timestamp(clock);

  async function file(trx, fault) {
    const stored = await findCorrection(trx, correction.id);
    if (stored?.content_hash === content_hash && stored.fault_id === fault.id) return;
    if (stored) throw new ApiError('edit_conflict', "A correction can't be changed once it is sent.");
    // A report that has yet to arrive may be listed: it is covered when it does.
    const covers = correction.covers ?? reportIdsOf(fault);
    if ((await findReports(trx, covers)).some((report) => report.fault_id !== fault.id)) {
      throw new ApiError('invalid', 'A correction covers only reports of its own fault.');
    }
    await insertCorrection(trx, {
      ...correction,
      fault_id: fault.id,
      machine_id: fault.machine_id,
      covers,
      corrected_at: await clampDay(trx, fault, correction.corrected_at, now),
      reported_by: member.user_id,
      reported_by_name: member.display_name,
      received_at: now,
      content_hash,
    });
    await advanceReports(trx, fault.id, covers, 'open', 'corrected');
  }

  const fault = await retryOnDuplicate(() => changeFault(db, target, file));
  return { ...fault.corrections.find(({ id }) => id === correction.id), fault };
}

export function closeFault({ db, clock }, member, target) {
  return changeFault(db, target, async (trx, fault) => {
    if (fault.status === 'open') throw new ApiError('fault_open');
    if (fault.status === 'closed') return;
    const covers = reportIdsOf(fault);
    await insertClosure(trx, {
      id: randomUUID(),
      fault_id: fault.id,
      machine_id: fault.machine_id,
      covers,
      closed_by: member.user_id,
      closed_by_name: member.display_name,
      closed_at: timestamp(clock),
    });
    await advanceReports(trx, fault.id, covers, 'corrected', 'closed');
  });
}
