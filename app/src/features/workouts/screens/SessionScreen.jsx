import { plural } from '@platespeak/rules/setText';
import { completedSetsOf, setsOf } from '@platespeak/rules/workouts';
import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader, Button, EmptyState, Screen } from '#src/shared/components/index.js';
import { useLogbook, useServices } from '#src/shared/state/index.js';
import { layout, space } from '#src/shared/theme/index.js';
import { askToConfirm } from '#src/shared/utils/dialogs.js';
import { AddExerciseButton } from '../components/AddExerciseButton.jsx';
import { Elapsed } from '../components/Elapsed.jsx';
import { ExerciseList } from '../components/ExerciseList.jsx';
import { NextSetButton } from '../components/NextSetButton.jsx';
import { QuickEntry } from '../components/QuickEntry.jsx';
import { RestBar } from '../components/RestBar.jsx';
import { WorkoutDone } from '../components/WorkoutDone.jsx';
import { useCloseWhenGone } from '../hooks/useCloseWhenGone.js';
import { useFinishWorkout } from '../hooks/useFinishWorkout.js';

function confirmFinish(workout) {
  const unticked = setsOf(workout).length - completedSetsOf(workout).length;
  if (unticked === 0) return true;
  const message = `${plural(unticked, 'unticked set')} will be dropped.`;
  return askToConfirm({ title: 'Finish this workout?', message, confirmLabel: 'Finish workout' });
}

/** `mic` and `handsFree` are the voice controls, which the shell hands in. */
export function SessionScreen({ mic, handsFree }) {
  const navigation = useNavigation();
  const { keepAwake } = useServices();
  const logbook = useLogbook();
  const finish = useFinishWorkout();
  const [workoutId] = useState(logbook.activeWorkouts()[0]?.id);
  const workout = logbook.workout(workoutId);
  const isActive = workout?.status === 'active';
  const isDone = Boolean(workout) && !isActive && completedSetsOf(workout).length > 0;

  useEffect(() => (isActive ? keepAwake() : undefined), [isActive, keepAwake]);
  useCloseWhenGone(isActive || isDone);

  if (isDone) return <WorkoutDone workout={workout} />;
  if (!isActive) return null;

  const header = (
    <>
      <BackHeader
        title={workout.name}
        detail={<Elapsed since={workout.startedAt} />}
        action={
          <Button
            compact
            variant="tinted"
            label="Finish"
            onPress={async () => (await confirmFinish(workout)) && finish(workout)}
          />
        }
      />
      {handsFree}
    </>
  );
  const footer = (
    <>
      <RestBar />
      <View style={layout.columns}>
        <QuickEntry />
        {mic}
      </View>
      <NextSetButton workout={workout} />
    </>
  );
  const listFooter = (
    <View style={[layout.stack, styles.listFooter]}>
      {setsOf(workout).length === 0 ? (
        <EmptyState
          icon={Dumbbell}
          title="Ready when you are"
          message="Say or type a set, like “squat 3 sets of 5 at 100”, or add an exercise."
        />
      ) : (
        <AddExerciseButton workoutId={workoutId} />
      )}
      <Button
        compact
        variant="quiet"
        label="Rename or delete workout"
        onPress={() => navigation.navigate('EditWorkout', { workoutId })}
      />
    </View>
  );

  return (
    <Screen scrolls={false} gutter={space.md} header={header} footer={footer}>
      <ExerciseList workout={workout} footer={listFooter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listFooter: { paddingTop: space.sm },
});
