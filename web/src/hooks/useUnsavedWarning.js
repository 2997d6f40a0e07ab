import { useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

// The router allows one blocker at a time, so it looks at every form of the page.
const hasUnsavedText = () => document.querySelector('form[data-unsaved="true"]') !== null;

const warnBeforeUnload = (event) => hasUnsavedText() && event.preventDefault();

export const mayDiscardText = () =>
  !hasUnsavedText() || window.confirm('Go on without saving what you typed?');

/** Asks before leaving a page on which a `Form` with `warnUnsaved` has been typed in. */
export function useUnsavedWarning() {
  const blocker = useBlocker(hasUnsavedText);
  useBeforeUnload(warnBeforeUnload);
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    if (mayDiscardText()) blocker.proceed();
    else blocker.reset();
  }, [blocker]);
}
