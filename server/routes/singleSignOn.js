import { z } from 'zod';
import { signInByClaims } from '../services/verifiedSignIn.js';
import { APPS, createSingleSignOn, returnAddress } from '../services/singleSignOn.js';
import { withNoBody } from './openapi.js';

const startSchema = z.object({ app: z.enum(APPS, `must be one of ${APPS.join(', ')}`) });

const finishSchema = z.object({ answer: z.string().max(8000), secret: z.string().max(128) });

export async function singleSignOnRoutes(app, context) {
  const config = { access: 'public' };
  const sso = createSingleSignOn(context.config, app.log);

  app.get('/auth/options', { config }, async () => ({
    sso: Boolean(context.config.sso),
    public_url: context.config.publicUrl,
  }));

  app.post('/auth/sso/start', { config, schema: { body: startSchema } }, ({ body }) => sso.start(body.app));

  app.get(
    '/auth/sso/callback',
    { config: { ...config, answers: { 302: withNoBody('Back to the app.') } } },
    ({ query }, reply) =>
      reply.header('referrer-policy', 'no-referrer').redirect(returnAddress(context.config, query)),
  );

  app.post('/auth/sso/finish', { config, schema: { body: finishSchema } }, async ({ body }) =>
    signInByClaims(context, await sso.identify(body)),
  );
}
