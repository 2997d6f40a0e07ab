import { stopsUse } from '@eqi/core/faults';
import { View } from 'react-native';
import { SubmissionNotice } from '../components/checklist/SubmissionNotice.js';
import { FaultActions } from '../components/faults/FaultActions.js';
import { faultBadges } from '../components/faults/faultBadges.js';
import { FaultHistory } from '../components/faults/FaultHistory.js';
import { FaultRow } from '../components/faults/FaultRow.js';
import { machineTitle } from '../components/machines/MachineRow.js';
import { Badge } from '../components/ui/Badge.js';
import { Card } from '../components/ui/Card.js';
import { QueryResult } from '../components/ui/EmptyState.js';
import { Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { Text } from '../components/ui/Text.js';
import { useSiteView } from '../context/WorkspaceContext.js';
import { useFault } from '../hooks/useFaults.js';
import { layout } from '../styles/theme.js';

function explainStop(fault) {
  if (!stopsUse(fault)) return 'Another open fault keeps it out of service.';
  return fault.queued_corrections?.length > 0
    ? 'It stays out of service until the server has the correction.'
    : 'It is out of service until this fault is corrected.';
}

function Fault({ fault, onOpen }) {
  const view = useSiteView();
  const others = view.faultsOf(fault.machine_id).filter(({ id }) => id !== fault.id);
  return (
    <>
      {[fault, ...others].some(stopsUse) && (
        <Notice tone="stop" title={`Do not use ${fault.machine.mgmt_no}`} message={explainStop(fault)} />
      )}
      <Card heading={machineTitle(fault.machine)}>
        <Text variant="strong">{fault.item_text}</Text>
        <View style={layout.wrap}>
          {faultBadges(fault).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
          {view.machineById(fault.machine_id)?.status === 'retired' && (
            <Badge icon="archive" label="Machine retired" />
          )}
        </View>
      </Card>
      <FaultHistory fault={fault} />
      {others.length > 0 && <Text variant="label">Also open on this machine</Text>}
      {others.map((other) => (
        <FaultRow key={other.id} fault={other} onPress={() => onOpen(other.id)} />
      ))}
    </>
  );
}

export function FaultDetailScreen({ navigation, route }) {
  const query = useFault(route.params?.faultId);
  return (
    <Screen
      title="Fault"
      banner={<SubmissionNotice bar />}
      footer={query.data && <FaultActions fault={query.data} />}
    >
      <QueryResult query={query}>
        {(fault) => <Fault fault={fault} onOpen={(faultId) => navigation.push('FaultDetail', { faultId })} />}
      </QueryResult>
    </Screen>
  );
}
