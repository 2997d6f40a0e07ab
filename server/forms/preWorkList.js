import { counts } from '@eqi/core/inspections';
import { addDays, countDays, formatDay, formatMonth } from '@eqi/core/periods';
import { RESULT_NAMES } from '@eqi/core/words';
import { groupBy } from '../data/rows.js';
import { ANSWER_COLUMNS, answerRowsOf } from './answerRows.js';
import { faultsDuring, marksOn, reportsDuring, wasAtSite } from './history.js';
import { addNotice, addTable, startTable } from './pdf/table.js';
import {
  describeCorrections,
  describeFaultStatus,
  describeReports,
  joined,
  machineCell,
  resultCell,
  statusCell,
} from './wording.js';

const NO_CHECKS = 'No pre-use checks were recorded in this period.';
const NOT_CHECKED = '–';
const STATUS_LETTERS = { approved: 'A', returned: 'R', submitted: 'W' };

const LEGEND =
  `OK all passed · NG an item failed · N/A all items N/A · ${NOT_CHECKED} not checked · blank: not at this site, or a day to come\n` +
  'A approved · R returned · W waiting for approval · F a fault was reported that day · X out of service for all or part of that day';

const oneDay = (day) => ({ from: day, to: day });

function dayCell(day, { machine, record, reports }, { site, today }) {
  const { reported, stopped } = marksOn(day, reports, site);
  const wasDue = day <= today && wasAtSite(machine, oneDay(day));
  if (!record && !wasDue && !reported) return '';
  const letters = joined([STATUS_LETTERS[record?.status], reported && 'F', stopped && 'X'], '');
  const standsOut = record?.result === 'ng' || reported || stopped;
  return {
    text: joined([RESULT_NAMES[record?.result] ?? NOT_CHECKED, letters]),
    bold: standsOut,
    shaded: standsOut,
  };
}

function addGrid(pages, source, { span, machines, recordsOf }) {
  const days = Array.from({ length: countDays(span.from, span.to) }, (_, index) => addDays(span.from, index));
  const dayColumn = (day) => ({
    name: `${Number(day.slice(8))}\n${formatDay(day).slice(0, 2)}`,
    share: 1,
    centred: true,
  });
  const columns = [{ name: 'Machine', share: 6.5 }, ...days.map(dayColumn)];
  const table = startTable(pages, { heading: formatMonth(span.month), note: LEGEND, columns });
  for (const machine of machines) {
    const reports = reportsDuring(machine, span);
    const counting = recordsOf(machine).filter(counts);
    const cellOn = (day) =>
      dayCell(day, { machine, reports, record: counting.find((each) => each.day === day) }, source);
    table.addRow([machineCell(machine), ...days.map(cellOn)]);
  }
}

function addChecks(pages, { printTime }, { span, machines, recordsOf }) {
  addTable(pages, {
    heading: `Checks, ${formatMonth(span.month)}`,
    follows: true,
    whenEmpty: NO_CHECKS,
    records: machines.flatMap(recordsOf),
    columns: [
      { name: 'Machine', share: 9, cell: (each) => each.machine.mgmt_no },
      { name: 'Performed', share: 10.5, cell: (each) => printTime(each.performed_at) },
      { name: 'Submitted', share: 10.5, cell: (each) => printTime(each.submitted_at) },
      { name: 'Received', share: 10.5, cell: (each) => printTime(each.received_at) },
      { name: 'Inspector', share: 12, cell: (each) => each.inspector_name },
      { name: 'Result', share: 17, cell: resultCell },
      { name: 'Status', share: 7.5, cell: statusCell },
      { name: 'Approver', share: 12, cell: (each) => each.approver_name },
      { name: 'Approved', share: 10.5, cell: (each) => printTime(each.approved_at) },
    ],
  });
}

function addFaults(pages, { printTime }, { span, machines, recordsOf }) {
  addTable(pages, {
    heading: `Faults, ${formatMonth(span.month)}`,
    follows: true,
    whenEmpty: 'No faults were reported or open in this period.',
    records: machines.flatMap((machine) =>
      faultsDuring(machine, span, recordsOf(machine)).map((fault) => ({ ...fault, machine })),
    ),
    columns: [
      { name: 'Machine', share: 13, cell: (fault) => machineCell(fault.machine) },
      { name: 'Item', share: 14, cell: (fault) => fault.item_text },
      { name: 'Report', share: 34, cell: (fault) => describeReports(fault, printTime) },
      { name: 'Correction', share: 28, cell: (fault) => describeCorrections(fault) || 'None' },
      { name: 'Status when printed', share: 11, cell: (fault) => describeFaultStatus(fault, printTime) },
    ],
  });
}

async function* answerRows(source) {
  for await (const inspection of source.inspections(source.span, { kind: 'pre_use', include: ['answers'] })) {
    const { day, machine } = inspection;
    yield* answerRowsOf(inspection, source, marksOn(day, reportsDuring(machine, oneDay(day)), source.site));
  }
}

const CSV_COLUMNS = {
  ...ANSWER_COLUMNS,
  'Fault reported that day': ({ reported }) => reported,
  'Out of service that day': ({ stopped }) => stopped,
};

export const preWorkList = {
  landscape: true,
  listsFaults: true,

  async layOut(pages, source) {
    let isEmpty = true;
    for (const span of source.months) {
      const inspections = await source.listInspections(span, { kind: 'pre_use' });
      const machines = source.machinesDuring(span, inspections);
      if (machines.length === 0) continue;
      isEmpty = false;
      const byMachine = groupBy(inspections, (each) => each.machine_id);
      const month = { span, machines, recordsOf: (machine) => byMachine.get(machine.id) ?? [] };
      for (const addPart of [addGrid, addChecks, addFaults]) addPart(pages, source, month);
    }
    if (isEmpty) addNotice(pages, NO_CHECKS);
  },

  csv: (source) => ({ columns: CSV_COLUMNS, records: answerRows(source) }),
};
