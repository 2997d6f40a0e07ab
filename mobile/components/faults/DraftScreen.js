import { FieldError } from '../Form/TextField.js';
import { Button } from '../ui/Button.js';
import { ErrorNotice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';

/** The frame of a report or a correction, given what `useFaultDraft` gives. */
export function DraftScreen({ form, children, ...props }) {
  const { draft, saveError, problem, send, discard } = form;
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={saveError} />
          {/* The field itself may be scrolled out of sight. */}
          <FieldError message={problem && `Not sent. ${problem.message}`} />
          <Button label={`Send ${draft.type}`} onPress={send} />
        </>
      }
      {...props}
    >
      {children}
      {discard ? (
        <Button label={`Discard this ${draft.type}`} variant="quiet" icon="trash-outline" onPress={discard} />
      ) : null}
    </Screen>
  );
}
