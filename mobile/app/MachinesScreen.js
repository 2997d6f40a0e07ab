import { sortedBy } from '@eqi/core/text';
import { useMemo, useState } from 'react';
import { SearchField } from '../components/Form/TextField.js';
import { MachineRow } from '../components/machines/MachineRow.js';
import { NoMachines } from '../components/machines/NoMachines.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { List } from '../components/ui/List.js';
import { Screen } from '../components/ui/Screen.js';
import { useSiteView } from '../context/WorkspaceContext.js';
import { useMachineSearch, useToday } from '../hooks/useMachines.js';

export function MachinesScreen({ navigation }) {
  const { machines } = useSiteView();
  const today = useToday();
  const [query, setQuery] = useState('');
  const retiredLast = useMemo(() => sortedBy(machines, ({ status }) => status === 'retired'), [machines]);
  const matches = useMachineSearch(retiredLast, query);

  if (machines.length === 0) {
    return (
      <Screen title="Machines">
        <NoMachines />
      </Screen>
    );
  }
  return (
    <Screen
      title="Machines"
      scroll={false}
      footer={<Button label="Add machine" icon="add" onPress={() => navigation.navigate('MachineEditor')} />}
    >
      <List
        data={matches}
        header={<SearchField label="Search by number or name" value={query} onChangeText={setQuery} />}
        empty={
          <EmptyState icon="search" title="No machine matches" message="Try its type or owner, or add it." />
        }
        renderItem={({ item }) => (
          <MachineRow
            machine={item}
            today={today}
            onPress={() => navigation.navigate('MachineEditor', { machineId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
