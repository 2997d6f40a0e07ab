import { describeLimits, parseReading } from '@eqi/core/readings';
import { findItemProblem } from '@eqi/core/sheet';
import { RESULT_NAMES } from '@eqi/core/words';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { longPages } from '../../device/longPages';
import { colors, layout, space } from '../../styles/theme.js';
import { OpenFaultBadges } from '../faults/OpenFaultBadges.js';
import { ChoiceGroup } from '../Form/ChoiceGroup.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { ItemReport } from './ItemReport.js';
import { ReadingField } from './ReadingField.js';

const RESULTS = [
  { value: 'ok', label: RESULT_NAMES.ok, color: colors.ok, icon: 'checkmark' },
  { value: 'ng', label: RESULT_NAMES.ng, color: colors.ng, icon: 'close' },
  { value: 'na', label: RESULT_NAMES.na, color: colors.na, icon: 'remove' },
];

/** Says what the item lacks. Once that is mended it keeps its room, so that the rows below stay put. */
function Reminder({ message }) {
  const lastMessage = useRef(message);
  if (message) lastMessage.current = message;
  if (!lastMessage.current) return null;
  return (
    <View
      accessible={Boolean(message)}
      role="alert"
      aria-hidden={!message}
      style={[layout.row, !message && styles.mended]}
    >
      <Icon name="alert-circle" size={18} color={colors.attention} />
      <Text variant="caption" color={colors.attention} style={layout.fill}>
        {lastMessage.current}
      </Text>
    </View>
  );
}

/** One line of the sheet. It shows its problem only when `flagged`: after Submit, or after a bad reading. */
export const ChecklistItem = memo(function ChecklistItem(props) {
  const { caption, number, item, answer, report, openFaults, flagged, actions, style, onPlaced } = props;
  const input = useRef(null);
  const problem = flagged ? findItemProblem(item, answer, report) : null;
  const isOnItem = problem?.field === 'result' || problem?.field === 'reading';
  const limits = describeLimits(item);

  function choose(result) {
    const lacksReading =
      item.answer === 'number' && result === 'ok' && parseReading(answer.typed).value == null;
    actions.choose(item, result);
    if (lacksReading) input.current.focus();
  }

  return (
    <Card
      ref={(card) => onPlaced?.(item.id, card)}
      testID={`item-${number}`}
      style={[styles.card, answer.result === 'ng' && styles.ng, problem && styles.blocked, style]}
    >
      <View style={longPages.part}>
        {caption ? (
          <Text variant="caption" color={colors.primary}>
            {caption}
          </Text>
        ) : null}
        <Text variant="strong" style={longPages.part}>{`${number}. ${item.text}`}</Text>
        {item.hint ? (
          <Text variant="hint" style={longPages.part}>
            {item.hint}
          </Text>
        ) : null}
        {limits ? <Text variant="caption">{`Limits: ${limits}`}</Text> : null}
      </View>
      <OpenFaultBadges faults={openFaults} />
      {item.answer === 'number' && (
        <ReadingField
          item={item}
          typed={answer.typed}
          inputRef={input}
          onType={(typed) => actions.type(item, typed)}
          onEnd={() => actions.judge(item)}
        />
      )}
      <ChoiceGroup label={item.text} options={RESULTS} value={answer.result} onChange={choose} />
      <Reminder message={isOnItem ? problem.message : null} />
      {answer.result === 'ng' && (
        <ItemReport
          item={item}
          typed={answer.typed}
          report={report}
          openFaults={openFaults}
          problem={problem}
          actions={actions}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: colors.card, padding: space.card - 2 },
  ng: { borderColor: colors.ng },
  blocked: { borderColor: colors.attention, backgroundColor: colors.attentionTint },
  mended: { opacity: 0 },
});
