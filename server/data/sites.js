import { holdsSite } from '@eqi/core/permissions';
import { naturalSortKey, sortedBy } from '@eqi/core/text';
import { rowCodec } from './rows.js';

const { toRow, all, first } = rowCodec({ flags: ['active'] });

export const findSite = (db, id) => first(db.selectFrom('sites').selectAll().where('id', '=', id));

export async function listSites(db, orgId) {
  const sites = await all(db.selectFrom('sites').selectAll().where('org_id', '=', orgId).orderBy('id'));
  return sortedBy(sites, (site) => naturalSortKey(site.name));
}

export const listSitesOf = async (db, member) =>
  (await listSites(db, member.org_id)).filter((site) => holdsSite(member, site.id));

export const insertSite = (db, site) => db.insertInto('sites').values(toRow(site)).execute();

export const updateSite = (db, id, changes) =>
  db.updateTable('sites').set(toRow(changes)).where('id', '=', id).execute();
