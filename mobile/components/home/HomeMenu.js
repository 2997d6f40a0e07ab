import { can } from '@eqi/core/permissions';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useMember } from '../../context/WorkspaceContext.js';
import { colors, layout, size, space } from '../../styles/theme.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const ENTRIES = [
  { label: 'Report a fault', icon: 'warning', screen: 'ReportFault' },
  { label: 'Inspection history', icon: 'document-text', screen: 'History' },
  { label: 'Machines', icon: 'construct', screen: 'Machines', action: 'administer' },
  { label: 'Members', icon: 'people', screen: 'Members', action: 'administer' },
  { label: 'Sites', icon: 'location', screen: 'Sites', action: 'administer' },
];

export function HomeMenu() {
  const navigation = useNavigation();
  const member = useMember();
  return (
    <Card style={styles.card}>
      {ENTRIES.filter(({ action }) => !action || can(member, action)).map(
        ({ label, icon, screen }, index) => (
          <Touchable
            key={screen}
            label={label}
            onPress={() => navigation.navigate(screen)}
            style={[styles.entry, index > 0 && styles.divided]}
          >
            <Icon name={icon} />
            <Text style={layout.fill}>{label}</Text>
            <Icon name="chevron-forward" color={colors.muted} />
          </Touchable>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  entry: { ...layout.row, gap: space.md, minHeight: size.control },
  divided: { borderTopWidth: 1, borderColor: colors.sunken },
});
