import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Stands where there is nothing to show, and says what to do next. `action` is a Button's props. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.box}>
      <Icon name={icon} size={48} color={colors.muted} />
      <Text variant="title" style={layout.centredText}>
        {title}
      </Text>
      {message ? (
        <Text color={colors.muted} style={layout.centredText}>
          {message}
        </Text>
      ) : null}
      {action ? <Button {...action} style={styles.action} /> : null}
    </View>
  );
}

export function Loading({ label = 'Loading…' }) {
  return (
    <View style={styles.box}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
      <Text color={colors.muted}>{label}</Text>
    </View>
  );
}

export function LoadFailed({ error, onRetry }) {
  return (
    <EmptyState
      icon={error.offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={error.offline ? 'Connect to continue' : 'This could not be loaded'}
      message={error.offline ? 'This needs a connection to the server.' : error.message}
      action={{ label: 'Try again', variant: 'outline', onPress: () => onRetry() }}
    />
  );
}

/** Draws a server query's data through `children`, or says that it is loading or failed. */
export function QueryResult({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <LoadFailed error={query.error} onRetry={query.refetch} /> : <Loading />;
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: space.md, paddingVertical: space.xl, paddingHorizontal: space.lg },
  action: { alignSelf: 'stretch' },
});
