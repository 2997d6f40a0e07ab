import { byUrgency, isStopUse, leadingReport } from '@eqi/core/faults';
import { formatWhen } from '@eqi/core/periods';
import { SEVERITY_NAMES } from '@eqi/core/words';
import { useSiteView } from '../../context/WorkspaceContext.js';
import { Notice } from '../ui/Notice.js';
import { excerptOf } from './excerpt.js';

/** What a machine's open faults mean for whoever would start it, with the worst of them, or null. */
export function warningFor(faults) {
  const [fault] = [...faults].sort(byUrgency);
  if (!fault) return null;
  return isStopUse(fault)
    ? { fault, tone: 'stop', title: 'Do not use' }
    : { fault, tone: 'warning', title: SEVERITY_NAMES.caution };
}

/** "Do not use" or "Usable with caution" with the reason. `onOpen` gets the fault's id. */
export function FaultWarning({ machineId, exceptDraftId, bar, onOpen }) {
  const view = useSiteView();
  const faults = view.faultsOf(machineId, { exceptDraftId });
  const warning = warningFor(faults);
  if (!warning) return null;

  const { fault, tone, title } = warning;
  const { reported_at } = leadingReport(fault);
  const comment = excerptOf(fault);
  const reason = [
    comment ? `${fault.item_text}: ${comment}` : fault.item_text,
    `reported ${formatWhen(reported_at, view.site.time_zone, Date.now())}`,
  ].join(' · ');
  return (
    <Notice
      bar={bar}
      tone={tone}
      title={faults.length > 1 ? `${title} · ${faults.length} open faults` : title}
      message={reason}
      onPress={() => onOpen(fault.id)}
    />
  );
}
