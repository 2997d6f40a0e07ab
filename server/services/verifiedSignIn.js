import { acceptInvitationSchema } from '@eqi/core/schemas/accounts';
import { comparable } from '@eqi/core/text';
import { timestamp } from '../clock.js';
import { listInvitationsTo } from '../data/invitations.js';
import { findMemberByEmail } from '../data/members.js';
import { withOrganizationLock } from '../data/organizations.js';
import { ApiError } from '../errors.js';
import { admit } from './invitations.js';
import { startSession } from './sessions.js';

const refusal = (message) => new ApiError('sso_refused', message);

function verifiedEmail({ email, email_verified }) {
  // Our comparison folds look-alike letters, which the provider may treat as someone else's address.
  const isExact = typeof email === 'string' && email === email.normalize('NFKC').trim();
  if (email_verified === true && isExact) return comparable(email);
  throw refusal('Your provider has not verified your email. Verify it there, or sign in with a password.');
}

async function requireOneInvitation({ db, clock }, email) {
  const invitations = await listInvitationsTo(db, email, timestamp(clock));
  if (invitations.length === 1) return invitations[0];
  throw refusal(
    invitations.length === 0
      ? `${email} has not been invited. Ask your administrator.`
      : 'More than one organisation has invited you. Open the link from the one that you work for.',
  );
}

async function join(context, email, name) {
  const { org_id } = await requireOneInvitation(context, email);
  const display_name = acceptInvitationSchema.shape.display_name.safeParse(name).data ?? email.slice(0, 100);
  return withOrganizationLock(context.db, org_id, async (trx) => {
    // Another request may have used or withdrawn the invitation meanwhile.
    const joined = await findMemberByEmail(trx, email);
    return joined ?? admit(trx, await requireOneInvitation({ ...context, db: trx }, email), { display_name });
  });
}

/** Signs in whoever a single sign-on provider vouches for, if they are a member or have been invited. */
export async function signInByClaims(context, claims) {
  const email = verifiedEmail(claims);
  const member = (await findMemberByEmail(context.db, email)) ?? (await join(context, email, claims.name));
  if (!member.active) throw refusal('This account has been deactivated. Ask your administrator.');
  return startSession(context, member);
}
