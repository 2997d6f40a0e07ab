import { useWorkspaceState } from '../../context/WorkspaceContext.js';
import { tell } from '../Modal/questions.js';
import { Notice } from '../ui/Notice.js';

function TagOut({ reportIds }) {
  const hasArrived = useWorkspaceState(({ unsentIds }) => !reportIds.some((id) => unsentIds.has(id)));
  return (
    <>
      <Notice tone="stop" title="Do not use" message="Stop it, take the key out, and hang a tag on it." />
      {hasArrived ? (
        <Notice tone="ok" title="The report has reached the server" />
      ) : (
        <Notice
          tone="queued"
          title="The report has not reached the server yet"
          message="Tell your supervisor in person now. It is saved on this phone, and goes first when there is signal."
        />
      )}
    </>
  );
}

/** Follows every stop-use report, and keeps up with whether the server has it. */
export const tellToTagOut = (machine, reportIds) =>
  tell({ title: `Tag out ${machine.mgmt_no}`, content: () => <TagOut reportIds={reportIds} /> });
