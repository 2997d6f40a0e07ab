import { Pressable, StyleSheet } from 'react-native';
import { size } from '../../styles/theme.js';

// A browser would end text entry before the tap lands, and what that reveals could move the target.
const keepFocus = (event) => event.preventDefault();

/** The one pressable: big enough for a glove, labelled, and it shows the press. */
export function Touchable({ label, role = 'button', disabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onMouseDown={keepFocus}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
