import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../components/Modal/questions.js';

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    label: 'Discard',
    variant: 'danger',
    dismissLabel: 'Keep editing',
  });

/** Asks before a screen with unsaved changes is left. Gives a way to go back without asking, after a save. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const isDone = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDone.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isDone.current = true;
    // The user may have left, or opened another screen, while the save was on its way.
    if (navigation.isFocused()) navigation.goBack();
  };
}
