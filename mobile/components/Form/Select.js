import { StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { colors, radius, size, space, typography } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';

// The library's touch target is as tall as its content, so the arrow gives it the height.
const drawArrow = (isOpen) => (
  <View style={styles.arrow}>
    <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.muted} />
  </View>
);

const AS_BUTTON = { role: 'button' };

/** One of a longer list of `{value, label}`. `label` names the control, and stands in until there is a value. */
export function Select({ label, options, value, onChange }) {
  const chosen = options.find((option) => option.value === value);
  return (
    <Dropdown
      accessibilityLabel={chosen ? `${label}: ${chosen.label}` : label}
      placeholder={label}
      data={options}
      labelField="label"
      valueField="value"
      value={value}
      onChange={(option) => onChange(option.value)}
      autoScroll={false}
      renderRightIcon={drawArrow}
      selectedTextProps={AS_BUTTON}
      activeColor={colors.primaryTint}
      style={styles.box}
      containerStyle={styles.list}
      placeholderStyle={styles.text}
      selectedTextStyle={styles.text}
      itemTextStyle={typography.body}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  list: { borderRadius: radius.control, overflow: 'hidden' },
  text: { ...typography.body, padding: space.md, textAlign: 'left' },
  arrow: { height: size.control, justifyContent: 'center', paddingRight: space.md },
});
