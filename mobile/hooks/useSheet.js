import { isStopUse } from '@eqi/core/faults';
import { parseReading } from '@eqi/core/readings';
import * as sheets from '@eqi/core/sheet';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { confirm } from '../components/Modal/questions.js';
import { useWorkspace } from '../context/WorkspaceContext.js';
import { newId } from '../device/ids';
import { sendAheadOfSheet } from './stopUse.js';
import { useDraft } from './useDraft.js';
import { waitForPhotos } from './useDraftPhotos.js';

export const newStamp = () => ({ id: newId(), now: new Date().toISOString() });

const confirmDiscardingReport = () =>
  confirm({
    title: 'Discard this fault report?',
    message: 'Its comment and photos will be removed.',
    label: 'Discard report',
    variant: 'danger',
    dismissLabel: 'Keep it',
  });

const confirmKeepingFault = () =>
  confirm({
    title: 'The fault stays reported',
    message: 'Changing this answer does not take the report back. Only a correction clears a fault.',
    label: 'Change the answer',
    dismissLabel: 'Keep NG',
  });

/** A checklist being filled in: the sheet, the items flagged as lacking something, and what a row can do. */
export function useSheet(initial) {
  const workspace = useWorkspace();
  const { draft: sheet, isStored, current, change, saveError } = useDraft(initial);
  const [flagged, setFlagged] = useState(() => new Set());

  const actions = useMemo(() => {
    const flag = (items) => setFlagged((before) => new Set([...before, ...items.map((item) => item.id)]));
    const typedFor = (item) => sheets.answerOf(current(), item).typed;

    function judge(item) {
      change((before) => sheets.judgeReading(before, item, newStamp()));
      if (parseReading(typedFor(item)).error) flag([item]);
    }

    async function mayClearNg(item) {
      if (sheets.reportOf(current(), item) && !(await waitForPhotos(current().id))) return false;
      const report = sheets.reportOf(current(), item);
      return report ? !sheets.hasDetails(report) || confirmDiscardingReport() : confirmKeepingFault();
    }

    // A second tap can land before the first report is stored.
    let isReporting = false;

    const sendAhead = (reports) => sendAheadOfSheet(workspace, { current, change }, reports);

    return {
      draftId: current().id,
      current,
      change,
      judge,
      sendAhead,
      type: (item, typed) => change((before) => sheets.typeReading(before, item, typed, newStamp())),
      changeReport: (id, changes) => change((before) => sheets.changeReport(before, id, changes)),

      async choose(item, result) {
        Keyboard.dismiss();
        if (result === 'ok' && sheets.findReadingProblem(item, typedFor(item))) {
          judge(item);
          // An NG that stands is reason enough: its report shows the reading against the limits.
          if (sheets.answerOf(current(), item).result !== 'ng') flag([item]);
          return;
        }
        const clearsNg = result !== 'ng' && sheets.answerOf(current(), item).result === 'ng';
        if (clearsNg && !(await mayClearNg(item))) return;
        change((before) => sheets.setResult(before, item, result, newStamp()));
      },

      async reportNow(item) {
        Keyboard.dismiss();
        if (isReporting) return;
        isReporting = true;
        const report = (await waitForPhotos(current().id)) && sheets.reportOf(current(), item);
        if (report && sheets.findReportProblem(report)) flag([item]);
        else if (report && isStopUse(report)) await sendAhead([report]);
        isReporting = false;
      },

      /** Judges any reading still being typed, then flags and returns the items that block Submit. */
      review() {
        Keyboard.dismiss();
        change((before) => sheets.judgeAllReadings(before, newStamp));
        const blocked = sheets.findBlockedItems(current());
        flag(blocked);
        return blocked;
      },
    };
  }, [workspace, current, change]);

  return { sheet, isStored, flagged, actions, saveError };
}
