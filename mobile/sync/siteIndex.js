import { resolveChecklist } from '@eqi/core/checklist';
import { normalizeTagId } from '@eqi/core/labels';
import { naturalSortKey, sortedBy } from '@eqi/core/text';

export const slotOf = (machineId, kind, period) => `${machineId} ${kind} ${period}`;

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

export function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(row);
  }
  return groups;
}

function indexLabels({ machines, elsewhere }) {
  const codes = new Map();
  const tags = new Map();
  for (const { site_id: siteId, qr_codes, nfc_tag_ids } of elsewhere) {
    for (const code of qr_codes) codes.set(code, { siteId });
    for (const tagId of nfc_tag_ids) tags.set(normalizeTagId(tagId), { siteId });
  }
  for (const { id: machineId, qr_code, nfc_tag_id } of machines) {
    codes.set(qr_code, { machineId });
    if (nfc_tag_id) tags.set(normalizeTagId(nfc_tag_id), { machineId });
  }
  // A tag with no id matches nothing.
  tags.delete(null);
  return ({ qrCode, tagId }) => (qrCode ? codes.get(qrCode) : tags.get(normalizeTagId(tagId)));
}

/** Everything that grows with the number of machines, worked out once for each download. */
export function indexSite(snapshot) {
  const machines = byId(snapshot.machines);
  const types = byId(snapshot.types);
  const overrides = groupBy(snapshot.overrides, (override) => override.machine_id);
  const checklists = new Map();
  const typeOf = (machineId) => types.get(machines.get(machineId)?.type_id);
  return {
    snapshot,
    machines,
    sortedMachines: sortedBy(snapshot.machines, (machine) => naturalSortKey(machine.mgmt_no)),
    findLabel: indexLabels(snapshot),
    typeOf,
    checklistFor(machineId, kind) {
      const key = slotOf(machineId, kind);
      if (!checklists.has(key)) {
        checklists.set(
          key,
          resolveChecklist(typeOf(machineId)?.items ?? [], overrides.get(machineId) ?? [], kind),
        );
      }
      return checklists.get(key);
    },
    counting: new Map(snapshot.counting.map((row) => [slotOf(row.machine_id, row.kind, row.period), row])),
    inspections: byId([...snapshot.counting, ...snapshot.history, ...snapshot.returned]),
  };
}
