import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { confirmDiscard, useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { layout } from '../../styles/theme.js';
import { CommentField } from '../Form/CommentField.js';
import { Button } from '../ui/Button.js';
import { ErrorNotice } from '../ui/Notice.js';

/** One text that `schema` checks and `mutation` sends. It stays through any failure, and goes only after a question. */
export function NoteForm({ label, initial = '', schema, mutation, submitLabel, onSent, onCancel }) {
  const [text, setText] = useState(initial);
  const [wasTried, setTried] = useState(false);
  const checked = schema.safeParse(text);
  const isChanged = text.trim() !== initial;

  useLeaveGuard(isChanged && !mutation.isSuccess);

  function submit() {
    setTried(true);
    if (checked.success) mutation.mutate(checked.data, { onSuccess: onSent });
  }

  async function cancel() {
    if (!isChanged || (await confirmDiscard())) onCancel();
  }

  return (
    <>
      <CommentField
        label={label}
        autoFocus
        value={text}
        error={wasTried ? checked.error?.issues[0].message : undefined}
        style={styles.input}
        onChangeText={setText}
      />
      <ErrorNotice error={mutation.error} />
      <View style={layout.row}>
        <Button label="Cancel" variant="quiet" disabled={mutation.isPending} onPress={cancel} />
        <Button label={submitLabel} busy={mutation.isPending} style={layout.fill} onPress={submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A long text scrolls, so that the buttons stay above the keyboard.
  input: { maxHeight: 110 },
});
