import { formatTime } from '@eqi/core/periods';
import { useSiteView } from '../../context/WorkspaceContext.js';
import { warningFor } from '../faults/FaultWarning.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/List.js';

export const machineTitle = ({ mgmt_no, name }) => `${mgmt_no} · ${name}`;

function checkBadge(view, machine, today) {
  if (machine.status === 'retired') return { icon: 'archive', label: 'Retired' };
  const check = view.countingFor(machine.id, 'pre_use', today);
  return check
    ? {
        tone: 'info',
        icon: 'checkmark',
        label: `Checked ${formatTime(check.performed_at, view.site.time_zone)}`,
      }
    : { label: 'Not checked today' };
}

/** A machine with any warning, the reason for it, and whether it has been checked `today`. */
export function MachineRow({ machine, today, ...props }) {
  const view = useSiteView();
  const warning = warningFor(view.faultsOf(machine.id));
  const badges = [
    warning && { tone: warning.tone, label: `${warning.title}: ${warning.fault.item_text}` },
    checkBadge(view, machine, today),
  ].filter(Boolean);
  return (
    <ListRow
      title={machineTitle(machine)}
      subtitle={[machine.type_name, machine.owner].filter(Boolean).join(' · ')}
      description={badges.map((badge) => badge.label).join(', ')}
      {...props}
    >
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </ListRow>
  );
}
