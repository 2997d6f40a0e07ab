// How an inspection that was sent becomes a stored record, and how a record is shown.
import { ngItemsOf, overallResult } from '@eqi/core/inspections';
import { fileTime, periodOf } from '@eqi/core/periods';
import { listInspectionFaults } from '../data/faults.js';
import { fingerprint } from './secrets.js';

export const trailEntry = (event, member, at, note = null) => ({
  event,
  at,
  by_id: member.user_id,
  by_name: member.display_name,
  note,
});

export const withFaults = ({ org_id, content_hash, report_ids, ...inspection }, faults) =>
  Object.assign(inspection, { faults });

export const showInspection = async (db, record) =>
  withFaults(record, await listInspectionFaults(db, record));

const isAbout = (report, answer) =>
  answer.item_id ? report.item_id === answer.item_id : report.item_text === answer.item_text;

function passesOpenFault({ answers, submitted_at }, openReports) {
  const standing = openReports.filter(
    (report) => !submitted_at || Date.parse(report.reported_at) <= Date.parse(submitted_at),
  );
  return answers.some(
    (answer) => answer.result !== 'ng' && standing.some((report) => isAbout(report, answer)),
  );
}

export function reportIdsIn({ answers, faults }) {
  const ids = new Set(faults.map((report) => report.id));
  for (const { fault_id } of answers) if (fault_id) ids.add(fault_id);
  return [...ids];
}

/** The record for an inspection that the server does not hold yet. */
export function toRecord(id, sent, member, { timeZone, openReports }, now) {
  const { time, claimed_at } = fileTime(sent.performed_at, now);
  const submitted = sent.status === 'submitted';
  return {
    id,
    org_id: member.org_id,
    machine_id: sent.machine_id,
    site_id: sent.site_id,
    kind: sent.kind,
    method: sent.method,
    status: sent.status,
    revision: sent.revision,
    period: periodOf(sent.kind, time, timeZone),
    inspector_id: member.user_id,
    inspector_name: member.display_name,
    performed_at: time,
    claimed_at,
    submitted_at: sent.submitted_at && new Date(sent.submitted_at).toISOString(),
    received_at: now,
    supersedes_id: null,
    superseded_by: null,
    pending: submitted,
    result: overallResult(sent.answers),
    ng_items: ngItemsOf(sent.answers),
    passes_open_fault: passesOpenFault(sent, openReports),
    return_reason: null,
    approver_id: null,
    approver_name: null,
    approved_at: null,
    guidance: null,
    content_hash: fingerprint(JSON.stringify(sent)),
    report_ids: reportIdsIn(sent),
    trail: submitted ? [trailEntry('submitted', member, fileTime(sent.submitted_at ?? now, now).time)] : [],
    answers: sent.answers,
  };
}

/** The record after an edit, which keeps its time, its period and its past. */
export function toEditedRecord(stored, sent) {
  const { performed_at, claimed_at, period, supersedes_id, guidance } = stored;
  const kept = { performed_at, claimed_at, period, supersedes_id, guidance };
  const report_ids = [...new Set([...stored.report_ids, ...sent.report_ids])];
  const edited = { ...sent, ...kept, report_ids };
  if (stored.status === 'draft') return { ...edited, trail: [...stored.trail, ...sent.trail] };

  const lastSubmission = stored.trail.findLast(
    ({ event }) => event === 'submitted' || event === 'resubmitted',
  );
  const trail = [
    ...stored.trail.map((entry) =>
      entry === lastSubmission ? { answers: stored.answers, ...entry } : entry,
    ),
    ...sent.trail.map((entry) => ({ ...entry, event: 'resubmitted' })),
  ];
  // Saving part of an edit neither withdraws a returned inspection nor answers its return.
  const unfinished = sent.status === 'draft' && { status: 'returned', return_reason: stored.return_reason };
  return { ...edited, trail, ...unfinished };
}
