import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { fill: colors.primary, edge: colors.primary, ink: colors.onFill },
  danger: { fill: colors.ng, edge: colors.ng, ink: colors.onFill },
  outline: { fill: colors.card, edge: colors.primary, ink: colors.primary },
  dangerOutline: { fill: colors.card, edge: colors.ng, ink: colors.ng },
  quiet: { fill: 'transparent', edge: 'transparent', ink: colors.muted },
  night: { fill: colors.nightControl, edge: colors.nightControl, ink: colors.onFill },
  disabled: { fill: colors.sunken, edge: colors.sunken, ink: colors.muted },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  disabled = false,
  busy = false,
  style,
  ...props
}) {
  const { fill, edge, ink } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, color, ...props }) {
  return (
    <Touchable style={styles.iconButton} {...props}>
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center' },
});
