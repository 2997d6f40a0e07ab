import { ActionButton } from './ActionButton.jsx';
import { ErrorAlert } from './ErrorAlert.jsx';

/** Shows a query's loading or failed state, and its data once there is any, even if a refresh fails. */
export function Loaded({ query, children }) {
  if (query.isPending) {
    return (
      <p role="status" className="text-center text-body-secondary py-5 mb-0">
        <span className="spinner-border spinner-border-sm me-2" aria-hidden="true" />
        Loading…
      </p>
    );
  }
  const isRefusal = query.error?.status < 500;
  return (
    <>
      <ErrorAlert error={query.error}>
        {!isRefusal && (
          <ActionButton className="btn-danger btn-sm" busy={query.isFetching} onClick={() => query.refetch()}>
            Try again
          </ActionButton>
        )}
      </ErrorAlert>
      {query.data !== undefined && children(query.data)}
    </>
  );
}
