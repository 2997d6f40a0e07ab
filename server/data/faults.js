import { buildFault } from '@eqi/core/faults';
import { MAX_PHOTOS } from '@eqi/core/limits';
import { sql } from 'kysely';
import { listClosures, listCorrections } from './corrections.js';
import { listPhotos } from './photos.js';
import { locateFault, reportRows } from './reports.js';
import { equalsUnindexed, groupBy } from './rows.js';

// Keeps each query far below the engines' limits on parameters.
const IDS_PER_QUERY = 1000;

async function inBatches(ids, read) {
  const rows = [];
  for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
    rows.push(await read(ids.slice(start, start + IDS_PER_QUERY)));
  }
  return rows.flat();
}

function toReport(row) {
  const { fault_id, state, moved_to, content_hash, org_id, machine_site_id, mgmt_no, name, ...report } = row;
  report.repeats_id = fault_id === report.id ? null : fault_id;
  return report;
}

/** The photos that a report or correction lists, then any others that its author sent for it. */
function photosOf(owner, owner_kind, uploads = []) {
  const sent = uploads
    .filter((photo) => photo.owner_kind === owner_kind && photo.uploaded_by === owner.reported_by)
    .map((photo) => photo.id);
  return [...new Set([...owner.photo_ids, ...sent])]
    .slice(0, MAX_PHOTOS)
    .map((id) => ({ id, uploaded: sent.includes(id), owner_kind, owner_id: owner.id }));
}

/** A fault as the API gives it, from its stored rows. */
export function assembleFault(
  machine,
  reports,
  { corrections = [], closures = [], uploads = new Map() } = {},
) {
  const fault = buildFault({
    reports: reports.map(toReport),
    corrections: corrections.map(({ content_hash, ...correction }) => correction),
    closures,
  });
  return Object.assign(fault, {
    org_id: machine.org_id,
    machine: { mgmt_no: machine.mgmt_no, name: machine.name },
    machine_site_id: machine.site_id,
    photos: [
      ...fault.reports.flatMap((report) => photosOf(report, 'fault', uploads.get(report.id))),
      ...corrections.flatMap((correction) => photosOf(correction, 'correction', uploads.get(correction.id))),
    ],
  });
}

const listReports = (db, faultIds) =>
  reportRows.all(
    db
      .selectFrom('reports')
      .leftJoin('machines', 'machines.id', 'reports.machine_id')
      .selectAll('reports')
      .select(['org_id', 'machines.site_id as machine_site_id', 'mgmt_no', 'name'])
      .where('fault_id', 'in', faultIds)
      .orderBy('received_at')
      .orderBy('reports.id'),
  );

/** Whole faults, in the order of their ids. */
export async function loadFaults(db, ids) {
  const byFault = async (list) =>
    groupBy(await inBatches(ids, (some) => list(db, some)), (row) => row.fault_id);
  const reports = await byFault(listReports);
  const corrections = await byFault(listCorrections);
  const closures = await byFault(listClosures);
  const ownerIds = [...reports.values(), ...corrections.values()].flat().map((owner) => owner.id);
  const uploads = groupBy(
    await inBatches(ownerIds, (some) => listPhotos(db, some)),
    (photo) => photo.owner_id,
  );
  return ids
    .filter((id) => reports.has(id))
    .map((id) => {
      const [{ org_id, mgmt_no, name, machine_site_id }] = reports.get(id);
      const rest = { corrections: corrections.get(id), closures: closures.get(id), uploads };
      return assembleFault({ org_id, mgmt_no, name, site_id: machine_site_id }, reports.get(id), rest);
    });
}

/** The fault with this id, or with a report of this id. */
export async function findFault(db, id) {
  const located = await locateFault(db, id);
  return located && (await loadFaults(db, [located.fault_id]))[0];
}

async function loadFaultsOf(db, reportQuery) {
  const rows = await reportQuery.select('fault_id').execute();
  return loadFaults(db, [...new Set(rows.map((row) => row.fault_id))].sort());
}

/** The faults that an inspection has named in any revision, or whose reports name it. */
export const listInspectionFaults = (db, { id, machine_id, report_ids }) =>
  loadFaultsOf(
    db,
    db
      .selectFrom('reports')
      .where((eb) => eb.or([eb('inspection_id', '=', id), ...report_ids.map((each) => eb('id', '=', each))]))
      .where(equalsUnindexed('machine_id', machine_id)),
  );

/** The open faults of the machines that are at a site now. */
export const listOpenFaults = (db, siteId) =>
  loadFaultsOf(
    db,
    db
      .selectFrom('reports')
      .where(sql`state = 'open'`)
      .where('machine_id', 'in', db.selectFrom('machines').select('id').where('site_id', '=', siteId)),
  );
