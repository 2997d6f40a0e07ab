import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

/** Why a label opened nothing, from `useLabelStart`, and what can be done about it. */
export function LabelNotice({ notice }) {
  if (!notice) return null;
  const { action, ...message } = notice;
  return (
    <>
      {message.title ? <Notice {...message} /> : null}
      {action ? <Button variant="outline" {...action} /> : null}
    </>
  );
}
