import { describeStatus } from '@eqi/core/inspections';
import { formatDay } from '@eqi/core/periods';
import { KIND_NAMES } from '@eqi/core/words';
import { MACHINE_COLUMNS } from './answerRows.js';
import { dated } from './csv.js';
import { isolated, withoutIsolates } from './pdf/direction.js';
import { addNotice, addTable } from './pdf/table.js';
import { joined, machineCell, statusCell } from './wording.js';

/** The inspections that were given guidance or returned, with those entries of their trails. */
async function readRecords(source) {
  const records = [];
  for await (const { trail, ...inspection } of source.inspections(source.span, { include: ['trail'] })) {
    const entriesOf = (name) =>
      trail.filter(({ event }) => event === name).map(({ answers, ...entry }) => entry);
    const [notes, returns] = [entriesOf('guidance'), entriesOf('returned')];
    if (notes.length + returns.length === 0) continue;
    // One that is not approved yet has still had an approver's eye on it.
    const approver = inspection.approver_name ?? (returns.at(-1) ?? notes.at(-1)).by_name;
    records.push({ ...inspection, approver, notes, returns });
  }
  return records;
}

const signed = (entries, formatTime, gap = '\n') =>
  entries.map(
    ({ note, by_name, at }) =>
      `${isolated(note || 'Guidance withdrawn.')}${gap}(${isolated(by_name)}, ${formatTime(at)})`,
  );

/** The guidance that stands, then what it replaced. */
function guidanceCell({ notes }, printTime) {
  const [latest, ...earlier] = signed(notes.toReversed(), printTime);
  return joined([latest, ...earlier.map((text) => `Earlier: ${text}`)]);
}

export const guidanceList = {
  landscape: true,

  async layOut(pages, source) {
    const { printTime } = source;
    const records = await readRecords(source);
    if (records.length === 0)
      return addNotice(pages, 'No inspection in this period was given guidance or returned.');
    const columns = [
      { name: 'Date', share: 9, cell: ({ day, kind }) => `${formatDay(day)}\n${KIND_NAMES[kind]}` },
      { name: 'Machine', share: 13, cell: ({ machine }) => machineCell(machine) },
      { name: 'Inspector', share: 11, cell: (record) => record.inspector_name },
      { name: 'Approver', share: 11, cell: (record) => record.approver },
      { name: 'Status', share: 7, cell: statusCell },
      { name: 'Guidance', share: 27, cell: (record) => guidanceCell(record, printTime) },
      { name: 'Return reasons', share: 22, cell: ({ returns }) => joined(signed(returns, printTime)) },
    ];
    return addTable(pages, { columns, records });
  },

  csv: async (source) => ({
    records: await readRecords(source),
    columns: {
      Date: dated(({ day }) => day),
      ...MACHINE_COLUMNS,
      Kind: ({ kind }) => KIND_NAMES[kind],
      Inspector: (record) => record.inspector_name,
      Approver: (record) => record.approver,
      Status: describeStatus,
      Guidance: ({ guidance }) => guidance,
      'Guidance by': ({ notes }) => notes.at(-1)?.by_name,
      'Earlier guidance': ({ notes }) =>
        withoutIsolates(joined(signed(notes.slice(0, -1), source.cellTime, ' '))),
      'Return reasons': ({ returns }) => joined(returns.map(({ note }) => note)),
      'Inspection id': ({ id }) => id,
    },
  }),
};
