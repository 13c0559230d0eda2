import { useNavigation } from '@react-navigation/native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { Button } from '#src/shared/components/index.js';
import { useMoment, useSave } from '#src/shared/hooks/index.js';
import { useLogbook, useProfile } from '#src/shared/state/index.js';
import { colors, layout, space, text, TOUCH_SIZE } from '#src/shared/theme/index.js';
import { changesAfterDrag, changesAfterStep, rowsOf } from '../utils/listRows.js';
import { blankLine, numbersOf } from '../utils/plans.js';
import { newSet } from '../utils/setRecords.js';
import { DRAG_AFTER_MS, DraggableRow } from './DraggableRow.jsx';
import { SetRow } from './SetRow.jsx';

function ExerciseHeading({ exercise, onStep }) {
  const navigation = useNavigation();
  return (
    <DraggableRow
      style={[layout.row, styles.heading]}
      onPress={() => navigation.navigate('EditExercise', { exercise })}
      onStep={onStep}
    >
      <View style={layout.fill}>
        <Text style={text.title}>{exercise.name}</Text>
        {Boolean(exercise.note) && <Text style={text.detail}>{exercise.note}</Text>}
      </View>
      <GripVertical color={colors.quiet} size={20} />
    </DraggableRow>
  );
}

function AddSetButton({ exercise, endedAt }) {
  const navigation = useNavigation();
  const { weightUnit } = useProfile();
  const moment = useMoment();

  function add() {
    const numbers = numbersOf(exercise.sets.at(-1) ?? blankLine(weightUnit));
    // In a finished workout, a new set is one that was lifted and not logged.
    const more = { ...numbers, rpe: null, exercise: exercise.name, completedAt: endedAt };
    navigation.navigate('EditSet', { set: newSet(exercise, moment(), more) });
  }

  return (
    <Button
      compact
      variant="quiet"
      icon={Plus}
      label="Add set"
      aria-label={`Add set to ${exercise.name}`}
      onPress={add}
    />
  );
}

// A set's row shows nothing of the other sets in its exercise.
const contentOf = ({ row: { exercise, ...row }, endedAt }) =>
  JSON.stringify([row, row.set ? null : exercise, endedAt]);

/** A save rebuilds every row's data, so rows are compared by what they show. */
const Row = memo(
  function Row({ row: { kind, key, ...content }, endedAt, onStep }) {
    const move = (step) => onStep({ key, step });
    if (kind === 'exercise') return <ExerciseHeading {...content} onStep={move} />;
    if (kind === 'addSet') return <AddSetButton {...content} endedAt={endedAt} />;
    return <SetRow {...content} isInSession={endedAt === null} onStep={move} />;
  },
  (before, after) => contentOf(before) === contentOf(after),
);

export function ExerciseList({ workout, header, footer }) {
  const logbook = useLogbook();
  const { save } = useSave();
  // The drag waits for a hold, so that a swipe still deletes and a flick still scrolls.
  const [dragGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_AFTER_MS + 20));
  const rows = rowsOf(workout, logbook);

  const moveByStep = useCallback(
    (move) => {
      const current = logbook.workout(workout.id);
      return save(changesAfterStep(move, rowsOf(current, logbook), current));
    },
    [logbook, save, workout.id],
  );

  return (
    <ReorderableList
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={({ item }) => <Row row={item} endedAt={workout.endedAt} onStep={moveByStep} />}
      panGesture={dragGesture}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onReorder={(drag) => save(changesAfterDrag(drag, rows, workout))}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.md },
  heading: { minHeight: TOUCH_SIZE, paddingHorizontal: space.sm, paddingVertical: space.sm },
});
