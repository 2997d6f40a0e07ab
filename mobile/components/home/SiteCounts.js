import { can } from '@eqi/core/permissions';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMember, useSiteView } from '../../context/WorkspaceContext.js';
import { useChecksToday } from '../../hooks/useMachines.js';
import { colors, layout, space, surfaces } from '../../styles/theme.js';
import { Card } from '../ui/Card.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

function Count({ label, count, color, screen }) {
  const navigation = useNavigation();
  return (
    <Touchable label={`${label}: ${count}`} onPress={() => navigation.navigate(screen)} style={styles.count}>
      <Text variant="figure" color={count > 0 ? color : undefined}>
        {count}
      </Text>
      <Text variant="hint">{label}</Text>
    </Touchable>
  );
}

export function SiteCounts() {
  const { openFaults, pendingApprovals } = useSiteView();
  const member = useMember();
  const { done, total } = useChecksToday();
  return (
    <>
      <Card>
        <View style={layout.row}>
          <Text variant="label" style={layout.fill}>
            Pre-use checks today
          </Text>
          <Text variant="figure">{`${done} of ${total}`}</Text>
        </View>
        <ProgressBar label="Machines checked today" done={done} total={total} />
      </Card>
      <View style={styles.counts}>
        <Count label="Open faults" count={openFaults.length} color={colors.ng} screen="Faults" />
        {can(member, 'approve') && (
          <Count label="To approve" count={pendingApprovals} screen="ApprovalQueue" />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: space.md },
  count: { ...surfaces.card, flex: 1, gap: 0 },
});
