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
import { showInspection } from './inspectionRecords.js';

async function readElsewhere(db, member, site) {
  const labels = await listLabelsElsewhere(db, site);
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

/** All that a phone needs to work at a site with no signal. Its order is fixed, so that its ETag is too. */
export async function readSnapshot({ db, clock }, member, site) {
  const periods = Object.keys(KIND_NAMES).map((kind) => periodOf(kind, clock.now(), site.time_zone));
  const machines = await listMachines(db, site.id);
  const counting = await listCounting(db, site.id, periods);
  const history = await pageInspections(db, site, { inspector_id: member.user_id, limit: HISTORY_LENGTH });
  const returned = await listReturned(db, site.id, member.user_id);
  // After the inspections, so that no NG is there without its fault.
  const faults = await listOpenFaults(db, site.id);
  return {
    site,
    member,
    sites: await listSitesOf(db, member),
    machines: withStatusFrom(faults, machines),
    types: await findTypesWithItems(db, [...new Set(machines.map((machine) => machine.type_id))]),
    overrides: await listSiteOverrides(db, site.id),
    elsewhere: await readElsewhere(db, member, site),
    counting,
    history: history.items,
    returned: await Promise.all(returned.map((record) => showInspection(db, record))),
    faults: faults.sort(byUrgency),
    favorites: await listFavorites(db, member.user_id, site.id),
    pending_approvals: can(member, 'approve') ? await countPending(db, site.id) : 0,
  };
}
