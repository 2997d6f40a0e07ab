import { loginSchema, setupSchema } from '@eqi/core/schemas/accounts';
import { findOrganization } from '../data/organizations.js';
import { listSitesOf } from '../data/sites.js';
import { createSignInLimiter, signIn } from '../services/accounts.js';
import { setUpOrganization } from '../services/organizations.js';
import { endSession } from '../services/sessions.js';
import { bearerToken } from './access.js';

export async function accountRoutes(app, context) {
  const { db } = context;
  const limited = createSignInLimiter();

  app.post('/setup', { config: { access: 'public' }, schema: { body: setupSchema } }, ({ body }) =>
    setUpOrganization(context, body),
  );

  app.post('/auth/login', { config: { access: 'public' }, schema: { body: loginSchema } }, ({ body, ip }) =>
    limited(body.email, ip, () => signIn(context, body)),
  );

  app.post('/auth/logout', { config: { access: 'member' } }, async (request) => {
    await endSession(db, bearerToken(request));
    return {};
  });

  app.get('/me', { config: { access: 'member' } }, async ({ member }) => ({
    member,
    organization: await findOrganization(db, member.org_id),
    sites: await listSitesOf(db, member),
  }));
}
