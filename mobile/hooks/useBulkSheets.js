import { findPassable, passAll } from '@eqi/core/bulk';
import { isStopUse } from '@eqi/core/faults';
import { findBlockedItems, judgeAllReadings } from '@eqi/core/sheet';
import { naturalSortKey, sortedBy } from '@eqi/core/text';
import { counted } from '@eqi/core/words';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { announceSubmission } from '../components/checklist/SubmissionNotice.js';
import { confirm, tell } from '../components/Modal/questions.js';
import { shieldFromSecondTap } from '../components/ui/TapShield.js';
import { useSiteView, useWorkspace, useWorkspaceState } from '../context/WorkspaceContext.js';
import { sendReadyStopUse } from './stopUse.js';
import { describeSaveFailure } from './useDraft.js';
import { confirmLosingWork, settleStopUse } from './useDraftExits.js';
import { waitForPhotos } from './useDraftPhotos.js';
import { newStamp } from './useSheet.js';
import { queueSheet } from './useSheetExits.js';

const sheetsIn = (drafts, bulkId) =>
  sortedBy(
    drafts.filter((draft) => bulkId && draft.bulk_id === bulkId),
    (sheet) => naturalSortKey(sheet.machine.mgmt_no),
  );

const holdsStopUse = (sheet) => sheet.reports.some(isStopUse);

const isUntouched = (sheet) => sheet.performed_at === null;

async function settleEach(workspace, actionsList) {
  for (const actions of actionsList) if (!(await settleStopUse(workspace, actions))) return false;
  return true;
}

/** Asks before answers are thrown away, then about any stop-use report among them. */
export async function mayDiscard(workspace, actionsList, question) {
  const message = 'The answers given so far will be removed from this phone.';
  const isEmpty = actionsList.every((actions) => isUntouched(actions.current()));
  return (
    (isEmpty || (await confirm({ ...question, message, variant: 'danger' }))) &&
    settleEach(workspace, actionsList)
  );
}

/**
 * The sheets of one bulk check, and what can be done to them all. Each sheet's card hands in its `useSheet`
 * state through `register`. `onBlocked(sheet, item)` is told the first thing that keeps Submit from working.
 */
export function useBulkSheets(bulkId, onBlocked) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const view = useSiteView();
  const sheets = sheetsIn(
    useWorkspaceState((state) => state.drafts),
    bulkId,
  );
  const current = useCallback(() => sheetsIn(workspace.getState().drafts, bulkId), [workspace, bulkId]);

  const actionsOf = useRef(new Map()).current;
  const allActions = () => current().map(({ id }) => actionsOf.get(id));
  const [saveErrors, setSaveErrors] = useState({});
  const saveError = sheets.map((sheet) => saveErrors[sheet.id]).find(Boolean) ?? null;
  const register = useCallback(
    (actions, error) => {
      const id = actions.draftId;
      actionsOf.set(id, actions);
      setSaveErrors((before) => ((before[id] ?? null) === error ? before : { ...before, [id]: error }));
    },
    [actionsOf],
  );

  const [isFinishing, setFinishing] = useState(false);
  // A ref as well, since a second tap can land before the first has been drawn.
  const isBusy = useRef(false);

  usePreventRemove(sheets.some(holdsStopUse) || saveError !== null, async ({ data }) => {
    const isSafe = !saveError || current().length === 0;
    const mayLeave = (await settleEach(workspace, allActions())) && (isSafe || (await confirmLosingWork()));
    if (mayLeave) navigation.dispatch(data.action);
  });

  // A selection that was never answered is not unfinished work.
  useEffect(
    () => () => {
      const left = current();
      if (left.every(isUntouched)) left.forEach(({ id }) => workspace.discardDraft(id).catch(() => {}));
    },
    [workspace, current],
  );

  async function finish(failureTitle, task) {
    setFinishing(true);
    try {
      await workspace.batch(task);
      shieldFromSecondTap();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setFinishing(false);
      await tell({ title: failureTitle, message: describeSaveFailure(error) });
    }
  }

  async function queueAll() {
    const all = sortedBy(current(), (sheet) => Number(!holdsStopUse(sheet)));
    try {
      for (const sheet of all) await queueSheet(workspace, sheet);
    } catch (error) {
      await sendReadyStopUse(allActions());
      throw error;
    }
    announceSubmission(
      counted(all.length, 'inspection'),
      all.map((sheet) => sheet.id),
    );
  }

  async function submit() {
    for (const { id } of current()) if (!(await waitForPhotos(id))) return;
    if (isBusy.current || current().length === 0) return;
    isBusy.current = true;
    for (const { change } of allActions()) change((sheet) => judgeAllReadings(sheet, newStamp));
    const blocked = current().find((sheet) => findBlockedItems(sheet).length > 0);
    if (blocked) {
      // One machine's missing reading must not hold back another's stop-use report.
      await sendReadyStopUse(allActions());
      onBlocked(blocked, actionsOf.get(blocked.id).review()[0]);
    } else {
      await finish('Not all were submitted', queueAll);
    }
    isBusy.current = false;
  }

  async function discard() {
    const question = { title: 'Discard this bulk check?', label: 'Discard' };
    if (!(await mayDiscard(workspace, allActions(), question))) return;
    await finish('Not discarded', () => Promise.all(current().map(({ id }) => workspace.discardDraft(id))));
  }

  const faultsOf = (sheet) => view.faultsOf(sheet.machine_id, { exceptDraftId: sheet.id });
  return {
    sheets,
    register,
    saveError,
    isFinishing,
    submit,
    canPassAll: sheets.some((sheet) => findPassable(sheet, faultsOf(sheet)).length > 0),
    passAll() {
      const now = new Date().toISOString();
      for (const { change } of allActions()) change((sheet) => passAll(sheet, faultsOf(sheet), now));
    },
    discard,
  };
}
