import { useCallback, useRef, useState } from 'react';
import { useWorkspace, useWorkspaceState } from '../context/WorkspaceContext.js';

export const findDraft = (state, id) => state.drafts.find((draft) => draft.id === id);

export const describeSaveFailure = (error) =>
  `Not saved on this phone. ${error.message}: free some space, and try again.`;

/**
 * A draft that is saved at each change. `initial` stands in until the first one, so that merely opening a
 * form stores nothing. `change(draft => next)` and `current()` keep their identity.
 */
export function useDraft(initial) {
  const workspace = useWorkspace();
  const { id } = initial;
  const stored = useWorkspaceState((state) => findDraft(state, id));
  const [saveError, setSaveError] = useState(null);
  // What was last seen stays drawn while the screen slides away after Submit.
  const last = useRef(initial);
  if (stored) last.current = stored;

  const current = useCallback(() => findDraft(workspace.getState(), id) ?? last.current, [workspace, id]);
  const change = useCallback(
    async (update) => {
      const before = current();
      const after = update(before);
      if (after === before) return;
      try {
        await workspace.saveDraft(after);
        setSaveError(null);
      } catch (error) {
        setSaveError({ message: describeSaveFailure(error) });
      }
    },
    [workspace, current],
  );

  return { draft: last.current, isStored: Boolean(stored), current, change, saveError };
}
