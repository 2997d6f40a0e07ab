export const addFavorite = (db, userId, machineId) =>
  db
    .insertInto('favorites')
    .values({ user_id: userId, machine_id: machineId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const removeFavorite = (db, userId, machineId) =>
  db.deleteFrom('favorites').where('user_id', '=', userId).where('machine_id', '=', machineId).execute();

export async function listFavorites(db, userId, siteId) {
  const rows = await db
    .selectFrom('favorites')
    .innerJoin('machines', 'machines.id', 'favorites.machine_id')
    .select('machine_id')
    .where('user_id', '=', userId)
    .where('site_id', '=', siteId)
    .orderBy('machine_id')
    .execute();
  return rows.map((row) => row.machine_id);
}
