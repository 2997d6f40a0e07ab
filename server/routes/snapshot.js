import { createSnapshotReader } from '../services/snapshot.js';
import { AS_JSON, withNoBody } from './openapi.js';

const answers = { 200: AS_JSON, 304: withNoBody('The ETag in If-None-Match is still current.') };
const config = { access: 'member', target: 'site', answers };

export async function snapshotRoutes(app, context) {
  const readSnapshot = createSnapshotReader(context);

  app.get('/sites/:id/snapshot', { config }, async (request, reply) => {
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
