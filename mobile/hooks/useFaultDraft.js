import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useWorkspace } from '../context/WorkspaceContext.js';
import { newId } from '../device/ids';
import { useDraft } from './useDraft.js';
import { useDraftExits } from './useDraftExits.js';
import { isAwaitingPhoto } from './useDraftPhotos.js';

/** What a report's draft and a correction's have in common. `fault_id` is set when it began from a fault. */
export const startDraft = (type, site, { id, mgmt_no, name }) => ({
  id: newId(),
  type,
  site_id: site.id,
  machine_id: id,
  machine: { mgmt_no, name },
  fault_id: null,
  reports: [],
  photo_ids: [],
});

export const machineOf = (fault) => ({ ...fault.machine, id: fault.machine_id });

/**
 * A report or a correction being written. `findProblem(draft)` gives `{field, message}` or null, and shows
 * once Send has been pressed. A draft that `isBlank` is dropped on leaving, so that Home doesn't list it.
 */
export function useFaultDraft(initial, { findProblem, isBlank, sendAhead }) {
  const workspace = useWorkspace();
  const { draft, isStored, current, change, saveError } = useDraft(initial);
  const exits = useDraftExits({ draft, isStored, saveError, actions: { current, sendAhead } });
  const [isFlagged, setFlagged] = useState(false);

  const dropIfBlank = useEffectEvent(() => {
    // One that can't be removed is harmless: it stays listed on Home.
    if (isStored && isBlank(current()) && !isAwaitingPhoto(draft.id))
      workspace.discardDraft(draft.id).catch(() => {});
  });
  useEffect(() => () => dropIfBlank(), []);

  return {
    draft,
    current,
    change,
    saveError,
    problem: isFlagged ? findProblem(draft) : null,
    discard:
      isStored && !isBlank(draft)
        ? () =>
            exits.discard({
              title: `Discard this ${draft.type}?`,
              message: 'Its comment and photos will be removed.',
            })
        : null,

    /** Queues the draft through `queue(draft)` if it lacks nothing, and `agree(draft)` resolves to true. */
    send(queue, agree = () => true) {
      Keyboard.dismiss();
      function isReady() {
        setFlagged(true);
        return !findProblem(current()) && agree(current());
      }
      return exits.send('Not sent', isReady, () => queue(current()));
    },
  };
}
