import { StyleSheet, Text } from 'react-native';
import { colors, text } from '../theme/index.js';

/** A bold number with its unit, smaller and grey, beside it. */
export function Figure({ value, unit, size = 17, color = colors.text, style }) {
  return (
    <Text style={[text.figure, { fontSize: size, color }, style]} maxFontSizeMultiplier={1.4}>
      {value}
      {Boolean(unit) && (
        <Text style={[styles.unit, { fontSize: Math.max(12, size / 2) }]}> {unit}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  unit: { color: colors.quiet, fontWeight: '600' },
});
