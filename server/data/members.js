import { comparable, sortedBy } from '@eqi/core/text';
import { prepared } from './prepared.js';
import { lockRow, rowCodec } from './rows.js';

const { toRow, fromRow, all, first } = rowCodec({ flags: ['active'], json: ['roles', 'site_ids'] });

const COLUMNS = ['members.user_id', 'org_id', 'email', 'display_name', 'roles', 'site_ids', 'active'];

const members = (db) => db.selectFrom('members').select(COLUMNS);

export const findMember = (db, userId) => first(members(db).where('user_id', '=', userId));

export const findMemberByEmail = (db, email) => first(members(db).where('email', '=', email));

export const findPasswordHash = async (db, userId) =>
  (await db.selectFrom('members').select('password_hash').where('user_id', '=', userId).executeTakeFirst())
    .password_hash;

/** Does nothing if the password has been changed since `old` was read. */
export const renewPasswordHash = (db, userId, old, password_hash) =>
  db
    .updateTable('members')
    .set({ password_hash })
    .where('user_id', '=', userId)
    .where('password_hash', '=', old)
    .execute();

const readByToken = prepared((db, { tokenHash }) =>
  members(db)
    .innerJoin('tokens', 'tokens.user_id', 'members.user_id')
    .select('last_used_at')
    .where('token_hash', '=', tokenHash),
);

/** The member who holds a token, with the token's `last_used_at`. */
export const findMemberByToken = async (db, tokenHash) => fromRow((await readByToken(db, { tokenHash }))[0]);

export async function listMembers(db, orgId) {
  const found = await all(members(db).where('org_id', '=', orgId).orderBy('email'));
  return sortedBy(found, (member) => comparable(member.display_name));
}

/** Gives nothing when the email is taken. */
export const insertMember = (db, member) =>
  first(
    db
      .insertInto('members')
      .values(toRow(member))
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning(COLUMNS),
  );

export const updateMember = (db, userId, changes) =>
  first(db.updateTable('members').set(toRow(changes)).where('user_id', '=', userId).returning(COLUMNS));

export const lockMember = (trx, user_id) => lockRow(trx, 'members', { user_id });
