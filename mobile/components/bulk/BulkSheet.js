import { needsOwnAnswer } from '@eqi/core/bulk';
import { answerOf, findBlockedItems } from '@eqi/core/sheet';
import { counted, RESULT_NAMES } from '@eqi/core/words';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSiteView, useWorkspace } from '../../context/WorkspaceContext.js';
import { mayDiscard } from '../../hooks/useBulkSheets.js';
import { describeSaveFailure } from '../../hooks/useDraft.js';
import { findRival } from '../../hooks/useExistingPrompt.js';
import { useSheet } from '../../hooks/useSheet.js';
import { layout } from '../../styles/theme.js';
import { SheetItems } from '../checklist/SheetItems.js';
import { FaultWarning } from '../faults/FaultWarning.js';
import { machineTitle } from '../machines/MachineRow.js';
import { tell } from '../Modal/questions.js';
import { Button } from '../ui/Button.js';
import { ListRow } from '../ui/List.js';
import { Notice } from '../ui/Notice.js';

export const placeOf = (sheetId, itemId) => `${sheetId} ${itemId}`;

/** "11 OK · 1 NG · 2 to finish" */
function tally(sheet, blocked) {
  const results = sheet.items
    .filter((item) => !blocked.includes(item))
    .map((item) => answerOf(sheet, item).result);
  return [
    ...Object.entries(RESULT_NAMES).map(([key, name]) => [
      results.filter((result) => result === key).length,
      name,
    ]),
    [blocked.length, 'to finish'],
  ]
    .filter(([count]) => count > 0)
    .map((part) => part.join(' '))
    .join(' · ');
}

function LeaveOut({ actions }) {
  const workspace = useWorkspace();
  const label = `Leave out ${actions.current().machine.mgmt_no}`;
  async function leaveOut() {
    if (!(await mayDiscard(workspace, [actions], { title: `${label}?`, label: 'Leave out' }))) return;
    await workspace
      .discardDraft(actions.draftId)
      .catch((error) => tell({ title: 'Not discarded', message: describeSaveFailure(error) }));
  }
  return <Button label={label} variant="quiet" icon="remove-circle-outline" onPress={leaveOut} />;
}

/** One machine of a bulk check. Closed, it shows only the items that "All OK" doesn't cover. */
export const BulkSheet = memo(function BulkSheet({ stored, register, onPlaced }) {
  const navigation = useNavigation();
  const { sheet, flagged, actions, saveError } = useSheet(stored);
  const [isOpen, setOpen] = useState(false);
  const blocked = findBlockedItems(sheet);
  const rival = findRival(useSiteView(), sheet);
  useEffect(() => register(actions, saveError), [register, actions, saveError]);
  const place = useCallback(
    (itemId, card) => onPlaced(placeOf(sheet.id, itemId), card),
    [onPlaced, sheet.id],
  );

  // An exception that is changed back to OK keeps its room, so that the rows below stay put.
  const exceptions = useRef(new Set()).current;
  function shows(item, openFaults) {
    const { result } = answerOf(sheet, item);
    if (result === 'ng' || result === 'na') exceptions.add(item.id);
    return isOpen || exceptions.has(item.id) || flagged.has(item.id) || needsOwnAnswer(item, openFaults);
  }

  return (
    <View testID={`sheet-${sheet.machine.mgmt_no}`} style={layout.stack}>
      <ListRow
        icon={blocked.length === 0 ? 'checkmark-circle' : 'ellipse-outline'}
        title={machineTitle(sheet.machine)}
        subtitle={tally(sheet, blocked)}
        description={`${isOpen ? 'hide' : 'show'} its ${counted(sheet.items.length, 'item')}`}
        chevron={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      <FaultWarning
        machineId={sheet.machine_id}
        exceptDraftId={sheet.id}
        onOpen={(faultId) => navigation.navigate('FaultDetail', { faultId })}
      />
      {rival ? (
        <Notice tone="warning" message={`${rival.inspector_name} has checked it in the meantime.`} />
      ) : null}
      {isOpen || rival ? <LeaveOut actions={actions} /> : null}
      <SheetItems
        sheet={sheet}
        flagged={flagged}
        actions={actions}
        shows={shows}
        caption={sheet.machine.mgmt_no}
        onPlaced={place}
      />
    </View>
  );
});
