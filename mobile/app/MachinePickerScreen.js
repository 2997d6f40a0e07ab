import { useState } from 'react';
import { SubmissionNotice } from '../components/checklist/SubmissionNotice.js';
import { SearchField } from '../components/Form/TextField.js';
import { MachineRow } from '../components/machines/MachineRow.js';
import { NoMachines } from '../components/machines/NoMachines.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { List } from '../components/ui/List.js';
import { Screen } from '../components/ui/Screen.js';
import { useMachineSearch, useMachinesOnSite, useToday } from '../hooks/useMachines.js';

export function MachinePickerScreen({ navigation }) {
  const machines = useMachinesOnSite();
  const today = useToday();
  const [query, setQuery] = useState('');
  const matches = useMachineSearch(machines, query);

  return (
    <Screen title="Pick machine" scroll={false} banner={<SubmissionNotice bar />}>
      <List
        data={matches}
        header={<SearchField label="Search by number or name" value={query} onChangeText={setQuery} />}
        empty={
          machines.length === 0 ? (
            <NoMachines />
          ) : (
            <EmptyState
              icon="search"
              title="No machine matches"
              message="Try part of the number on its label."
            />
          )
        }
        renderItem={({ item }) => (
          <MachineRow
            machine={item}
            today={today}
            onPress={() => navigation.navigate('Checklist', { machineId: item.id, method: 'select' })}
          />
        )}
      />
    </Screen>
  );
}
