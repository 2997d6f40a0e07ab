import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useNfcProblem } from '../../hooks/useNfcProblem.js';
import { colors, layout, radius, space, surfaces } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** `unavailable` disables the tile and says why. */
function StartTile({ label, icon, screen, unavailable, style }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={unavailable ? `${label}. ${unavailable}` : label}
      disabled={Boolean(unavailable)}
      onPress={() => navigation.navigate(screen)}
      style={[styles.tile, unavailable && styles.unavailable, style]}
    >
      <Icon name={icon} size={26} color={unavailable ? colors.muted : colors.primary} />
      <Text variant="caption" color={unavailable ? colors.muted : undefined} style={layout.centredText}>
        {label}
      </Text>
      {unavailable ? (
        <Text variant="hint" style={layout.centredText}>
          {unavailable}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function StartButtons() {
  const navigation = useNavigation();
  const nfcProblem = useNfcProblem();
  return (
    <>
      <Touchable label="Scan QR" onPress={() => navigation.navigate('Scan')} style={styles.scan}>
        <Icon name="qr-code" size={32} color={colors.onFill} />
        <Text variant="figure" color={colors.onFill}>
          Scan QR
        </Text>
      </Touchable>
      <View style={styles.tiles}>
        <StartTile label="Pick machine" icon="list" screen="MachinePicker" />
        <StartTile label="Favourites" icon="star" screen="Favorites" />
        <StartTile label="From history" icon="time" screen="FromHistory" />
        <StartTile label="Bulk check" icon="checkmark-done" screen="BulkCheck" style={styles.half} />
        <StartTile
          label="Read NFC"
          icon="radio-outline"
          screen="ReadNfc"
          unavailable={nfcProblem}
          style={styles.half}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scan: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { ...surfaces.card, flexGrow: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
  half: { flexBasis: '40%' },
  unavailable: { backgroundColor: colors.sunken },
});
