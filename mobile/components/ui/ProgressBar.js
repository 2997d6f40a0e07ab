import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme.js';

export function ProgressBar({ label, done, total }) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${total === 0 ? 0 : (100 * done) / total}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.line, overflow: 'hidden' },
  done: { height: '100%', borderRadius: 3, backgroundColor: colors.accent },
});
