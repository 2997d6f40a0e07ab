import { counted } from '@eqi/core/words';
import { useMutation } from '@tanstack/react-query';
import { SubmissionNotice } from '../components/checklist/SubmissionNotice.js';
import { Checkbox } from '../components/Form/Checkbox.js';
import { Select } from '../components/Form/Select.js';
import { MachineRow } from '../components/machines/MachineRow.js';
import { NoMachines } from '../components/machines/NoMachines.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { List } from '../components/ui/List.js';
import { ErrorNotice, Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { useBulkSelection } from '../hooks/useBulkSelection.js';
import { describeSaveFailure } from '../hooks/useDraft.js';
import { useToday } from '../hooks/useMachines.js';

const TITLE = 'Bulk check';

function Choice({ row: { machine, obstacle, isSelected }, today, onPress }) {
  const box = isSelected ? 'checkbox' : 'square-outline';
  return (
    <MachineRow
      machine={machine}
      today={today}
      role="checkbox"
      aria-checked={isSelected}
      disabled={obstacle !== null}
      icon={obstacle ? 'ban' : box}
      subtitle={obstacle ?? machine.owner}
      trailing={null}
      onPress={onPress}
    />
  );
}

/** The first step of a bulk check: which machines. */
export function BulkCheckScreen({ navigation }) {
  const today = useToday();
  const { types, typeId, setType, rows, availableCount, selectedCount, selectAll, toggle, begin } =
    useBulkSelection();
  const beginning = useMutation({
    mutationFn: begin,
    onSuccess: (bulkId) => navigation.navigate('BulkSheets', { bulkId }),
  });

  if (types.length === 0) {
    return (
      <Screen title={TITLE}>
        <NoMachines />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      scroll={false}
      banner={<SubmissionNotice bar />}
      footer={
        <>
          <ErrorNotice error={beginning.error && { message: describeSaveFailure(beginning.error) }} />
          <Button
            label={selectedCount > 0 ? `Check ${counted(selectedCount, 'machine')}` : 'Select machines'}
            disabled={selectedCount === 0}
            busy={beginning.isPending}
            onPress={() => beginning.mutate()}
          />
        </>
      }
    >
      <List
        data={rows}
        renderItem={({ item }) => <Choice row={item} today={today} onPress={() => toggle(item.id)} />}
        header={
          <>
            <Select label="Type of machine" options={types} value={typeId} onChange={setType} />
            {availableCount > 0 && (
              <Checkbox label="Select all" checked={selectedCount === availableCount} onChange={selectAll} />
            )}
            {availableCount === 0 && rows.length > 0 && (
              <Notice message="None of this type is left to check today." />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="checkmark-done"
            title="Choose a type"
            message="A bulk check is the pre-use check of several machines of one type."
          />
        }
      />
    </Screen>
  );
}
