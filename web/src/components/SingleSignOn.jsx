import { useSingleSignOn } from '../hooks/useSingleSignOn.js';
import { ActionButton } from './ActionButton.jsx';
import { ErrorAlert } from './ErrorAlert.jsx';

/** The single sign-on button, if the server offers it. */
export function SingleSignOn() {
  const { isOffered, start, isPending, error } = useSingleSignOn();
  return (
    <>
      {isOffered && (
        <ActionButton className="btn-outline-primary w-100 my-2" busy={isPending} onClick={start}>
          Use single sign-on
        </ActionButton>
      )}
      <ErrorAlert error={error} />
    </>
  );
}
