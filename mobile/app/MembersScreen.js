import { formatDateTime } from '@eqi/core/periods';
import { searchable } from '@eqi/core/text';
import { useState } from 'react';
import { describeRoles } from '../components/admin/AccessFields.js';
import { EditorGate } from '../components/admin/EditorGate.js';
import { LinkWarning } from '../components/admin/LinkWarning.js';
import { SearchField } from '../components/Form/TextField.js';
import { ask } from '../components/Modal/questions.js';
import { Badge } from '../components/ui/Badge.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { List, ListRow } from '../components/ui/List.js';
import { ErrorNotice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { Text } from '../components/ui/Text.js';
import { useSiteView } from '../context/WorkspaceContext.js';
import { useChange, useServerData } from '../hooks/useAdministration.js';
import { useLinkSender } from '../hooks/useLinkSender.js';

/** `person` is a member, or else the `invitation` of someone who has yet to join. */
function PersonRow({ person: { display_name, email, roles, active, invitation }, onPress }) {
  const badges = [
    active === false && { icon: 'ban', label: 'Deactivated' },
    invitation && { tone: 'info', icon: 'mail', label: display_name ? 'New link not used yet' : 'Invited' },
  ].filter(Boolean);
  return (
    <ListRow
      title={display_name ?? email}
      subtitle={display_name && email}
      description={[describeRoles(roles), ...badges.map((badge) => badge.label)].join(', ')}
      onPress={onPress}
    >
      <Text variant="caption">{describeRoles(roles)}</Text>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </ListRow>
  );
}

function listPeople(members, invitations) {
  const byEmail = new Map(members.map((member) => [member.email, member]));
  for (const invitation of invitations) {
    byEmail.set(invitation.email, { ...(byEmail.get(invitation.email) ?? invitation), invitation });
  }
  return [...byEmail.values()];
}

function People({ people, navigation }) {
  const { time_zone } = useSiteView().site;
  const [query, setQuery] = useState('');
  const sendLink = useLinkSender();
  const change = useChange((api, { action, invitation }) =>
    action === 'renew'
      ? sendLink(api, invitation)
      : api.post('/invitations/withdraw', { email: invitation.email }),
  );

  async function open({ user_id, invitation }) {
    if (user_id) return navigation.navigate('MemberEditor', { userId: user_id });
    const action = await ask({
      title: invitation.email,
      message: `Their link works until ${formatDateTime(invitation.expires_at, time_zone)}. Either choice ends it.`,
      choices: [
        { label: 'Send a new link', value: 'renew' },
        { label: 'Withdraw invitation', variant: 'dangerOutline', value: 'withdraw' },
      ],
    });
    if (action) change.mutate({ action, invitation });
  }

  const isMatch = ({ display_name = '', email }) =>
    searchable(`${display_name}|${email}`).includes(searchable(query));
  return (
    <Screen
      title="Members"
      scroll={false}
      footer={
        <>
          <ErrorNotice error={change.error} />
          <Button
            label="Invite"
            icon="person-add"
            busy={change.isPending}
            onPress={() => navigation.navigate('Invite')}
          />
        </>
      }
    >
      <List
        data={people.filter(isMatch)}
        keyExtractor={(person) => person.email}
        header={
          <>
            <LinkWarning />
            <SearchField label="Search by name or email" value={query} onChangeText={setQuery} />
          </>
        }
        empty={
          <EmptyState
            icon="search"
            title="Nobody matches"
            message="Try part of their email, or invite them."
          />
        }
        renderItem={({ item }) => <PersonRow person={item} onPress={() => open(item)} />}
      />
    </Screen>
  );
}

export function MembersScreen({ navigation }) {
  return (
    <EditorGate title="Members" queries={[useServerData('/members'), useServerData('/invitations')]}>
      {(members, invitations) => <People people={listPeople(members, invitations)} navigation={navigation} />}
    </EditorGate>
  );
}
