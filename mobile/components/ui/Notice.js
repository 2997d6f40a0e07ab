import { StyleSheet, View } from 'react-native';
import { layout, radius, space, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A message in one of the theme's tones. `bar` runs it edge to edge; `onPress` makes it lead somewhere. */
export function Notice({ tone = 'info', icon, title, message, bar = false, onPress }) {
  const { fill, ink, icon: toneIcon } = tones[tone];
  const style = [styles.notice, !bar && styles.rounded, { backgroundColor: fill }];
  const content = (
    <>
      <Icon name={icon ?? toneIcon} size={24} color={ink} />
      <View style={layout.fill}>
        {title ? (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text
            variant={title ? 'hint' : 'caption'}
            color={ink}
            numberOfLines={bar && onPress ? 2 : undefined}
          >
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable label={[title, message].filter(Boolean).join('. ')} onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" color={ink} />
    </Touchable>
  ) : (
    <View accessible role="alert" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

/** A failure's own message, or nothing while there is none. */
export function ErrorNotice({ error }) {
  return error ? <Notice tone={error.offline ? 'queued' : 'error'} message={error.message} /> : null;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  rounded: { borderRadius: radius.control },
});
