import { isStopUse } from '@eqi/core/faults';
import { toInspection } from '@eqi/core/sheet';
import { announceSubmission } from '../components/checklist/SubmissionNotice.js';
import { tellToTagOut } from '../components/faults/TagOut.js';
import { useWorkspace } from '../context/WorkspaceContext.js';
import { sendReadyStopUse } from './stopUse.js';
import { useDraftExits } from './useDraftExits.js';

/** Queues a finished sheet, and tells the inspector to tag the machine out if it holds a stop-use report. */
export async function queueSheet(workspace, sheet) {
  await workspace.submit(toInspection(sheet, workspace.getState().view.site.time_zone));
  const stopping = [...sheet.filed_reports, ...sheet.reports].filter(isStopUse);
  if (stopping.length > 0) tellToTagOut(sheet.machine, stopping);
}

/** The ways out of a checklist: Submit, Discard, and going back or elsewhere. */
export function useSheetExits({ sheet, isStored, actions, saveError }, onBlocked) {
  const workspace = useWorkspace();
  const exits = useDraftExits({ draft: sheet, isStored, saveError, actions });

  function isComplete() {
    const [blocked] = actions.review();
    if (blocked) onBlocked(blocked);
    return !blocked;
  }

  return {
    mayLeave: exits.mayLeave,

    submit: () =>
      exits.send('Not submitted', isComplete, async () => {
        await queueSheet(workspace, actions.current()).catch(async (error) => {
          await sendReadyStopUse([actions]);
          throw error;
        });
        announceSubmission(sheet.machine.mgmt_no, [sheet.id]);
      }),

    discard: () =>
      exits.discard({
        title: 'Discard this sheet?',
        message: 'Its answers will be removed from this phone.',
      }),
  };
}
