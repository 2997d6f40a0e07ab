import {
  addDays,
  dayOf,
  formatDateTime,
  formatTime,
  lastDayOfMonth,
  startOfDay,
  wholeMonth,
} from '@eqi/core/periods';
import { findLastInspection, readMachineHistories, streamInspections } from '../data/forms.js';
import { buildHistories, includesDay, reportsDuring, wasAtSite } from './history.js';

// A record keeps its period when the site's time zone is changed, and zones differ by up to 26 hours.
const ZONE_SLACK_DAYS = 2;

const clamp = (day, { from, to }) => [from, day, to].sort()[1];

/** The part of each month that lies in the span, up to the month of `today`. */
function monthsOf(span, today) {
  const months = [];
  for (let from = span.from; from <= span.to && from <= today;) {
    const to = clamp(lastDayOfMonth(from), span);
    months.push({ month: from.slice(0, 7), from, to });
    from = addDays(to, 1);
  }
  return months;
}

/** All that a form reads of one site and period. */
export async function openSource(db, request, { listsFaults }) {
  const { site, from, to, printedAt } = request;
  const zone = site.time_zone;
  const today = dayOf(printedAt, zone);
  const instantAfter = (day, days) => startOfDay(addDays(day, days), zone);
  const windowAround = (span) => ({
    siteId: site.id,
    start: instantAfter(span.from, -ZONE_SLACK_DAYS),
    end: instantAfter(span.to, 1 + ZONE_SLACK_DAYS),
  });
  const histories = await readMachineHistories(db, windowAround({ from, to }), { withNamed: listsFaults });
  const machines = buildHistories(histories, site);
  const machineById = new Map(machines.map((machine) => [machine.id, machine]));
  const dayFor = ({ kind, period, performed_at }) =>
    kind === 'monthly' ? clamp(dayOf(performed_at, zone), wholeMonth(period)) : period;
  const complete = (row) => row && { ...row, day: dayFor(row), machine: machineById.get(row.machine_id) };

  async function* inspections(span, filter) {
    for await (const row of streamInspections(db, { ...windowAround(span), ...filter })) {
      const inspection = complete(row);
      if (includesDay(span, inspection.day)) yield inspection;
    }
  }

  return {
    request,
    site,
    today,
    machines,
    span: { from, to },
    months: monthsOf({ from, to }, today),

    /** A time as a page prints it, and as a spreadsheet reads it. `Date.parse` is the quickest parser. */
    printTime: (time) => time && formatDateTime(Date.parse(time), zone),
    cellTime: (time) => time && `${dayOf(Date.parse(time), zone)} ${formatTime(Date.parse(time), zone)}`,

    /** Each has its `day` and `machine`. The filter is `{kind, include}`. */
    inspections,

    async listInspections(span, filter) {
      const list = [];
      for await (const inspection of inspections(span, filter)) list.push(inspection);
      return list;
    },

    lastInspection: (machine, kind) =>
      findLastInspection(db, { siteId: site.id, machineId: machine.id, kind, end: instantAfter(to, 1) }).then(
        complete,
      ),

    /** Those that stood at the site in the span, or have a fault or one of these records there and then. */
    machinesDuring(span, records) {
      const recorded = new Set(records.map((record) => record.machine_id));
      const isFromHere = (report) => report.site_id === site.id && includesDay(span, report.from);
      return machines.filter(
        (machine) =>
          wasAtSite(machine, span) ||
          recorded.has(machine.id) ||
          reportsDuring(machine, span).some(isFromHere),
      );
    },
  };
}
