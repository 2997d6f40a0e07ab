import { acceptInvitationSchema } from '@eqi/core/schemas/accounts';
import { comparable } from '@eqi/core/text';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { findMemberByEmail, findPasswordHash, renewPasswordHash, updateMember } from '../data/members.js';
import { deleteTokensOf } from '../data/tokens.js';
import { ApiError } from '../errors.js';
import { hasCost, hashPassword, verifyPassword } from './secrets.js';
import { startSession } from './sessions.js';

const SIGN_IN_LIMIT = { points: 10, duration: 15 * 60 };

/** Limits failed tries for each pair of account and address, so that nobody can lock out another. */
export function createSignInLimiter() {
  const limiter = new RateLimiterMemory(SIGN_IN_LIMIT);
  return async (email, address, attempt) => {
    const key = `${email} ${address}`;
    // Counted before the check, so that tries sent all at once can't pass the limit.
    await limiter.consume(key).catch(({ msBeforeNext }) => {
      const seconds = Math.ceil(msBeforeNext / 1000);
      const message = `Too many wrong passwords. Try again in ${Math.ceil(seconds / 60)} min.`;
      throw new ApiError('too_fast', message, { retry_after: seconds });
    });
    try {
      const session = await attempt();
      await limiter.delete(key);
      return session;
    } catch (error) {
      if (!(error instanceof ApiError)) await limiter.reward(key);
      throw error;
    }
  };
}

export async function signIn(context, { email, password }) {
  const { db, config } = context;
  const member = await findMemberByEmail(db, email);
  const passwordHash = member && (await findPasswordHash(db, member.user_id));
  // An unknown email takes as long as a wrong password.
  if (!passwordHash) await hashPassword(password, config.passwordCost);
  if (!passwordHash || !(await verifyPassword(password, passwordHash))) throw new ApiError('wrong_password');
  if (!member.active) {
    throw new ApiError('not_signed_in', 'This account has been deactivated. Ask your administrator.');
  }
  if (!hasCost(passwordHash, config.passwordCost)) {
    await renewPasswordHash(
      db,
      member.user_id,
      passwordHash,
      await hashPassword(password, config.passwordCost),
    );
  }
  return startSession(context, member);
}

/** Sets a member's password and ends their sign-ins. Gives the member. */
export async function resetPassword({ db, config }, email, password) {
  const { error } = acceptInvitationSchema.shape.password.safeParse(password);
  if (error) throw new ApiError('invalid', error.issues[0].message);
  const member = await findMemberByEmail(db, comparable(email));
  if (!member) throw new ApiError('not_found', `No member has the email ${email}.`);
  const password_hash = await hashPassword(password, config.passwordCost);
  return db.transaction().execute(async (trx) => {
    await deleteTokensOf(trx, member.user_id);
    return updateMember(trx, member.user_id, { password_hash });
  });
}
