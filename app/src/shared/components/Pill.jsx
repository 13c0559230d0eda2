import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, tint } from '../theme/index.js';

export function Pill({ icon: Icon, label, color = colors.secondary }) {
  return (
    <View style={[styles.pill, tint(color)]}>
      {Icon && <Icon color={color} size={14} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1, fontSize: 13, fontWeight: '700', fontVariant: ['tabular-nums'] },
});
