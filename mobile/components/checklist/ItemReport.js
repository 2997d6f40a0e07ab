import { isStopUse } from '@eqi/core/faults';
import { describeLimits, describeReading, isWithinLimits, parseReading } from '@eqi/core/readings';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import { FiledReport } from '../faults/FiledReport.js';
import { ReportFields } from '../faults/ReportFields.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

function OutOfLimits({ item, typed }) {
  const { value = null } = parseReading(typed);
  if (value === null || isWithinLimits(value, item)) return null;
  return (
    <Notice
      tone="error"
      message={`${describeReading(value, item.unit)} is outside the limits: ${describeLimits(item)}`}
    />
  );
}

/** What opens under an NG. With no `report`, the item's fault has been reported already. */
export function ItemReport({ item, typed, report, openFaults, problem, actions }) {
  const { machine, machine_id, filed } = actions.current();
  return (
    <View style={styles.report}>
      <OutOfLimits item={item} typed={typed} />
      {report ? (
        <ReportFields
          draftId={actions.draftId}
          report={report}
          openFaults={openFaults}
          problem={problem}
          onChange={(changes) => actions.changeReport(report.id, changes)}
        >
          {isStopUse(report) && (
            <>
              <Button label="Report now" variant="outline" onPress={() => actions.reportNow(item)} />
              <Text variant="hint">
                {`Takes ${machine.mgmt_no} out of service without waiting for the rest of the checklist.`}
              </Text>
            </>
          )}
        </ReportFields>
      ) : (
        <FiledReport machineId={machine_id} reportId={filed[item.id]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  report: {
    gap: space.sm,
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
