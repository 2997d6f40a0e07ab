import { isOwnInspection } from '@eqi/core/permissions';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/WorkspaceContext.js';
import { layout } from '../../styles/theme.js';
import { tell } from '../Modal/questions.js';
import { Button } from '../ui/Button.js';
import { ErrorNotice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

// The second half of a double tap must not approve the record that the first half opened.
const SETTLING_MS = 600;

/** Return and Approve. `approve` is from `useReview`, and `isNext` says that the last decision opened this one. */
export function Decision({ inspection, approve, isNext, onApproved, onReturn }) {
  const isOwn = isOwnInspection(useMember(), inspection);
  const [hasSettled, setSettled] = useState(!isNext);
  const isSending = useRef(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);

  async function send() {
    if (isSending.current) return;
    isSending.current = true;
    try {
      onApproved(await approve.mutateAsync());
    } catch (error) {
      isSending.current = false;
      if (!error.offline) tell({ title: 'Your approval was not recorded', message: error.message });
    }
  }

  return (
    <>
      {approve.error?.offline && <ErrorNotice error={approve.error} />}
      {isOwn && (
        <Text variant="hint">This is your own inspection, so another approver has to approve it.</Text>
      )}
      <View style={layout.row}>
        <Button label="Return" variant="outline" style={layout.fill} onPress={onReturn} />
        <Button
          label="Approve"
          disabled={isOwn || !hasSettled}
          busy={approve.isPending}
          style={layout.fill}
          onPress={send}
        />
      </View>
    </>
  );
}
