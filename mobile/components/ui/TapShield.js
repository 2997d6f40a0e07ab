import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from '../../hooks/createStore.js';

const DOUBLE_TAP_MS = 300;

const isRaised = createStore(false);

/** For a form that closes or a dialog that opens: a double tap's second tap would press whatever is now there. */
export const shieldFromSecondTap = () => isRaised.set(true);

export function TapShield() {
  const raised = isRaised.useValue();
  useEffect(() => {
    if (!raised) return undefined;
    const timer = setTimeout(() => isRaised.set(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [raised]);
  return raised ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
