import { leadingReport } from '@eqi/core/faults';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { layout } from '../../styles/theme.js';
import { severityBadge, statusBadge } from '../faults/faultBadges.js';
import { PhotoStrip } from '../photos/PhotoStrip.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/List.js';

/** The faults that an inspection found, each in the words and photos of that inspection's own report. */
export function InspectionFaults({ inspection: { id, answers, faults } }) {
  const navigation = useNavigation();
  const named = new Set(answers.map((answer) => answer.fault_id));
  return faults.map((fault) => {
    const report =
      fault.reports.findLast((other) => named.has(other.id) || other.inspection_id === id) ??
      leadingReport(fault);
    const severity = severityBadge(report);
    const status = statusBadge(fault);
    return (
      <View key={fault.id} style={layout.stack}>
        <ListRow
          title={`Fault: ${fault.item_text}`}
          subtitle={report.comment}
          description={`${severity.label}, ${status.label}`}
          onPress={() => navigation.navigate('FaultDetail', { faultId: fault.id })}
        >
          <Badge {...severity} />
          <Badge {...status} />
        </ListRow>
        <PhotoStrip photoIds={report.photo_ids} photos={fault.photos} />
      </View>
    );
  });
}
