import { sql } from 'kysely';
import { countingAt } from './inspections.js';

const CHANGES = sql`coalesce(sum(machines.changes), 0)`;

/**
 * A text that changes whenever a site's machines, their checklists, the organisation's labels or the
 * inspections that count in `periods` do. Every such write takes the organisation's lock or the
 * machine's, which counts it, except a new inspection, which adds to those that count.
 */
export async function readSiteVersion(db, site, periods) {
  const machines = db.selectFrom('machines').where('site_id', '=', site.id);
  // Their machines may have left the site since.
  const counting = countingAt(db.selectFrom('inspections'), site.id, periods).leftJoin(
    'machines',
    'machines.id',
    'inspections.machine_id',
  );
  const counts = await db
    .selectFrom('organizations')
    .select([
      'changes',
      machines.select(CHANGES.as('total')).as('machines'),
      counting.select(sql`count(*) + ${CHANGES}`.as('total')).as('counting'),
      db.selectFrom('catalogue_edition').select('hash').as('catalogue'),
    ])
    .where('id', '=', site.org_id)
    .executeTakeFirst();
  return JSON.stringify([periods, counts]);
}
