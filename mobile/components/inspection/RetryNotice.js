import { Notice } from '../ui/Notice.js';

/** Says that the server's part is missing from what is shown, and fetches it again at a tap. */
export function RetryNotice({ query: { error, refetch }, shown, bar }) {
  if (!error) return null;
  return (
    <Notice
      bar={bar}
      tone={error.offline ? 'queued' : 'error'}
      title={error.message}
      message={`${shown} Tap to try again.`}
      onPress={() => refetch()}
    />
  );
}
