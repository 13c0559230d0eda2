import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, text, tint, TOUCH_SIZE } from '../theme/index.js';
import { Touchable } from './Touchable.jsx';

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.text,
  tinted: colors.accent,
  quiet: colors.secondary,
  danger: colors.danger,
};

export function Button({
  label,
  detail,
  icon: Icon,
  variant = 'primary',
  compact = false,
  busy = false,
  disabled = false,
  style,
  ...rest
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...rest}
    >
      {busy && <ActivityIndicator color={color} />}
      {Icon && !busy && <Icon color={color} size={compact ? 18 : 20} />}
      <View style={styles.words}>
        <Text style={[compact ? text.strong : text.cardTitle, styles.label, { color }]}>
          {label}
        </Text>
        {Boolean(detail) && (
          <Text style={[text.caption, styles.label, { color }]} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  compact: { minHeight: TOUCH_SIZE, borderRadius: radius.row },
  words: { flexShrink: 1 },
  label: { textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.input, borderColor: colors.border, borderWidth: 1 },
  tinted: tint(colors.accent),
  quiet: { paddingHorizontal: space.sm },
  danger: tint(colors.danger),
});
