import { StyleSheet, View } from 'react-native';
import { longPages } from '../../device/longPages';
import { colors, layout, radius, size, space } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** One answer out of a few, as large buttons. An option is `{value, label, icon?, color?}`. */
export function ChoiceGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ color = colors.primary, icon = 'checkmark', ...option }) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.choice, chosen && { backgroundColor: color, borderColor: color }]}
          >
            {chosen && <Icon name={icon} size={18} color={colors.onFill} />}
            <Text variant="strong" color={chosen ? colors.onFill : undefined} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Switches what a screen shows. `names` maps each value to its label, as core's words do. */
export function Toggle({ label, names, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.toggle}>
      {Object.entries(names).map(([key, name]) => (
        <Touchable
          key={key}
          role="radio"
          label={name}
          aria-checked={key === value}
          onPress={() => key !== value && onChange(key)}
          style={[styles.segment, key === value && styles.chosenSegment]}
        >
          <Text variant="label" color={key === value ? colors.primaryText : undefined} style={styles.label}>
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...longPages.part, flexDirection: 'row', gap: space.sm },
  choice: {
    ...longPages.part,
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  label: { ...longPages.part, flexShrink: 1, textAlign: 'center' },
  toggle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  segment: {
    ...layout.grow,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosenSegment: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
});
