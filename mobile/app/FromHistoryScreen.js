import { formatWhen } from '@eqi/core/periods';
import { KIND_NAMES } from '@eqi/core/words';
import { SubmissionNotice } from '../components/checklist/SubmissionNotice.js';
import { MachineRow } from '../components/machines/MachineRow.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { List } from '../components/ui/List.js';
import { Screen } from '../components/ui/Screen.js';
import { useSiteView } from '../context/WorkspaceContext.js';
import { useToday } from '../hooks/useMachines.js';

export function FromHistoryScreen({ navigation }) {
  const { site, history, machineById } = useSiteView();
  const today = useToday();
  // A machine that was retired, or has left the site, can't be inspected again.
  const repeatable = history.filter(
    ({ machine_id }) => (machineById(machine_id)?.status ?? 'retired') !== 'retired',
  );

  return (
    <Screen title="From history" scroll={false} banner={<SubmissionNotice bar />}>
      <List
        data={repeatable}
        renderItem={({ item: { machine_id: machineId, kind, performed_at } }) => (
          <MachineRow
            machine={machineById(machineId)}
            today={today}
            kind={kind}
            subtitle={`${KIND_NAMES[kind]} · ${formatWhen(performed_at, site.time_zone, Date.now())}`}
            onPress={() => navigation.navigate('Checklist', { machineId, kind, method: 'history' })}
          />
        )}
        empty={
          <EmptyState
            icon="time-outline"
            title="No history yet"
            message="Your latest inspections are listed here, to repeat with one tap."
            action={{ label: 'Pick machine', onPress: () => navigation.navigate('MachinePicker') }}
          />
        }
      />
    </Screen>
  );
}
