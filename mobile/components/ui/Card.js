import { StyleSheet, View } from 'react-native';
import { surfaces } from '../../styles/theme.js';
import { Text } from './Text.js';

const styles = StyleSheet.create(surfaces);

export function Card({ heading, style, children, ...props }) {
  return (
    <View style={[styles.card, style]} {...props}>
      {heading ? (
        <Text variant="heading" role="heading">
          {heading}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
