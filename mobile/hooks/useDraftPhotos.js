// A photo arrives seconds after its tap, or at the next start. So it goes to the draft as that stands
// then, whatever screen is showing. Its owner is a report in the draft, or the draft itself.
import { MAX_PHOTOS } from '@eqi/core/limits';
import { changeReport } from '@eqi/core/sheet';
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

async function attach(workspace, target, { ids, problem }) {
  const owner = findOwner(workspace, target);
  if (!owner) {
    if (ids.length > 0) tell({ title: 'The photo was not added', message: NO_OWNER });
    return problem;
  }
  const photo_ids = [...owner.photo_ids, ...ids.slice(0, roomIn(owner))];
  return changeOwner(workspace, target, { photo_ids, awaits_photo: undefined }).then(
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
      const saving = onChange({ awaits_photo: true });
      setError(await expectPhotos(workspace, target, pickPhotos(source, { limit: roomIn(owner), saving })));
    },

    onRemove(id) {
      setError(null);
      onChange({ photo_ids: findOwner(workspace, target).photo_ids.filter((other) => other !== id) });
    },
  };
}

/** As the app starts, gives a marked draft the photo that was taken while the system had ended the app. */
export function useInterruptedPhotos() {
  const workspace = useWorkspace();
  useEffect(() => {
    const owners = workspace
      .getState()
      .drafts.filter(({ id }) => !isAwaitingPhoto(id))
      .flatMap((draft) => [draft, ...(draft.reports ?? [])].map((owner) => ({ draft, owner })));
    for (const { draft, owner } of owners.filter((entry) => entry.owner.awaits_photo)) {
      const picking = takeInterruptedPictures().then((pictures) => storePictures(pictures, roomIn(owner)));
      expectPhotos(workspace, { draftId: draft.id, ownerId: owner.id }, picking).then(
        (problem) => problem && tell({ title: 'The photo was not added', message: problem }),
      );
    }
  }, [workspace]);
}
