import { Circle, Path, Svg } from 'react-native-svg';
import { colors } from '../theme/index.js';

/** A plate holding a sound wave, as on the app's icon. */
export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={colors.accent} />
      <Circle cx={50} cy={50} r={40} fill="none" stroke={colors.onAccent} strokeWidth={2.5} />
      <Path
        d="M28 45v10M39 37v26M50 28v44M61 37v26M72 45v10"
        stroke={colors.onAccent}
        strokeWidth={6.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
