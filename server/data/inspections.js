import { PostgresAdapter, sql } from 'kysely';
import { groupCommit } from './groupCommit.js';
import { newestFirst, toPage } from './paging.js';
import { prepared, preparedInsert } from './prepared.js';
import { insertReport, reportRows } from './reports.js';
import { equalsUnindexed, rowCodec } from './rows.js';

const { toRow, all, first } = rowCodec({
  flags: ['pending', 'passes_open_fault'],
  json: ['ng_items', 'report_ids', 'trail', 'answers'],
});

const SUMMARY_COLUMNS = [
  ...['id', 'machine_id', 'site_id', 'kind', 'method', 'status', 'revision', 'period'],
  ...['inspector_id', 'inspector_name', 'performed_at', 'claimed_at', 'submitted_at', 'received_at'],
  ...['supersedes_id', 'superseded_by', 'pending', 'result', 'ng_items', 'passes_open_fault'],
  ...['return_reason', 'approver_id', 'approver_name', 'approved_at', 'guidance'],
].map((name) => `inspections.${name}`);

const RECORD_COLUMNS = ['inspections.org_id', 'content_hash', 'report_ids', 'trail', 'answers'];

// Written out, since a partial index serves only a query that repeats its condition.
const COUNTS = sql`status <> 'draft' and superseded_by is null`;
const PENDING = sql`pending = 1`;

// A left join, so that no planner starts from the machines and then sorts their whole history.
const summaries = (db) =>
  db
    .selectFrom('inspections')
    .leftJoin('machines', 'machines.id', 'inspections.machine_id')
    .select([...SUMMARY_COLUMNS, 'machines.mgmt_no', 'machines.name']);

const summariesAt = (db, siteId) => summaries(db).where('inspections.site_id', '=', siteId);

const nestMachine = (row) => {
  if (!row) return undefined;
  const { mgmt_no, name, ...inspection } = row;
  inspection.machine = { mgmt_no, name };
  return inspection;
};

const allNested = async (query) => (await all(query)).map(nestMachine);

/** The stored record: its summary, answers and trail, and the columns that only the server reads. */
export const findInspection = async (db, id) =>
  nestMachine(await first(summaries(db).select(RECORD_COLUMNS).where('inspections.id', '=', id)));

export const listReturned = (db, siteId, inspectorId) =>
  allNested(
    summariesAt(db, siteId)
      .select(RECORD_COLUMNS)
      .where(equalsUnindexed('inspector_id', inspectorId))
      .where(sql`status = 'returned' and superseded_by is null`)
      .orderBy('performed_at', 'desc')
      .orderBy('inspections.id', 'desc'),
  );

export const findCounting = async (db, { site_id, period, kind, machine_id }) =>
  nestMachine(
    await first(
      summariesAt(db, site_id)
        .where(COUNTS)
        .where((eb) => eb.and({ period, kind, machine_id })),
    ),
  );

export const countingAt = (query, siteId, periods) =>
  query.where('inspections.site_id', '=', siteId).where(COUNTS).where('period', 'in', periods);

export const listCounting = (db, siteId, periods) =>
  allNested(
    countingAt(summaries(db), siteId, periods).orderBy('period').orderBy('kind').orderBy('machine_id'),
  );

export async function countPending(db, siteId) {
  const { count } = await db
    .selectFrom('inspections')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('site_id', '=', siteId)
    .where(PENDING)
    .executeTakeFirst();
  return Number(count);
}

/** A list's conditions, narrowest first. Only that one may use its index: SQLite can't tell them apart. */
function filtersOf({ machine_id, inspector_id, kind, status, pending }) {
  const filters = [
    status && status !== 'approved' && ['status', sql.lit(status)],
    machine_id && ['machine_id', machine_id],
    kind === 'monthly' && ['kind', sql.lit(kind)],
    inspector_id && ['inspector_id', inspector_id],
    status === 'approved' && ['status', status],
    kind === 'pre_use' && ['kind', kind],
  ].filter(Boolean);
  const conditions = filters.map(([column, value], index) =>
    pending || index > 0 ? equalsUnindexed(column, value) : sql`${sql.ref(column)} = ${value}`,
  );
  return pending ? [PENDING, ...conditions] : conditions;
}

export async function pageInspections(db, site, page) {
  const query = summariesAt(db, site.id).where((eb) => eb.and(filtersOf(page)));
  const ordered = newestFirst(query, ['performed_at', 'inspections.id'], site, page);
  const rows = await allNested(ordered.limit(page.limit + 1));
  return toPage(rows, page.limit, (last) => ({ time: last.performed_at, id: last.id }));
}

const insertRow = preparedInsert('inspections');

export const insertInspection = (db, record) => insertRow(db, toRow(record));

const insertBothRows = prepared((db, inspection, report) =>
  db
    .with('inspection', (creator) => creator.insertInto('inspections').values(inspection))
    .insertInto('reports')
    .values(report),
);

/** Commits a new inspection and its one report, if it has one, in the way that each engine does fastest. */
export function commitNewInspection(db, record, report) {
  // PostgreSQL groups commits by itself, and one statement saves it three round trips.
  if (db.getExecutor().adapter instanceof PostgresAdapter) {
    return report
      ? insertBothRows(db, toRow(record), reportRows.toRow(report))
      : insertInspection(db, record);
  }
  return groupCommit(db, async (trx) => {
    await insertInspection(trx, record);
    if (report) await insertReport(trx, report);
  });
}

export const updateInspection = (db, id, changes) =>
  db.updateTable('inspections').set(toRow(changes)).where('id', '=', id).execute();
