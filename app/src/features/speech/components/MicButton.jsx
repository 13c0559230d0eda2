import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useServices } from '#src/shared/state/index.js';
import { colors, radius } from '#src/shared/theme/index.js';

const LONGEST_TAP_MS = 350;

// A thumb drifts while its owner talks.
const DRIFT = 200;

/**
 * Hold to talk, release to finish. A tap starts listening until the next tap, or calls
 * `onTap` if there is one. `mayStart` can refuse.
 */
export function MicButton({
  dictation,
  label,
  size,
  disabled = false,
  mayStart = () => true,
  onTap,
}) {
  const { clock } = useServices();
  const press = useRef(null);
  const wasTouched = useRef(false);
  const isStill = useReducedMotion();
  const { isListening, level } = dictation;
  const pulse = useAnimatedStyle(() => ({
    transform: [{ scale: 1.15 + (isStill ? 0 : level.get() * 0.35) }],
  }));

  function pressIn() {
    const starts = !isListening && mayStart();
    press.current = { at: clock.now(), starts };
    wasTouched.current = true;
    if (starts) dictation.start();
  }

  function pressOut() {
    const { at, starts } = press.current;
    const isTap = starts && clock.now() - at < LONGEST_TAP_MS && !dictation.words;
    if (!isTap) dictation.finish();
    else if (onTap) {
      dictation.cancel();
      onTap();
    }
  }

  // A screen reader or a keyboard presses with no touch before it.
  function activate() {
    if (wasTouched.current) wasTouched.current = false;
    else if (isListening) dictation.finish();
    else if (mayStart()) (onTap ?? dictation.start)();
  }

  const Icon = isListening ? AudioLines : disabled ? MicOff : Mic;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isListening}
      disabled={disabled}
      pressRetentionOffset={DRIFT}
      style={{ width: size, height: size }}
      onPress={activate}
      onPressIn={pressIn}
      onPressOut={pressOut}
    >
      {isListening && <Animated.View style={[styles.circle, styles.halo, pulse]} />}
      <View style={[styles.circle, disabled && styles.off]}>
        <Icon color={disabled ? colors.quiet : colors.onAccent} size={size * 0.42} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  halo: { opacity: 0.25 },
  off: { backgroundColor: colors.selected },
});
