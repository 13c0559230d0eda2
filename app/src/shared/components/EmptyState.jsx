import { StyleSheet, Text, View } from 'react-native';
import { colors, space, text } from '../theme/index.js';
import { Button } from './Button.jsx';
import { Card } from './Card.jsx';

/** `action` is `{ label, onPress }`. */
export function EmptyState({ icon: Icon, title, message, action }) {
  return (
    <Card style={styles.card}>
      <Icon color={colors.quiet} size={28} />
      <View style={styles.words}>
        <Text style={[text.cardTitle, styles.centered]}>{title}</Text>
        <Text style={[text.detail, styles.centered]}>{message}</Text>
      </View>
      {action && <Button variant="secondary" compact {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm },
  words: { gap: space.xs, marginBottom: space.xs },
  centered: { textAlign: 'center' },
});
