import { hasNumbers } from '@platespeak/rules/recordSchemas';
import { setText } from '@platespeak/rules/setText';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { Button } from '#src/shared/components/index.js';
import { useProfile } from '#src/shared/state/index.js';
import { useLogSets } from '../hooks/useLogSets.js';
import { lastSetOf, nextPlannedSet } from '../utils/liftContext.js';
import { AddExerciseButton } from './AddExerciseButton.jsx';

/** The one fixed button of a workout: the next planned set, or the last one again, in one touch. */
export function NextSetButton({ workout }) {
  const navigation = useNavigation();
  const { weightUnit } = useProfile();
  const { log, tick } = useLogSets();
  const next = nextPlannedSet(workout);
  const last = lastSetOf(workout);

  if (next && hasNumbers(next)) {
    return (
      <Button
        icon={Check}
        label={`Done: ${setText(next, weightUnit)}`}
        detail={next.exercise}
        onPress={() => tick(next)}
      />
    );
  }
  if (next) {
    return (
      <Button
        icon={Pencil}
        label="Enter the next set"
        detail={next.exercise}
        onPress={() => navigation.navigate('EditSet', { set: next })}
      />
    );
  }
  if (last) {
    return (
      <Button
        icon={Repeat}
        label={`Again: ${setText(last, weightUnit)}`}
        detail={last.exercise}
        onPress={() => log([{ ...last, rpe: null }], 'manual')}
      />
    );
  }
  return <AddExerciseButton isMain workoutId={workout.id} />;
}
