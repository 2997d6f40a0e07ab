import { useWorkspaceState } from '../../context/WorkspaceContext.js';
import { tell } from '../Modal/questions.js';
import { Notice } from '../ui/Notice.js';

const SAVED = 'It is saved on this phone, and goes first when there is signal.';
const UNSAVED = 'This phone could not save it, so keep the app open: it is sent as soon as there is signal.';

function TagOut({ reports }) {
  const hasArrived = useWorkspaceState(({ unsentIds }) => !reports.some(({ id }) => unsentIds.has(id)));
  const isUnsaved = useWorkspaceState(({ queue }) => queue.some((item) => item.unsaved));
  return (
    <>
      <Notice tone="stop" title="Do not use" message="Hang a tag on it, and take out any key." />
      {hasArrived ? (
        <Notice tone="ok" title="The report has reached the server" />
      ) : (
        <Notice
          tone={isUnsaved ? 'error' : 'queued'}
          title="The report has not reached the server yet"
          message={`Tell your supervisor in person now. ${isUnsaved ? UNSAVED : SAVED}`}
        />
      )}
    </>
  );
}

/** Follows every stop-use report, and keeps up with whether the server has it. */
export const tellToTagOut = (machine, reports) =>
  tell({ title: `Tag out ${machine.mgmt_no}`, content: () => <TagOut reports={reports} /> });
