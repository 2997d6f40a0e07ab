import { can } from '@eqi/core/permissions';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MachineFields } from '../components/admin/MachineFields.js';
import { MachineLabel } from '../components/admin/MachineLabel.js';
import { Retirement } from '../components/admin/Retirement.js';
import { SaveBar } from '../components/admin/SaveBar.js';
import { TypeChooser } from '../components/admin/TypeChooser.js';
import { TypePreview } from '../components/admin/TypePreview.js';
import { machineTitle } from '../components/machines/MachineRow.js';
import { Button } from '../components/ui/Button.js';
import { DeadEnd } from '../components/ui/DeadEnd.js';
import { ListRow } from '../components/ui/List.js';
import { Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { useMember, useSiteView } from '../context/WorkspaceContext.js';
import { useMachineEditor } from '../hooks/useMachineEditor.js';

function SavedMachine({ machine, editor, isRetyped, children }) {
  const navigation = useNavigation();
  const isRetired = machine.status === 'retired';
  const canStart = can(useMember(), 'inspect') && !isRetired;
  const start = () => navigation.navigate('Checklist', { machineId: machine.id, method: 'select' });
  return (
    <Screen
      title={machineTitle(machine)}
      banner={isRetired && <Notice bar tone="neutral" icon="archive" message="This machine is retired" />}
      footer={
        <SaveBar editor={editor}>{canStart && <Button label="Start checklist" onPress={start} />}</SaveBar>
      }
    >
      {isRetyped ? (
        <Notice
          tone="warning"
          title="Saving replaces its checklists"
          message="Items that you added stay. Changes to the old type's items are dropped. Past records are kept."
        />
      ) : (
        <>
          <MachineLabel machine={machine} />
          <ListRow
            icon="list"
            title="Checklist items"
            subtitle="Add, change, hide or reorder"
            onPress={() => navigation.navigate('ItemEditor', { machineId: machine.id })}
          />
        </>
      )}
      {children}
      <Retirement machine={machine} />
    </Screen>
  );
}

/** Adds a machine, or with `machineId` shows that one's QR code and edits it. */
export function MachineEditorScreen({ navigation, route }) {
  const { machineId } = route.params ?? {};
  const view = useSiteView();
  const stored = view.machineById(machineId);
  // Stands in while the phone's copy of the site lacks the machine: just added, or just moved.
  const [lastKnown, setLastKnown] = useState(stored);
  const machine = stored ?? lastKnown;
  const [isChoosingType, setChoosingType] = useState(!machine);

  const editor = useMachineEditor(machine, (saved, goBack) => {
    if (saved.site_id !== view.site.id) return goBack();
    setLastKnown(saved);
    navigation.setParams({ machineId: saved.id });
  });
  const [typeId, typeName] = editor.form.watch(['type_id', 'type_name']);

  if (machineId && !machine) return <DeadEnd title="Machine" message="It may have moved to another site." />;

  if (isChoosingType) {
    const close = () => setChoosingType(false);
    return (
      <Screen
        key="types"
        title="Choose a type"
        footer={typeId && <Button label={`Keep ${typeName}`} variant="outline" onPress={close} />}
      >
        <TypeChooser
          onChoose={(type) => {
            editor.setType(type);
            close();
          }}
        />
      </Screen>
    );
  }

  const isRetyped = typeId !== machine?.type_id;
  const fields = (
    <>
      <MachineFields form={editor.form} isNew={!machine} onChangeType={() => setChoosingType(true)} />
      {isRetyped && <TypePreview typeId={typeId} />}
    </>
  );
  return machine ? (
    <SavedMachine machine={machine} editor={editor} isRetyped={isRetyped}>
      {fields}
    </SavedMachine>
  ) : (
    <Screen title="Add machine" footer={<SaveBar editor={editor} />}>
      {fields}
    </Screen>
  );
}
