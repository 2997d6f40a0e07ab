import { overridesFor, resolveItems } from '@eqi/core/checklist';
import { findTypesWithItems } from '../data/equipmentTypes.js';
import { findMachine, withMachineLock } from '../data/machines.js';
import { listOverrides, replaceOverrides } from '../data/overrides.js';

/** A machine's items of one kind, by one of core's two resolvers. */
export async function readItems(db, machine, kind, resolve) {
  const [type] = await findTypesWithItems(db, [machine.type_id]);
  return resolve(type.items, await listOverrides(db, machine.id), kind);
}

export function saveItems(db, machineId, { kind, items }) {
  return withMachineLock(db, machineId, async (trx) => {
    const machine = await findMachine(trx, machineId);
    const [type] = await findTypesWithItems(trx, [machine.type_id]);
    const overrides = overridesFor(type.items, items, kind);
    await replaceOverrides(trx, machineId, kind, overrides);
    return resolveItems(type.items, overrides, kind);
  });
}
