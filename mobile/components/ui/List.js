import { StyleSheet, View } from 'react-native';
import { FlashList } from '../../device/FlashList';
import { colors, layout, space, surfaces } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const Gap = () => <View style={styles.gap} />;
const idOf = (item) => item.id;
// A filter or a new first row should show the top of the list, not hold the old rows in place.
const FROM_THE_TOP = { disabled: true };

/** A long list of cards, for a Screen with `scroll={false}`. `header` scrolls with it. */
export function List({ header, empty, ...props }) {
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      {...props}
    />
  );
}

/**
 * A card that leads somewhere. `children` (badges, say) go under the subtitle, and `description` speaks
 * them. `trailing` is a control of its own in place of the chevron.
 */
export function ListRow({
  icon,
  title,
  subtitle,
  description,
  chevron = 'chevron-forward',
  trailing,
  children,
  ...props
}) {
  return (
    <View style={styles.card}>
      <Touchable
        label={[title, subtitle, description].filter(Boolean).join(', ')}
        style={styles.row}
        {...props}
      >
        {icon ? <Icon name={icon} size={24} /> : null}
        <View style={styles.text}>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="hint">{subtitle}</Text> : null}
          {children ? <View style={layout.wrap}>{children}</View> : null}
        </View>
        {trailing === undefined && <Icon name={chevron} color={colors.muted} />}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md },
  header: { gap: space.md, marginBottom: space.md },
  gap: { height: space.sm },
  card: { ...surfaces.card, padding: 0, gap: 0, flexDirection: 'row' },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.card },
  text: { flex: 1, gap: space.xs },
});
