// OpenID Connect, with nothing stored between its steps, so that any server process can take any of them.
//
//   start     The app gets a secret and the provider's address. The secret is the PKCE verifier, and the
//             state and nonce are digests of it.
//   callback  The provider's answer, with its one-time code, is passed on to one of our own apps.
//   finish    The app sends the answer with its secret, and gets a token. Neither is of use alone.
import { INSTALLED_APP_ADDRESS, withSignOnAnswer } from '@eqi/core/addresses';
import * as oidc from 'openid-client';
import { ApiError } from '../errors.js';
import { fingerprint } from './secrets.js';

const PROVIDER_TIMEOUT_SECONDS = 6;

const RETURN_ADDRESSES = {
  web: (publicUrl) => `${publicUrl}/`,
  browser: (publicUrl) => `${publicUrl}/app/`,
  installed: () => INSTALLED_APP_ADDRESS,
};

export const APPS = Object.keys(RETURN_ADDRESSES);

const callbackAddress = (config) => `${config.publicUrl}/api/auth/sso/callback`;

const stateOf = (app, secret) => `${app}.${fingerprint(`state ${secret}`)}`;

const nonceOf = (secret) => fingerprint(`nonce ${secret}`);

const appOf = (answer) => APPS.find((app) => answer.get('state')?.startsWith(`${app}.`)) ?? 'web';

/** Where to send a browser that has come back from the provider with this query string. */
export function returnAddress(config, query) {
  const answer = new URLSearchParams(query);
  return withSignOnAnswer(RETURN_ADDRESSES[appOf(answer)](config.publicUrl), answer);
}

function discover({ issuer, clientId, clientSecret }) {
  return oidc.discovery(new URL(issuer), clientId, clientSecret, undefined, {
    timeout: PROVIDER_TIMEOUT_SECONDS,
    // The settings allow plain HTTP on loopback only.
    execute: issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : [],
  });
}

async function redeem(provider, config, { answer, secret }) {
  if (!secret) throw new Error('The answer reached a browser tab that did not ask for it.');
  const url = new URL(callbackAddress(config));
  url.search = answer;
  const tokens = await oidc.authorizationCodeGrant(provider, url, {
    pkceCodeVerifier: secret,
    expectedState: stateOf(appOf(url.searchParams), secret),
    expectedNonce: nonceOf(secret),
  });
  const claims = tokens.claims();
  // Some providers keep the email out of the ID token.
  const needsMore = !('email_verified' in claims) && provider.serverMetadata().userinfo_endpoint;
  return needsMore ? oidc.fetchUserInfo(provider, tokens.access_token, claims.sub) : claims;
}

export function createSingleSignOn(config, log) {
  let provider;

  function refuse(code, error) {
    log.warn({ reason: error.error ?? error.cause?.message ?? error.message }, 'single sign-on failed');
    throw new ApiError(code);
  }

  // Looked up at first use, so that the server starts while the provider is down.
  async function findProvider() {
    if (!config.sso) throw new ApiError('sso_off');
    return (provider ??= await discover(config.sso).catch((error) => refuse('sso_unreachable', error)));
  }

  return {
    async start(app) {
      const secret = oidc.randomPKCECodeVerifier();
      const url = oidc.buildAuthorizationUrl(await findProvider(), {
        redirect_uri: callbackAddress(config),
        scope: 'openid email profile',
        // Phones are shared, and the last worker may still be signed in at the provider.
        prompt: 'login',
        state: stateOf(app, secret),
        nonce: nonceOf(secret),
        code_challenge: await oidc.calculatePKCECodeChallenge(secret),
        code_challenge_method: 'S256',
      });
      return { url: url.href, secret };
    },

    /** The provider's claims about whoever signed in. */
    identify: async (proof) =>
      redeem(await findProvider(), config, proof).catch((error) => refuse('sso_failed', error)),
  };
}
