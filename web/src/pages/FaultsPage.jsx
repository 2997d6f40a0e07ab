import { FAULT_STATUS_NAMES } from '@eqi/core/words';
import { DAY_FILTERS, Filters } from '../components/Filters.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { Empty, Page, Panel } from '../components/Page.jsx';
import { PagedTable } from '../components/PagedTable.jsx';
import { useFaultColumns } from '../components/useFaultColumns.jsx';
import { useFaults } from '../hooks/useFaults.js';
import { useFilters } from '../hooks/useFilters.js';
import { useMachineFilter } from '../hooks/useMachines.js';

const FILTERS = [...DAY_FILTERS, { name: 'status', label: 'Status', options: FAULT_STATUS_NAMES }];

const NONE = (
  <Empty title="No faults">A fault appears here as soon as it is reported in the phone app.</Empty>
);

export function FaultsPage() {
  const columns = useFaultColumns();
  return (
    <Page title="Faults">
      <Panel>
        <Filters filters={[useMachineFilter(), ...FILTERS]} />
        <Loaded query={useFaults(useFilters())}>
          {(page) => <PagedTable label="Faults" columns={columns} page={page} whenEmpty={NONE} />}
        </Loaded>
      </Panel>
    </Page>
  );
}
