import { describeStatus, reviewMarks } from '@eqi/core/inspections';
import { RESULT_NAMES } from '@eqi/core/words';

const STATUS_LOOKS = {
  draft: { icon: 'remove-circle-outline' },
  submitted: { tone: 'info', icon: 'paper-plane' },
  returned: { tone: 'warning', icon: 'arrow-undo' },
  approved: { tone: 'ok' },
};

/** Where an inspection stands, as a Badge's props. */
export function statusBadge(inspection) {
  if (inspection.queued && !inspection.superseded_by) return { tone: 'queued', label: 'Not sent yet' };
  const look = inspection.superseded_by ? { icon: 'copy-outline' } : STATUS_LOOKS[inspection.status];
  return { ...look, label: describeStatus(inspection) };
}

/** What an approver should look at twice, as Badges' props. */
export const markBadges = (inspection) =>
  reviewMarks(inspection).map((label) =>
    label === RESULT_NAMES.ng
      ? { tone: 'error', icon: 'close-circle', label: `${label}: ${inspection.ng_items.join(', ')}` }
      : { tone: 'warning', label },
  );
