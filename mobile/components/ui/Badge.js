import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Badge({ tone = 'neutral', icon, label }) {
  const { fill, ink, icon: toneIcon } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={icon ?? toneIcon} size={16} color={ink} />
      <Text variant="caption" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
