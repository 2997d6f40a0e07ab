import { describeLimits } from '@eqi/core/readings';
import { View } from 'react-native';
import { colors, layout } from '../../styles/theme.js';
import { Badge } from '../ui/Badge.js';
import { Text } from '../ui/Text.js';

function describeReadingItem(item) {
  const detail = describeLimits(item) ?? item.unit;
  return detail ? `Reading: ${detail}` : 'Reading';
}

/** A checklist item as an administrator reads it. A hidden one has no `number`. */
export function ItemSummary({ number, item }) {
  const badges = [
    item.hidden && { icon: 'eye-off', label: 'Hidden' },
    item.answer === 'number' && { tone: 'info', icon: 'speedometer', label: describeReadingItem(item) },
    item.critical && { tone: 'error', icon: 'hand-left', label: 'Critical' },
  ].filter(Boolean);
  return (
    <View style={layout.stack}>
      <View>
        <Text variant="strong" color={item.hidden ? colors.muted : undefined}>
          {item.hidden ? item.text : `${number}. ${item.text}`}
        </Text>
        {item.hint ? <Text variant="hint">{item.hint}</Text> : null}
      </View>
      {badges.length > 0 && (
        <View style={layout.wrap}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </View>
  );
}
