import { formatPeriod, formatWhen, periodOf } from '@eqi/core/periods';
import { KIND_NAMES } from '@eqi/core/words';
import { FaultWarning } from '../faults/FaultWarning.js';
import { ask } from '../Modal/questions.js';

const CURRENT_PERIOD = { pre_use: 'today', monthly: 'this month' };

/**
 * The existing-inspection prompt. Resolves to one of `choices`' values, or to `{screen, params}` when the
 * user goes to the existing inspection, to a fault or to report one.
 */
export function askAboutExisting({ existing, timeZone, exceptDraftId, advice = '', choices, ...question }) {
  const { id, machine, machine_id, kind, period, performed_at, inspector_name } = existing;
  const now = Date.now();
  const when =
    period === periodOf(kind, now, timeZone) ? CURRENT_PERIOD[kind] : `for ${formatPeriod(period)}`;
  return ask({
    title: `Already checked ${when}`,
    content: (answer) => (
      <FaultWarning
        machineId={machine_id}
        exceptDraftId={exceptDraftId}
        onOpen={(faultId) => answer({ screen: 'FaultDetail', params: { faultId } })}
      />
    ),
    message:
      `${machine.mgmt_no}: ${KIND_NAMES[kind].toLowerCase()} check at ${formatWhen(performed_at, timeZone, now)} by ${inspector_name}. ${advice}`.trim(),
    choices: [
      { label: 'Open existing', value: { screen: 'InspectionDetail', params: { inspectionId: id } } },
      ...choices,
      { label: 'Report a fault', value: { screen: 'ReportFault', params: { machineId: machine_id } } },
    ],
    ...question,
  });
}
