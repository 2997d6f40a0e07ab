import { ErrorBoundary } from 'react-error-boundary';
import { layout } from '../../styles/theme.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';
import { Text } from './Text.js';

function Failure({ error, resetErrorBoundary }) {
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon="alert-circle-outline"
        title="This screen could not be shown"
        message="Your drafts and queued records are safe on this phone. If it happens again, show this to your administrator."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
      <Text variant="hint" selectable style={layout.centredText}>
        {String(error)}
      </Text>
    </Screen>
  );
}

/** Keeps a crash to its own screen, so that the queue goes on sending and Back still works. */
export function ScreenBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={Failure}>{children}</ErrorBoundary>;
}
