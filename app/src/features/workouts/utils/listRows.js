// A workout is drawn as one flat list, so that both an exercise and a set can be dragged.
import { lastTimeFor } from './liftContext.js';

export function rowsOf(workout, logbook) {
  return workout.exercises.flatMap((exercise) => {
    const { id, name, sets } = exercise;
    const lastTime =
      workout.status === 'active'
        ? lastTimeFor(sets, { logbook, name, workoutId: workout.id })
        : [];
    return [
      { kind: 'exercise', key: id, exercise },
      ...sets.map((set, index) => ({
        kind: 'set',
        key: `set/${set.id}`,
        exercise,
        set,
        number: index + 1,
        lastTime: lastTime[index],
      })),
      { kind: 'addSet', key: `add/${id}`, exercise },
    ];
  });
}

const siblingsOf = ({ exercise, set }, workout) => (set ? exercise.sets : workout.exercises);

/** The records whose `order` changes when a row's set or exercise takes a place among its kind. */
function moveTo(position, row, workout) {
  const moved = row.set ?? row.exercise;
  return siblingsOf(row, workout)
    .filter((each) => each !== moved)
    .toSpliced(Math.max(0, position), 0, moved)
    .flatMap((record, order) => (record.order === order ? [] : { ...record, order }));
}

export function changesAfterStep({ key, step }, rows, workout) {
  const row = rows.find((each) => each.key === key);
  return moveTo(siblingsOf(row, workout).indexOf(row.set ?? row.exercise) + step, row, workout);
}

/** A set stays in its exercise, and an exercise takes its sets along. */
export function changesAfterDrag({ from, to }, rows, workout) {
  const row = rows[from];
  const isSibling = (other) =>
    other.kind === row.kind && (!row.set || other.exercise === row.exercise);
  return moveTo(rows.toSpliced(from, 1).slice(0, to).filter(isSibling).length, row, workout);
}
