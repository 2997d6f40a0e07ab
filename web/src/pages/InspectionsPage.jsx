import { INSPECTION_STATUS_NAMES, KIND_NAMES } from '@eqi/core/words';
import { Link } from 'react-router';
import { InspectionStatusBadge, ResultMarks } from '../components/Badges.jsx';
import { DAY_FILTERS, Filters } from '../components/Filters.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { Empty, Page, Panel } from '../components/Page.jsx';
import { PagedTable } from '../components/PagedTable.jsx';
import { MachineCell } from '../components/Table.jsx';
import { useFilters } from '../hooks/useFilters.js';
import { useInspections } from '../hooks/useInspections.js';
import { useMachineFilter } from '../hooks/useMachines.js';
import { useSiteTime } from '../hooks/useSite.js';

const FILTERS = [
  ...DAY_FILTERS,
  { name: 'kind', label: 'Kind', options: KIND_NAMES },
  {
    name: 'status',
    label: 'Status',
    options: { waiting: 'Waiting for approval', ...INSPECTION_STATUS_NAMES },
  },
];

const NONE = (
  <Empty title="No inspections yet">They appear here when they are submitted in the phone app.</Empty>
);

export function InspectionsPage() {
  const timeOf = useSiteTime();
  const columns = {
    Performed: (inspection) => (
      <Link className="text-nowrap" to={inspection.id}>
        {timeOf(inspection.performed_at)}
      </Link>
    ),
    Machine: (inspection) => <MachineCell machine={inspection.machine} />,
    Kind: (inspection) => <span className="text-nowrap">{KIND_NAMES[inspection.kind]}</span>,
    Inspector: (inspection) => inspection.inspector_name,
    Result: (inspection) => (
      <>
        <ResultMarks inspection={inspection} />
        <div className="text-body-secondary">{inspection.ng_items.join(', ')}</div>
      </>
    ),
    Status: (inspection) => <InspectionStatusBadge inspection={inspection} />,
  };
  return (
    <Page title="Inspections">
      <Panel>
        <Filters filters={[useMachineFilter(), ...FILTERS]} />
        <Loaded query={useInspections(useFilters())}>
          {(page) => <PagedTable label="Inspections" columns={columns} page={page} whenEmpty={NONE} />}
        </Loaded>
      </Panel>
    </Page>
  );
}
