import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, layout, radius, size, space, typography } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <View accessible role="alert" style={layout.row}>
      <Icon name="alert-circle" size={18} color={colors.ng} />
      <Text variant="caption" color={colors.ng} style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

/** A field's name, with a counter or other short `note` at the far end. */
export function FieldLabel({ label, note, noteColor }) {
  return (
    <View style={layout.row}>
      <Text variant="label" style={layout.fill}>
        {label}
      </Text>
      {note ? (
        <Text variant="hint" color={noteColor}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** `before` and `after` sit inside the box. With `hideLabel` the label is for screen readers only. */
export function TextField({ label, hideLabel, note, hint, error, before, after, style, onBlur, ...props }) {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && <FieldLabel label={label} note={note} noteColor={error ? colors.ng : undefined} />}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          {...props}
        />
        {after}
      </View>
      {hint ? <Text variant="hint">{hint}</Text> : null}
      <FieldError message={error} />
    </View>
  );
}

/** A TextField for one value of a react-hook-form form. */
export function BoundField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function SearchField({ label, ...props }) {
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={
        <View style={styles.searchIcon}>
          <Icon name="search" color={colors.muted} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.primary },
  invalid: { borderColor: colors.ng, outlineColor: colors.ng },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    padding: space.md,
    // The box shows the focus, as it also holds what is before and after the text.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  searchIcon: { paddingLeft: space.md },
});
