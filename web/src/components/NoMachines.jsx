import { can } from '@eqi/core/permissions';
import { useSite } from '../hooks/useSite.js';
import { Empty } from './Page.jsx';

export function NoMachines() {
  const { member } = useSite();
  return (
    <Empty title="No machines at this site">
      {can(member, 'administer') ? (
        <a href="/app/">Add a machine in the phone app</a>
      ) : (
        'Ask your administrator to add them.'
      )}
    </Empty>
  );
}
