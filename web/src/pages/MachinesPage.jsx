import { MACHINE_STATUS_NAMES } from '@eqi/core/words';
import { Link } from 'react-router';
import { MachineStatusBadge } from '../components/Badges.jsx';
import { Filters } from '../components/Filters.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { NoMachines } from '../components/NoMachines.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { PagedTable, pageOf } from '../components/PagedTable.jsx';
import { useFilters } from '../hooks/useFilters.js';
import { matchesSearch, useMachines } from '../hooks/useMachines.js';

const FILTERS = [
  { name: 'q', label: 'Search', type: 'search', placeholder: 'Number or name' },
  { name: 'status', label: 'Status', options: MACHINE_STATUS_NAMES },
];

const COLUMNS = {
  'Management no.': (machine) => <div className="fw-semibold machine-number">{machine.mgmt_no}</div>,
  Name: (machine) => machine.name,
  Type: (machine) => machine.type_name,
  Owner: (machine) => machine.owner,
  Status: (machine) => <MachineStatusBadge value={machine.status} />,
  Records: ({ id, mgmt_no }) => (
    <span className="d-flex gap-3">
      <Link to={`../inspections?machine_id=${id}`} aria-label={`Inspections of ${mgmt_no}`}>
        Inspections
      </Link>
      <Link to={`../faults?machine_id=${id}`} aria-label={`Faults of ${mgmt_no}`}>
        Faults
      </Link>
    </span>
  ),
};

export function MachinesPage() {
  const { q = '', status, cursor } = useFilters();
  const matches = (machine) => matchesSearch(machine, q) && (!status || machine.status === status);
  return (
    <Page title="Machines">
      <Panel>
        <Filters filters={FILTERS} />
        <Loaded query={useMachines()}>
          {(machines) => (
            <PagedTable
              label="Machines"
              columns={COLUMNS}
              page={pageOf(machines.filter(matches), cursor)}
              whenEmpty={<NoMachines />}
            />
          )}
        </Loaded>
      </Panel>
    </Page>
  );
}
