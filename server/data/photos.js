export const findPhoto = (db, id) =>
  db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();

export const listPhotos = (db, ownerIds) =>
  db
    .selectFrom('photos')
    .select(['id', 'owner_kind', 'owner_id', 'uploaded_by'])
    .where('owner_id', 'in', ownerIds)
    .orderBy('received_at')
    .orderBy('id')
    .execute();

export const insertPhoto = (db, photo) => db.insertInto('photos').values(photo).execute();
