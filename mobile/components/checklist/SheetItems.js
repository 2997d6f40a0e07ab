import { answerOf, reportOf } from '@eqi/core/sheet';
import { useMemo } from 'react';
import { useSiteView } from '../../context/WorkspaceContext.js';
import { ChecklistItem } from './ChecklistItem.js';

const NO_FAULTS = [];

/** A machine's open faults by item id. One that this sheet began is its NG, not a fault already open. */
function useOpenFaultsByItem(sheet) {
  const view = useSiteView();
  const { id, machine_id, filed_reports } = sheet;
  return useMemo(() => {
    const byItem = new Map();
    for (const fault of view.faultsOf(machine_id, { exceptDraftId: id })) {
      if (filed_reports.some((report) => report.id === fault.id)) continue;
      byItem.set(fault.item_id, [...(byItem.get(fault.item_id) ?? []), fault]);
    }
    return byItem;
  }, [view, id, machine_id, filed_reports]);
}

/**
 * The rows of a sheet, from `useSheet`. A tap redraws only its own row. `count` draws only the first so many.
 * Among other machines' rows, `shows(item, openFaults)` picks some and `caption` says whose they are.
 */
export function SheetItems({ sheet, flagged, actions, count, itemStyle, shows, caption, onPlaced }) {
  const faultsByItem = useOpenFaultsByItem(sheet);
  return sheet.items.slice(0, count).map((item, index) => {
    const openFaults = faultsByItem.get(item.id) ?? NO_FAULTS;
    if (shows && !shows(item, openFaults)) return null;
    return (
      <ChecklistItem
        key={item.id}
        caption={caption}
        number={index + 1}
        item={item}
        answer={answerOf(sheet, item)}
        report={reportOf(sheet, item)}
        openFaults={openFaults}
        flagged={flagged.has(item.id)}
        actions={actions}
        style={itemStyle}
        onPlaced={onPlaced}
      />
    );
  });
}
