// The CSV of the two inspection lists: one row an answer.
import { counts, describeStatus } from '@eqi/core/inspections';
import { FAULT_STATUS_NAMES, METHOD_NAMES, RESULT_NAMES, SEVERITY_NAMES } from '@eqi/core/words';
import { dated } from './csv.js';

export const MACHINE_COLUMNS = {
  'Management number': ({ machine }) => machine.mgmt_no,
  Machine: ({ machine }) => machine.name,
  Type: ({ machine }) => machine.type_name,
};

/** The report that an answer names, its fault, and the corrections that cover it. */
function faultNamedBy({ fault_id }, machine) {
  const isNamed = (report) => report.id === fault_id;
  const fault = fault_id && machine.faults.find(({ reports }) => reports.some(isNamed));
  if (!fault) return {};
  const corrections = fault.corrections.filter(({ covers }) => covers.includes(fault_id));
  return { fault, report: fault.reports.find(isNamed), corrections };
}

/** A record that is not counted may have no answer. It still gets a row. */
export function* answerRowsOf(inspection, { cellTime }, extra) {
  const { machine, answers } = inspection;
  const record = {
    ...inspection,
    statusName: describeStatus(inspection),
    counts: counts(inspection),
    performed: cellTime(inspection.performed_at),
    claimed: cellTime(inspection.claimed_at),
    submitted: cellTime(inspection.submitted_at),
    received: cellTime(inspection.received_at),
    approved: cellTime(inspection.approved_at),
  };
  for (const answer of answers.length > 0 ? answers : [{}]) {
    yield { machine, record, answer, ...faultNamedBy(answer, machine), ...extra };
  }
}

const eachCorrection = (field) => (row) => row.corrections?.map((correction) => correction[field]).join('\n');

export const ANSWER_COLUMNS = {
  Date: dated(({ record }) => record.day),
  ...MACHINE_COLUMNS,
  Status: ({ record }) => record.statusName,
  Counts: ({ record }) => record.counts,
  Inspector: ({ record }) => record.inspector_name,
  Item: ({ answer }) => answer.item_text,
  Result: ({ answer }) => RESULT_NAMES[answer.result],
  Reading: ({ answer }) => answer.value,
  Unit: ({ answer }) => answer.unit,
  'Lower limit': ({ answer }) => answer.min,
  'Upper limit': ({ answer }) => answer.max,
  'Fault severity': ({ report }) => SEVERITY_NAMES[report?.severity],
  'Fault comment': ({ report }) => report?.comment,
  'Fault status': ({ fault }) => FAULT_STATUS_NAMES[fault?.status],
  'Corrected on': dated(eachCorrection('corrected_at')),
  'Corrected by': eachCorrection('reported_by_name'),
  Correction: eachCorrection('comment'),
  'Started by': ({ record }) => METHOD_NAMES[record.method],
  Performed: dated(({ record }) => record.performed),
  'Clock warning': dated(({ record }) => record.claimed),
  Submitted: dated(({ record }) => record.submitted),
  Received: dated(({ record }) => record.received),
  Approver: ({ record }) => record.approver_name,
  Approved: dated(({ record }) => record.approved),
  'Inspection id': ({ record }) => record.id,
};
