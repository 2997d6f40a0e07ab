import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { DraftGate } from '../components/faults/DraftGate.js';
import { DraftScreen } from '../components/faults/DraftScreen.js';
import { FaultWarning } from '../components/faults/FaultWarning.js';
import { ItemChooser, useReportableItems } from '../components/faults/ItemChooser.js';
import { OpenFaultBadges } from '../components/faults/OpenFaultBadges.js';
import { ReportFields } from '../components/faults/ReportFields.js';
import { SearchField } from '../components/Form/TextField.js';
import { MachineRow, machineTitle } from '../components/machines/MachineRow.js';
import { NoMachines } from '../components/machines/NoMachines.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { List } from '../components/ui/List.js';
import { Screen } from '../components/ui/Screen.js';
import { Text } from '../components/ui/Text.js';
import { startDraft } from '../hooks/useFaultDraft.js';
import { useMachineSearch, useMachinesOnSite, useToday } from '../hooks/useMachines.js';
import { startRepeatDraft, useReportDraft } from '../hooks/useReportDraft.js';
import { layout } from '../styles/theme.js';

const TITLE = 'Report a fault';

function MachineChooser({ onChoose }) {
  const machines = useMachinesOnSite();
  const today = useToday();
  const [query, setQuery] = useState('');
  return (
    <Screen title="Which machine?" scroll={false}>
      <List
        data={useMachineSearch(machines, query)}
        header={<SearchField label="Search by number or name" value={query} onChangeText={setQuery} />}
        empty={
          machines.length === 0 ? (
            <NoMachines />
          ) : (
            <EmptyState
              icon="search"
              title="No machine matches"
              message="Try part of the number on its label."
            />
          )
        }
        renderItem={({ item }) => (
          <MachineRow machine={item} today={today} onPress={() => onChoose(item.id)} />
        )}
      />
    </Screen>
  );
}

function ReportForm({ initial }) {
  const navigation = useNavigation();
  const form = useReportDraft(initial);
  const { draft, report } = form;
  const items = useReportableItems(draft);
  const [isChoosing, setChoosing] = useState(!report);
  const warning = (
    <FaultWarning
      bar
      machineId={draft.machine_id}
      exceptDraftId={draft.id}
      onOpen={(faultId) => navigation.push('FaultDetail', { faultId })}
    />
  );

  function choose(item) {
    form.chooseItem(item);
    setChoosing(false);
  }

  if (isChoosing || !report) {
    return (
      <Screen title={TITLE} banner={warning}>
        <Card heading={machineTitle(draft.machine)}>
          <Text>What is faulty?</Text>
        </Card>
        <ItemChooser items={items} onChoose={choose} />
      </Screen>
    );
  }

  const openFaults = (!draft.fault_id && items.find((item) => item.id === report.item_id)?.openFaults) || [];
  return (
    <DraftScreen title={draft.fault_id ? 'Still faulty' : TITLE} banner={warning} form={form}>
      <Card heading={machineTitle(draft.machine)}>
        <View style={layout.row}>
          <Text variant="strong" style={layout.fill}>
            {report.item_text}
          </Text>
          {!draft.fault_id && (
            <Button label="Change item" variant="outline" onPress={() => setChoosing(true)} />
          )}
        </View>
        <OpenFaultBadges faults={openFaults} />
      </Card>
      <Card>
        <ReportFields
          draftId={draft.id}
          report={report}
          openFaults={openFaults}
          problem={form.problem}
          onChange={form.changeReport}
        />
      </Card>
    </DraftScreen>
  );
}

/** Takes a `machineId`, a `faultId` for "Still faulty", a `draftId`, or nothing. */
export function ReportFaultScreen({ navigation, route: { params = {} } }) {
  const { machineId, faultId, draftId } = params;
  const subject = draftId ?? faultId ?? machineId;
  if (!subject) return <MachineChooser onChoose={(id) => navigation.setParams({ machineId: id })} />;

  function start({ view, fault }) {
    const machine = view.machineById(machineId);
    return fault ? startRepeatDraft(view.site, fault) : machine && startDraft('report', view.site, machine);
  }
  return (
    <DraftGate key={subject} title={TITLE} type="report" params={params} start={start}>
      {(initial) => <ReportForm initial={initial} />}
    </DraftGate>
  );
}
