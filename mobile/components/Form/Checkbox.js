import { colors, layout } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const ICONS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
};

/** With `role="radio"` it is one row in a list from which only one can be chosen. */
export function Checkbox({ label, role = 'checkbox', checked, onChange }) {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={layout.row}
    >
      <Icon
        name={ICONS[role][checked ? 'on' : 'off']}
        size={28}
        color={checked ? colors.primary : colors.muted}
      />
      <Text style={layout.fill}>{label}</Text>
    </Touchable>
  );
}
