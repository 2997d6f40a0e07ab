import { FAULT_STATUS_NAMES } from '@eqi/core/words';
import { useState } from 'react';
import { SubmissionNotice } from '../components/checklist/SubmissionNotice.js';
import { FaultRow } from '../components/faults/FaultRow.js';
import { Toggle } from '../components/Form/ChoiceGroup.js';
import { StaleCopyNotice } from '../components/home/CopyAge.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState, LoadFailed, Loading } from '../components/ui/EmptyState.js';
import { List } from '../components/ui/List.js';
import { Screen } from '../components/ui/Screen.js';
import { useFaultList } from '../hooks/useFaults.js';

const NONE = {
  open: { title: 'No open faults', message: 'If you find one, report it below.' },
  corrected: {
    title: 'No corrected faults',
    message: 'A repaired fault waits here for an approver to close it.',
  },
  closed: { title: 'No closed faults', message: 'A fault ends here once an approver accepts its repair.' },
};

function ListEnd({ query }) {
  if (query.isLoading || query.isFetchingNextPage) return <Loading />;
  if (!query.error) return null;
  return (
    <LoadFailed
      error={query.error}
      onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
    />
  );
}

export function FaultsScreen({ navigation }) {
  const [status, setStatus] = useState('open');
  const { faults, query } = useFaultList(status);
  return (
    <Screen
      title="Faults"
      scroll={false}
      banner={<SubmissionNotice bar />}
      footer={
        <Button
          label="Report a fault"
          icon="warning"
          variant="outline"
          onPress={() => navigation.navigate('ReportFault')}
        />
      }
    >
      <List
        data={faults ?? []}
        header={
          <>
            <Toggle label="Status" names={FAULT_STATUS_NAMES} value={status} onChange={setStatus} />
            {!query && <StaleCopyNotice />}
          </>
        }
        empty={
          faults && !query?.error ? <EmptyState icon="checkmark-circle-outline" {...NONE[status]} /> : null
        }
        ListFooterComponent={query && <ListEnd query={query} />}
        onEndReached={() => query?.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage()}
        renderItem={({ item }) => (
          <FaultRow fault={item} onPress={() => navigation.navigate('FaultDetail', { faultId: item.id })} />
        )}
      />
    </Screen>
  );
}
