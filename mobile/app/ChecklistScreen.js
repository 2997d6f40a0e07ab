import { countAnswered } from '@eqi/core/sheet';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetHeader } from '../components/checklist/SheetHeader.js';
import { SheetItems } from '../components/checklist/SheetItems.js';
import { FaultWarning } from '../components/faults/FaultWarning.js';
import { Button } from '../components/ui/Button.js';
import { DeadEnd } from '../components/ui/DeadEnd.js';
import { ErrorNotice } from '../components/ui/Notice.js';
import { ProgressBar } from '../components/ui/ProgressBar.js';
import { Screen } from '../components/ui/Screen.js';
import { Text } from '../components/ui/Text.js';
import { useWorkspace } from '../context/WorkspaceContext.js';
import { longPages } from '../device/longPages';
import { openSheet } from '../hooks/openSheet.js';
import { useExistingPrompt } from '../hooks/useExistingPrompt.js';
import { useFirstScreenful } from '../hooks/useFirstScreenful.js';
import { useScrollToItem } from '../hooks/useScrollToItem.js';
import { useSheet } from '../hooks/useSheet.js';
import { useSheetExits } from '../hooks/useSheetExits.js';
import { layout, space } from '../styles/theme.js';

function Sheet({ initial, earlier, onOpen, onCancel }) {
  const navigation = useNavigation();
  const state = useSheet(initial);
  const { sheet, isStored, flagged, actions, saveError } = state;
  const { scrollRef, onPlaced, scrollTo } = useScrollToItem();
  const exits = useSheetExits(state, scrollTo);

  const leaveFor = async (start) => (await exits.mayLeave()) && onOpen(start);
  const changeKind = (kind) => leaveFor({ machineId: sheet.machine_id, method: sheet.method, kind });
  useExistingPrompt(actions, { onKindChange: changeKind, onCancel });

  const screenful = useFirstScreenful();
  // Submit can only scroll to a row that is drawn.
  const count = flagged.size > 0 ? Infinity : screenful;

  const answered = countAnswered(sheet);
  const total = sheet.items.length;
  return (
    <Screen
      title="Checklist"
      scrollRef={scrollRef}
      banner={
        <FaultWarning
          bar
          machineId={sheet.machine_id}
          exceptDraftId={sheet.id}
          onOpen={(faultId) => navigation.navigate('FaultDetail', { faultId })}
        />
      }
      footer={
        <>
          <ErrorNotice error={saveError} />
          <ProgressBar label="Items answered" done={answered} total={total} />
          <View style={layout.row}>
            <Text style={layout.fill}>{`${answered} of ${total} answered`}</Text>
            <Button label="Submit" style={layout.fill} onPress={exits.submit} />
          </View>
        </>
      }
    >
      <SheetHeader
        sheet={sheet}
        earlier={earlier}
        onKindChange={changeKind}
        onOpenEarlier={(draftId) => leaveFor({ draftId })}
      />
      <View style={styles.items}>
        <SheetItems
          sheet={sheet}
          flagged={flagged}
          actions={actions}
          count={count}
          itemStyle={styles.item}
          onPlaced={onPlaced}
        />
      </View>
      {isStored && (
        <Button label="Discard this sheet" variant="quiet" icon="trash-outline" onPress={exits.discard} />
      )}
    </Screen>
  );
}

/** Params are those of `openSheet`. */
export function ChecklistScreen({ navigation, route }) {
  const workspace = useWorkspace();
  // The sheet that the kind toggle came from, to go back to if the other kind's prompt is cancelled.
  const [previous, setPrevious] = useState(null);
  const { draftId, returnedId, machineId, kind, method } = route.params ?? {};
  const { sheet, earlier } = useMemo(
    () => openSheet(workspace.getState(), { draftId, returnedId, machineId, kind, method }),
    [workspace, draftId, returnedId, machineId, kind, method],
  );

  function open(start, cameFrom) {
    setPrevious(cameFrom);
    navigation.replaceParams(start);
  }

  if (!sheet) {
    return (
      <DeadEnd
        title="Checklist"
        heading="This sheet is no longer open"
        message="It was submitted or discarded, or its machine has left the site."
      />
    );
  }
  return (
    <Sheet
      key={sheet.id}
      initial={sheet}
      earlier={earlier}
      onOpen={(start) => open(start, route.params)}
      onCancel={() => (previous ? open(previous, null) : navigation.goBack())}
    />
  );
}

const styles = StyleSheet.create({
  items: { ...longPages.column, marginBottom: -space.md },
  item: { marginBottom: space.md },
});
