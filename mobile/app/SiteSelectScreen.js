import { Badge } from '../components/ui/Badge.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { ListRow } from '../components/ui/List.js';
import { Screen } from '../components/ui/Screen.js';
import { useSession } from '../context/SessionContext.js';
import { useWorkspace, useWorkspaceState } from '../context/WorkspaceContext.js';
import { useSignOut } from '../hooks/useSignOut.js';
import { useSites } from '../hooks/useSites.js';

export function SiteSelectScreen({ navigation }) {
  const workspace = useWorkspace();
  const { settle } = useSession();
  const siteId = useWorkspaceState((state) => state.siteId);
  const sites = useSites();
  const signOut = useSignOut();

  function choose(id) {
    workspace.selectSite(id);
    settle();
    if (navigation.canGoBack()) navigation.popToTop();
  }

  return (
    <Screen title="Choose a site">
      {sites.map(({ id, name, time_zone }) => (
        <ListRow key={id} icon="location" title={name} subtitle={time_zone} onPress={() => choose(id)}>
          {id === siteId && <Badge tone="info" icon="checkmark" label="Current site" />}
        </ListRow>
      ))}
      {sites.length === 0 && (
        <EmptyState
          icon="location-outline"
          title="You are on no active site"
          message="Ask your administrator to add you to one."
          action={{ label: 'Check again', onPress: () => workspace.refresh() }}
        />
      )}
      <Button label="Sign out" variant="quiet" icon="log-out-outline" onPress={signOut} />
    </Screen>
  );
}
