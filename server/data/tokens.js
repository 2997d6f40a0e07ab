export const insertToken = (db, token) => db.insertInto('tokens').values(token).execute();

export const touchToken = (db, tokenHash, now) =>
  db.updateTable('tokens').set({ last_used_at: now }).where('token_hash', '=', tokenHash).execute();

export const deleteToken = (db, tokenHash) =>
  db.deleteFrom('tokens').where('token_hash', '=', tokenHash).execute();

export const deleteTokensOf = (db, userId) => db.deleteFrom('tokens').where('user_id', '=', userId).execute();
