import { leadingReport } from '@eqi/core/faults';
import { repeatOf } from '@eqi/core/sheet';
import { Button } from '../ui/Button.js';
import { Text } from '../ui/Text.js';

/** A report on an item with an open fault begins by saying whether it is that fault again. */
export const mustChooseSameOrNew = (report, openFaults) =>
  openFaults.length > 0 &&
  !report.repeats_id &&
  !report.is_new &&
  report.comment === '' &&
  report.photo_ids.length === 0;

export function SameOrNew({ openFaults, onChange }) {
  return (
    <>
      <Text variant="label">Is it the fault that is already open?</Text>
      {openFaults.map((fault, index) => (
        <Button
          key={fault.id}
          label={
            openFaults.length === 1
              ? 'Same fault'
              : `Same fault: ${leadingReport(fault).comment || index + 1}`
          }
          onPress={() => onChange(repeatOf(fault))}
        />
      ))}
      <Button label="New fault" variant="outline" onPress={() => onChange({ is_new: true })} />
    </>
  );
}
