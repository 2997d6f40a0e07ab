import { useEffect, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';
import { shieldFromSecondTap, TapShield } from '../ui/TapShield.js';
import { Text } from '../ui/Text.js';
import { questions } from './questions.js';

/** Draws the first waiting question. */
export function DialogHost() {
  const [question] = questions.useValue();
  // What one user was asked is not for the next.
  useEffect(() => () => questions.set([]), []);
  useLayoutEffect(() => {
    if (question) shieldFromSecondTap();
  }, [question]);
  if (!question) return null;
  const { title, message, content, choices = [], dismissLabel = 'Cancel', answer } = question;
  const dismiss = () => answer(undefined);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={dismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView key={title} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {content?.(answer)}
            {message ? <Text>{message}</Text> : null}
            {choices.map(({ value, ...button }, index) => (
              <Button
                key={button.label}
                variant={index === 0 ? 'primary' : 'outline'}
                {...button}
                onPress={() => answer(value)}
              />
            ))}
            {dismissLabel ? <Button label={dismissLabel} variant="quiet" onPress={dismiss} /> : null}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: '85%',
    maxWidth: 440,
    maxHeight: '85%',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: { padding: space.lg, gap: space.md },
});
