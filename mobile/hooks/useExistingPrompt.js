import { periodOf } from '@eqi/core/periods';
import { isOwnInspection } from '@eqi/core/permissions';
import { countAnswered, periodOfSheet, supersede, withAnswersOf } from '@eqi/core/sheet';
import { KIND_NAMES } from '@eqi/core/words';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { askAboutExisting } from '../components/checklist/askAboutExisting.js';
import { ask } from '../components/Modal/questions.js';
import { useWorkspace } from '../context/WorkspaceContext.js';

const OTHER_KIND = { pre_use: 'monthly', monthly: 'pre_use' };

/** The record that counts in the sheet's place, unless the sheet is that record or already a copy of it. */
export function findRival(view, sheet) {
  const period = periodOfSheet(sheet, Date.now(), view.site.time_zone);
  const existing = view.countingFor(sheet.machine_id, sheet.kind, period);
  return existing?.id === sheet.id || existing?.id === sheet.supersedes?.id ? undefined : existing;
}

/** A copy starts unanswered. Only the original's inspector may start from its answers. */
async function startCopy(workspace, sheet, existing, signal) {
  const copy = supersede(sheet, existing);
  const isOwn = isOwnInspection(workspace.getState().member, existing) && countAnswered(sheet) === 0;
  const original = isOwn && (await workspace.findInspection(existing.id));
  if (!original?.answers) return copy;
  return ask({
    title: 'Make a correction copy',
    message: 'Start from your answers to mend a mistake, or blank to check the machine again.',
    choices: [
      { label: 'Start blank', value: copy },
      { label: 'Start from my answers', value: withAnswersOf(copy, original) },
    ],
    signal,
  });
}

/** Opens the existing-inspection prompt as a sheet opens, if its day or month already has a record. */
export function useExistingPrompt(actions, { onKindChange, onCancel }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();

  const prompt = useEffectEvent(async (signal) => {
    const { view } = workspace.getState();
    const sheet = actions.current();
    const existing = findRival(view, sheet);
    if (!existing) return;

    const timeZone = view.site.time_zone;
    const other = OTHER_KIND[sheet.kind];
    const isOtherDue = !view.countingFor(sheet.machine_id, other, periodOf(other, Date.now(), timeZone));
    const choice = await askAboutExisting({
      existing,
      timeZone,
      signal,
      exceptDraftId: sheet.id,
      choices: [
        { label: 'Make a correction copy', value: 'copy' },
        ...(isOtherDue
          ? [{ label: `Start ${KIND_NAMES[other].toLowerCase()} inspection`, value: 'other' }]
          : []),
      ],
    });
    const copy = choice === 'copy' && (await startCopy(workspace, sheet, existing, signal));

    if (signal.aborted) return;
    if (copy) actions.change(() => copy);
    else if (choice === 'other') onKindChange(other);
    else if (choice?.screen) navigation.replace(choice.screen, choice.params);
    else onCancel();
  });

  useEffect(() => {
    const leaving = new AbortController();
    prompt(leaving.signal);
    return () => leaving.abort();
  }, []);
}
