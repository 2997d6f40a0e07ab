import { can } from '@eqi/core/permissions';
import { SubmissionNotice } from '../components/checklist/SubmissionNotice.js';
import { CopyAge } from '../components/home/CopyAge.js';
import { HomeMenu } from '../components/home/HomeMenu.js';
import { ClockWarning, StorageWarning } from '../components/home/PhoneWarnings.js';
import { QueueBanner } from '../components/home/QueueBanner.js';
import { SiteCounts } from '../components/home/SiteCounts.js';
import { StartButtons } from '../components/home/StartButtons.js';
import { UnfinishedWork } from '../components/home/UnfinishedWork.js';
import { NoMachines } from '../components/machines/NoMachines.js';
import { Button, IconButton } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { Screen } from '../components/ui/Screen.js';
import { useMember, useSiteView } from '../context/WorkspaceContext.js';
import { useMachinesOnSite } from '../hooks/useMachines.js';
import { useSignOut } from '../hooks/useSignOut.js';
import { useSites } from '../hooks/useSites.js';

export function HomeScreen({ navigation }) {
  const { site } = useSiteView();
  const member = useMember();
  const hasMachines = useMachinesOnSite().length > 0;
  const hasOtherSites = useSites().length > 1;
  const signOut = useSignOut();

  return (
    <Screen
      title={site.name}
      banner={<QueueBanner />}
      action={
        hasOtherSites && (
          <IconButton
            icon="swap-horizontal"
            label="Switch site"
            onPress={() => navigation.navigate('SiteSelect')}
          />
        )
      }
    >
      <SubmissionNotice />
      <ClockWarning />
      {!hasMachines && (
        <Card>
          <NoMachines />
        </Card>
      )}
      <SiteCounts />
      {can(member, 'inspect') && <StartButtons />}
      <UnfinishedWork />
      <StorageWarning />
      <HomeMenu />
      <CopyAge />
      <Button
        label={`Sign out ${member.display_name}`}
        variant="quiet"
        icon="log-out-outline"
        onPress={signOut}
      />
    </Screen>
  );
}
