// What screens read: the last download with this phone's later work laid over it. The overlay costs as
// much as the queue and the open faults, however many machines the site has.
import { machineStatus, stopsUse } from '@eqi/core/faults';
import memoizeOne from 'memoize-one';
import { overlayFaults } from './faultOverlay.js';
import { overlayInspections } from './inspectionOverlay.js';
import { indexSite } from './siteIndex.js';

// `stoppedIds` is one string, so that the list is reused until a machine stops or returns to service.
function overlayMachines(index, stoppedIds) {
  const stopped = new Set(stoppedIds.split(' '));
  const changed = new Map();
  const machines = index.sortedMachines.map((machine) => {
    const status = machineStatus({ retired: machine.status === 'retired', stopped: stopped.has(machine.id) });
    if (status !== machine.status) changed.set(machine.id, { ...machine, status });
    return changed.get(machine.id) ?? machine;
  });
  return { machines, machineById: (id) => changed.get(id) ?? index.machines.get(id) };
}

function overlayFavorites(stored, entries) {
  const favorites = new Set(stored);
  for (const { step } of entries) {
    if (step.type === 'favorite') favorites[step.body.starred ? 'add' : 'delete'](step.id);
  }
  return favorites;
}

/** Gives a function that returns the same view until one of its arguments changes. */
export function createViewBuilder() {
  const indexOf = memoizeOne(indexSite);
  const machinesOf = memoizeOne(overlayMachines);

  return memoizeOne((snapshot, includes, steps, heldReports, member) => {
    const index = indexOf(snapshot);
    const included = new Set(includes);
    const entries = steps.filter(({ step }) => !step.reply || !included.has(step.stamp));
    const faults = overlayFaults({ index, entries, heldReports, member });
    const stoppedIds = new Set(faults.openFaults.filter(stopsUse).map((fault) => fault.machine_id));
    const { machines, machineById } = machinesOf(index, [...stoppedIds].sort().join(' '));
    return {
      site: snapshot.site,
      machines,
      machineById,
      findByLabel(label) {
        const found = index.findLabel(label) ?? null;
        return found?.machineId ? { machine: machineById(found.machineId) } : found;
      },
      typeOf: index.typeOf,
      checklistFor: index.checklistFor,
      ...faults,
      ...overlayInspections({ index, entries, member }),
      favorites: overlayFavorites(snapshot.favorites, entries),
      pendingApprovals: snapshot.pending_approvals,
    };
  });
}
