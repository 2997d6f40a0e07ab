import { isStopUse } from '@eqi/core/faults';
import { FAULT_STATUS_NAMES, SEVERITY_NAMES } from '@eqi/core/words';

const SETTLED = {
  corrected: { tone: 'info', icon: 'build', label: FAULT_STATUS_NAMES.corrected },
  closed: { tone: 'ok', label: FAULT_STATUS_NAMES.closed },
};

export const severityBadge = (entry) => ({
  tone: isStopUse(entry) ? 'stop' : 'warning',
  label: SEVERITY_NAMES[entry.severity],
});

export const statusBadge = (fault) =>
  SETTLED[fault.status] ?? { tone: 'error', label: FAULT_STATUS_NAMES.open };

export const isUnsent = (entry) => Boolean(entry.queued || entry.draft_id);

/** Badge's props for where a fault stands. A severity is shown only while it applies. */
export const faultBadges = (fault) =>
  [
    SETTLED[fault.status] ?? severityBadge(fault),
    fault.reports.some(isUnsent) && { tone: 'queued', label: 'Not sent yet' },
    fault.queued_corrections?.length > 0 && { tone: 'queued', label: 'Correction not sent yet' },
  ].filter(Boolean);
