import { StyleSheet, Text as NativeText } from 'react-native';
import { typography } from '../../styles/theme.js';

const styles = StyleSheet.create(typography);

export function Text({ variant = 'body', color, style, ...props }) {
  return <NativeText style={[styles[variant], color && { color }, style]} {...props} />;
}
