import '../../device/qrDecoder';
import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScanner } from '../../hooks/useScanner.js';
import { colors, layout, radius, space } from '../../styles/theme.js';
import { SubmissionNotice } from '../checklist/SubmissionNotice.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { LabelNotice } from './LabelNotice.js';

const QR_ONLY = { barcodeTypes: ['qr'] };

export function Viewfinder({ onPickByHand }) {
  const { notice, onSighting } = useScanner();
  const isFocused = useIsFocused();
  const [torch, setTorch] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={styles.night}>
      {/* A mounted camera keeps scanning under the next screen. */}
      {isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={QR_ONLY}
          enableTorch={torch}
          onBarcodeScanned={onSighting}
          onCameraReady={() => setHasFailed(false)}
          onMountError={() => setHasFailed(true)}
        />
      )}
      <View style={styles.aim}>
        <View style={styles.frame} />
      </View>
      <ScrollView alwaysBounceVertical={false} style={layout.fill} contentContainerStyle={styles.messages}>
        <SubmissionNotice />
        {hasFailed && (
          <Notice
            tone="error"
            title="The camera did not start"
            message="Close other apps that use it, or pick from the list."
          />
        )}
        <View style={layout.fill} />
        {notice ? (
          <LabelNotice notice={notice} />
        ) : (
          <Text variant="label" color={colors.onFill} style={styles.guide}>
            Point at the machine’s label
          </Text>
        )}
      </ScrollView>
      <View style={styles.controls}>
        <Button
          label={torch ? 'Torch off' : 'Torch'}
          icon="flashlight"
          variant={torch ? 'primary' : 'night'}
          style={layout.grow}
          onPress={() => setTorch(!torch)}
        />
        <Button label="Pick from list" variant="night" style={layout.grow} onPress={onPickByHand} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  night: { flex: 1, overflow: 'hidden', backgroundColor: colors.night },
  aim: {
    position: 'absolute',
    inset: 0,
    bottom: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    width: '66%',
    maxWidth: 300,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.onFill,
    borderRadius: 16,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  guide: {
    ...layout.centredText,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.night,
  },
  messages: { flexGrow: 1, padding: space.md, gap: space.sm },
  controls: { ...layout.wrap, gap: space.md, padding: space.md, paddingTop: 0 },
});
