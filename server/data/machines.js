import { machineStatus } from '@eqi/core/faults';
import { naturalSortKey, sortedBy } from '@eqi/core/text';
import { sql } from 'kysely';
import { lockRow, ONE_MORE_CHANGE, rowCodec } from './rows.js';

const { toRow } = rowCodec({ flags: ['retired'] });

const STOPPED = sql`(select 1 from reports
  where machine_id = machines.id and state = 'open' and severity = 'stop_use' limit 1)`;

const machines = (db) =>
  db
    .selectFrom('machines')
    .innerJoin('equipment_types', 'equipment_types.id', 'machines.type_id')
    .select(['machines.id', 'machines.org_id', 'site_id', 'type_id', 'equipment_types.name as type_name'])
    .select(['machines.name', 'mgmt_no', 'owner', 'qr_code', 'nfc_tag_id', 'photo_id', 'created_at'])
    .select(['retired', STOPPED.as('stopped')]);

const toMachine = ({ retired, stopped, ...machine }) =>
  Object.assign(machine, { status: machineStatus({ retired, stopped }) });

export async function findMachine(db, id) {
  const row = await machines(db).where('machines.id', '=', id).executeTakeFirst();
  return row && toMachine(row);
}

export async function listMachines(db, siteId) {
  const rows = await machines(db).where('site_id', '=', siteId).orderBy('machines.id').execute();
  return sortedBy(rows.map(toMachine), (machine) => naturalSortKey(machine.mgmt_no));
}

/** The codes on the organisation's machines at other sites. */
export const listLabelsElsewhere = (db, site) =>
  db
    .selectFrom('machines')
    .select(['site_id', 'qr_code', 'nfc_key'])
    .where('org_id', '=', site.org_id)
    .where('site_id', '<>', site.id)
    .orderBy('qr_code')
    .execute();

/** Another machine of the organisation with the same value in `column`. */
export const findDuplicate = (db, machine, column) =>
  db
    .selectFrom('machines')
    .select(['mgmt_no', 'retired'])
    .where('org_id', '=', machine.org_id)
    .where(column, '=', machine[column])
    .where('id', '<>', machine.id)
    .executeTakeFirst();

export const insertMachine = (db, machine) => db.insertInto('machines').values(toRow(machine)).execute();

export const updateMachine = (db, id, changes) =>
  db.updateTable('machines').set(toRow(changes)).set(ONE_MORE_CHANGE).where('id', '=', id).execute();

export const lockMachine = (trx, id) => lockRow(trx, 'machines', { id });

/** Runs `write` in a transaction, one at a time for each machine. For writes that depend on a read. */
export const withMachineLock = (db, id, write) =>
  db.transaction().execute(async (trx) => {
    await lockMachine(trx, id);
    return write(trx);
  });

export const beginStay = (db, machineId, siteId, now) =>
  db.insertInto('machine_stays').values({ machine_id: machineId, site_id: siteId, began_at: now }).execute();

export const endStay = (db, machineId, now) =>
  db
    .updateTable('machine_stays')
    .set({ ended_at: now })
    .where('machine_id', '=', machineId)
    .where('ended_at', 'is', null)
    .execute();
