import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { HealthSyncFailure } from '#src/features/health/index.js';
import { BackHeader, Button, IconButton, Screen } from '#src/shared/components/index.js';
import { useLogbook, useToday } from '#src/shared/state/index.js';
import { layout, space } from '#src/shared/theme/index.js';
import { dayText } from '#src/shared/utils/format.js';
import { AddExerciseButton } from '../components/AddExerciseButton.jsx';
import { ExerciseList } from '../components/ExerciseList.jsx';
import { WorkoutFigures } from '../components/WorkoutFigures.jsx';
import { useCloseWhenGone } from '../hooks/useCloseWhenGone.js';
import { useStartWorkout } from '../hooks/useStartWorkout.js';
import { planOf } from '../utils/plans.js';

export function PastWorkoutScreen({ navigation, route }) {
  const { workoutId } = route.params;
  const today = useToday();
  const start = useStartWorkout();
  const stored = useLogbook().workout(workoutId);
  useCloseWhenGone(stored);
  if (!stored) return null;

  // A workout that finished by itself still holds its unticked sets.
  const withLiftedSets = (exercise) => ({
    ...exercise,
    sets: exercise.sets.filter((set) => set.completedAt),
  });
  const workout = { ...stored, exercises: stored.exercises.map(withLiftedSets) };
  const plan = planOf(workout);

  const edit = (
    <IconButton
      icon={Pencil}
      label="Rename, move or delete"
      onPress={() => navigation.navigate('EditWorkout', { workoutId })}
    />
  );
  const figures = (
    <View style={[layout.stack, styles.block]}>
      <WorkoutFigures workout={workout} />
      <HealthSyncFailure workout={workout} />
    </View>
  );
  const actions = (
    <View style={[layout.stack, styles.block]}>
      <AddExerciseButton workoutId={workoutId} />
      <Button
        compact
        variant="secondary"
        icon={BookmarkPlus}
        label="Save as template"
        onPress={() => navigation.navigate('Plan', { plan })}
      />
    </View>
  );

  return (
    <Screen
      scrolls={false}
      gutter={space.md}
      header={
        <BackHeader title={workout.name} detail={dayText(workout.localDay, today)} action={edit} />
      }
      footer={
        <Button
          icon={Repeat}
          label="Repeat workout"
          onPress={async () => (await start('manual', plan)) && navigation.replace('Session')}
        />
      }
    >
      <ExerciseList workout={workout} header={figures} footer={actions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: space.sm },
});
