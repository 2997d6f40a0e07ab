import { periodOf } from '@eqi/core/periods';
import { periodOfSheet, reopen, startSheet } from '@eqi/core/sheet';
import { newId } from '../device/ids';

const blankSheet = (view, machine, kind, method) =>
  startSheet({ id: newId(), machine, kind, method, items: view.checklistFor(machine.id, kind) });

function reopenReturned(view, id) {
  const inspection = view.returned.find((returned) => returned.id === id);
  if (!inspection) return null;
  const { machine_id, site_id, kind, method } = inspection;
  const machine = view.machineById(machine_id);
  // The machine may have left the site since, and its record can still be mended.
  const sheet = machine
    ? blankSheet(view, machine, kind, method)
    : startSheet({ machine: { ...inspection.machine, id: machine_id, site_id }, kind, items: [] });
  return { ...reopen(sheet, inspection), edit_id: newId() };
}

/**
 * The sheet that a start leads to: a draft by id, a returned inspection, or a machine's sheet for this day
 * or month, resumed if there is one. `earlier` is a draft from before, which never stands in for it.
 */
export function openSheet(
  { view, drafts },
  { draftId, returnedId, machineId, kind = 'pre_use', method = 'select' },
) {
  if (draftId || returnedId) {
    return {
      sheet: drafts.find(({ id }) => id === (draftId ?? returnedId)) ?? reopenReturned(view, returnedId),
    };
  }
  const machine = view.machineById(machineId);
  if (!machine || machine.status === 'retired') return { sheet: null };

  const now = Date.now();
  const zone = view.site.time_zone;
  const isCurrent = (draft) => periodOfSheet(draft, now, zone) === periodOf(kind, now, zone);
  const begun = drafts.filter(
    (draft) =>
      draft.type === 'inspection' &&
      draft.machine_id === machineId &&
      draft.site_id === view.site.id &&
      draft.kind === kind,
  );
  return {
    sheet: begun.find(isCurrent) ?? blankSheet(view, machine, kind, method),
    earlier: begun.find((draft) => !isCurrent(draft)),
  };
}
