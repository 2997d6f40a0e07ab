import { TRAIL_EVENT_NAMES } from '@eqi/core/inspections';
import { formatDateTime } from '@eqi/core/periods';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { Answers } from './Answers.js';

function EarlierAnswers({ answers }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Answers at the time"
        variant="quiet"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <Answers answers={answers} />}
    </>
  );
}

/** Who did what to an inspection, oldest first. */
export function Trail({ trail = [], timeZone }) {
  if (trail.length === 0) return null;
  return (
    <Card heading="Trail" testID="trail">
      {trail.map(({ event, at, by_name, note, answers }, index) => (
        <View key={index} style={layout.stack}>
          <View accessible>
            <Text variant="label">{`${TRAIL_EVENT_NAMES[event]} by ${by_name}`}</Text>
            <Text variant="hint">{formatDateTime(at, timeZone)}</Text>
            {note ? <Text>{note}</Text> : null}
            {event === 'guidance' && !note && <Text variant="hint">The guidance was removed.</Text>}
          </View>
          {answers ? <EarlierAnswers answers={answers} /> : null}
        </View>
      ))}
    </Card>
  );
}
