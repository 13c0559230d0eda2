import { StyleSheet } from 'react-native';
import { colors, radius, space } from './tokens.js';

const outlined = { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 };

export const cards = StyleSheet.create({
  card: { ...outlined, borderRadius: radius.card, padding: space.md, gap: space.md },
  row: { ...outlined, borderRadius: radius.row, paddingHorizontal: space.md },
  input: { ...outlined, backgroundColor: colors.input, borderRadius: radius.row },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // Side by side with their tops level, as fields that may each show an error.
  columns: { flexDirection: 'row', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stack: { gap: space.sm },
});
