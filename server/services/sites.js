import { findMember, updateMember } from '../data/members.js';
import { withOrganizationLock } from '../data/organizations.js';
import { findSite, insertSite, updateSite } from '../data/sites.js';
import { reachSite } from './reach.js';

export function saveSite({ db }, admin, id, fields) {
  return withOrganizationLock(db, admin.org_id, async (trx) => {
    // Read under the lock, since another request may just have added a site to this member.
    const member = await findMember(trx, admin.user_id);
    if (await findSite(trx, id)) {
      await reachSite(trx, member, id);
      await updateSite(trx, id, fields);
    } else {
      await insertSite(trx, { id, org_id: member.org_id, ...fields });
      await updateMember(trx, member.user_id, { site_ids: [...member.site_ids, id] });
    }
    return findSite(trx, id);
  });
}
