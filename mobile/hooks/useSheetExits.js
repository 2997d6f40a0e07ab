import { isStopUse } from '@eqi/core/faults';
import { toInspection } from '@eqi/core/sheet';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { announceSubmission } from '../components/checklist/SubmissionNotice.js';
import { tellToTagOut } from '../components/faults/TagOut.js';
import { ask, confirm, tell } from '../components/Modal/questions.js';
import { useWorkspace } from '../context/WorkspaceContext.js';
import { describeSaveFailure } from './useDraft.js';

/** Queues a finished sheet, and tells the inspector to tag the machine out if it holds a stop-use report. */
export async function queueSheet(workspace, sheet) {
  await workspace.submit(toInspection(sheet, workspace.getState().view.site.time_zone));
  const stopping = [...sheet.filed_reports, ...sheet.reports].filter(isStopUse).map((report) => report.id);
  if (stopping.length > 0) tellToTagOut(sheet.machine, stopping);
}

/** Asks about any stop-use report that leaving would hold back. Resolves to whether to go on leaving. */
export async function settleStopUse(actions) {
  const { reports, machine } = actions.current();
  const held = reports.filter(isStopUse);
  if (held.length === 0) return true;
  const choice = await ask({
    title: 'Send the stop-use report?',
    message: `Until it is sent, no other phone knows that ${machine.mgmt_no} must not be used.`,
    choices: [
      { label: 'Send it now', variant: 'danger', value: 'send' },
      { label: 'Leave without sending', value: 'leave' },
    ],
    dismissLabel: 'Stay here',
  });
  return choice === 'send' ? actions.sendAhead(held) : choice === 'leave';
}

export const confirmLosingAnswers = () =>
  confirm({
    title: 'These answers are not saved',
    message: 'The phone could not store them, so they are lost if the app closes.',
    label: 'Leave anyway',
    variant: 'danger',
    dismissLabel: 'Stay here',
  });

/** The ways out of a checklist: Submit, Discard, and going back or elsewhere. */
export function useSheetExits({ sheet, actions, saveError }, onBlocked) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  // A ref, since a second tap can land before the first has been drawn.
  const isLeaving = useRef(false);

  const mayLeave = async () => (await settleStopUse(actions)) && (!saveError || confirmLosingAnswers());

  usePreventRemove(sheet.reports.some(isStopUse) || saveError !== null, async ({ data }) => {
    if (isLeaving.current || (await mayLeave())) navigation.dispatch(data.action);
  });

  async function finish(failureTitle, task) {
    isLeaving.current = true;
    try {
      await task();
      navigation.goBack();
    } catch (error) {
      isLeaving.current = false;
      await tell({ title: failureTitle, message: describeSaveFailure(error) });
    }
  }

  return {
    mayLeave,

    async submit() {
      if (isLeaving.current) return;
      const [blocked] = actions.review();
      if (blocked) return onBlocked(blocked);
      await finish('Not submitted', async () => {
        await queueSheet(workspace, actions.current());
        announceSubmission(sheet.machine.mgmt_no, [sheet.id]);
      });
    },

    async discard() {
      const question = {
        title: 'Discard this sheet?',
        message: 'Its answers will be removed from this phone.',
      };
      if (!(await confirm({ ...question, label: 'Discard', variant: 'danger' }))) return;
      if (await settleStopUse(actions)) await finish('Not discarded', () => workspace.discardDraft(sheet.id));
    },
  };
}
