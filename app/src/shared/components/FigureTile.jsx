import { StyleSheet, Text, View } from 'react-native';
import { cards, space, text } from '../theme/index.js';
import { Figure } from './Figure.jsx';

/** A labelled figure. Put two or three in a `layout.columns`. */
export function FigureTile({ label, ...figure }) {
  return (
    <View accessible style={[cards.row, styles.tile]}>
      <Figure size={20} style={styles.figure} {...figure} />
      <Text style={[text.label, styles.label]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 12,
  },
  figure: { textAlign: 'center' },
  label: { fontSize: 11, letterSpacing: 0.8, textAlign: 'center' },
});
