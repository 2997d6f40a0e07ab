import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { colors, layout, space } from '../../styles/theme.js';
import { Button, IconButton } from '../ui/Button.js';
import { Text } from '../ui/Text.js';
import { WholePhoto } from './Photo.js';

/** Photos at full screen, to pinch, double-tap and swipe. The buttons are for gloves. */
export function PhotoViewer({ photos, first, onClose }) {
  const { top, bottom } = useSafeAreaInsets();
  const gallery = useRef(null);
  const [index, setIndex] = useState(first);
  const [frame, setFrame] = useState(null);
  const measure = ({ nativeEvent: { layout: box } }) => setFrame({ width: box.width, height: box.height });
  const turnButton = (label, step) => (
    <Button
      label={label}
      variant="night"
      style={layout.fill}
      onPress={() => gallery.current.setIndex((index + step + photos.length) % photos.length)}
    />
  );

  return (
    <Modal statusBarTranslucent aria-label="Photos" onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <Text variant="title" color={colors.onFill} style={layout.fill}>
            {`Photo ${index + 1} of ${photos.length}`}
          </Text>
          <IconButton icon="close" label="Close photo" color={colors.onFill} onPress={onClose} />
        </View>
        <View style={layout.fill} onLayout={measure}>
          <Gallery
            ref={gallery}
            data={photos}
            initialIndex={first}
            maxScale={4}
            keyExtractor={(photo) => photo.id}
            onIndexChange={setIndex}
            renderItem={(photo, at) => <WholePhoto photo={photo} label={`Photo ${at + 1}`} frame={frame} />}
          />
        </View>
        {photos.length > 1 && (
          <View style={styles.bar}>
            {turnButton('Previous', -1)}
            {turnButton('Next', 1)}
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.night },
  bar: { ...layout.row, padding: space.md },
});
