import { holdsSite } from '@eqi/core/permissions';
import { tell } from '../components/Modal/questions.js';
import { Badge } from '../components/ui/Badge.js';
import { Button } from '../components/ui/Button.js';
import { QueryResult } from '../components/ui/EmptyState.js';
import { ListRow } from '../components/ui/List.js';
import { Screen } from '../components/ui/Screen.js';
import { useMember } from '../context/WorkspaceContext.js';
import { useServerData } from '../hooks/useAdministration.js';

const explainNotHeld = ({ name }) =>
  tell({ title: `You are not on ${name}`, message: 'To change it, add yourself to it in Members.' });

export function SitesScreen({ navigation }) {
  const member = useMember();
  const open = (site) =>
    holdsSite(member, site.id)
      ? navigation.navigate('SiteEditor', { siteId: site.id })
      : explainNotHeld(site);
  return (
    <Screen
      title="Sites"
      footer={<Button label="Add site" icon="add" onPress={() => navigation.navigate('SiteEditor')} />}
    >
      <QueryResult query={useServerData('/sites')}>
        {(sites) =>
          sites.map((site) => (
            <ListRow
              key={site.id}
              icon="location"
              title={site.name}
              subtitle={site.time_zone}
              description={!site.active && 'Deactivated'}
              onPress={() => open(site)}
            >
              {!site.active && <Badge icon="archive" label="Deactivated" />}
            </ListRow>
          ))
        }
      </QueryResult>
    </Screen>
  );
}
