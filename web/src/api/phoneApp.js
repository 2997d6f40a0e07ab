/**
 * Signs the phone app's browser build in too, by storing what its own Sign in stores (mobile/database/signIn.js
 * and mobile/device/token.web.js). Both apps then hold one token, so signing out of either ends both.
 */
export function signInToPhoneApp({ token, member, sites }) {
  localStorage.removeItem('eqi.token');
  localStorage.setItem(
    'eqi:sign-in',
    JSON.stringify({ version: 1, server: window.location.origin, member, sites }),
  );
  localStorage.setItem('eqi.token', token);
}
