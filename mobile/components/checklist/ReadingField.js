import { StyleSheet } from 'react-native';
import { fonts, space } from '../../styles/theme.js';
import { TextField } from '../Form/TextField.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const flipSign = (typed) => (typed.startsWith('-') ? typed.slice(1) : `-${typed}`);

export function ReadingField({ item, typed, inputRef, onType, onEnd }) {
  // A phone's decimal keypad has no minus key.
  function changeSign() {
    onType(flipSign(typed.trim()));
    inputRef.current.focus();
  }
  return (
    <TextField
      ref={inputRef}
      label={`Reading for ${item.text}${item.unit ? `, in ${item.unit}` : ''}`}
      hideLabel
      placeholder="Reading"
      inputMode="decimal"
      enterKeyHint="done"
      value={typed}
      onChangeText={onType}
      onBlur={onEnd}
      style={typed !== '' && styles.value}
      after={
        <>
          {item.unit ? <Text variant="hint">{item.unit}</Text> : null}
          <Touchable label="Plus or minus" onPress={changeSign} style={styles.sign}>
            <Text variant="heading">±</Text>
          </Touchable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: fonts.bold },
  sign: { alignItems: 'center', marginLeft: space.xs },
});
