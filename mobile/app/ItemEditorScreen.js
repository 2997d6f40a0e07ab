import { KIND_NAMES } from '@eqi/core/words';
import { useState } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { EditorGate } from '../components/admin/EditorGate.js';
import { ItemCard } from '../components/admin/ItemCard.js';
import { SaveBar } from '../components/admin/SaveBar.js';
import { Toggle } from '../components/Form/ChoiceGroup.js';
import { machineTitle } from '../components/machines/MachineRow.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { DeadEnd } from '../components/ui/DeadEnd.js';
import { Screen } from '../components/ui/Screen.js';
import { Text } from '../components/ui/Text.js';
import { useSiteView } from '../context/WorkspaceContext.js';
import { useServerData } from '../hooks/useAdministration.js';
import { useFirstScreenful } from '../hooks/useFirstScreenful.js';
import { useItemEditor } from '../hooks/useItemEditor.js';
import { confirmDiscard } from '../hooks/useLeaveGuard.js';
import { space } from '../styles/theme.js';

const TITLE = 'Checklist items';

function ItemList({ machine, kind, items, onKindChange }) {
  const editor = useItemEditor({ machineId: machine.id, kind, items });
  const { form, fields, open, actions, isDirty } = editor;
  const scrollRef = useAnimatedRef();
  const screenful = useFirstScreenful();
  const changeKind = async (other) => (!isDirty || (await confirmDiscard())) && onKindChange(other);
  // The grid lays a new row out at its top first, and focusing the row would scroll there.
  const sortable = fields.filter(({ id }) => !open?.isNew || id !== open.id).slice(0, screenful);
  const cardFor = (id) => (
    <ItemCard key={id} control={form.control} id={id} isOpen={id === open?.id} actions={actions} />
  );

  return (
    <Screen title={TITLE} scrollRef={scrollRef} footer={<SaveBar editor={editor} />}>
      <Card heading={machineTitle(machine)}>
        <Text variant="hint">
          Changes are for this machine only, and leave past records as they are. To reorder, use the arrows,
          or hold ≡ and drag.
        </Text>
        <Toggle label="Checklist" names={KIND_NAMES} value={kind} onChange={changeKind} />
      </Card>
      <Sortable.Grid
        data={sortable}
        keyExtractor={(item) => item.id}
        rowGap={space.sm}
        customHandle
        sortEnabled={!open}
        overDrag="vertical"
        itemsLayoutTransitionMode="reorder"
        activeItemScale={1}
        scrollableRef={scrollRef}
        onDragEnd={({ fromIndex, toIndex }) => actions.move(fromIndex, toIndex)}
        renderItem={({ item: { id } }) => cardFor(id)}
      />
      {open?.isNew ? cardFor(open.id) : null}
      <Button label="Add item" icon="add" variant="outline" onPress={actions.add} />
    </Screen>
  );
}

function MachineItems({ machine }) {
  const [kind, setKind] = useState('pre_use');
  const query = useServerData(`/machines/${machine.id}/items?kind=${kind}`);
  return (
    <EditorGate title={TITLE} queries={[query]}>
      {(items) => <ItemList key={kind} machine={machine} kind={kind} items={items} onKindChange={setKind} />}
    </EditorGate>
  );
}

export function ItemEditorScreen({ route }) {
  const machine = useSiteView().machineById(route.params?.machineId);
  return machine ? (
    <MachineItems machine={machine} />
  ) : (
    <DeadEnd title={TITLE} message="The machine may have moved to another site." />
  );
}
