import { createSnapshotReader } from '../services/snapshot.js';

export async function snapshotRoutes(app, context) {
  const readSnapshot = createSnapshotReader(context);

  app.get('/sites/:id/snapshot', { config: { access: 'member', target: 'site' } }, async (request, reply) => {
    reply.header('date', new Date(context.clock.now()).toUTCString());
    const { etag, snapshot } = await readSnapshot(
      request.member,
      request.target,
      request.headers['if-none-match'],
    );
    return reply
      .header('etag', etag)
      .code(snapshot ? 200 : 304)
      .send(snapshot);
  });
}
