import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, Text } from 'react-native';
import { Figure, Touchable } from '#src/shared/components/index.js';
import { colors, layout, space, text, tint, TOUCH_SIZE } from '#src/shared/theme/index.js';
import { useActiveWorkout } from '../hooks/useActiveWorkout.js';
import { Elapsed } from './Elapsed.jsx';

/** Stands above the tab bar, so the workout is one touch from every tab. */
export function ActiveWorkoutBar() {
  const navigation = useNavigation();
  const workout = useActiveWorkout();
  if (!workout) return null;
  return (
    <Touchable
      aria-label={`Resume ${workout.name}`}
      style={[layout.row, styles.bar]}
      onPress={() => navigation.navigate('Session')}
    >
      <Timer color={colors.accent} size={20} />
      <Text style={[text.strong, layout.fill]} numberOfLines={1}>
        {workout.name}
      </Text>
      <Figure value={<Elapsed since={workout.startedAt} />} color={colors.accent} />
      <ChevronUp color={colors.accent} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...tint(colors.accent),
    borderWidth: 0,
    borderTopWidth: 1,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.lg,
  },
});
