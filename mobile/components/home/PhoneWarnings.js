import { MAX_CLOCK_LEAD_MS } from '@eqi/core/limits';
import { formatSpan } from '@eqi/core/periods';
import { counted } from '@eqi/core/words';
import { useQuery } from '@tanstack/react-query';
import { useWorkspace, useWorkspaceState } from '../../context/WorkspaceContext.js';
import { keepStorage } from '../../device/storageKeeping';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

export function ClockWarning() {
  const offset = useWorkspaceState(({ link }) =>
    Math.abs(link.clockOffsetMs) > MAX_CLOCK_LEAD_MS ? link.clockOffsetMs : 0,
  );
  if (offset === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="time"
      title={`This phone’s clock is ${formatSpan(0, offset)} ${offset > 0 ? 'ahead' : 'behind'}`}
      message="Set the date and time to automatic, so that checks count for the right day."
    />
  );
}

export const describeUnreadable = (count) => `${counted(count, 'stored record')} could not be read`;

export function UnreadableWarning() {
  const { acknowledgeUnreadable } = useWorkspace();
  const count = useWorkspaceState((state) => state.unreadable);
  if (count === 0) return null;
  return (
    <>
      <Notice
        tone="error"
        title={describeUnreadable(count)}
        message="The damaged data stays set aside on this phone. Look for a missing check in Inspection history, and tell your supervisor."
      />
      <Button label="Dismiss this notice" variant="outline" onPress={acknowledgeUnreadable} />
    </>
  );
}

/** Asks a browser to keep our storage, and says what to do if it won't while work is unsent. */
export function StorageWarning() {
  const hasUnsent = useWorkspaceState((state) => state.queue.length > 0);
  const { data: isKept } = useQuery({
    queryKey: ['storage-kept'],
    queryFn: keepStorage,
    staleTime: Infinity,
  });
  if (!hasUnsent || isKept !== false) return null;
  return (
    <Notice
      title="Keep your unsent work safe"
      message="This browser may clear it if space runs short. Open the app where there is signal, and don’t clear browsing data. Once it is sent, add the app to your home screen."
    />
  );
}
