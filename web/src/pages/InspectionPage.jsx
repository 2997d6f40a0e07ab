import { TRAIL_EVENT_NAMES } from '@eqi/core/inspections';
import { formatPeriod } from '@eqi/core/periods';
import { can } from '@eqi/core/permissions';
import { KIND_NAMES, METHOD_NAMES } from '@eqi/core/words';
import { Link, useParams } from 'react-router';
import { InspectionStatusBadge, ResultMarks } from '../components/Badges.jsx';
import { Answers } from '../components/inspection/Answers.jsx';
import { Review } from '../components/inspection/Review.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { Facts, Page, Panel } from '../components/Page.jsx';
import { Table } from '../components/Table.jsx';
import { Timeline } from '../components/Timeline.jsx';
import { useFaultColumns } from '../components/useFaultColumns.jsx';
import { useInspection } from '../hooks/useInspections.js';
import { describeMachine } from '../hooks/useMachines.js';
import { useSite, useSitePath, useSiteTime } from '../hooks/useSite.js';

function Summary({ inspection }) {
  const pathTo = useSitePath();
  const timeOf = useSiteTime();
  const at = (time) => time && timeOf(time, inspection.site_id);
  const linkTo = (id, text) => id && <Link to={pathTo(`inspections/${id}`)}>{text}</Link>;
  const facts = {
    Kind: `${KIND_NAMES[inspection.kind]}, ${formatPeriod(inspection.period)}`,
    Result: <ResultMarks inspection={inspection} />,
    Status: <InspectionStatusBadge inspection={inspection} />,
    Inspector: inspection.inspector_name,
    'Started by': METHOD_NAMES[inspection.method],
    Performed: at(inspection.performed_at),
    Submitted: at(inspection.submitted_at),
    Received: at(inspection.received_at),
    'Clock warning': inspection.claimed_at && `The phone said ${at(inspection.claimed_at)}`,
    'Superseded by': linkTo(inspection.superseded_by, 'A correction copy'),
    Supersedes: linkTo(inspection.supersedes_id, 'An earlier record'),
  };
  return (
    <Panel title={describeMachine(inspection.machine)}>
      <Facts facts={facts} />
    </Panel>
  );
}

function Trail({ inspection }) {
  const timeOf = useSiteTime();
  const entries = inspection.trail.map(({ event, at, by_name, note, answers }, index) => ({
    name: TRAIL_EVENT_NAMES[event],
    when: timeOf(at, inspection.site_id),
    by: by_name,
    details: (
      <>
        <div className="typed">{note}</div>
        {answers && (
          <details>
            <summary>Answers at the time</summary>
            <Answers label={`Answers at step ${index + 1}`} answers={answers} />
          </details>
        )}
      </>
    ),
  }));
  if (entries.length === 0) return null;
  return (
    <Panel title="Trail">
      <Timeline entries={entries} />
    </Panel>
  );
}

function InspectionDetail({ inspection }) {
  const { member } = useSite();
  const { Machine, Reported, ...faultColumns } = useFaultColumns();
  return (
    <>
      <Summary inspection={inspection} />
      <div className="two-columns">
        <div>
          {inspection.faults.length > 0 && (
            <Panel title="Faults">
              <Table label="Faults" columns={faultColumns} rows={inspection.faults} />
            </Panel>
          )}
          <Panel title="Answers">
            <Answers label="Answers" answers={inspection.answers} />
          </Panel>
        </div>
        <div>
          {can(member, 'approve') && <Review inspection={inspection} />}
          <Trail inspection={inspection} />
        </div>
      </div>
    </>
  );
}

export function InspectionPage() {
  const { id } = useParams();
  return (
    <Page key={id} title="Inspection">
      <Loaded query={useInspection(id)}>
        {(inspection) => <InspectionDetail inspection={inspection} />}
      </Loaded>
    </Page>
  );
}
