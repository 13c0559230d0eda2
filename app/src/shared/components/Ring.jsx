import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { useFill } from '../hooks/useFill.js';
import { colors } from '../theme/index.js';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `share` runs from 0 to 1. The children stand in the middle. */
export function Ring({ share, color, size, thickness = 12, children }) {
  const fill = useFill(share);
  const r = (size - thickness) / 2;
  const length = 2 * Math.PI * r;
  const circle = { cx: size / 2, cy: size / 2, r, fill: 'none', strokeWidth: thickness };
  const filled = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - fill.get()) }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.selected} />
          <AnimatedCircle
            {...circle}
            stroke={color}
            strokeLinecap={share > 0 ? 'round' : 'butt'}
            strokeDasharray={length}
            animatedProps={filled}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
