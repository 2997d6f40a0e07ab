import { groupBy, rowCodec } from './rows.js';

const typeRows = rowCodec({ flags: ['withdrawn'], json: ['aliases'] });
const itemRows = rowCodec({ flags: ['critical'] });

const types = (db) =>
  db.selectFrom('equipment_types').select(['id', 'name', 'category', 'family', 'aliases']).orderBy('order');

/** The types that a new machine can have. */
export const listTypes = (db) => typeRows.all(types(db).where('withdrawn', '=', 0));

export async function findTypesWithItems(db, ids) {
  if (ids.length === 0) return [];
  const found = await typeRows.all(types(db).where('id', 'in', ids).orderBy('id'));
  const items = await itemRows.all(
    db
      .selectFrom('template_items')
      .selectAll()
      .where('type_id', 'in', ids)
      .orderBy('kind', 'desc')
      .orderBy('order'),
  );
  const itemsByType = groupBy(items, (item) => item.type_id);
  return found.map((type) => ({ ...type, items: itemsByType.get(type.id) ?? [] }));
}

export const findEdition = async (db) =>
  (await db.selectFrom('catalogue_edition').select('hash').executeTakeFirst())?.hash;

/** Gives false when this edition is stored. A second process waits here until the first has seeded. */
export async function claimEdition(trx, hash) {
  const claimed = await trx
    .insertInto('catalogue_edition')
    .values({ id: 1, hash })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ hash }).where('catalogue_edition.hash', '<>', hash),
    )
    .returning('id')
    .executeTakeFirst();
  return Boolean(claimed);
}

export const withdrawBuiltInTypes = (trx) =>
  trx.updateTable('equipment_types').set({ withdrawn: 1 }).where('org_id', 'is', null).execute();

export async function replaceType(trx, type, items) {
  const row = typeRows.toRow({ ...type, withdrawn: false });
  const { id, ...changes } = row;
  await trx
    .insertInto('equipment_types')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
  await trx.deleteFrom('template_items').where('type_id', '=', id).execute();
  await trx.insertInto('template_items').values(items.map(itemRows.toRow)).execute();
}
