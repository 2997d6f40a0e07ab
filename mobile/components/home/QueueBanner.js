import { counted } from '@eqi/core/words';
import { useNavigation } from '@react-navigation/native';
import { useWorkspaceState } from '../../context/WorkspaceContext.js';
import { Notice } from '../ui/Notice.js';
import { describeUnreadable } from './PhoneWarnings.js';

export const needsAttention = (item) => item.state === 'refused' || item.state === 'conflict';

/** Counts what has yet to reach the server, and opens the list of it. */
export function QueueBanner() {
  const navigation = useNavigation();
  const queue = useWorkspaceState((state) => state.queue);
  const unreadable = useWorkspaceState((state) => state.unreadable);
  if (queue.length === 0 && unreadable === 0) return null;

  const stuck = queue.filter((item) => needsAttention(item) || item.unsaved).length + unreadable;
  const detail = stuck > 0 ? `${counted(stuck, 'needs', 'need')} your attention` : 'saved on this phone';
  return (
    <Notice
      bar
      tone={stuck > 0 ? 'warning' : 'queued'}
      title={queue.length > 0 ? `${queue.length} queued · ${detail}` : describeUnreadable(unreadable)}
      onPress={() => navigation.navigate('Queue')}
    />
  );
}
