import { INSPECTION_STATUS_NAMES } from './words.js';

/** Whether this is the record that counts for its machine, site, kind and period. */
export const counts = (inspection) => inspection.status !== 'draft' && !inspection.superseded_by;

export const describeStatus = (inspection) =>
  inspection.superseded_by ? 'Superseded' : INSPECTION_STATUS_NAMES[inspection.status];

/** One word for a whole sheet: `ng` if any item is, `na` if all are, else `ok`. */
export function overallResult(answers) {
  if (answers.some((answer) => answer.result === 'ng')) return 'ng';
  return answers.every((answer) => answer.result === 'na') ? 'na' : 'ok';
}

export const ngItemsOf = (answers) =>
  answers.filter((answer) => answer.result === 'ng').map((answer) => answer.item_text);

/** What an approver should look at twice, in the words that lists show. */
export function reviewMarks(inspection) {
  return [
    inspection.result === 'ng' && 'NG',
    inspection.result === 'na' && 'All N/A',
    inspection.method === 'bulk' && 'Bulk check',
    inspection.passes_open_fault && 'Passes an open fault',
    inspection.claimed_at && 'Clock warning',
  ].filter(Boolean);
}

export const TRAIL_EVENT_NAMES = {
  submitted: 'Submitted',
  returned: 'Returned',
  resubmitted: 'Resubmitted',
  approved: 'Approved',
  superseded: 'Superseded',
  guidance: 'Guidance',
};
