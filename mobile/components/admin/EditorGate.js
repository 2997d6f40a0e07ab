import { QueryResult } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';

/** Stands in for an editor until all its `queries` have answered, then hands their data to `children`. */
export function EditorGate({ title, queries, children }) {
  const waiting = queries.filter((query) => query.data === undefined);
  if (waiting.length === 0) return children(...queries.map((query) => query.data));
  const error = waiting.find((query) => query.error)?.error;
  return (
    <Screen title={title}>
      <QueryResult query={{ error, refetch: () => waiting.forEach((query) => query.refetch()) }} />
    </Screen>
  );
}
