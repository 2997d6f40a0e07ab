import { sql } from 'kysely';
import { preparedInsert } from './prepared.js';
import { rowCodec } from './rows.js';

const { toRow, all } = rowCodec({ json: ['photo_ids'] });

const MOVED_TO = sql`nullif((select site_id from machines where id = reports.machine_id), site_id)`;

export const findReports = async (db, ids) =>
  ids.length === 0 ? [] : all(db.selectFrom('reports').selectAll().where('id', 'in', ids));

/** The fault that an id leads to, as `{fault_id, machine_id}`. Its first report may have yet to arrive. */
export const locateFault = (db, id) =>
  db
    .selectFrom('reports')
    .select(['id', 'fault_id', 'machine_id'])
    .where((eb) => eb('id', '=', id).or('fault_id', '=', id))
    .executeTakeFirst();

const insertRow = preparedInsert('reports');

export const insertReport = (db, report) => insertRow(db, toRow(report));

/** Gives everything of one fault to another. */
export async function moveFault(trx, fromId, toId) {
  for (const table of ['reports', 'corrections', 'closures']) {
    await trx.updateTable(table).set({ fault_id: toId }).where('fault_id', '=', fromId).execute();
  }
}

/** Moves a fault's reports that are in state `from` on to state `to`. */
export const advanceReports = (trx, faultId, ids, from, to) =>
  trx
    .updateTable('reports')
    .set({ state: to, moved_to: MOVED_TO })
    .where('fault_id', '=', faultId)
    .where('id', 'in', ids)
    .where('state', '=', from)
    .execute();

/** Notes a machine's new site on its reports. One that is arriving now gets the note when it is corrected. */
export const noteMove = (trx, machineId) =>
  trx.updateTable('reports').set({ moved_to: MOVED_TO }).where('machine_id', '=', machineId).execute();
