import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from './errors.js';

const built = (workspace) => fileURLToPath(new URL(`../${workspace}/dist`, import.meta.url));

// No upgrade-insecure-requests: a trial on a site's own network runs over plain HTTP.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const PAGE_HEADERS = {
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'x-content-type-options': 'nosniff',
  // A page's address can hold a one-time code.
  'referrer-policy': 'no-referrer',
};

const HAS_DIGEST_IN_NAME = /^(assets|_expo)\//;
const KEEP = { maxAge: '1y', immutable: true };
// The rest are small, and their size and date can stay the same from one release to the next.
const FETCH_EACH_TIME = { etag: false, lastModified: false };

function serveFrom(root) {
  return (request, reply) => {
    const asked = request.params['*'] ?? '';
    if (asked.split('/')[0] === 'api') throw notFound('address');

    // A path with no extension is one of the app's own pages. A missing file must stay a 404.
    const file = path.posix.extname(asked) ? asked : 'index.html';
    reply.headers(PAGE_HEADERS);
    if (file === 'sw.js') reply.header('service-worker-allowed', '/app');
    return reply.sendFile(file, root, HAS_DIGEST_IN_NAME.test(file) ? KEEP : FETCH_EACH_TIME);
  };
}

/** Serves the web app at / and the phone app's browser build at /app, as `npm run build` left them. */
export async function webApps(app, { webRoot = built('web'), phoneRoot = built('mobile') }) {
  await app.register(fastifyStatic, { serve: false, preCompressed: true, dotfiles: 'ignore' });

  const notInApiDocs = { schema: { hide: true } };
  app.get('/app', notInApiDocs, serveFrom(phoneRoot));
  app.get('/app/*', notInApiDocs, serveFrom(phoneRoot));
  app.get('/*', notInApiDocs, serveFrom(webRoot));
}
