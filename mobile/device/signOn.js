import { INSTALLED_APP_ADDRESS, signOnAnswerIn } from '@eqi/core/addresses';
import { openAuthSessionAsync } from 'expo-web-browser';

export const SIGN_ON_APP = 'installed';

/** Shows the provider's page. Resolves to `{answer, secret}`, or to null when the user closes it. */
export async function visitProvider({ url, secret }) {
  const result = await openAuthSessionAsync(url, INSTALLED_APP_ADDRESS);
  return result.type === 'success' ? { answer: signOnAnswerIn(result.url), secret } : null;
}

/** The installed app is not left for the provider, so it never starts with an answer. */
export const takeReturn = () => null;
