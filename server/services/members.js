import { can } from '@eqi/core/permissions';
import { deleteInvitationOf, updateInvitationOf } from '../data/invitations.js';
import { findMember, listMembers, updateMember } from '../data/members.js';
import { withOrganizationLock } from '../data/organizations.js';
import { listSites } from '../data/sites.js';
import { deleteTokensOf } from '../data/tokens.js';
import { ApiError, notFound } from '../errors.js';
import { requireOwn } from './reach.js';

const administers = (member) => member.active && can(member, 'administer');

export async function requireKnownSites(db, orgId, siteIds) {
  const known = new Set((await listSites(db, orgId)).map((site) => site.id));
  if (!siteIds.every((id) => known.has(id))) throw notFound('site');
}

/** Refuses a change to a member that would leave the organisation with no admin. */
export async function requireAnAdmin(db, changed) {
  const others = (await listMembers(db, changed.org_id)).filter(({ user_id }) => user_id !== changed.user_id);
  if (![changed, ...others].some(administers)) throw new ApiError('last_admin');
}

export function changeMember({ db }, admin, userId, { roles, site_ids, active }) {
  return withOrganizationLock(db, admin.org_id, async (trx) => {
    const member = requireOwn(admin, await findMember(trx, userId), 'member');
    await requireKnownSites(trx, admin.org_id, site_ids);
    await requireAnAdmin(trx, { ...member, roles, active });
    // A link that was sent earlier must not give back what this change takes away.
    if (active) {
      await updateInvitationOf(trx, member, { roles, site_ids });
    } else {
      await deleteInvitationOf(trx, member);
      await deleteTokensOf(trx, userId);
    }
    return updateMember(trx, userId, { roles, site_ids, active });
  });
}
