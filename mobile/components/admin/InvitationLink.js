import { formatDateTime } from '@eqi/core/periods';
import { useMutation } from '@tanstack/react-query';
import { sharing } from '../../device/share';
import { ask } from '../Modal/questions.js';
import { Button } from '../ui/Button.js';
import { ErrorNotice, Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

const MAIL_NOTICES = {
  sent: { tone: 'ok', message: 'It has been mailed. You can also pass it on yourself.' },
  failed: { tone: 'warning', message: 'The mail could not be sent. Pass the link on yourself.' },
  off: { message: 'This server sends no mail. Pass the link on yourself.' },
};

function InvitationLink({ invitation: { email, link, mail, expires_at }, timeZone }) {
  const share = useMutation({ mutationFn: (started) => started });
  return (
    <>
      <Text variant="label">{email}</Text>
      <Notice {...MAIL_NOTICES[mail]} />
      <Text selectable>{link}</Text>
      <Text variant="hint">
        {`It works once, until ${formatDateTime(expires_at, timeZone)}, and is not shown again. Whoever opens it sets the password.`}
      </Text>
      <ErrorNotice error={share.error && { message: 'That did not work. Select the link, and copy it.' }} />
      {sharing ? (
        <Button
          label={(share.isSuccess && sharing.doneLabel) || sharing.label}
          onPress={() => share.mutate(sharing.send(link))}
        />
      ) : null}
    </>
  );
}

export const showInvitationLink = (invitation, timeZone) =>
  ask({
    title: 'Invitation link',
    content: () => <InvitationLink invitation={invitation} timeZone={timeZone} />,
    dismissLabel: 'Done',
  });
