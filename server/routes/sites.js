import { can } from '@eqi/core/permissions';
import { siteSchema } from '@eqi/core/schemas/accounts';
import { listSites, listSitesOf } from '../data/sites.js';
import { saveSite } from '../services/sites.js';
import { idParams } from './access.js';

export async function siteRoutes(app, context) {
  const { db } = context;

  app.get('/sites', { config: { access: 'member' } }, ({ member }) =>
    can(member, 'administer') ? listSites(db, member.org_id) : listSitesOf(db, member),
  );

  app.put(
    '/sites/:id',
    { config: { access: 'administer' }, schema: { params: idParams, body: siteSchema } },
    ({ member, params, body }) => saveSite(context, member, params.id, body),
  );
}
