import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { colors, space, text } from '../theme/index.js';

export function Loading({ message }) {
  return (
    <View accessible aria-busy style={styles.box}>
      <ActivityIndicator color={colors.accent} />
      <Text style={text.detail}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
});
