import { FAULT_EVENT_NAMES, faultHistory } from '@eqi/core/faults';
import { formatDateTime, formatDay, formatWhen } from '@eqi/core/periods';
import { StyleSheet, View } from 'react-native';
import { useMember, useSiteView, useWorkspaceState } from '../../context/WorkspaceContext.js';
import { colors, layout, space } from '../../styles/theme.js';
import { PhotoStrip } from '../photos/PhotoStrip.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { isUnsent, severityBadge } from './faultBadges.js';

const EVENT_ICONS = { reported: 'flag', seen_again: 'repeat', corrected: 'build', closed: 'checkmark-done' };

/** What a report or a correction says. `photos` is its fault's list. */
export function EntryDetails({ entry, photos }) {
  const zone = useSiteView().site.time_zone;
  const refusal = useWorkspaceState(
    ({ queue }) => queue.find(({ id, state }) => id === entry.id && state === 'refused')?.reason,
  );
  const sending = refusal
    ? { tone: 'error', label: `Not accepted: ${refusal}` }
    : { tone: 'queued', label: 'Not sent yet' };
  return (
    <>
      <View style={layout.wrap}>
        {entry.severity ? <Badge {...severityBadge(entry)} /> : null}
        {entry.corrected_at ? (
          <Text variant="caption">{`Repaired on ${formatDay(entry.corrected_at)}`}</Text>
        ) : null}
        {isUnsent(entry) && <Badge {...sending} />}
      </View>
      {entry.claimed_at ? (
        <Text variant="hint">{`Clock warning: the phone said ${formatDateTime(entry.claimed_at, zone)}`}</Text>
      ) : null}
      {entry.comment ? <Text>{entry.comment}</Text> : null}
      <PhotoStrip photoIds={entry.photo_ids} photos={photos} />
    </>
  );
}

/** Newest first, since a mirror that has been cracked for ten days has ten entries. */
export function FaultHistory({ fault }) {
  const zone = useSiteView().site.time_zone;
  const member = useMember();
  const waiting = (fault.queued_corrections ?? []).map((correction) => ({
    ...correction,
    event: 'corrected',
    by: member.display_name,
    queued: true,
  }));
  return (
    <Card heading="History">
      {[...faultHistory(fault), ...waiting].reverse().map((entry) => (
        <View key={entry.id} style={styles.entry}>
          <View style={layout.row}>
            <Icon name={EVENT_ICONS[entry.event]} />
            <View style={layout.fill}>
              <Text variant="strong">{FAULT_EVENT_NAMES[entry.event]}</Text>
              <Text variant="hint">
                {[entry.by, entry.at && formatWhen(entry.at, zone, Date.now())].filter(Boolean).join(' · ')}
              </Text>
            </View>
          </View>
          {entry.event !== 'closed' && <EntryDetails entry={entry} photos={fault.photos} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
