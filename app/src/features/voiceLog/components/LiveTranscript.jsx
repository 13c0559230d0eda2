import { StyleSheet, Text } from 'react-native';
import { Card } from '#src/shared/components/index.js';
import { colors, space, text } from '#src/shared/theme/index.js';

export function LiveTranscript({ words, style }) {
  return (
    <Card style={[styles.card, style]}>
      <Text style={[text.label, styles.label]}>Listening</Text>
      <Text style={text.title}>{words || 'Go ahead…'}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, backgroundColor: colors.input, borderColor: colors.accent },
  label: { color: colors.accent },
});
