// A photo arrives seconds after its tap, or at the next start. So it goes to the draft as that stands
// then, whatever screen is showing. Its owner is a report in the draft, or the draft itself.
import { MAX_PHOTOS } from '@eqi/core/limits';
import { changeReport } from '@eqi/core/sheet';
import { sortedBy } from '@eqi/core/text';
import { useEffect, useState } from 'react';
import { ask, tell } from '../components/Modal/questions.js';
import { pickPhotos, storePictures } from '../components/photos/pickPhotos.js';
import { useWorkspace } from '../context/WorkspaceContext.js';
import { takeInterruptedPictures } from '../device/photoPicker';
import { createStore } from './createStore.js';
import { describeSaveFailure, findDraft } from './useDraft.js';

const NO_OWNER = 'Its report was sent or discarded before the photo was ready.';

/** The photos being chosen or resized: `{draftId, ownerId, done}`, where `done` gives a problem or null. */
const arrivals = createStore([]);

// Android can rebuild the screens behind the camera, and the workspace with them.
let newestWorkspace = null;

function findOwner(workspace, { draftId, ownerId }) {
  const draft = findDraft(workspace.getState(), draftId);
  return ownerId === draftId ? draft : draft?.reports.find((report) => report.id === ownerId);
}

const roomIn = (owner) => MAX_PHOTOS - (owner?.photo_ids.length ?? 0);

function changeOwner(workspace, target, changes) {
  const draft = findDraft(workspace.getState(), target.draftId);
  return workspace.saveDraft(
    target.ownerId === draft.id ? { ...draft, ...changes } : changeReport(draft, target.ownerId, changes),
  );
}

async function attach(workspaceAtTap, target, { ids, problem }) {
  const workspace = findOwner(newestWorkspace, target) ? newestWorkspace : workspaceAtTap;
  const owner = findOwner(workspace, target);
  if (!owner) {
    if (ids.length > 0) tell({ title: 'The photo was not added', message: NO_OWNER });
    return problem;
  }
  const photo_ids = [...owner.photo_ids, ...ids.slice(0, roomIn(owner))];
  const laterMark = owner.picker_opened_at > target.openedAt ? owner.picker_opened_at : undefined;
  return changeOwner(workspace, target, { photo_ids, picker_opened_at: laterMark }).then(
    () => (ids.length > roomIn(owner) ? `At most ${MAX_PHOTOS} photos fit.` : problem),
    describeSaveFailure,
  );
}

function expectPhotos(workspace, target, picking) {
  const done = picking
    .then((picked) => attach(workspace, target, picked))
    .finally(() => arrivals.set(arrivals.get().filter((arrival) => arrival.done !== done)));
  arrivals.set([...arrivals.get(), { ...target, done }]);
  return done;
}

export const isAwaitingPhoto = (draftId) => arrivals.get().some((arrival) => arrival.draftId === draftId);

/** Holds an action until the draft's photos are in. Resolves to whether to go on, which one that failed stops. */
export async function waitForPhotos(draftId) {
  const pending = arrivals.get().filter((arrival) => arrival.draftId === draftId);
  if (pending.length === 0) return true;
  const waiting = new AbortController();
  const choice = await Promise.race([
    Promise.all(pending.map(({ done }) => done)).then((problems) => !problems.some(Boolean)),
    ask({
      title: 'A photo is still being added',
      message: 'This goes on by itself when the photo is ready.',
      choices: [{ label: 'Go on without it', variant: 'outline', value: true }],
      signal: waiting.signal,
    }),
  ]);
  waiting.abort();
  return choice === true;
}

/** PhotoField's props for `owner`. `onChange` resolves once the draft is stored with the change. */
export function useDraftPhotos(draftId, owner, onChange) {
  const workspace = useWorkspace();
  const target = { draftId, ownerId: owner.id };
  const [error, setError] = useState(null);
  return {
    error,
    busy: arrivals.useValue().some(({ ownerId }) => ownerId === owner.id),

    async onAdd(source) {
      setError(null);
      // The mark says whose photo it is, should the app be ended while the camera is open.
      const openedAt = Date.now();
      const saving = onChange({ picker_opened_at: openedAt });
      const picking = pickPhotos(source, { limit: roomIn(owner), saving });
      setError(await expectPhotos(workspace, { ...target, openedAt }, picking));
    },

    onRemove(id) {
      setError(null);
      onChange({ photo_ids: findOwner(workspace, target).photo_ids.filter((other) => other !== id) });
    },
  };
}

/** The owners that were left waiting for a photo, the latest first. */
function listMarked({ drafts }) {
  const targets = drafts.flatMap((draft) =>
    [draft, ...(draft.reports ?? [])]
      .filter((owner) => owner.picker_opened_at)
      .map((owner) => ({ draftId: draft.id, ownerId: owner.id, openedAt: owner.picker_opened_at })),
  );
  return sortedBy(targets, (target) => -target.openedAt);
}

/** As the app starts, gives a marked draft the photo that was taken while the system had ended the app. */
export function useInterruptedPhotos() {
  const workspace = useWorkspace();
  useEffect(() => {
    newestWorkspace = workspace;
    arrivals.set([]);
    // The system keeps only the last result. Earlier marks are just cleared.
    listMarked(workspace.getState()).forEach(async (target, index) => {
      const taking = index === 0 ? takeInterruptedPictures().catch(() => []) : Promise.resolve([]);
      const picking = taking.then((pictures) =>
        storePictures(pictures, roomIn(findOwner(workspace, target))),
      );
      const problem = await expectPhotos(workspace, target, picking);
      if (problem) tell({ title: 'The photo was not added', message: problem });
    });
  }, [workspace]);
}
