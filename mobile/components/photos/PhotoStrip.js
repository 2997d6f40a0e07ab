import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';
import { PhotoTile } from './Photo.js';
import { PhotoViewer } from './PhotoViewer.js';

/**
 * Tiles that open full screen. `photos` is a fault's list, which says what the server has yet to get.
 * `onRemove(id)` gives each tile a cross, and `children` are further tiles.
 */
export function PhotoStrip({ photoIds, photos = [], onRemove, children }) {
  const [opened, setOpened] = useState(null);
  const shown = photoIds.map((id) => photos.find((photo) => photo.id === id) ?? { id, uploaded: true });
  if (shown.length === 0 && !children) return null;

  function open(index) {
    Keyboard.dismiss();
    setOpened(index);
  }

  return (
    <View style={layout.wrap}>
      {shown.map((photo, index) => (
        <View key={photo.id}>
          <PhotoTile photo={photo} label={`Photo ${index + 1}`} onOpen={() => open(index)} />
          {onRemove ? (
            <Touchable
              label={`Remove photo ${index + 1}`}
              style={styles.remove}
              onPress={() => onRemove(photo.id)}
            >
              <View style={styles.cross}>
                <Icon name="close" size={20} color={colors.onFill} />
              </View>
            </Touchable>
          ) : null}
        </View>
      ))}
      {children}
      {opened !== null && <PhotoViewer photos={shown} first={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', justifyContent: 'flex-start' },
  cross: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    margin: space.xs,
    borderRadius: 14,
    backgroundColor: colors.night,
  },
});
