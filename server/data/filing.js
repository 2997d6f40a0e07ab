import { sql } from 'kysely';
import { prepared } from './prepared.js';

const readContext = prepared(
  (db, { machine_id, site_id, inspectionId, reportId }) => sql`
    select machines.org_id, machines.site_id, mgmt_no, machines.name, sites.time_zone,
      exists (select 1 from machine_stays where machine_id = machines.id and site_id = sites.id) as stayed,
      exists (select 1 from reports where inspection_id = ${inspectionId})
        or exists (select 1 from reports where id = ${reportId})
        or exists (select 1 from reports where fault_id = ${reportId})
        or exists (select 1 from photos where owner_id = ${reportId})
        or exists (select 1 from inspections where id = ${inspectionId}) as seen,
      item_id, item_text, reported_at
    from machines
    left join sites on sites.id = ${site_id} and sites.org_id = machines.org_id
    left join (select item_id, item_text, min(reported_at) as reported_at from reports
      where machine_id = ${machine_id} and state = 'open' group by item_id, item_text) as standing on true
    where machines.id = ${machine_id}`,
);

/**
 * In one round trip, all that filing a record needs to know: the machine, the site that the record
 * names, whether the machine was ever there, and the first open report on each item. `seen` is set
 * when the inspection, the report, or anything that names either has already arrived.
 */
export async function readFilingContext(db, { machine_id, site_id }, inspectionId = '', reportId = '') {
  const rows = await readContext(db, { machine_id, site_id, inspectionId, reportId });
  if (rows.length === 0) return {};
  const [{ org_id, mgmt_no, name, time_zone, stayed, seen, site_id: presentSiteId }] = rows;
  return {
    machine: { org_id, site_id: presentSiteId, mgmt_no, name },
    timeZone: time_zone,
    wasAtSite: Boolean(stayed) || presentSiteId === site_id,
    seen: Boolean(seen),
    openReports: rows.filter((row) => row.item_text !== null),
  };
}
