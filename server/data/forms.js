// What the forms read. These queries are large, and run only in a form's own process.
import { IN_ANY_STATE } from './reports.js';
import { rowCodec } from './rows.js';

const BATCH_SIZE = 500;

const LISTED = [
  ...['id', 'machine_id', 'kind', 'method', 'status', 'period', 'superseded_by', 'result', 'ng_items'],
  ...['performed_at', 'claimed_at', 'submitted_at', 'received_at', 'inspector_name', 'passes_open_fault'],
  ...['approver_name', 'approved_at', 'return_reason', 'guidance', 'report_ids'],
];

const { all, first } = rowCodec({ json: ['ng_items', 'report_ids', 'answers', 'trail', 'covers'] });

/** The machines that are at the site, or ever were. */
const machineIdsOf = (db, siteId) =>
  db
    .selectFrom('machine_stays')
    .select('machine_id')
    .where('site_id', '=', siteId)
    .union(db.selectFrom('machines').select('id as machine_id').where('site_id', '=', siteId));

/** The faults that began before `end` and still stood at `start`, by the repairer's date or by the server's. */
const faultIdsOf = (db, { siteId, start, end }) =>
  db
    .selectFrom('reports')
    .leftJoin('corrections', 'corrections.fault_id', 'reports.fault_id')
    .select('reports.fault_id')
    .where(IN_ANY_STATE)
    .where('reports.machine_id', 'in', machineIdsOf(db, siteId))
    .where('reported_at', '<', end)
    .where((eb) =>
      eb('state', '=', 'open')
        .or('reported_at', '>=', start)
        .or('corrected_at', '>=', start)
        .or('corrections.received_at', '>=', start),
    );

/** Reports of other faults that inspections name: a copy may keep an old fault, and an edit add a late one. */
async function findNamedOutside(db, window) {
  const naming = await all(
    db
      .selectFrom('inspections')
      .select('report_ids')
      .where('site_id', '=', window.siteId)
      .where('performed_at', '>=', window.start)
      .where('performed_at', '<', window.end)
      .where('report_ids', '<>', '[]'),
  );
  const named = new Set(naming.flatMap((row) => row.report_ids));
  const inside = await db
    .selectFrom('reports')
    .select('id')
    .where('fault_id', 'in', faultIdsOf(db, window))
    .execute();
  for (const { id } of inside) named.delete(id);
  return [...named];
}

/**
 * Every machine that was ever at the site, with their stays, and their faults between two times.
 * `withNamed` adds the faults of any other time that the inspections between them name.
 */
export async function readMachineHistories(db, window, { withNamed }) {
  const machineIds = machineIdsOf(db, window.siteId);
  const named = withNamed ? await findNamedOutside(db, window) : [];
  const faultIds = faultIdsOf(db, window).$if(named.length > 0, (query) =>
    query.union(db.selectFrom('reports').select('fault_id').where('id', 'in', named)),
  );
  const rowsOf = (table, column, ids, order) =>
    all(db.selectFrom(table).selectAll().where(column, 'in', ids).orderBy(order));
  const ofFaults = (table, order) => rowsOf(table, 'fault_id', faultIds, order);
  return {
    machines: await db
      .selectFrom('machines')
      .innerJoin('equipment_types', 'equipment_types.id', 'machines.type_id')
      .select(['machines.id', 'site_id', 'machines.name', 'mgmt_no', 'owner', 'qr_code', 'retired'])
      .select('equipment_types.name as type_name')
      .where('machines.id', 'in', machineIds)
      .execute(),
    stays: await rowsOf('machine_stays', 'machine_id', machineIds, 'began_at'),
    reports: await ofFaults('reports', 'reported_at'),
    corrections: await ofFaults('corrections', 'received_at'),
    closures: await ofFaults('closures', 'closed_at'),
  };
}

const inspectionsAt = (db, siteId) =>
  db.selectFrom('inspections').select(LISTED).where('site_id', '=', siteId);

/** Those performed from `start` until `end`, oldest first, with the large columns named in `include`. */
export async function* streamInspections(db, { siteId, start, end, kind, include = [] }) {
  const query = inspectionsAt(db, siteId)
    .select(include)
    .where('performed_at', '<', end)
    .$if(Boolean(kind), (builder) => builder.where('kind', '=', kind))
    .orderBy('performed_at')
    .orderBy('id')
    .limit(BATCH_SIZE);
  let last = { performed_at: start, id: '' };
  while (last) {
    const batch = await all(
      query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('performed_at', 'id'), '>', tuple(last.performed_at, last.id)),
      ),
    );
    yield* batch;
    last = batch[BATCH_SIZE - 1];
  }
}

/** The machine's newest record of a kind that counts, among those performed before `end`. */
export const findLastInspection = (db, { siteId, machineId, kind, end }) =>
  first(
    inspectionsAt(db, siteId)
      .where('machine_id', '=', machineId)
      .where('kind', '=', kind)
      .where('performed_at', '<', end)
      .where('status', '<>', 'draft')
      .where('superseded_by', 'is', null)
      .orderBy('performed_at', 'desc')
      .limit(1),
  );
