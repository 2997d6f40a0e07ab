import { stopsUse } from '@eqi/core/faults';
import { dayOf, formatDay } from '@eqi/core/periods';
import { Link } from 'react-router';
import { InspectionStatusBadge, MachineStatusBadge, ResultMarks } from '../components/Badges.jsx';
import { Filters } from '../components/Filters.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { NoMachines } from '../components/NoMachines.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { PagedTable, pageOf } from '../components/PagedTable.jsx';
import { MachineCell, Table } from '../components/Table.jsx';
import { useFaultColumns } from '../components/useFaultColumns.jsx';
import { useFilters } from '../hooks/useFilters.js';
import { useSite, useSitePath, useSiteTime } from '../hooks/useSite.js';
import { useToday } from '../hooks/useToday.js';

const FILTERS = [
  {
    name: 'show',
    label: 'Show',
    options: { checked: 'Checked today', unchecked: 'Not checked today', stopped: 'Out of service' },
  },
];

const GROUPS = {
  checked: (machine) => machine.preUse,
  unchecked: (machine) => !machine.preUse,
  stopped: (machine) => machine.status === 'out_of_service',
};

function Count({ to, label, count, of, urgent }) {
  return (
    <Link to={to} className="card count p-3">
      <span className={`count-figure${urgent && count > 0 ? ' count-urgent' : ''}`}>
        {count}
        {of !== undefined && <small> of {of}</small>}
      </span>{' '}
      {label}
    </Link>
  );
}

function Record({ inspection, whenMissing }) {
  const pathTo = useSitePath();
  const timeOf = useSiteTime();
  if (!inspection) return <span className="text-body-secondary text-nowrap">{whenMissing}</span>;
  return (
    <>
      <div>
        <Link className="text-nowrap" to={pathTo(`inspections/${inspection.id}`)}>
          {timeOf(inspection.performed_at)}
        </Link>{' '}
        {inspection.inspector_name}
      </div>
      <ResultMarks inspection={inspection} /> <InspectionStatusBadge inspection={inspection} />
    </>
  );
}

const COLUMNS = {
  Machine: (machine) => <MachineCell machine={machine} />,
  Status: (machine) => <MachineStatusBadge value={machine.status} />,
  'Pre-use check today': (machine) => <Record inspection={machine.preUse} whenMissing="Not checked" />,
  'Inspection this month': (machine) => <Record inspection={machine.monthly} whenMissing="Not inspected" />,
};

function SiteToday({ machines, openFaults, waiting }) {
  const { show, cursor } = useFilters();
  const { Status, ...faultColumns } = useFaultColumns();
  const inGroup = (name) => (Object.hasOwn(GROUPS, name) ? machines.filter(GROUPS[name]) : machines);
  const stops = openFaults.filter(stopsUse);
  return (
    <>
      <div className="counts">
        <Count to="?show=checked" label="Checked" count={inGroup('checked').length} of={machines.length} />
        <Count to="?show=unchecked" label="Not checked" count={inGroup('unchecked').length} />
        <Count to="?show=stopped" label="Out of service" count={inGroup('stopped').length} urgent />
        <Count to="faults?status=open" label="Open faults" count={openFaults.length} />
        <Count to="inspections?status=waiting" label="Waiting for approval" count={waiting} />
      </div>
      {stops.length > 0 && (!show || show === 'stopped') && !cursor && (
        <Panel title="Do not use">
          <Table label="Open stop-use faults" columns={faultColumns} rows={stops} />
        </Panel>
      )}
      <Panel title="Machines">
        <Filters filters={FILTERS} />
        <PagedTable
          label="Machines today"
          columns={COLUMNS}
          page={pageOf(inGroup(show), cursor)}
          whenEmpty={<NoMachines />}
        />
      </Panel>
    </>
  );
}

export function TodayPage() {
  const { site } = useSite();
  return (
    <Page title="Today" subtitle={`${formatDay(dayOf(Date.now(), site.time_zone))} at ${site.name}`}>
      <Loaded query={useToday()}>{(today) => <SiteToday {...today} />}</Loaded>
    </Page>
  );
}
