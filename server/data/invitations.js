import { rowCodec } from './rows.js';

const { toRow, all, first } = rowCodec({ json: ['roles', 'site_ids'] });

const unexpired = (db, now) =>
  db
    .selectFrom('invitations')
    .select(['org_id', 'email', 'roles', 'site_ids', 'expires_at'])
    .where('expires_at', '>', now);

const addressedTo = (person) => (eb) => eb.and({ org_id: person.org_id, email: person.email });

export const findInvitation = (db, codeHash, now) =>
  first(unexpired(db, now).where('code_hash', '=', codeHash));

export const listInvitations = (db, orgId, now) =>
  all(unexpired(db, now).where('org_id', '=', orgId).orderBy('email'));

export const listInvitationsTo = (db, email, now) => all(unexpired(db, now).where('email', '=', email));

export const insertInvitation = (db, invitation) =>
  db.insertInto('invitations').values(toRow(invitation)).execute();

export const updateInvitationOf = (db, person, changes) =>
  db.updateTable('invitations').set(toRow(changes)).where(addressedTo(person)).execute();

export const deleteInvitationOf = (db, person) =>
  db.deleteFrom('invitations').where(addressedTo(person)).execute();
