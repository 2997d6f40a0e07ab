import { randomUUID } from 'node:crypto';
import { DAY_MS, timestamp } from '../clock.js';
import { deleteInvitationOf, findInvitation, insertInvitation } from '../data/invitations.js';
import { findMemberByEmail, insertMember, updateMember } from '../data/members.js';
import { findOrganization, withOrganizationLock } from '../data/organizations.js';
import { deleteTokensOf } from '../data/tokens.js';
import { ApiError } from '../errors.js';
import { requireAnAdmin, requireKnownSites } from './members.js';
import { fingerprint, hashPassword, newSecret } from './secrets.js';
import { startSession } from './sessions.js';

const INVITATION_LIFE_MS = 7 * DAY_MS;

/** The member for whom an invitation is a new link, if any. Refuses one that can't be accepted. */
async function findInvitedMember(db, { org_id, email, roles }) {
  const member = await findMemberByEmail(db, email);
  if (member && member.org_id !== org_id) throw new ApiError('email_taken');
  if (member) await requireAnAdmin(db, { ...member, roles, active: true });
  return member;
}

async function requireInvitation({ db, clock }, code) {
  const invitation = await findInvitation(db, fingerprint(code), timestamp(clock));
  if (!invitation) throw new ApiError('link_not_valid');
  return invitation;
}

/** Makes a one-time link, which replaces any earlier one for that email. */
export function invite({ db, config, clock }, admin, access) {
  const code = newSecret();
  const invitation = { ...access, org_id: admin.org_id, expires_at: timestamp(clock, INVITATION_LIFE_MS) };
  return withOrganizationLock(db, admin.org_id, async (trx) => {
    await requireKnownSites(trx, admin.org_id, access.site_ids);
    await findInvitedMember(trx, invitation);
    await deleteInvitationOf(trx, invitation);
    await insertInvitation(trx, { ...invitation, code_hash: fingerprint(code) });
    return { ...invitation, code, link: `${config.publicUrl}/invite?code=${code}` };
  });
}

export async function lookUpInvitation(context, code) {
  const invitation = await requireInvitation(context, code);
  const member = await findInvitedMember(context.db, invitation);
  const organization = await findOrganization(context.db, invitation.org_id);
  return {
    email: invitation.email,
    organization: organization.name,
    display_name: member?.display_name ?? null,
  };
}

/** Uses up an invitation, under its organisation's lock. An existing member's sign-ins end. */
export async function admit(trx, invitation, profile) {
  const { org_id, email, roles, site_ids } = invitation;
  const existing = await findInvitedMember(trx, invitation);
  const fields = { ...profile, roles, site_ids, active: true };
  await deleteInvitationOf(trx, invitation);
  if (existing) {
    await deleteTokensOf(trx, existing.user_id);
    return updateMember(trx, existing.user_id, fields);
  }
  const member = await insertMember(trx, { user_id: randomUUID(), org_id, email, ...fields });
  if (!member) throw new ApiError('email_taken');
  return member;
}

export async function acceptInvitation(context, { code, display_name, password }) {
  const { org_id } = await requireInvitation(context, code);
  const password_hash = await hashPassword(password, context.config.passwordCost);
  return withOrganizationLock(context.db, org_id, async (trx) => {
    const locked = { ...context, db: trx };
    const invitation = await requireInvitation(locked, code);
    return startSession(locked, await admit(trx, invitation, { display_name, password_hash }));
  });
}
