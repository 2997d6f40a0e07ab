import { memberSchema } from '@eqi/core/schemas/accounts';
import { AccessFields } from '../components/admin/AccessFields.js';
import { ActiveField } from '../components/admin/ActiveField.js';
import { EditorGate } from '../components/admin/EditorGate.js';
import { SaveBar } from '../components/admin/SaveBar.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { DeadEnd } from '../components/ui/DeadEnd.js';
import { ErrorNotice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { Text } from '../components/ui/Text.js';
import { useChange, useEditor, useServerData } from '../hooks/useAdministration.js';
import { useLinkSender } from '../hooks/useLinkSender.js';

function NewLink({ member }) {
  const link = useChange(useLinkSender());
  return (
    <>
      <Text variant="hint">Forgotten password? A new link lets them set another.</Text>
      <ErrorNotice error={link.error} />
      <Button
        label="Send a new link"
        icon="mail-outline"
        variant="outline"
        busy={link.isPending}
        onPress={() => link.mutate(member)}
      />
    </>
  );
}

function MemberForm({ member, sites }) {
  const { user_id, display_name, email, roles, site_ids, active } = member;
  const editor = useEditor({
    schema: memberSchema,
    defaultValues: { roles, site_ids, active },
    send: (api, values) => api.put(`/members/${user_id}`, values),
    onSaved: (saved, goBack) => goBack(),
  });
  const { control } = editor.form;
  return (
    <Screen title={display_name} footer={<SaveBar editor={editor} />}>
      <Card>
        <Text variant="label" selectable>
          {email}
        </Text>
        {active && <NewLink member={member} />}
      </Card>
      <AccessFields control={control} sites={sites} />
      <ActiveField
        control={control}
        hint="Untick to deactivate. They are signed out at once, and work still queued on their phone can't be sent. Their records are kept."
      />
    </Screen>
  );
}

export function MemberEditorScreen({ route }) {
  return (
    <EditorGate title="Member" queries={[useServerData('/members'), useServerData('/sites')]}>
      {(members, sites) => {
        const member = members.find(({ user_id }) => user_id === route.params?.userId);
        return member ? (
          <MemberForm member={member} sites={sites} />
        ) : (
          <DeadEnd title="Member" message="Choose a member from the list." />
        );
      }}
    </EditorGate>
  );
}
