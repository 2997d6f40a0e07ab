import { formatDateTime, formatPeriod } from '@eqi/core/periods';
import { KIND_NAMES, METHOD_NAMES } from '@eqi/core/words';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/theme.js';
import { machineTitle } from '../machines/MachineRow.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { markBadges, statusBadge } from './badges.js';

function Fact({ name, value }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="hint">{name}</Text>
      <Text variant="caption">{value}</Text>
    </View>
  );
}

/** Why this record may not be what it seems: returned, replaced, not counted, or timed by a wrong clock. */
function Standing({ inspection, at }) {
  const navigation = useNavigation();
  const { status, return_reason, superseded_by, supersedes_id, claimed_at } = inspection;
  const open = (inspectionId) => () => navigation.push('InspectionDetail', { inspectionId });
  return [
    status === 'returned' && {
      tone: 'warning',
      icon: 'arrow-undo',
      title: 'Returned',
      message: return_reason,
    },
    status === 'draft' && { message: 'This record is kept, but does not count as the machine’s check.' },
    superseded_by && {
      icon: 'copy',
      title: 'A correction copy counts in its place',
      onPress: open(superseded_by),
    },
    supersedes_id && {
      icon: 'copy',
      title: 'Correction copy of an earlier record',
      onPress: open(supersedes_id),
    },
    claimed_at && {
      tone: 'warning',
      icon: 'time',
      message: `The phone’s clock said ${at(claimed_at)}, so this is filed at the time it was received.`,
    },
  ].map((notice, index) => notice && <Notice key={index} {...notice} />);
}

export function InspectionSummary({ inspection, timeZone }) {
  const { machine, kind, period, inspector_name, method, performed_at, submitted_at, received_at } =
    inspection;
  const at = (time) => time && formatDateTime(time, timeZone);
  const facts = {
    Inspector: inspector_name,
    'Started by': METHOD_NAMES[method],
    Performed: at(performed_at),
    Submitted: at(submitted_at),
    Received: at(received_at) ?? 'Not yet',
    'Approved by': inspection.approver_name,
  };
  return (
    <>
      <Card heading={machineTitle(machine)}>
        <Text>{`${KIND_NAMES[kind]} · ${formatPeriod(period)}`}</Text>
        <View style={layout.wrap}>
          {[statusBadge(inspection), ...markBadges(inspection)].map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
        {Object.entries(facts).map(([name, value]) => value && <Fact key={name} name={name} value={value} />)}
      </Card>
      <Standing inspection={inspection} at={at} />
    </>
  );
}

const styles = StyleSheet.create({
  fact: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
});
