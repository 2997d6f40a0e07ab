import { formatTime } from '@eqi/core/periods';
import { useSiteView } from '../../context/WorkspaceContext.js';
import { warningFor } from '../faults/FaultWarning.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/List.js';

export const machineTitle = ({ mgmt_no, name }) => `${mgmt_no} · ${name}`;

/** Its type, unless its name says the same. */
export const typeUnlessNamed = ({ name, type_name }) => (name === type_name ? null : type_name);

function checkBadge(view, machine, kind, today) {
  if (machine.status === 'retired') return { icon: 'archive', label: 'Retired' };
  if (kind === 'monthly') {
    return view.countingFor(machine.id, kind, today.slice(0, 7))
      ? { tone: 'info', icon: 'checkmark', label: 'Monthly done' }
      : { label: 'Monthly due' };
  }
  const check = view.countingFor(machine.id, kind, today);
  return check
    ? {
        tone: 'info',
        icon: 'checkmark',
        label: `Checked ${formatTime(check.performed_at, view.site.time_zone)}`,
      }
    : { label: 'Not checked today' };
}

/** A machine with any warning, the reason for it, and whether it has been checked `today`, or that month for that `kind`. */
export function MachineRow({ machine, today, kind = 'pre_use', ...props }) {
  const view = useSiteView();
  const warning = warningFor(view.faultsOf(machine.id));
  const badges = [
    warning && { tone: warning.tone, label: `${warning.title}: ${warning.fault.item_text}` },
    checkBadge(view, machine, kind, today),
  ].filter(Boolean);
  return (
    <ListRow
      title={machineTitle(machine)}
      subtitle={[typeUnlessNamed(machine), machine.owner].filter(Boolean).join(' · ')}
      description={badges.map((badge) => badge.label).join(', ')}
      {...props}
    >
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </ListRow>
  );
}
