import { counts, describeStatus } from '@eqi/core/inspections';
import { formatDay, formatMonth, wholeMonth } from '@eqi/core/periods';
import { describeLimits, describeReading } from '@eqi/core/readings';
import { RESULT_NAMES } from '@eqi/core/words';
import { groupBy } from '../data/rows.js';
import { ANSWER_COLUMNS, answerRowsOf } from './answerRows.js';
import { departureBy, faultsDuring, includesDay } from './history.js';
import { isolated } from './pdf/direction.js';
import { addNotice, addTable, startTable } from './pdf/table.js';
import {
  departureName,
  describeCorrections,
  describeFaultStatus,
  describeReports,
  joined,
  listed,
  machineCell,
  resultCell,
  statusCell,
} from './wording.js';

const NO_INSPECTIONS = 'No monthly inspections were recorded in this period.';

/**
 * Each machine with its records in the span and, if none of them counts, the reason as `missing`. The
 * whole month is read, so that a machine inspected on a day outside the span is not called uninspected.
 */
async function readMonth(source, span) {
  const ofMonth = await source.listInspections(wholeMonth(span.month), {
    kind: 'monthly',
    include: ['answers'],
  });
  const byMachine = groupBy(ofMonth, (record) => record.machine_id);
  const isInSpan = (record) => includesDay(span, record.day);
  return source.machinesDuring(span, ofMonth.filter(isInSpan)).map((machine) => {
    const records = byMachine.get(machine.id) ?? [];
    const counting = records.find(counts);
    const elsewhen =
      counting && !isInSpan(counting) && `Inspected ${formatDay(counting.day)}, outside this period`;
    const missing = counting ? elsewhen : 'Not inspected';
    return { machine, records: records.filter(isInSpan), missing, departure: departureBy(machine, span.to) };
  });
}

const missingCell = ({ missing, departure }) => ({
  text: joined([missing, departure && `${departureName(departure)}\n${formatDay(departure.to)}`]),
  bold: true,
});

const SUMMARY_COLUMNS = [
  { name: 'Machine', share: 21, cell: ({ machine }) => machineCell(machine) },
  { name: 'Date', share: 13, cell: ({ record }) => record && formatDay(record.day) },
  { name: 'Inspector', share: 16, cell: ({ record }) => record?.inspector_name },
  { name: 'Result', share: 22, cell: ({ record }) => record && resultCell(record) },
  {
    name: 'Status',
    share: 12,
    cell: ({ record, ...entry }) => (record ? statusCell(record) : missingCell(entry)),
  },
  { name: 'Approver', share: 16, cell: ({ record }) => record?.approver_name },
];

const summaryRowsOf = ({ records, ...entry }) => [
  ...(entry.missing ? [entry] : []),
  ...records.map((record) => ({ machine: entry.machine, record })),
];

const ITEM_COLUMNS = [
  { name: 'No.', share: 5, centred: true },
  { name: 'Item', share: 55 },
  { name: 'Result', share: 8, centred: true },
  { name: 'Reading', share: 13 },
  { name: 'Limits', share: 19 },
];

const itemCells = (answer, index) => [
  index + 1,
  answer.item_text,
  { text: RESULT_NAMES[answer.result], bold: answer.result === 'ng', shaded: answer.result === 'ng' },
  answer.value !== null && describeReading(answer.value, answer.unit),
  describeLimits(answer),
];

const titleOf = (machine, status) => listed([machine.mgmt_no, machine.name, status]);

function describeSigning(record, printTime) {
  const { machine, inspector_name, performed_at, approver_name, approved_at } = record;
  const approval = approved_at
    ? `Approved ${printTime(approved_at)} by ${isolated(approver_name)}`
    : 'Not approved';
  return `${isolated(machine.type_name)} · Inspected ${printTime(performed_at)} by ${isolated(inspector_name)} · ${approval}`;
}

function addItems(pages, { printTime }, span, entries) {
  const detailed = entries
    .map((entry) => ({ ...entry, faults: faultsDuring(entry.machine, span, entry.records) }))
    .filter(({ records, faults }) => records.length + faults.length > 0);
  if (detailed.length === 0) return;
  const heading = `Items and faults, ${formatMonth(span.month)}`;
  const table = startTable(pages, { heading, columns: ITEM_COLUMNS, follows: true });
  for (const { machine, records, missing, faults } of detailed) {
    if (records.length === 0) table.startGroup(titleOf(machine, missing));
    for (const record of records) {
      table.startGroup(titleOf(machine, describeStatus(record)));
      table.addNote(describeSigning(record, printTime));
      record.answers.map(itemCells).forEach(table.addRow);
    }
    for (const fault of faults) {
      const title = `Fault: ${isolated(fault.item_text)} · Status when printed: ${describeFaultStatus(fault, printTime)}`;
      table.addNote(joined([title, describeReports(fault, printTime), describeCorrections(fault)]));
    }
  }
}

async function* answerRows(source) {
  for (const span of source.months) {
    const { month } = span;
    for (const { machine, records, missing } of await readMonth(source, span)) {
      if (missing) yield { month, machine, record: { statusName: missing }, answer: {} };
      for (const record of records) yield* answerRowsOf(record, source, { month });
    }
  }
}

export const monthlyList = {
  landscape: false,
  listsFaults: true,

  async layOut(pages, source) {
    let isEmpty = true;
    for (const span of source.months) {
      const entries = await readMonth(source, span);
      if (entries.length === 0) continue;
      isEmpty = false;
      const inspected = entries.filter(({ missing }) => !missing).length;
      const hasRecords = entries.some(({ records }) => records.length > 0);
      addTable(pages, {
        heading: formatMonth(span.month),
        note: hasRecords ? `Machines inspected: ${inspected} of ${entries.length}.` : NO_INSPECTIONS,
        columns: SUMMARY_COLUMNS,
        records: entries.flatMap(summaryRowsOf),
      });
      addItems(pages, source, span, entries);
    }
    if (isEmpty) addNotice(pages, NO_INSPECTIONS);
  },

  csv: (source) => ({
    columns: { Month: ({ month }) => month, ...ANSWER_COLUMNS },
    records: answerRows(source),
  }),
};
