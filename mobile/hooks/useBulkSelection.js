import { findBulkObstacle, joinBulk } from '@eqi/core/bulk';
import { useMemo, useState } from 'react';
import { useSiteView, useWorkspace } from '../context/WorkspaceContext.js';
import { newId } from '../device/ids';
import { openSheet } from './openSheet.js';
import { useMachinesOnSite, useToday, useTypeOptions } from './useMachines.js';

/** The choice of a type, and of machines of that type, that begins a bulk check. */
export function useBulkSelection() {
  const workspace = useWorkspace();
  const view = useSiteView();
  const machines = useMachinesOnSite();
  const today = useToday();
  const types = useTypeOptions(machines);
  const [chosenType, setType] = useState(null);
  const [ticked, setTicked] = useState(() => new Set());
  const typeId = types.length === 1 ? types[0].value : chosenType;

  const rows = useMemo(
    () =>
      machines
        .filter((machine) => machine.type_id === typeId)
        .map((machine) => {
          const obstacle = findBulkObstacle(machine, view.countingFor(machine.id, 'pre_use', today));
          return { id: machine.id, machine, obstacle, isSelected: !obstacle && ticked.has(machine.id) };
        }),
    [machines, typeId, view, today, ticked],
  );
  const available = rows.filter((row) => !row.obstacle);
  const selected = available.filter((row) => row.isSelected);

  return {
    types,
    typeId,
    setType,
    rows,
    availableCount: available.length,
    selectedCount: selected.length,
    selectAll: (isOn) => setTicked(new Set(isOn ? available.map((row) => row.id) : [])),
    toggle: (id) =>
      setTicked((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),

    /** Stores a sheet for each selected machine, keeping any answers given today. Resolves to the bulk check's id. */
    async begin() {
      const bulkId = newId();
      const state = workspace.getState();
      const sheets = selected.map(({ id }) => openSheet(state, { machineId: id }).sheet);
      await Promise.all(sheets.map((sheet) => workspace.saveDraft(joinBulk(sheet, bulkId))));
      return bulkId;
    },
  };
}
