/* global URL */

/** Where single sign-on returns to the installed phone app. */
export const INSTALLED_APP_ADDRESS = 'eqi://sso';

const ANSWER_MARK = '#sso=';

/** Whether a URL leads only to the computer that opens it. */
export const isLoopback = (url) => /^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);

/** An app's address with a sign-on provider's answer. It is in the fragment, which is sent to no server. */
export const withSignOnAnswer = (address, answer) => address + ANSWER_MARK + answer;

export const signOnAnswerIn = (url) => url.split(ANSWER_MARK)[1] ?? null;
