import { invitationSchema } from '@eqi/core/schemas/accounts';
import { AccessFields } from '../components/admin/AccessFields.js';
import { EditorGate } from '../components/admin/EditorGate.js';
import { SaveBar } from '../components/admin/SaveBar.js';
import { BoundField } from '../components/Form/TextField.js';
import { Card } from '../components/ui/Card.js';
import { Screen } from '../components/ui/Screen.js';
import { useSiteView } from '../context/WorkspaceContext.js';
import { useEditor, useServerData } from '../hooks/useAdministration.js';
import { useLinkSender } from '../hooks/useLinkSender.js';

const TITLE = 'Invite a member';

function InvitationForm({ members, sites }) {
  // An invitation would replace a member's roles and sites with this form's.
  const schema = invitationSchema.refine(({ email }) => !members.some((member) => member.email === email), {
    path: ['email'],
    error: 'They are already a member. Open them in Members to send a new link.',
  });
  const editor = useEditor({
    schema,
    defaultValues: { email: '', roles: ['inspector'], site_ids: [useSiteView().site.id] },
    refusals: { email_taken: 'email' },
    send: useLinkSender(),
    onSaved: (invitation, goBack) => goBack(),
  });
  const { control } = editor.form;
  return (
    <Screen title={TITLE} footer={<SaveBar editor={editor} label="Send invitation" />}>
      <Card>
        <BoundField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <AccessFields control={control} sites={sites} />
    </Screen>
  );
}

export function InviteScreen() {
  return (
    <EditorGate title={TITLE} queries={[useServerData('/members'), useServerData('/sites')]}>
      {(members, sites) => <InvitationForm members={members} sites={sites} />}
    </EditorGate>
  );
}
