import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWorkspaceState } from '../../context/WorkspaceContext.js';
import { createStore } from '../../hooks/createStore.js';
import { useChecksToday } from '../../hooks/useMachines.js';
import { needsAttention } from '../home/QueueBanner.js';
import { Notice } from '../ui/Notice.js';

const lastSubmission = createStore(null);

/**
 * Tells the screen that the worker returns to what was just queued: `label` names it, `ids` are its records.
 * After a check it adds the day's tally.
 */
export const announceSubmission = (label, ids, { isCheck = true } = {}) =>
  lastSubmission.set({ label, ids, isCheck });

function Outcome({ label, ids, isCheck, bar }) {
  const queue = useWorkspaceState((state) => state.queue);
  const isOffline = useWorkspaceState((state) => state.link.reachable === false);
  const { done, total } = useChecksToday();
  const unsent = queue.filter((item) => ids.includes(item.id));
  const stuck = unsent.find(needsAttention);
  const tally = isCheck ? ` · ${done} of ${total} today` : '';

  // It has been read once the worker moves on.
  useEffect(() => () => lastSubmission.get()?.ids === ids && lastSubmission.set(null), [ids]);

  if (stuck)
    return (
      <Notice bar={bar} tone="warning" title={`${label} saved, but not accepted`} message={stuck.reason} />
    );
  if (unsent.length === 0) return <Notice bar={bar} tone="ok" title={`${label} sent${tally}`} />;
  const isStalled = isOffline || unsent.some((item) => item.reason);
  return (
    <Notice
      bar={bar}
      tone="queued"
      icon={isStalled ? undefined : 'cloud-upload-outline'}
      title={`${label} saved${tally}`}
      message={isStalled ? 'Not sent yet. Open the app where there is signal.' : 'Sending…'}
    />
  );
}

/** Says whether what was just submitted has been sent, or is only saved. */
export function SubmissionNotice({ bar }) {
  const submission = lastSubmission.useValue();
  return useIsFocused() && submission ? <Outcome {...submission} bar={bar} /> : null;
}
