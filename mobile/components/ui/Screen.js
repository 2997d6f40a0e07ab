import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../../styles/theme.js';
import { IconButton } from './Button.js';
import { Text } from './Text.js';

const Header = memo(function Header({ title, action, top }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  return (
    <View style={[styles.header, { paddingTop: top + space.xs }]}>
      {!isFirst && (
        <IconButton icon="arrow-back" label="Back" color={colors.text} onPress={navigation.goBack} />
      )}
      <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
});

/**
 * The frame of every screen, clear of the status bar, home bar and keyboard. `banner` and `footer` stay
 * in view. A screen that brings its own list or camera passes `scroll={false}`.
 */
export function Screen({ title, action, banner, footer, scroll = true, scrollRef, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Header title={title} action={action} top={top} />
      {banner}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          style={layout.fill}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer ? (
        // With large text or the keyboard open, a footer can be taller than the room that is left.
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.footer}
          contentContainerStyle={styles.footerContent}
        >
          {footer}
        </ScrollView>
      ) : null}
      <View style={{ height: bottom, backgroundColor: footer ? colors.card : colors.page }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  title: { flex: 1, paddingHorizontal: space.md, marginVertical: 10 },
  content: { flexGrow: 1, padding: space.md, gap: space.md },
  footerContent: { padding: space.md, gap: space.sm },
  footer: {
    flexGrow: 0,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
