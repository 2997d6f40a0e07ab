import { signOnAnswerIn } from '@eqi/core/addresses';

const KEY = 'eqi.sign-on';

export const SIGN_ON_APP = 'browser';

/** Leaves for the provider's page. Its answer comes with the next page load. */
export async function visitProvider({ url, secret }) {
  sessionStorage.setItem(KEY, secret);
  location.assign(url);
  return null;
}

/** `{answer, secret}`, once, if this page load is the return from the provider. */
export function takeReturn() {
  const answer = signOnAnswerIn(location.href);
  if (answer === null) return null;
  const secret = sessionStorage.getItem(KEY) ?? '';
  sessionStorage.removeItem(KEY);
  history.replaceState(history.state, '', location.pathname);
  return { answer, secret };
}
