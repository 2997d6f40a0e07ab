import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { nfcState, watchNfcSwitch } from '../device/nfc';

const PROBLEMS = {
  ready: null,
  off: 'NFC is off: turn it on in Settings',
  unsupported: 'No NFC on this device',
};

/** Why no tag can be read: null when one can, and undefined until the phone has said. */
export function useNfcProblem() {
  const { data, refetch } = useQuery({ queryKey: ['nfc'], queryFn: nfcState });
  useEffect(() => watchNfcSwitch(refetch), [refetch]);
  return PROBLEMS[data];
}
