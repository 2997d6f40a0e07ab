import { counted } from '@eqi/core/words';
import { confirm } from '../components/Modal/questions.js';
import { useSession } from '../context/SessionContext.js';
import { useWorkspace } from '../context/WorkspaceContext.js';

export function useSignOut() {
  const { signOut } = useSession();
  const workspace = useWorkspace();
  return async () => {
    const { queue } = workspace.getState();
    const warning =
      queue.length > 0
        ? {
            title: `${counted(queue.length, 'record')} not sent yet`,
            message: queue.some((item) => item.unsaved)
              ? 'This phone could not save a stop-use report. If you sign out, it will not be sent.'
              : 'Unsent work stays on this phone, and is sent only after you sign in here again.',
            label: 'Sign out anyway',
            variant: 'danger',
          }
        : { title: 'Sign out?', message: 'You will need signal to sign in again.', label: 'Sign out' };
    if (await confirm(warning)) await signOut();
  };
}
