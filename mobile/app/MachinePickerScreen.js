import { useMemo, useState } from 'react';
import { SubmissionNotice } from '../components/checklist/SubmissionNotice.js';
import { Checkbox } from '../components/Form/Checkbox.js';
import { Select } from '../components/Form/Select.js';
import { SearchField } from '../components/Form/TextField.js';
import { NoMachines } from '../components/machines/NoMachines.js';
import { StartList } from '../components/machines/StartList.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { useSiteView } from '../context/WorkspaceContext.js';
import { useMachineSearch, useMachinesOnSite, useToday, useTypeOptions } from '../hooks/useMachines.js';

const ANY_TYPE = { value: 'any', label: 'All types' };
const NO_FILTERS = { query: '', typeId: ANY_TYPE.value, onlyDue: false };

function NoMatch({ isAllChecked, onClear }) {
  const words = isAllChecked
    ? { icon: 'checkmark-done', title: 'All checked today' }
    : { icon: 'search', title: 'No machine matches', message: 'Try part of the number on its label.' };
  return (
    <EmptyState {...words} action={{ label: 'Show all machines', variant: 'outline', onPress: onClear }} />
  );
}

export function MachinePickerScreen() {
  const view = useSiteView();
  const machines = useMachinesOnSite();
  const today = useToday();
  const types = useTypeOptions(machines);
  const [filters, setFilters] = useState(NO_FILTERS);
  const { query, typeId, onlyDue } = filters;
  const set = (name) => (value) => setFilters((before) => ({ ...before, [name]: value }));

  const found = useMachineSearch(machines, query);
  const ofType = useMemo(
    () => found.filter((machine) => typeId === ANY_TYPE.value || machine.type_id === typeId),
    [found, typeId],
  );
  const shown = useMemo(
    () => (onlyDue ? ofType.filter((machine) => !view.countingFor(machine.id, 'pre_use', today)) : ofType),
    [ofType, onlyDue, view, today],
  );

  return (
    <Screen title="Pick machine" scroll={false} banner={<SubmissionNotice bar />}>
      {machines.length === 0 ? (
        <NoMachines />
      ) : (
        <StartList
          machines={shown}
          method="select"
          header={
            <>
              <SearchField label="Search by number or name" value={query} onChangeText={set('query')} />
              <Select label="Type" options={[ANY_TYPE, ...types]} value={typeId} onChange={set('typeId')} />
              <Checkbox label="Not yet checked today" checked={onlyDue} onChange={set('onlyDue')} />
            </>
          }
          empty={<NoMatch isAllChecked={ofType.length > 0} onClear={() => setFilters(NO_FILTERS)} />}
        />
      )}
    </Screen>
  );
}
