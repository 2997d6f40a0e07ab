import { formatSpan } from '@eqi/core/periods';
import { counted } from '@eqi/core/words';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { StorageWarning, UnreadableWarning } from '../components/home/PhoneWarnings.js';
import { needsAttention } from '../components/home/QueueBanner.js';
import { confirm, tell } from '../components/Modal/questions.js';
import { Badge } from '../components/ui/Badge.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { List } from '../components/ui/List.js';
import { Screen } from '../components/ui/Screen.js';
import { Text } from '../components/ui/Text.js';
import { useWorkspace, useWorkspaceState } from '../context/WorkspaceContext.js';
import { askAboutConflict } from '../hooks/useConflictPrompt.js';
import { describeSaveFailure } from '../hooks/useDraft.js';
import { layout } from '../styles/theme.js';

const BADGES = {
  waiting: { tone: 'queued', label: 'Waiting to send' },
  sending: { tone: 'info', icon: 'cloud-upload-outline', label: 'Sending' },
  photos: { tone: 'queued', icon: 'images', label: 'Sent, apart from photos' },
  refused: { tone: 'error', label: 'Not accepted' },
  conflict: { tone: 'warning', label: 'Conflict' },
};

const NEXT_STEP = 'It stays on this phone. If Retry does not help, show this to your supervisor.';

const tellNotChanged = (error) => tell({ title: 'Not changed', message: describeSaveFailure(error) });

function QueueItem({ item }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const facts = [
    `Queued ${formatSpan(item.queued_at, Date.now())} ago`,
    item.photos_left > 0 && `${counted(item.photos_left, 'photo')} to go`,
  ];

  async function remove() {
    const message = 'What has not been sent is then lost for good.';
    if (
      await confirm({ title: `Remove ${item.title}?`, message, label: 'Remove for good', variant: 'danger' })
    ) {
      await workspace.remove(item.id).catch(tellNotChanged);
    }
  }

  return (
    <Card heading={item.title}>
      <Text variant="hint">{facts.filter(Boolean).join(' · ')}</Text>
      <View style={layout.wrap}>
        <Badge {...BADGES[item.state]} />
        {item.stop_use ? <Badge tone="stop" label="Stop use" /> : null}
      </View>
      {item.reason ? <Text>{item.reason}</Text> : null}
      {item.state === 'refused' && <Text variant="hint">{NEXT_STEP}</Text>}
      <View style={layout.row}>
        {item.existing ? (
          <Button
            label="Decide"
            style={layout.fill}
            onPress={() => askAboutConflict(workspace, navigation, item)}
          />
        ) : (
          <Button
            label="Retry"
            variant="outline"
            icon="refresh"
            busy={item.state === 'sending'}
            style={layout.fill}
            onPress={() => workspace.retry(item.id).catch(tellNotChanged)}
          />
        )}
        {needsAttention(item) && (
          <Button label="Remove" variant="dangerOutline" style={layout.fill} onPress={remove} />
        )}
      </View>
    </Card>
  );
}

export function QueueScreen() {
  const queue = useWorkspaceState((state) => state.queue);
  const items = useMemo(() => [...queue].sort((a, b) => needsAttention(b) - needsAttention(a)), [queue]);
  return (
    <Screen title="Queued on this phone" scroll={false}>
      <List
        data={items}
        header={
          <>
            <UnreadableWarning />
            <StorageWarning />
          </>
        }
        empty={<EmptyState icon="cloud-done-outline" title="Nothing is waiting to be sent" />}
        renderItem={({ item }) => <QueueItem item={item} />}
      />
    </Screen>
  );
}
