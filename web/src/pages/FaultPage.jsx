import { FAULT_EVENT_NAMES, faultHistory } from '@eqi/core/faults';
import { formatDay } from '@eqi/core/periods';
import { Link, useParams } from 'react-router';
import { FaultStatusBadge, SeverityBadge } from '../components/Badges.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { Facts, Page, Panel } from '../components/Page.jsx';
import { Photos } from '../components/Photos.jsx';
import { Timeline } from '../components/Timeline.jsx';
import { useFault } from '../hooks/useFaults.js';
import { describeMachine } from '../hooks/useMachines.js';
import { useSitePath, useSiteTime } from '../hooks/useSite.js';

function EventDetails({ entry, photos }) {
  const pathTo = useSitePath();
  const timeOf = useSiteTime();
  return (
    <>
      {entry.severity && <SeverityBadge value={entry.severity} />}
      {entry.corrected_at && <div>Repaired on {formatDay(entry.corrected_at)}</div>}
      {entry.claimed_at && <div>Clock warning: the phone said {timeOf(entry.claimed_at, entry.site_id)}</div>}
      <div className="typed">{entry.comment}</div>
      <Photos photos={photos} />
      {entry.inspection_id && (
        <Link className="d-inline-block small mt-2" to={pathTo(`inspections/${entry.inspection_id}`)}>
          Open the inspection
        </Link>
      )}
    </>
  );
}

function FaultDetail({ fault }) {
  const timeOf = useSiteTime();
  const facts = {
    Item: fault.item_text,
    Severity: <SeverityBadge value={fault.severity} />,
    Status: <FaultStatusBadge value={fault.status} />,
    Reported: timeOf(fault.reported_at, fault.site_id),
  };
  const entries = faultHistory(fault).map((entry) => ({
    name: FAULT_EVENT_NAMES[entry.event],
    when: timeOf(entry.at, entry.site_id),
    by: entry.by,
    details: (
      <EventDetails entry={entry} photos={fault.photos.filter((photo) => photo.owner_id === entry.id)} />
    ),
  }));
  return (
    <>
      <Panel title={describeMachine(fault.machine)}>
        <Facts facts={facts} />
      </Panel>
      <Panel title="History">
        <Timeline entries={entries} />
      </Panel>
    </>
  );
}

export function FaultPage() {
  return (
    <Page title="Fault">
      <Loaded query={useFault(useParams().id)}>{(fault) => <FaultDetail fault={fault} />}</Loaded>
    </Page>
  );
}
