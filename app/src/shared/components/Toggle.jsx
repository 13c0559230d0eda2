import { StyleSheet, Switch, Text, View } from 'react-native';
import { colors, layout, space, text, TOUCH_SIZE } from '../theme/index.js';
import { Touchable } from './Touchable.jsx';

/** A label and a switch. The whole row is the control. */
export function Toggle({ icon: Icon, label, detail, value, onChange, style, ...rest }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      style={[styles.row, style]}
      onPress={() => onChange(!value)}
      {...rest}
    >
      {Icon && <Icon color={value ? colors.accent : colors.secondary} size={22} />}
      <View style={layout.fill}>
        <Text style={text.strong}>{label}</Text>
        {Boolean(detail) && (
          <Text style={text.detail} numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.inert}>
        <Switch
          value={value}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor={value ? colors.onAccent : colors.secondary}
          ios_backgroundColor={colors.border}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  inert: { pointerEvents: 'none' },
});
