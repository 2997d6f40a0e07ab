// A site lists the faults that were reported there, and those of the machines that are there now.
// Each fault is placed by one report: the earliest of those that give it its status. The states sort
// closed < corrected < open, so a fault's status is the greatest state among its reports.
import { sortedBy } from '@eqi/core/text';
import { FAULT_STATUS_NAMES } from '@eqi/core/words';
import { sql } from 'kysely';
import { loadFaults } from './faults.js';
import { newestFirst, toPage } from './paging.js';
import { equalsUnindexed } from './rows.js';

const anySibling = (condition) =>
  sql`exists (select 1 from reports as sibling where sibling.fault_id = reports.fault_id and ${condition})`;

const STOPS_USE = anySibling(
  sql`${equalsUnindexed('sibling.state', 'open')} and sibling.severity = 'stop_use'`,
);

const isListedAt = (site, table) =>
  sql`(${sql.ref(`${table}.site_id`)} = ${site.id}
    or (select site_id from machines where id = reports.machine_id) = ${site.id})`;

/** Leaves one report for each fault among those that a site lists. */
const placesItsFault = (site) =>
  sql`not ${anySibling(sql`${isListedAt(site, 'sibling')} and (sibling.state > reports.state
    or sibling.state = reports.state and (sibling.reported_at, sibling.id) < (reports.reported_at, reports.id))`)}`;

/** Conditions that between them hold the list, each of which one index serves. */
function sourcesOf(site, state, machineId) {
  if (machineId) return [sql`machine_id = ${machineId} and ${isListedAt(site, 'reports')}`];
  const arrivals = sql`select machine_id from machine_stays join machines on machines.id = machine_id
    where machines.site_id = ${site.id} and machine_stays.site_id <> ${site.id}`;
  const fromElsewhere =
    state === 'open'
      ? sql`machine_id in (${arrivals}) and site_id <> ${site.id}`
      : sql`moved_to = ${site.id}`;
  return [sql`site_id = ${site.id}`, fromElsewhere];
}

async function readPlaces(db, site, { machine_id, status, limit, ...range }, urgent) {
  const states = status ? [status] : Object.keys(FAULT_STATUS_NAMES);
  const places = [];
  for (const state of states.filter((each) => each === 'open' || !urgent)) {
    for (const source of sourcesOf(site, state, machine_id)) {
      const query = db
        .selectFrom('reports')
        .select(['id', 'fault_id', 'reported_at as time'])
        .where(source)
        .where('state', '=', sql.lit(state))
        .where(placesItsFault(site))
        .$if(Boolean(status), (q) => q.where(sql`not ${anySibling(sql`sibling.state > reports.state`)}`))
        .$if(state === 'open', (q) => q.where(urgent ? STOPS_USE : sql`not ${STOPS_USE}`));
      places.push(
        ...(await newestFirst(query, ['reported_at', 'id'], site, range)
          .limit(limit + 1)
          .execute()),
      );
    }
  }
  return sortedBy(places, ({ time, id }) => time + id)
    .reverse()
    .map((place) => ({ ...place, urgent }));
}

/** Open stop-use faults first, then the rest, each newest first. */
export async function pageFaults(db, site, { cursor, ...filters }) {
  const pastUrgent = cursor && !cursor.urgent;
  const places = pastUrgent ? [] : await readPlaces(db, site, { ...filters, cursor }, true);
  if (places.length <= filters.limit) {
    places.push(...(await readPlaces(db, site, { ...filters, cursor: pastUrgent && cursor }, false)));
  }
  const { items, next } = toPage(places, filters.limit, ({ time, id, urgent }) => ({ time, id, urgent }));
  return {
    items: await loadFaults(
      db,
      items.map((place) => place.fault_id),
    ),
    next,
  };
}
