import { sql } from 'kysely';

// Where a settled report's machine is now, if not where it was reported. With it, a site pages through
// the faults of machines that came from elsewhere without reading their whole history.
export async function addMovedReports(schema, { key, db }) {
  await schema.alterTable('reports').addColumn('moved_to', key).execute();
  await sql`update reports
    set moved_to = nullif((select site_id from machines where id = reports.machine_id), site_id)`.execute(db);
  await schema
    .createIndex('reports_moved')
    .on('reports')
    .columns(['moved_to', 'state', 'reported_at', 'id'])
    .where('moved_to', 'is not', null)
    .execute();
}
