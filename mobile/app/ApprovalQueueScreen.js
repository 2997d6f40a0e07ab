import { isOwnInspection } from '@eqi/core/permissions';
import { markBadges, statusBadge } from '../components/inspection/badges.js';
import { InspectionList } from '../components/inspection/InspectionList.js';
import { RetryNotice } from '../components/inspection/RetryNotice.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { useMember } from '../context/WorkspaceContext.js';
import { useApprovalQueue } from '../hooks/useInspectionLists.js';

export function ApprovalQueueScreen({ navigation }) {
  const member = useMember();
  const { query, rows } = useApprovalQueue();
  const badgesOf = (inspection) =>
    [
      ...markBadges(inspection),
      inspection.superseded_by && statusBadge(inspection),
      inspection.supersedes_id && { icon: 'copy-outline', label: 'Correction copy' },
      isOwnInspection(member, inspection) && { icon: 'person', label: 'Yours: for another approver' },
    ].filter(Boolean);

  return (
    <Screen
      title="Approval queue"
      scroll={false}
      banner={rows.length > 0 && <RetryNotice bar query={query} shown="This list may be incomplete." />}
    >
      <InspectionList
        query={query}
        rows={rows}
        badgesOf={badgesOf}
        onOpen={(inspectionId) => navigation.navigate('InspectionDetail', { inspectionId, from: 'queue' })}
        empty={
          <EmptyState
            icon="checkmark-done"
            title="Nothing to approve"
            message="Inspections wait here once they are submitted."
          />
        }
      />
    </Screen>
  );
}
