import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../hooks/usePhotoSource.js';
import { colors, layout, radius, size, space } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const LACKS = {
  on_its_way: { icon: 'cloud-upload-outline', text: 'On its way' },
  offline: { icon: 'cloud-offline-outline', text: 'Needs a connection' },
  missing: { icon: 'cloud-upload-outline', text: 'Not uploaded yet' },
  forbidden: { icon: 'lock-closed-outline', text: 'No access' },
  server: { icon: 'warning-outline', text: 'Server problem' },
  undrawn: { icon: 'image-outline', text: 'Could not be shown' },
};

/** An icon over a few words, in the middle of a tile or the viewer. */
export function Caption({ icon, text, color }) {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={28} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.2} style={layout.centredText}>
        {text}
      </Text>
    </View>
  );
}

export const Tile = (props) => <Touchable style={styles.tile} {...props} />;

/** `photo` is `{id, uploaded}`. One that can't be drawn says why, and a tap tries it again. */
export function PhotoTile({ photo, label, onOpen }) {
  const { source, onError, lack, retry } = usePhotoSource(photo, { thumbnail: true });
  return lack ? (
    <Tile label={`${label}: ${LACKS[lack].text}`} disabled={!retry} onPress={retry}>
      <Caption {...LACKS[lack]} color={colors.muted} />
    </Tile>
  ) : (
    <Tile label={label} onPress={onOpen}>
      {source ? (
        <Image source={source} accessibilityLabel="" onError={onError} style={StyleSheet.absoluteFill} />
      ) : null}
    </Tile>
  );
}

export function WholePhoto({ photo, label, frame }) {
  const { source, onError, lack } = usePhotoSource(photo, { thumbnail: false });
  return (
    <View style={frame}>
      {lack ? <Caption {...LACKS[lack]} color={colors.onFill} /> : null}
      {source ? (
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit="contain"
          allowDownscaling={false}
          onError={onError}
          style={layout.fill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  caption: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
});
