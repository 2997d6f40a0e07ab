// A real OpenID Connect provider on loopback. Its sign-in page takes any email, with no password.
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';

const CLIENT = { client_id: 'eqi', client_secret: 'test-client-secret' };
const SIGNING_KEY = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' });
const LIFETIMES = { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 };

const SIGN_IN_PAGE = `<!doctype html><title>Provider</title><meta name="viewport" content="width=device-width">
  <form method="post"><label>Work email <input name="email"></label><button>Continue</button></form>
  <form method="post"><button>Cancel</button></form>`;

async function interact(provider, request, response) {
  if (request.method === 'GET') return response.setHeader('content-type', 'text/html').end(SIGN_IN_PAGE);
  const accountId = new URLSearchParams(await text(request)).get('email');
  if (!accountId) return provider.interactionFinished(request, response, { error: 'access_denied' });
  const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
  grant.addOIDCScope('openid email profile');
  const result = { login: { accountId }, consent: { grantId: await grant.save() } };
  return provider.interactionFinished(request, response, result);
}

/** Does what a browser would with a sign-in address. Gives the address that our callback sends it on to. */
async function signInAt(address, email) {
  const cookies = new Map();
  for (let url = new URL(address); ;) {
    const form = url.pathname.startsWith('/interaction/') && {
      method: 'POST',
      body: new URLSearchParams({ email }),
    };
    const headers = { cookie: [...cookies.values()].join('; ') };
    const reply = await fetch(url, { ...form, headers, redirect: 'manual' });
    for (const cookie of reply.headers.getSetCookie())
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    const next = reply.headers.get('location');
    if (!next) throw new Error(`${url} gave ${reply.status}: ${await reply.text()}`);
    if (url.pathname === '/api/auth/sso/callback') return next;
    url = new URL(next, url);
  }
}

/**
 * `env` holds a server's settings for it. It answers 503 until `register(serverUrl)` is called.
 * `claims` maps an email to claims other than a verified email and a name.
 */
export async function startProvider({ claimsInIdToken = false } = {}) {
  let handle = (request, response) => response.writeHead(503).end();
  const server = createServer((request, response) => handle(request, response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const claims = new Map();

  function register(serverUrl) {
    const provider = new Provider(url, {
      clients: [{ ...CLIENT, redirect_uris: [`${serverUrl}/api/auth/sso/callback`] }],
      jwks: { keys: [SIGNING_KEY] },
      cookies: { keys: ['test-cookie-key'] },
      ttl: LIFETIMES,
      pkce: { required: () => true },
      claims: { email: ['email', 'email_verified'], profile: ['name'] },
      conformIdTokenClaims: !claimsInIdToken,
      features: { devInteractions: { enabled: false }, userinfo: { enabled: !claimsInIdToken } },
      findAccount: (context, email) => ({
        accountId: email,
        claims: () => ({
          sub: email,
          email,
          email_verified: true,
          name: 'Demo Starter',
          ...claims.get(email),
        }),
      }),
    });
    const standard = provider.callback();
    handle = (request, response) =>
      request.url.startsWith('/interaction/')
        ? interact(provider, request, response)
        : standard(request, response);
  }

  return {
    url,
    env: { OIDC_ISSUER: url, OIDC_CLIENT_ID: CLIENT.client_id, OIDC_CLIENT_SECRET: CLIENT.client_secret },
    claims,
    register,
    signInAt,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
