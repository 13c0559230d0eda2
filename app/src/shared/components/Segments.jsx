import { StyleSheet, Text, View } from 'react-native';
import { cards, colors, radius, space, tint, TOUCH_SIZE } from '../theme/index.js';
import { Touchable } from './Touchable.jsx';

/** One choice of a few. `options` maps each value to its label. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={[cards.input, styles.track]}>
      {Object.entries(options).map(([option, optionLabel]) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={[styles.segment, option === value && styles.chosen]}
          onPress={() => onChange(option)}
        >
          <Text
            style={[styles.label, option === value && styles.chosenLabel]}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {optionLabel}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.row - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: tint(colors.accent),
  label: { color: colors.secondary, fontSize: 15, fontWeight: '600' },
  chosenLabel: { color: colors.accent },
});
