import { byUrgency, machineStatus, stopsUse } from '@eqi/core/faults';
import { HISTORY_LENGTH } from '@eqi/core/limits';
import { periodOf } from '@eqi/core/periods';
import { can, holdsSite } from '@eqi/core/permissions';
import { KIND_NAMES } from '@eqi/core/words';
import { findTypesWithItems } from '../data/equipmentTypes.js';
import { listOpenFaults } from '../data/faults.js';
import { listFavorites } from '../data/favorites.js';
import { countPending, listCounting, listReturned, pageInspections } from '../data/inspections.js';
import { listLabelsElsewhere, listMachines } from '../data/machines.js';
import { listSiteOverrides } from '../data/overrides.js';
import { groupBy } from '../data/rows.js';
import { listSitesOf } from '../data/sites.js';
import { readSiteVersion } from '../data/siteVersion.js';
import { showInspection } from './inspectionRecords.js';
import { fingerprint } from './secrets.js';

function groupLabels(labels, member) {
  const bySite = groupBy(labels, ({ site_id }) => (holdsSite(member, site_id) ? site_id : null));
  return [...bySite].map(([site_id, machines]) => ({
    site_id,
    qr_codes: machines.map((machine) => machine.qr_code),
    nfc_tag_ids: machines.flatMap((machine) => machine.nfc_key ?? []),
  }));
}

/** A fault can arrive between two reads, so a status is taken from the faults that go with it. */
function withStatusFrom(faults, machines) {
  const stopped = new Set(faults.filter(stopsUse).map((fault) => fault.machine_id));
  return machines.map((machine) => ({
    ...machine,
    status: machineStatus({ retired: machine.status === 'retired', stopped: stopped.has(machine.id) }),
  }));
}

/** The bulk of a snapshot: the same for every member, and for as long as the site's version is. */
async function readShared(db, site, periods) {
  const machines = await listMachines(db, site.id);
  return {
    machines,
    types: await findTypesWithItems(db, [...new Set(machines.map((machine) => machine.type_id))]),
    overrides: await listSiteOverrides(db, site.id),
    labels: await listLabelsElsewhere(db, site),
    counting: await listCounting(db, site.id, periods),
  };
}

/** The rest, which is read for every request. Faults are here, so that no 304 can ever hide one. */
async function readCurrent(db, member, site) {
  const history = await pageInspections(db, site, { inspector_id: member.user_id, limit: HISTORY_LENGTH });
  const returned = await listReturned(db, site.id, member.user_id);
  // After the inspections, so that no NG is there without its fault.
  const faults = await listOpenFaults(db, site.id);
  return {
    site,
    member,
    sites: await listSitesOf(db, member),
    history: history.items,
    returned: await Promise.all(returned.map((record) => showInspection(db, record))),
    faults: faults.sort(byUrgency),
    favorites: await listFavorites(db, member.user_id, site.id),
    pending_approvals: can(member, 'approve') ? await countPending(db, site.id) : 0,
  };
}

const digestOf = (part) => fingerprint(JSON.stringify(part)).slice(0, 24);

// Of the content, which has a fixed order, so every server gives the same. Weak, as it serves the compressed form too.
const etagOf = (sharedDigest, current) => `W/"${sharedDigest}-${digestOf(current)}"`;

/**
 * Gives `(member, site, heldEtag) -> {etag, snapshot}`: all that a phone needs to work at a site with
 * no signal. There is no `snapshot` when the phone already holds it.
 */
export function createSnapshotReader({ db, clock }) {
  const lastReadBySite = new Map();

  return async (member, site, heldEtag = '') => {
    const periods = Object.keys(KIND_NAMES).map((kind) => periodOf(kind, clock.now(), site.time_zone));
    // Before the rows, so that a write in between can only cause one more read.
    const version = await readSiteVersion(db, site, periods);
    const last = lastReadBySite.get(site.id);
    if (last?.version === version && heldEtag.includes(last.digest)) {
      if (etagOf(last.digest, await readCurrent(db, member, site)) === heldEtag) return { etag: heldEtag };
    }

    const shared = await readShared(db, site, periods);
    const current = await readCurrent(db, member, site);
    const digest = digestOf(shared);
    lastReadBySite.set(site.id, { version, digest });
    const etag = etagOf(digest, current);
    if (etag === heldEtag) return { etag };
    const { machines, labels, ...rest } = shared;
    const derived = {
      machines: withStatusFrom(current.faults, machines),
      elsewhere: groupLabels(labels, member),
    };
    return { etag, snapshot: { ...current, ...rest, ...derived } };
  };
}
