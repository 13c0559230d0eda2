import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { cards, colors, space, text } from '../theme/index.js';
import { useIsInSheet } from './Sheet.jsx';

/** `leading` and `trailing` stand inside the box. With `hidesLabel`, only screen readers get it. */
export function TextField({
  label,
  hidesLabel = false,
  error,
  leading,
  trailing,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own kind of input.
  const Input = useIsInSheet() ? BottomSheetTextInput : TextInput;

  return (
    <View style={[styles.field, style]}>
      {!hidesLabel && <Text style={styles.label}>{label}</Text>}
      <View style={[cards.input, styles.box, isFocused && styles.focused, error && styles.wrong]}>
        {leading}
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.quiet}
          cursorColor={colors.accent}
          style={[styles.input, inputStyle]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" style={[text.detail, styles.error]}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  label: { color: colors.secondary, fontSize: 13, fontWeight: '600' },
  box: { flexDirection: 'row', alignItems: 'center' },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, minHeight: 48, padding: 12, color: colors.text, fontSize: 16 },
  error: { color: colors.danger },
});
