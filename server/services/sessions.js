import { DAY_MS, timestamp } from '../clock.js';
import { findMemberByToken } from '../data/members.js';
import { listSitesOf } from '../data/sites.js';
import { deleteToken, insertToken, touchToken } from '../data/tokens.js';
import { ApiError } from '../errors.js';
import { fingerprint, newSecret } from './secrets.js';

// 90 days from its last use, which can be a day later than the use that was noted.
const TOKEN_LIFE_MS = 91 * DAY_MS;

/** What every way of signing in answers. */
export async function startSession({ db, clock }, member) {
  const token = newSecret();
  await insertToken(db, {
    token_hash: fingerprint(token),
    user_id: member.user_id,
    last_used_at: timestamp(clock),
  });
  return { token, member, sites: await listSitesOf(db, member) };
}

export const endSession = (db, token) => deleteToken(db, fingerprint(token));

/** The member who holds a token. */
export async function authenticate({ db, clock }, token) {
  if (!token) throw new ApiError('not_signed_in', 'Sign in to continue.');
  const tokenHash = fingerprint(token);
  const { last_used_at, ...member } = (await findMemberByToken(db, tokenHash)) ?? {};
  const idleMs = clock.now() - Date.parse(last_used_at);
  if (!member.active || idleMs >= TOKEN_LIFE_MS) throw new ApiError('not_signed_in');
  // Noting each use would add a commit to every request.
  if (idleMs > DAY_MS) await touchToken(db, tokenHash, timestamp(clock));
  return member;
}
