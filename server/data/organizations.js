import { lockRow } from './rows.js';

export const findOrganization = (db, id) =>
  db.selectFrom('organizations').select(['id', 'name']).where('id', '=', id).executeTakeFirst();

export const hasOrganizations = async (db) =>
  Boolean(await db.selectFrom('organizations').select('id').limit(1).executeTakeFirst());

export const insertOrganization = (db, organization) =>
  db.insertInto('organizations').values(organization).execute();

/** Runs `write` in a transaction, one at a time for each organisation. For admins' rare edits. */
export const withOrganizationLock = (db, id, write) =>
  db.transaction().execute(async (trx) => {
    await lockRow(trx, 'organizations', { id });
    return write(trx);
  });

export const insertSetupCode = (db, code) => db.insertInto('setup_codes').values(code).execute();

export const findSetupCode = (db, codeHash, now) =>
  db
    .selectFrom('setup_codes')
    .selectAll()
    .where('code_hash', '=', codeHash)
    .where('expires_at', '>', now)
    .executeTakeFirst();

/** Uses up a code, and with it every code that was printed for the first organisation. */
export async function takeSetupCode(db, codeHash) {
  const taken = await db
    .deleteFrom('setup_codes')
    .where((eb) => eb('code_hash', '=', codeHash).or('for_first', '=', 1))
    .returning('code_hash')
    .execute();
  return taken.some((code) => code.code_hash === codeHash);
}
