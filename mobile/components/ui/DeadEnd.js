import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/** Stands in for a screen whose address names something that is not there, or no longer is. */
export function DeadEnd({ title, heading = 'Not found', message }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="document-outline"
        title={heading}
        message={message}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
