import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Everything that can be tapped. A second tap is ignored until an async `onPress` has ended. */
export function Touchable({ onPress, disabled = false, style, ...rest }) {
  const isRunning = useRef(false);

  async function press() {
    if (isRunning.current) return;
    const work = onPress?.();
    if (!work?.then) return;
    isRunning.current = true;
    try {
      await work;
    } finally {
      isRunning.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
