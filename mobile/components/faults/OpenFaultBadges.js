import { Badge } from '../ui/Badge.js';
import { excerptOf } from './excerpt.js';
import { severityBadge } from './faultBadges.js';

export function OpenFaultBadges({ faults }) {
  return faults.map((fault) => (
    <Badge
      key={fault.id}
      {...severityBadge(fault)}
      label={`Open fault: ${excerptOf(fault) || 'see its photos'}`}
    />
  ));
}
