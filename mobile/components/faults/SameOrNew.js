import { isStopUse } from '@eqi/core/faults';
import { hasDetails, relateReport } from '@eqi/core/sheet';
import { View } from 'react-native';
import { layout } from '../../styles/theme.js';
import { FieldError } from '../Form/TextField.js';
import { ask } from '../Modal/questions.js';
import { Button } from '../ui/Button.js';
import { Text } from '../ui/Text.js';
import { excerptOf } from './excerpt.js';

const QUESTION = 'Is it the fault that is already open?';

/** A report on an item with an open fault begins by saying whether it is that fault again. */
export const mustChooseSameOrNew = (report, openFaults) =>
  openFaults.length > 0 && !report.repeats_id && !report.is_new && !hasDetails(report);

const listChoices = (openFaults) => [
  ...openFaults.map((fault, index) => ({
    label:
      openFaults.length === 1
        ? 'Same fault'
        : `Same fault ${index + 1}: ${excerptOf(fault) || fault.item_text}`,
    variant: 'outline',
    value: { fault },
  })),
  { label: 'New fault', variant: 'outline', value: {} },
];

export function SameOrNew({ report, openFaults, isFlagged, onChange }) {
  return (
    <>
      <Text variant="label">{QUESTION}</Text>
      {listChoices(openFaults).map(({ value, ...button }) => (
        <Button key={button.label} {...button} onPress={() => onChange(relateReport(report, value.fault))} />
      ))}
      <FieldError message={isFlagged && 'Choose “Same fault” or “New fault”.'} />
    </>
  );
}

function describeChoice(report, repeated) {
  if (!report.repeats_id) return 'A new fault, apart from the open one.';
  return repeated && isStopUse(repeated) && !isStopUse(report)
    ? 'Same fault. It stays stop use until it is corrected.'
    : 'Same fault. This is added to its history.';
}

/** Says which was chosen, and lets a slip of the glove be put right. */
export function SameOrNewChosen({ report, openFaults, onChange }) {
  if (openFaults.length === 0) return null;
  const repeated = openFaults.find((fault) => fault.id === report.repeats_id);

  async function chooseAgain() {
    const choice = await ask({ title: QUESTION, choices: listChoices(openFaults) });
    if (choice) onChange(relateReport(report, choice.fault, repeated));
  }

  return (
    <View style={layout.row}>
      <Text variant="hint" style={layout.fill}>
        {describeChoice(report, repeated)}
      </Text>
      <Button label="Change" variant="outline" onPress={chooseAgain} />
    </View>
  );
}
