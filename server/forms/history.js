// What was true of a machine on a past day. A span is `{from, to}`, in the site's days, counting both.
import { buildFault, isStopUse } from '@eqi/core/faults';
import { dayOf } from '@eqi/core/periods';
import { naturalSortKey, sortedBy } from '@eqi/core/text';
import { groupBy } from '../data/rows.js';

const NOT_YET = '9999-12-31';

const overlaps = (a, b) => a.from <= b.to && b.from <= a.to;

export const includesDay = (span, day) => span.from <= day && day <= span.to;

/** A report stands from its day to the day that the repairer gave for the first correction of it. */
function datedReport(report, corrections, timeZone) {
  const from = dayOf(report.reported_at, timeZone);
  const covering = corrections.filter(({ covers }) => covers.includes(report.id));
  const earliest = (field) => covering.map((each) => each[field]).sort()[0] ?? NOT_YET;
  const [repaired, cleared_at] = [earliest('corrected_at'), earliest('received_at')];
  const repeats_id = report.id === report.fault_id ? null : report.fault_id;
  return { ...report, repeats_id, cleared_at, from, to: repaired > from ? repaired : from };
}

/** A stay ends in a move when the next begins at that instant, and otherwise in retirement. */
function datedStays(stays, site) {
  return stays
    .filter((stay) => stay.site_id === site.id)
    .map(({ began_at, ended_at }) => ({
      ended_at,
      from: dayOf(began_at, site.time_zone),
      to: ended_at ? dayOf(ended_at, site.time_zone) : NOT_YET,
      moved: stays.some((next) => next.began_at === ended_at && next.site_id !== site.id),
    }));
}

/** The machines in the order of their numbers, each with its `stays` at the site and its `faults`. */
export function buildHistories(rows, site) {
  const byMachine = (list) => groupBy(list, (row) => row.machine_id);
  const byFault = (list) => groupBy(list, (row) => row.fault_id);
  const [staysOf, reportsOf] = [rows.stays, rows.reports].map(byMachine);
  const [correctionsOf, closuresOf] = [rows.corrections, rows.closures].map(byFault);

  function toFault([id, reports]) {
    const corrections = correctionsOf.get(id) ?? [];
    const dated = reports.map((report) => datedReport(report, corrections, site.time_zone));
    return buildFault({ reports: dated, corrections, closures: closuresOf.get(id) });
  }

  const machines = rows.machines.map((machine) => {
    const stays = datedStays(staysOf.get(machine.id) ?? [], site);
    // What happened to it elsewhere after it left is no business of this site.
    const isKnownHere = (report) =>
      [machine.site_id, report.site_id].includes(site.id) ||
      stays.some((stay) => report.reported_at < stay.ended_at);
    const reports = (reportsOf.get(machine.id) ?? []).filter(isKnownHere);
    return { ...machine, stays, faults: [...byFault(reports)].map(toFault) };
  });
  return sortedBy(machines, (machine) => naturalSortKey(machine.mgmt_no));
}

export const wasAtSite = (machine, span) => machine.stays.some((stay) => overlaps(stay, span));

export const reportsDuring = (machine, span) =>
  machine.faults.flatMap((fault) => fault.reports).filter((report) => overlaps(report, span));

/** Whether, on a day, one of these reports was made at the site, and whether one stopped the machine. */
export const marksOn = (day, reports, site) => ({
  reported: reports.some((report) => report.from === day && report.site_id === site.id),
  stopped: reports.some((report) => isStopUse(report) && includesDay(report, day)),
});

/** "Passes an open fault" goes by what the server knew, whatever date the repairer gave later. */
const mayHavePassed = ({ passes_open_fault, received_at }, report) =>
  passes_open_fault && report.reported_at <= received_at && received_at <= report.cleared_at;

const repeatsLast = (report, last) =>
  report.severity === last?.severity && report.cleared_at === last.cleared_at;

/**
 * The faults that stood at some time in the span, or that the machine's records in it refer to. A repeat
 * from another time is left out, unless it changed the fault's severity or opened it again.
 */
export function faultsDuring(machine, span, records) {
  const named = new Set(records.flatMap((record) => record.report_ids));
  const isReferredTo = (report) =>
    named.has(report.id) || records.some((record) => mayHavePassed(record, report));
  const isWorthListing = (report, index, reports) =>
    includesDay(span, report.from) || named.has(report.id) || !repeatsLast(report, reports[index - 1]);
  return machine.faults
    .filter(({ reports }) => reports.some((report) => overlaps(report, span) || isReferredTo(report)))
    .map((fault) => ({ ...fault, reports: fault.reports.filter(isWorthListing) }));
}

/** The faults that were open when a day ended, with the severity that they had then. */
export function faultsOpenAfter(machine, day) {
  return machine.faults
    .map((fault) => fault.reports.filter((report) => report.from <= day && day < report.to))
    .filter((reports) => reports.length > 0)
    .map((reports) => buildFault({ reports }));
}

/** The stay whose end left the machine off the site when a day ended, if it was off it. */
export function departureBy(machine, day) {
  const begun = machine.stays.filter((stay) => stay.from <= day);
  return begun.some((stay) => stay.to > day) ? undefined : sortedBy(begun, (stay) => stay.ended_at).at(-1);
}
