import { isStopUse, leadingReport, machineStatus } from '@eqi/core/faults';
import { describeStatus } from '@eqi/core/inspections';
import { formatDay } from '@eqi/core/periods';
import { MACHINE_STATUS_NAMES, SEVERITY_NAMES, counted } from '@eqi/core/words';
import { MACHINE_COLUMNS } from './answerRows.js';
import { dated } from './csv.js';
import { departureBy, faultsOpenAfter } from './history.js';
import { isolated, withoutIsolates } from './pdf/direction.js';
import { addNotice, addTable } from './pdf/table.js';
import { departureName, joined, resultName } from './wording.js';

const describeMachineStatus = (departure, faults) =>
  departure
    ? departureName(departure)
    : MACHINE_STATUS_NAMES[machineStatus({ stopped: faults.some(isStopUse) })];

/** Each machine that was at the site in the period, as it stood when the period ended. */
async function readEntries(source) {
  const { span } = source;
  if (source.months.length === 0) return [];
  const last = new Map();
  for (const machine of source.machines) {
    const preUse = await source.lastInspection(machine, 'pre_use');
    last.set(machine, { preUse, monthly: await source.lastInspection(machine, 'monthly') });
  }
  const inPeriod = [...last.values()].flatMap(Object.values).filter((record) => record?.day >= span.from);
  return source.machinesDuring(span, inPeriod).map((machine) => {
    const departure = departureBy(machine, span.to);
    const faults = faultsOpenAfter(machine, span.to);
    return {
      machine,
      ...last.get(machine),
      faults,
      departure,
      status: describeMachineStatus(departure, faults),
    };
  });
}

function describeFault(fault) {
  const { comment } = leadingReport(fault);
  return joined(
    [`${isolated(fault.item_text)} (${SEVERITY_NAMES[fault.severity]})`, comment && isolated(comment)],
    ': ',
  );
}

const lastCell = (record) =>
  record ? `${formatDay(record.day)}\n${resultName(record)} · ${describeStatus(record)}` : 'None';

const statusCell = ({ status, departure }) => ({
  text: joined([status, departure && formatDay(departure.to)]),
  bold: status === MACHINE_STATUS_NAMES.out_of_service,
});

const PDF_COLUMNS = [
  { name: 'Management no.', share: 10, cell: ({ machine }) => ({ text: machine.mgmt_no, bold: true }) },
  { name: 'Name', share: 15, cell: ({ machine }) => machine.name },
  { name: 'Type', share: 13, cell: ({ machine }) => machine.type_name },
  { name: 'Owner', share: 12, cell: ({ machine }) => machine.owner },
  { name: 'Status', share: 9, cell: statusCell },
  { name: 'Last pre-use check', share: 11, cell: ({ preUse }) => lastCell(preUse) },
  { name: 'Last monthly', share: 11, cell: ({ monthly }) => lastCell(monthly) },
  { name: 'Open faults', share: 21, cell: ({ faults }) => faults.map(describeFault).join('\n') || 'None' },
];

const CSV_COLUMNS = {
  ...MACHINE_COLUMNS,
  Owner: ({ machine }) => machine.owner,
  Status: ({ status }) => status,
  'Left the site': dated(({ departure }) => departure?.to),
  'Last pre-use check': dated(({ preUse }) => preUse?.day),
  'Last pre-use result': ({ preUse }) => preUse && resultName(preUse),
  'Last monthly inspection': dated(({ monthly }) => monthly?.day),
  'Last monthly result': ({ monthly }) => monthly && resultName(monthly),
  'Open faults': ({ faults }) => faults.length,
  'Open fault details': ({ faults }) => withoutIsolates(faults.map(describeFault).join('\n')),
};

export const machineList = {
  landscape: true,

  async layOut(pages, source) {
    const records = await readEntries(source);
    if (records.length === 0) return addNotice(pages, 'No machines were at this site in this period.');
    const moment =
      source.span.to < source.today
        ? `at the end of ${formatDay(source.span.to)}, with approvals as they stand now`
        : 'when printed';
    const note = `${counted(records.length, 'machine')}. Status, last inspections and open faults are as they stood ${moment}.`;
    return addTable(pages, { note, columns: PDF_COLUMNS, records });
  },

  csv: async (source) => ({ columns: CSV_COLUMNS, records: await readEntries(source) }),
};
