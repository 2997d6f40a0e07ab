import { rowCodec } from './rows.js';

const { toRow, all } = rowCodec({ flags: ['hidden', 'critical'] });

const TABLE = 'machine_item_overrides';

export const listOverrides = (db, machineId) =>
  all(db.selectFrom(TABLE).selectAll().where('machine_id', '=', machineId));

export const listSiteOverrides = (db, siteId) =>
  all(
    db
      .selectFrom(TABLE)
      .selectAll()
      .where('machine_id', 'in', db.selectFrom('machines').select('id').where('site_id', '=', siteId))
      .orderBy('machine_id')
      .orderBy('kind')
      .orderBy('order'),
  );

export async function replaceOverrides(trx, machineId, kind, overrides) {
  await trx.deleteFrom(TABLE).where('machine_id', '=', machineId).where('kind', '=', kind).execute();
  if (overrides.length === 0) return;
  const rows = overrides.map((override) => toRow({ ...override, machine_id: machineId }));
  await trx.insertInto(TABLE).values(rows).execute();
}

/** Leaves only the items that an admin added. */
export const deleteBuiltInOverrides = (trx, machineId) =>
  trx
    .deleteFrom(TABLE)
    .where('machine_id', '=', machineId)
    .where('template_item_id', 'is not', null)
    .execute();
