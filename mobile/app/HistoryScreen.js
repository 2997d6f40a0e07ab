import { markBadges, statusBadge } from '../components/inspection/badges.js';
import { InspectionList } from '../components/inspection/InspectionList.js';
import { RetryNotice } from '../components/inspection/RetryNotice.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { useHistory } from '../hooks/useInspectionLists.js';

const badgesOf = (inspection) => [statusBadge(inspection), ...markBadges(inspection)];

export function HistoryScreen({ navigation }) {
  const { query, rows } = useHistory();
  const shown = query.data ? 'This list may be incomplete.' : 'Only your own are shown.';
  return (
    <Screen
      title="Inspection history"
      scroll={false}
      banner={rows.length > 0 && <RetryNotice bar query={query} shown={shown} />}
    >
      <InspectionList
        query={query}
        rows={rows}
        badgesOf={badgesOf}
        onOpen={(inspectionId) => navigation.navigate('InspectionDetail', { inspectionId })}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="No inspections yet"
            message="Each inspection on this site is listed here once it is submitted."
          />
        }
      />
    </Screen>
  );
}
