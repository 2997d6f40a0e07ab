import { describeLimits, describeReading } from '@eqi/core/readings';
import { RESULT_NAMES } from '@eqi/core/words';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles/theme.js';
import { Badge } from '../ui/Badge.js';
import { Text } from '../ui/Text.js';

const LOOKS = {
  ok: { tone: 'ok', icon: 'checkmark' },
  ng: { tone: 'stop', icon: 'close' },
  na: { icon: 'remove' },
};

function Answer({ number, answer }) {
  const limits = describeLimits(answer);
  return (
    <View accessible testID={`answer-${number}`} style={styles.answer}>
      <View style={layout.fill}>
        <Text>{`${number}. ${answer.item_text}`}</Text>
        {answer.value != null && <Text variant="strong">{describeReading(answer.value, answer.unit)}</Text>}
        {limits ? <Text variant="hint">{`Limits: ${limits}`}</Text> : null}
      </View>
      <Badge {...LOOKS[answer.result]} label={RESULT_NAMES[answer.result]} />
    </View>
  );
}

/** Answers as they were recorded, to read only. */
export function Answers({ answers }) {
  return answers.map((answer, index) => <Answer key={index} number={index + 1} answer={answer} />);
}

const styles = StyleSheet.create({
  answer: { ...layout.row, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.sunken },
});
