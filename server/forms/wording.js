// How the forms put records into words.
import { describeStatus, reviewMarks } from '@eqi/core/inspections';
import { formatDay } from '@eqi/core/periods';
import { FAULT_STATUS_NAMES, MACHINE_STATUS_NAMES, RESULT_NAMES, SEVERITY_NAMES } from '@eqi/core/words';
import { isolated } from './pdf/direction.js';

export const joined = (parts, separator = '\n') => parts.filter(Boolean).join(separator);

/** Names and the like in a row, each keeping its own direction. */
export const listed = (parts, separator = ' · ') => parts.map(isolated).join(separator);

export const describeSpan = ({ from, to }) =>
  from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;

export const machineCell = (machine) => `${machine.mgmt_no}\n${machine.name}`;

export const resultName = ({ result }) => (result === 'na' ? 'All N/A' : RESULT_NAMES[result]);

/** The result, its NG items, and whatever else an approver is shown to look at twice. */
export function resultCell(inspection) {
  if (inspection.status === 'draft' && inspection.result === 'na') return '';
  const name = resultName(inspection);
  const marks = reviewMarks(inspection).filter((mark) => mark !== name);
  const text = joined([joined([name, listed(inspection.ng_items, '; ')], ': '), ...marks], ' · ');
  return { text, bold: inspection.result === 'ng' };
}

export const statusCell = (inspection) => ({
  text: describeStatus(inspection),
  bold: inspection.status === 'draft' || Boolean(inspection.superseded_by),
});

const commentOrPhotos = (comment) => (comment ? isolated(comment) : 'see its photos');

export const describeReports = (fault, printTime) =>
  fault.reports
    .map(({ reported_at, reported_by_name, severity, comment }, index) => {
      const what = `${index === 0 ? 'Reported' : 'Seen again'} ${printTime(reported_at)} by ${isolated(reported_by_name)}`;
      return `${what}. ${SEVERITY_NAMES[severity]}: ${commentOrPhotos(comment)}`;
    })
    .join('\n');

export const describeCorrections = (fault) =>
  fault.corrections
    .map(({ corrected_at, reported_by_name, comment }) => {
      return `Corrected ${formatDay(corrected_at)} by ${isolated(reported_by_name)}: ${commentOrPhotos(comment)}`;
    })
    .join('\n');

export function describeFaultStatus({ status, closures }, printTime) {
  if (status !== 'closed') return FAULT_STATUS_NAMES[status];
  const { closed_at, closed_by_name } = closures.at(-1);
  return `${FAULT_STATUS_NAMES.closed} ${printTime(closed_at)} by ${isolated(closed_by_name)}`;
}

export const departureName = ({ moved }) => (moved ? 'Moved away' : MACHINE_STATUS_NAMES.retired);
