import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { Loading, LoadFailed } from '../components/ui/EmptyState.js';
import { watchConnection } from '../device/connection';
import { newId } from '../device/ids';
import { photoFiles } from '../device/photoFiles';
import { tabs } from '../device/tabs';
import { openWorkspace } from '../sync/workspace.js';
import { useSession } from './SessionContext.js';

const WorkspaceContext = createContext(null);

const clock = {
  now: () => Date.now(),
  random: Math.random,
  setTimeout: (task, delay) => setTimeout(task, delay),
  clearTimeout: (timer) => clearTimeout(timer),
};

export const useWorkspace = () => useContext(WorkspaceContext);

/** One slice of the workspace's state. `select` must give the same value until that slice changes. */
export function useWorkspaceState(select) {
  const workspace = useWorkspace();
  return useSyncExternalStore(workspace.subscribe, () => select(workspace.getState()));
}

/** The active site as this phone knows it: the last download with the queue laid over it. */
export const useSiteView = () => useWorkspaceState((state) => state.view);

export const useMember = () => useWorkspaceState((state) => state.member);

/** Opens the signed-in user's records, and keeps them moving while the app is in front. */
export function WorkspaceProvider({ children }) {
  const { account, api } = useSession();
  const [{ workspace, error }, setOutcome] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const opening = openWorkspace({ storage: AsyncStorage, api, clock, newId, photoFiles, tabs, ...account });
    opening.then(
      (opened) => setOutcome({ workspace: opened }),
      (failure) => setOutcome({ error: failure }),
    );
    return () => void opening.then((opened) => opened.close()).catch(() => {});
  }, [account, api, attempt]);

  useEffect(() => {
    if (!workspace) return undefined;
    workspace.wake();
    const stopWatching = watchConnection(account.server, () => workspace.wake());
    const foreground = AppState.addEventListener('change', (appState) =>
      appState === 'active' ? workspace.wake() : workspace.rest(),
    );
    return () => {
      stopWatching();
      foreground.remove();
    };
  }, [workspace, account]);

  if (error) return <LoadFailed error={error} onRetry={() => setAttempt(attempt + 1)} />;
  return workspace ? <WorkspaceContext value={workspace}>{children}</WorkspaceContext> : <Loading />;
}
