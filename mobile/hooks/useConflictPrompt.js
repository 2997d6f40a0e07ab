import { useEffect, useRef } from 'react';
import { askAboutExisting } from '../components/checklist/askAboutExisting.js';
import { tell } from '../components/Modal/questions.js';
import { useWorkspace, useWorkspaceState } from '../context/WorkspaceContext.js';
import { describeSaveFailure } from './useDraft.js';

// Screens on which the worker is between jobs. Anywhere else the prompt waits.
const INTERRUPTIBLE = new Set([
  'Home',
  'Scan',
  'ReadNfc',
  'MachinePicker',
  'Favorites',
  'FromHistory',
  'BulkCheck',
]);

/** Asks what should become of a queued inspection that another phone's got in ahead of. */
export async function askAboutConflict(workspace, navigation, { id, site_id, existing }, signal) {
  const { sites, view } = workspace.getState();
  const choice = await askAboutExisting({
    existing,
    signal,
    timeZone: (sites.find((site) => site.id === site_id) ?? view.site).time_zone,
    advice: 'Yours can count in its place, or be kept as not counted. Any faults are reported either way.',
    choices: [
      { label: 'Make mine a correction copy', value: 'copy' },
      { label: 'Keep the existing one', value: 'keep' },
    ],
    dismissLabel: 'Decide later',
  });
  if (!choice) return;
  if (choice.screen) return navigation.navigate(choice.screen, choice.params);
  await workspace
    .resolveConflict(id, choice)
    .catch((error) => tell({ title: 'Not changed', message: describeSaveFailure(error) }));
}

/** Opens that prompt by itself, once for each conflict. After that it waits in the queue's list. */
export function useConflictPrompt(navigation, routeName) {
  const workspace = useWorkspace();
  const queue = useWorkspaceState((state) => state.queue);
  const hasSite = useWorkspaceState((state) => state.view !== null);
  const asked = useRef(new Set());
  const isAsking = useRef(false);

  useEffect(() => {
    if (!hasSite || isAsking.current || !INTERRUPTIBLE.has(routeName)) return;
    const conflict = queue.find((item) => item.existing && !asked.current.has(item.id + item.existing.id));
    if (!conflict) return;
    asked.current.add(conflict.id + conflict.existing.id);
    isAsking.current = true;
    askAboutConflict(workspace, navigation, conflict).finally(() => {
      isAsking.current = false;
    });
  }, [workspace, navigation, queue, hasSite, routeName]);
}
