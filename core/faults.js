// A fault is a list of reports. Corrections and closures name the reports that their author saw, so
// its state follows from sets of ids and never from a clock.
import { sortedBy } from './text.js';

const idsIn = (entries) => new Set(entries.flatMap((entry) => entry.covers));

export const faultIdOf = (report) => report.repeats_id ?? report.id;

export const isStopUse = (faultOrReport) => faultOrReport.severity === 'stop_use';

/**
 * The fault that these reports, corrections and closures make. It takes its item and comment from its
 * first report, or from the earliest repeat while the first has yet to arrive.
 */
export function buildFault({ reports, corrections = [], closures = [] }) {
  const covered = idsIn(corrections);
  const closed = idsIn(closures);
  const ordered = sortedBy(reports, (report) => `${report.repeats_id ? 1 : 0}${report.reported_at}`).map(
    (report) => ({ ...report, covered: covered.has(report.id) }),
  );
  const open = ordered.filter((report) => !report.covered);
  const settledStatus = ordered.every((report) => closed.has(report.id)) ? 'closed' : 'corrected';
  const [first] = ordered;
  return {
    id: faultIdOf(first),
    machine_id: first.machine_id,
    site_id: first.site_id,
    inspection_id: first.inspection_id ?? null,
    item_id: first.item_id ?? null,
    item_text: first.item_text,
    comment: first.comment,
    reported_by: first.reported_by,
    reported_by_name: first.reported_by_name,
    reported_at: first.reported_at,
    severity: (open.length > 0 ? open : ordered).some(isStopUse) ? 'stop_use' : 'caution',
    status: open.length > 0 ? 'open' : settledStatus,
    reports: ordered,
    corrections,
    closures,
  };
}

export const stopsUse = (fault) => fault.status === 'open' && isStopUse(fault);

/** The newest report that gives a fault its present severity: the reason to show, and to repeat from. */
export function leadingReport(fault) {
  const standing = fault.reports.filter((report) => fault.status !== 'open' || !report.covered);
  return standing.filter((report) => report.severity === fault.severity).at(-1);
}

export function machineStatus({ retired, stopped }) {
  if (retired) return 'retired';
  return stopped ? 'out_of_service' : 'active';
}

/** Stop-use faults first, then the newest. */
export const byUrgency = (a, b) =>
  stopsUse(b) - stopsUse(a) || Date.parse(b.reported_at) - Date.parse(a.reported_at);

export const FAULT_EVENT_NAMES = {
  reported: 'Reported',
  seen_again: 'Seen again',
  corrected: 'Corrected',
  closed: 'Closed',
};

/** What happened to a fault, oldest first: `{event, at, by}` with the fields of its report or correction. */
export function faultHistory({ reports, corrections, closures }) {
  const entries = [
    ...reports.map((report) => ({
      ...report,
      event: report.repeats_id ? 'seen_again' : 'reported',
      at: report.reported_at,
      by: report.reported_by_name,
    })),
    ...corrections.map((correction) => ({
      ...correction,
      event: 'corrected',
      at: correction.received_at,
      by: correction.reported_by_name,
    })),
    ...closures.map((closure) => ({
      ...closure,
      event: 'closed',
      at: closure.closed_at,
      by: closure.closed_by_name,
    })),
  ];
  return sortedBy(entries, (entry) => Date.parse(entry.at));
}
