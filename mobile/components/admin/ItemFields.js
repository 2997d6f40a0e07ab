import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { Checkbox } from '../Form/Checkbox.js';
import { Toggle } from '../Form/ChoiceGroup.js';
import { BoundField, FieldLabel } from '../Form/TextField.js';

const ANSWER_NAMES = { okng: 'OK or NG', number: 'A reading' };
// The decimal keypads have no minus key.
const KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

/** The fields of the item at `index` in the Item Editor's form. */
export function ItemFields({ control, index }) {
  const bind = (name) => ({ control, name: `items.${index}.${name}` });
  const { field: answer } = useController(bind('answer'));
  const { field: critical } = useController(bind('critical'));
  return (
    <>
      <BoundField {...bind('text')} label="What to check" autoFocus />
      <BoundField
        {...bind('hint')}
        label="Hint"
        note="Optional"
        placeholder="What good looks like"
        multiline
      />
      <FieldLabel label="Answered with" />
      <Toggle label="Answered with" names={ANSWER_NAMES} value={answer.value} onChange={answer.onChange} />
      {answer.value === 'number' && (
        <>
          <BoundField
            {...bind('unit')}
            label="Unit"
            note="Optional"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <BoundField {...bind('min')} keyboardType={KEYPAD} label="Lower limit" note="Optional" />
          <BoundField
            {...bind('max')}
            keyboardType={KEYPAD}
            label="Upper limit"
            note="Optional"
            hint="Take the limits from the maker's manual. A reading outside them is NG."
          />
        </>
      )}
      <Checkbox
        label="Critical: an NG starts as Stop use"
        checked={critical.value}
        onChange={critical.onChange}
      />
    </>
  );
}
