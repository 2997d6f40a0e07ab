import { leadingReport } from '@eqi/core/faults';
import { Link } from 'react-router';
import { useSitePath, useSiteTime } from '../hooks/useSite.js';
import { FaultStatusBadge, SeverityBadge } from './Badges.jsx';
import { MachineCell } from './Table.jsx';

export function useFaultColumns() {
  const pathTo = useSitePath();
  const timeOf = useSiteTime();
  return {
    Fault: (fault) => (
      <>
        <Link to={pathTo(`faults/${fault.id}`)}>{fault.item_text}</Link>
        <div className="text-body-secondary typed">{leadingReport(fault).comment}</div>
      </>
    ),
    Machine: (fault) => <MachineCell machine={fault.machine} />,
    Severity: (fault) => <SeverityBadge value={fault.severity} />,
    Reported: (fault) => (
      <>
        <div className="text-nowrap">{timeOf(fault.reported_at, fault.site_id)}</div>
        <div className="text-body-secondary">{fault.reported_by_name}</div>
      </>
    ),
    Status: (fault) => <FaultStatusBadge value={fault.status} />,
  };
}
