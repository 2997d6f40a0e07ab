import { can } from '@eqi/core/permissions';
import { useNavigation } from '@react-navigation/native';
import { useMember, useWorkspaceState } from '../../context/WorkspaceContext.js';
import { useCloseFault } from '../../hooks/useFaults.js';
import { Button } from '../ui/Button.js';
import { ErrorNotice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

/** What stands in for the actions while the server can't be told of this fault by this user. */
function NotYetReported({ report }) {
  const navigation = useNavigation();
  const draft = useWorkspaceState(({ drafts }) => drafts.find(({ id }) => id === report.draft_id));
  if (!draft) {
    return (
      <Text variant="hint">
        {`${report.reported_by_name} must sign in on this phone to send this report. Until then it can’t be corrected.`}
      </Text>
    );
  }
  const screen = draft.type === 'report' ? 'ReportFault' : 'Checklist';
  return <Button label="Finish the report" onPress={() => navigation.push(screen, { draftId: draft.id })} />;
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
      {!isReported && <NotYetReported report={fault.reports[0]} />}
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
