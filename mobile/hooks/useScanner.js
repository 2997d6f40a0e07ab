import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useLabelStart } from './useLabelStart.js';

// Long enough to lower the phone and tap the notice's button.
const NOTICE_MS = 6000;

/**
 * Turns the camera's stream of sightings into one start or one notice for each label. A label that has
 * opened a checklist needs a tap to open it again, since it is still in view after Submit.
 */
export function useScanner() {
  const navigation = useNavigation();
  const opened = useRef(new Map());
  const inView = useRef(new Map());
  const { notice, setNotice, start } = useLabelStart('qr', {
    onOpen: ({ payload }, machine) => opened.current.set(payload, machine.mgmt_no),
  });

  useFocusEffect(
    useCallback(
      () => () => {
        inView.current.forEach(clearTimeout);
        inView.current.clear();
        setNotice(null);
      },
      [setNotice],
    ),
  );

  function onOutOfView(payload) {
    inView.current.delete(payload);
    if (inView.current.size === 0) setNotice((shown) => (shown?.tone === 'info' ? shown : null));
  }

  // The camera may keep an early render's callback, so this reads only refs and stable objects.
  function onSighting({ data: payload }) {
    if (!navigation.isFocused()) return;
    const timer = inView.current.get(payload);
    clearTimeout(timer);
    inView.current.set(
      payload,
      setTimeout(() => onOutOfView(payload), NOTICE_MS),
    );
    if (timer !== undefined) return;

    const number = opened.current.get(payload);
    if (number === undefined) start({ payload });
    else setNotice({ action: { label: `Open ${number} again`, onPress: () => start({ payload }) } });
  }

  return { notice, onSighting };
}
