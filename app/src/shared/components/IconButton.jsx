import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH_SIZE } from '../theme/index.js';
import { Touchable } from './Touchable.jsx';

/** `bare` leaves out the circle, for use inside a card or a field. */
export function IconButton({
  icon: Icon,
  label,
  color = colors.text,
  bare = false,
  style,
  ...rest
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, !bare && styles.circle, style]} {...rest}>
      <Icon color={color} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
