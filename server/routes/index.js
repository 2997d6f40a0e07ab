import compress from '@fastify/compress';
import { notFound } from '../errors.js';
import { guardRoutes } from './access.js';
import { accountRoutes } from './accounts.js';
import { equipmentTypeRoutes } from './equipmentTypes.js';
import { faultRoutes } from './faults.js';
import { formRoutes } from './forms.js';
import { inspectionRoutes } from './inspections.js';
import { machineRoutes } from './machines.js';
import { memberRoutes } from './members.js';
import { describeRoutes, withNoBody } from './openapi.js';
import { photoRoutes } from './photos.js';
import { singleSignOnRoutes } from './singleSignOn.js';
import { siteRoutes } from './sites.js';
import { snapshotRoutes } from './snapshot.js';

// Each is a Fastify plugin whose options are the context: {db, config, clock}.
const ROUTES = [
  accountRoutes,
  singleSignOnRoutes,
  memberRoutes,
  siteRoutes,
  equipmentTypeRoutes,
  machineRoutes,
  inspectionRoutes,
  faultRoutes,
  photoRoutes,
  snapshotRoutes,
  formRoutes,
];

function prepareExchange(request, reply, done) {
  const { headers } = request;
  // HTTP clients label even an empty body, which Fastify would then fail to parse.
  if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
  reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
  done();
}

export async function api(app, { context }) {
  guardRoutes(app, context);
  app.addHook('onRequest', prepareExchange);
  // The reply to a write is small, and compressing it would only hold up the next.
  app.addHook('onRoute', (route) => {
    if (route.method !== 'GET') route.compress = false;
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await describeRoutes(app);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });

  app.get(
    '/health',
    { config: { access: 'public', answers: { 204: withNoBody('The process is up.') } } },
    (request, reply) => reply.code(204).send(),
  );
  for (const routes of ROUTES) app.register(routes, context);
}
