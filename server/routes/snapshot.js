import etag from '@fastify/etag';
import { readSnapshot } from '../services/snapshot.js';

export async function snapshotRoutes(app, context) {
  // Weak, since the same tag serves the compressed form.
  await app.register(etag, { weak: true });

  app.get('/sites/:id/snapshot', { config: { access: 'member', target: 'site' } }, (request, reply) => {
    reply.header('date', new Date(context.clock.now()).toUTCString());
    return readSnapshot(context, request.member, request.target);
  });
}
