import { FAULT_STATUS_NAMES } from '@eqi/core/words';
import { sql } from 'kysely';
import { preparedInsert } from './prepared.js';
import { equalsUnindexed, rowCodec } from './rows.js';

export const reportRows = rowCodec({ json: ['photo_ids'] });

/** Always true. With it, `reports_of_machine` serves a query that names only the machine. */
export const IN_ANY_STATE = sql`state in (${sql.join(Object.keys(FAULT_STATUS_NAMES).map(sql.lit))})`;

const MOVED_TO = sql`nullif((select site_id from machines where id = reports.machine_id), site_id)`;

export const findReports = async (db, ids) =>
  ids.length === 0 ? [] : reportRows.all(db.selectFrom('reports').selectAll().where('id', 'in', ids));

/** The fault that an id leads to, as `{fault_id, machine_id}`. Its first report may have yet to arrive. */
export const locateFault = (db, id) =>
  db
    .selectFrom('reports')
    .select(['id', 'fault_id', 'machine_id'])
    .where((eb) => eb('id', '=', id).or('fault_id', '=', id))
    .executeTakeFirst();

const insertRow = preparedInsert('reports');

export const insertReport = (db, report) => insertRow(db, reportRows.toRow(report));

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
    .where(equalsUnindexed('state', from))
    .execute();

/** Notes a machine's new site on its reports. One that is arriving now gets the note when it is corrected. */
export const noteMove = (trx, machineId) =>
  trx
    .updateTable('reports')
    .set({ moved_to: MOVED_TO })
    .where(IN_ANY_STATE)
    .where('machine_id', '=', machineId)
    .execute();
