import { isStopUse } from '@eqi/core/faults';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask, confirm, tell } from '../components/Modal/questions.js';
import { shieldFromSecondTap } from '../components/ui/TapShield.js';
import { useWorkspace } from '../context/WorkspaceContext.js';
import { heldStopUse } from './stopUse.js';
import { describeSaveFailure } from './useDraft.js';
import { waitForPhotos } from './useDraftPhotos.js';

/** Asks about any stop-use report that leaving would hold back. Resolves to whether to go on leaving. */
export async function settleStopUse(workspace, { current, sendAhead }) {
  const held = () => heldStopUse(workspace.getState().view, current());
  if (held().length === 0) return true;
  const choice = await ask({
    title: 'Send the stop-use report?',
    message: `Until it is sent, no other phone knows that ${current().machine.mgmt_no} must not be used.`,
    choices: [
      { label: 'Send it now', variant: 'danger', value: 'send' },
      { label: 'Leave without sending', value: 'leave' },
    ],
    dismissLabel: 'Stay here',
  });
  return choice === 'send' ? (await waitForPhotos(current().id)) && sendAhead(held()) : choice === 'leave';
}

export const confirmLosingWork = () =>
  confirm({
    title: 'Your changes are not saved',
    message: 'The phone could not store them, so they are lost if the app closes.',
    label: 'Leave anyway',
    variant: 'danger',
    dismissLabel: 'Stay here',
  });

/**
 * The ways out of a form that is kept as a draft: sending it, discarding it, and going back or elsewhere.
 * `actions` has `current()`, and `sendAhead(reports)` if the draft can hold a report.
 */
export function useDraftExits({ draft, isStored, saveError, actions }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  // A ref, since a second tap can land before the first has been drawn.
  const isLeaving = useRef(false);

  const settle = async () => !isStored || settleStopUse(workspace, actions);
  const mayLeave = async () => (await settle()) && (!saveError || confirmLosingWork());

  usePreventRemove((isStored && draft.reports.some(isStopUse)) || saveError !== null, async ({ data }) => {
    if (isLeaving.current || (await mayLeave())) navigation.dispatch(data.action);
  });

  async function finish(failureTitle, isReady, task) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    try {
      if (await isReady()) {
        await task();
        shieldFromSecondTap();
        return navigation.goBack();
      }
    } catch (error) {
      tell({ title: failureTitle, message: describeSaveFailure(error) });
    }
    isLeaving.current = false;
  }

  return {
    mayLeave,

    /** Once the photos are in and `isReady()` agrees, runs `queue()` and goes back. */
    send: (failureTitle, isReady, queue) =>
      finish(failureTitle, async () => (await waitForPhotos(draft.id)) && isReady(), queue),

    discard: (question) =>
      finish(
        'Not discarded',
        async () => (await confirm({ ...question, label: 'Discard', variant: 'danger' })) && settle(),
        () => workspace.discardDraft(draft.id),
      ),
  };
}
