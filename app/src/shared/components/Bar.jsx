import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useFill } from '../hooks/useFill.js';
import { colors, radius } from '../theme/index.js';

/** `share` runs from 0 to 1. The words beside a bar say what it shows. */
export function Bar({ share, color = colors.accent }) {
  const fill = useFill(share);
  const filled = useAnimatedStyle(() => ({ width: `${fill.get() * 100}%` }));
  return (
    <View style={styles.bar}>
      <Animated.View style={[styles.bar, { backgroundColor: color }, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.selected },
});
