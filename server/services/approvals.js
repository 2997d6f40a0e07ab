import { isOwnInspection } from '@eqi/core/permissions';
import { timestamp } from '../clock.js';
import { findInspection, updateInspection } from '../data/inspections.js';
import { withMachineLock } from '../data/machines.js';
import { ApiError } from '../errors.js';
import { showInspection, trailEntry } from './inspectionRecords.js';

/** Applies what `decide` makes of the inspection as it is under its machine's lock. */
async function review({ db, clock }, { id, machine_id }, decide) {
  const record = await withMachineLock(db, machine_id, async (trx) => {
    const stored = await findInspection(trx, id);
    const { entry, ...changes } = decide(stored, timestamp(clock));
    if (!entry) return stored;
    changes.trail = [...stored.trail, entry];
    await updateInspection(trx, id, changes);
    return { ...stored, ...changes };
  });
  return showInspection(db, record);
}

function requirePending(stored, revision = stored.revision) {
  if (!stored.pending) {
    const decision = stored.trail.findLast(({ event }) => event === stored.status);
    if (decision && stored.status !== 'submitted') {
      throw new ApiError('not_pending', `${decision.by_name} has already ${stored.status} this inspection.`);
    }
    throw new ApiError('not_pending');
  }
  if (revision !== stored.revision) {
    throw new ApiError('edit_conflict', 'This inspection has changed since you opened it. Read it again.');
  }
}

export const approveInspection = (context, member, inspection, { revision }) =>
  review(context, inspection, (stored, now) => {
    if (isOwnInspection(member, stored)) throw new ApiError('own_inspection');
    requirePending(stored, revision);
    return {
      status: 'approved',
      pending: false,
      approver_id: member.user_id,
      approver_name: member.display_name,
      approved_at: now,
      entry: trailEntry('approved', member, now),
    };
  });

export const returnInspection = (context, member, inspection, { revision, reason }) =>
  review(context, inspection, (stored, now) => {
    requirePending(stored, revision);
    const entry = trailEntry('returned', member, now, reason);
    return { status: 'returned', pending: false, return_reason: reason, entry };
  });

/** Blank guidance takes the note off the record. The trail keeps each wording. */
export const giveGuidance = (context, member, inspection, { guidance: typed }) =>
  review(context, inspection, (stored, now) => {
    const guidance = typed || null;
    return guidance === stored.guidance
      ? {}
      : { guidance, entry: trailEntry('guidance', member, now, guidance) };
  });
