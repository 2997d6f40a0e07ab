import { Button } from '../ui/Button.js';
import { ErrorNotice, Notice } from '../ui/Notice.js';

/** The footer of a form from `useEditor`. `children` take the button's place while there is nothing to save. */
export function SaveBar({ editor, label = 'Save', children }) {
  const { isDirty, isInvalid, isSaving, isSaved, error, submit } = editor;
  return (
    <>
      {isSaved && <Notice tone="ok" message="Saved" />}
      <ErrorNotice error={isInvalid ? { message: 'Not saved. Correct what is marked in red.' } : error} />
      {(!isDirty && children) || <Button label={label} busy={isSaving} onPress={submit} />}
    </>
  );
}
