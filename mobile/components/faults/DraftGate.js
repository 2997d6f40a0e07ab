import { useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext.js';
import { useFault } from '../../hooks/useFaults.js';
import { DeadEnd } from '../ui/DeadEnd.js';
import { QueryResult } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';

/**
 * Opens a form's draft once, and draws it through `children`. It resumes the draft that `params` lead to,
 * or else asks `start({view, fault})` for a new one.
 */
export function DraftGate({ title, type, params: { draftId, faultId, machineId }, start, children }) {
  const workspace = useWorkspace();
  const query = useFault(faultId);
  const [initial, setInitial] = useState(null);
  if (initial) return children(initial);

  const { drafts, view } = workspace.getState();
  const isFor = (draft) =>
    faultId ? draft.fault_id === faultId : !draft.fault_id && draft.machine_id === machineId;
  const begun = drafts.find(
    (draft) => draft.type === type && (draftId ? draft.id === draftId : isFor(draft)),
  );
  const draft = begun ?? start({ view, fault: query.data });
  if (draft) setInitial(draft);

  if (!faultId) {
    return (
      <DeadEnd
        title={title}
        heading="This form is no longer open"
        message="It was sent or discarded, or its machine has left the site."
      />
    );
  }
  return (
    <Screen title={title}>
      <QueryResult query={query}>{() => null}</QueryResult>
    </Screen>
  );
}
