import { can } from '@eqi/core/permissions';
import { useNavigation } from '@react-navigation/native';
import { useMember, useWorkspaceState } from '../../context/WorkspaceContext.js';
import { useCloseFault } from '../../hooks/useFaults.js';
import { Button } from '../ui/Button.js';
import { ErrorNotice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

/** Stands in for the actions while the fault is in a draft, or in another user's queue. */
function NotYetReported({ report, isOwn }) {
  const navigation = useNavigation();
  return isOwn ? (
    <>
      <Text variant="hint">
        No other phone knows of this until you send it. Home lists your unfinished work.
      </Text>
      <Button label="Go to Home" onPress={() => navigation.popToTop()} />
    </>
  ) : (
    <Text variant="hint">
      {`${report.reported_by_name} must sign in on this phone to send this report. “Still faulty” sends one from you.`}
    </Text>
  );
}

/** Anyone may say that it is still faulty. A repairer corrects an open fault, and an approver closes a corrected one. */
export function FaultActions({ fault }) {
  const navigation = useNavigation();
  const member = useMember();
  const unsentIds = useWorkspaceState((state) => state.unsentIds);
  const close = useCloseFault(fault.id);
  const open = (screen) => navigation.push(screen, { faultId: fault.id });

  const isReported = fault.reports.some((report) => report.received_at || unsentIds.has(report.id));
  const isOwnDraft = !isReported && fault.reports[0].reported_by === member.user_id;
  const awaitsRepair = fault.reports.some(
    ({ id, covered, draft_id }) =>
      !covered && !draft_id && !fault.queued_corrections?.some(({ covers }) => covers.includes(id)),
  );
  return (
    <>
      {!isReported && <NotYetReported report={fault.reports[0]} isOwn={isOwnDraft} />}
      {isReported && awaitsRepair && can(member, 'correct') && (
        <Button label="Report correction" icon="build" onPress={() => open('Correction')} />
      )}
      {fault.status === 'corrected' && can(member, 'approve') && (
        <>
          <ErrorNotice error={close.error} />
          <Button
            label="Close fault"
            icon="checkmark-done"
            busy={close.isPending}
            onPress={() => close.mutate()}
          />
        </>
      )}
      {!isOwnDraft && (
        <Button label="Still faulty" icon="repeat" variant="outline" onPress={() => open('ReportFault')} />
      )}
    </>
  );
}
