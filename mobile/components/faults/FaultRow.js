import { formatWhen } from '@eqi/core/periods';
import { counted } from '@eqi/core/words';
import { useSiteView } from '../../context/WorkspaceContext.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/List.js';
import { excerptOf } from './excerpt.js';
import { faultBadges } from './faultBadges.js';

export function FaultRow({ fault, onPress }) {
  const when = formatWhen(fault.reported_at, useSiteView().site.time_zone, Date.now());
  const count = fault.reports.length;
  const badges = [
    ...faultBadges(fault),
    ...(count > 1 ? [{ icon: 'repeat', label: counted(count, 'report') }] : []),
  ];
  return (
    <ListRow
      title={`${fault.machine.mgmt_no} · ${fault.item_text}`}
      subtitle={[excerptOf(fault), `Reported ${when}`].filter(Boolean).join('\n')}
      description={badges.map((badge) => badge.label).join(', ')}
      onPress={onPress}
    >
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </ListRow>
  );
}
