import { leadingReport } from '@eqi/core/faults';
import { Badge } from '../ui/Badge.js';
import { severityBadge } from './faultBadges.js';

export function OpenFaultBadges({ faults }) {
  return faults.map((fault) => (
    <Badge
      key={fault.id}
      {...severityBadge(fault)}
      label={`Open fault: ${leadingReport(fault).comment || 'see its photos'}`}
    />
  ));
}
