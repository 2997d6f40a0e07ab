import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { nfcState, watchNfcSwitch } from '../device/nfc';

const PROBLEMS = {
  ready: null,
  off: 'Turn on NFC in the phone’s settings',
  unsupported: 'NFC is not available on this device',
};

/** Why no tag can be read: null when one can, and undefined until the phone has said. */
export function useNfcProblem() {
  const { data, refetch } = useQuery({ queryKey: ['nfc'], queryFn: nfcState });
  useEffect(() => watchNfcSwitch(refetch), [refetch]);
  return PROBLEMS[data];
}
