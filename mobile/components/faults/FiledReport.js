import { useNavigation } from '@react-navigation/native';
import { useSiteView } from '../../context/WorkspaceContext.js';
import { Notice } from '../ui/Notice.js';
import { EntryDetails } from './FaultHistory.js';

/** Stands under an NG whose report can no longer change. To add to it is to open its fault. */
export function FiledReport({ machineId, reportId }) {
  const navigation = useNavigation();
  const isIt = (report) => report.id === reportId;
  const fault = useSiteView()
    .faultsOf(machineId)
    .find(({ reports }) => reports.some(isIt));
  return (
    <>
      <Notice
        icon="checkmark-circle"
        message="This fault has been reported. The NG stays linked to it."
        onPress={fault && (() => navigation.navigate('FaultDetail', { faultId: fault.id }))}
      />
      {fault ? <EntryDetails entry={fault.reports.find(isIt)} photos={fault.photos} /> : null}
    </>
  );
}
