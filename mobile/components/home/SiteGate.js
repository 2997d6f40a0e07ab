import { useNavigation } from '@react-navigation/native';
import { useWorkspace, useWorkspaceState } from '../../context/WorkspaceContext.js';
import { Button } from '../ui/Button.js';
import { LoadFailed, Loading } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';
import { QueueBanner } from './QueueBanner.js';

function FirstDownload() {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { reachable, error } = useWorkspaceState((state) => state.link);
  const name = useWorkspaceState(({ sites, siteId }) => sites.find((site) => site.id === siteId)?.name);
  const failure = reachable === false ? { offline: true } : error && { message: error };
  return (
    <Screen title={name} banner={<QueueBanner />}>
      {failure ? (
        <LoadFailed error={failure} onRetry={workspace.refresh} />
      ) : (
        <Loading label="Downloading the site for use without signal…" />
      )}
      <Button
        label="Switch site or sign out"
        variant="quiet"
        onPress={() => navigation.navigate('SiteSelect')}
      />
    </Screen>
  );
}

/** Holds a screen back until its site has been downloaded once. */
export function SiteGate({ children }) {
  return useWorkspaceState((state) => state.view !== null) ? children : <FirstDownload />;
}
