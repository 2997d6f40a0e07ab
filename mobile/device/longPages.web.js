import { StyleSheet } from 'react-native';

// Styles that keep a tap as quick among 100 rows as among 10. A phone's own views need neither.
export const longPages = StyleSheet.create({
  // Every View and Text is a layer, and each touch is tested against every layer on the page.
  // This is for the parts of a row that overlap nothing.
  part: { position: 'static', zIndex: 'auto' },
  // A flex column measures all its rows again when one changes. A block doesn't, but it ignores `gap`.
  column: { display: 'block' },
});
