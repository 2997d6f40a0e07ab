import { dayOf, formatDay, formatTime } from '@eqi/core/periods';
import { KIND_NAMES } from '@eqi/core/words';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSiteView } from '../../context/WorkspaceContext.js';
import { useToday } from '../../hooks/useMachines.js';
import { space } from '../../styles/theme.js';
import { machineTitle } from '../machines/MachineRow.js';
import { Badge } from '../ui/Badge.js';
import { LoadFailed, Loading } from '../ui/EmptyState.js';
import { List, ListRow } from '../ui/List.js';
import { Text } from '../ui/Text.js';

const typeOf = (entry) => (entry.day ? 'day' : 'inspection');

function withDayHeadings(rows, timeZone) {
  const days = rows.map((row) => dayOf(row.performed_at, timeZone));
  return rows.flatMap((row, index) =>
    days[index] === days[index - 1] ? row : [{ id: days[index], day: days[index] }, row],
  );
}

function InspectionRow({ inspection, timeZone, badges, onPress }) {
  const { machine, kind, performed_at, inspector_name } = inspection;
  return (
    <ListRow
      title={machineTitle(machine)}
      subtitle={[KIND_NAMES[kind], formatTime(performed_at, timeZone), inspector_name].join(' · ')}
      description={badges.map((badge) => badge.label).join(', ')}
      onPress={onPress}
    >
      {badges.length > 0 && badges.map((badge) => <Badge key={badge.label} {...badge} />)}
    </ListRow>
  );
}

/** A paged list of inspections under the site's days. `badgesOf(inspection)` gives Badges' props. */
export function InspectionList({ query, rows, badgesOf, empty, onOpen }) {
  const timeZone = useSiteView().site.time_zone;
  const today = useToday();
  const entries = useMemo(() => withDayHeadings(rows, timeZone), [rows, timeZone]);
  const isWaiting = query.isPending || query.isFetchingNextPage;

  function renderItem({ item }) {
    if (!item.day) {
      const open = () => onOpen(item.id);
      return <InspectionRow inspection={item} timeZone={timeZone} badges={badgesOf(item)} onPress={open} />;
    }
    return (
      <Text variant="heading" role="heading" style={styles.day}>
        {item.day === today ? `Today, ${formatDay(item.day)}` : formatDay(item.day)}
      </Text>
    );
  }

  return (
    <List
      data={entries}
      getItemType={typeOf}
      renderItem={renderItem}
      empty={
        query.error ? <LoadFailed error={query.error} onRetry={query.refetch} /> : isWaiting ? null : empty
      }
      ListFooterComponent={isWaiting ? <Loading /> : null}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.xs },
});
