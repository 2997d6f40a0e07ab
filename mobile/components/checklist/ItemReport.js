import { isStopUse } from '@eqi/core/faults';
import { describeLimits, describeReading, isWithinLimits, parseReading } from '@eqi/core/readings';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import { ReportFields } from '../faults/ReportFields.js';
import { mustChooseSameOrNew, SameOrNew } from '../faults/SameOrNew.js';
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
  const onChange = (changes) => actions.changeReport(report.id, changes);
  let form;
  if (!report) {
    form = (
      <Notice icon="checkmark-circle" message="This fault has been reported. The NG stays linked to it." />
    );
  } else if (mustChooseSameOrNew(report, openFaults)) {
    form = <SameOrNew openFaults={openFaults} onChange={onChange} />;
  } else {
    form = (
      <>
        {report.repeats_id ? <Text variant="hint">Added to the open fault as seen again.</Text> : null}
        <ReportFields draftId={actions.draftId} report={report} problem={problem} onChange={onChange} />
        {isStopUse(report) && (
          <>
            <Button label="Report now" variant="outline" onPress={() => actions.reportNow(item)} />
            <Text variant="hint">
              Takes the machine out of service without waiting for the rest of the checklist.
            </Text>
          </>
        )}
      </>
    );
  }
  return (
    <View style={styles.report}>
      <OutOfLimits item={item} typed={typed} />
      {form}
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
