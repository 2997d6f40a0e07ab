import { colors, layout } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

export function Checkbox({ label, checked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={layout.row}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={28}
        color={checked ? colors.primary : colors.muted}
      />
      <Text style={layout.fill}>{label}</Text>
    </Touchable>
  );
}
