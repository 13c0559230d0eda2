// Joins workouts, exercises and sets, which are separate records and arrive in any order.
import { completedSetsOf } from '../workouts.js';
import { createGroups } from './groups.js';
import { createLiftIndex } from './liftIndex.js';
import { by, descending } from './ordering.js';

const isActive = (workout) => workout.status === 'active';
const isTrained = (workout) => !isActive(workout) && completedSetsOf(workout).length > 0;

export function createWorkoutIndex(get) {
  const exercisesByWorkout = createGroups((exercise) => exercise.workoutId, by('order'));
  const setsByExercise = createGroups((set) => set.workoutExerciseId, by('order', 'completedAt'));
  const nested = new Map();
  const lifts = createLiftIndex();
  const byStart = by('startedAt');
  const views = {
    shown: createGroups((each) => (isActive(each) || isTrained(each)) && each.localDay, byStart),
    trained: createGroups((each) => isTrained(each) && each.localDay, byStart),
    health: createGroups((each) => isTrained(each) && each.healthSyncState, byStart),
    status: createGroups((each) => each.status, descending(byStart)),
    lifts,
  };
  let staleIds = new Set();

  // A delete takes along every set that its phone knew of (see dependentChanges.js). So a lifted
  // set under a deleted parent was logged elsewhere meanwhile, and it keeps that parent in view.
  function nestExercise(exercise, workout) {
    const sets = setsByExercise
      .list(exercise.id)
      .filter((set) => !set.deletedAt)
      // A spread here makes every later read of a set several times slower in V8.
      .map((set) =>
        Object.assign({}, set, {
          localDay: workout.localDay,
          exercise: exercise.name,
          isPR: lifts.isRecord(set),
        }),
      );
    if (exercise.deletedAt && !sets.some((set) => set.completedAt)) return null;
    return { ...exercise, localDay: workout.localDay, deletedAt: null, sets };
  }

  function nestWorkout(workout) {
    const exercises = exercisesByWorkout
      .list(workout.id)
      .map((exercise) => nestExercise(exercise, workout))
      .filter(Boolean);
    if (workout.deletedAt && completedSetsOf({ exercises }).length === 0) return null;
    return { ...workout, deletedAt: null, exercises };
  }

  function rebuild(id) {
    const workout = get('workout', id);
    const after = workout && nestWorkout(workout);
    for (const view of Object.values(views)) view.replace(nested.get(id), after);
    if (after) nested.set(id, after);
    else nested.delete(id);
  }

  function workoutIdOf(record) {
    if (record.type === 'workout') return record.id;
    if (record.type === 'workoutExercise') return record.workoutId;
    return get('workoutExercise', record.workoutExerciseId)?.workoutId;
  }

  return {
    replace(before, after) {
      const { type } = after ?? before;
      if (type === 'workoutExercise') exercisesByWorkout.replace(before, after);
      if (type === 'setEntry') setsByExercise.replace(before, after);
      for (const record of [before, after]) {
        const workoutId = record && workoutIdOf(record);
        if (workoutId) staleIds.add(workoutId);
      }
    },

    childrenOf({ type, id }) {
      if (type === 'workout') return exercisesByWorkout.list(id);
      return type === 'workoutExercise' ? setsByExercise.list(id) : [];
    },

    /** The views, up to date. A second round marks the records that the first one found. */
    current() {
      while (staleIds.size > 0) {
        staleIds.forEach(rebuild);
        staleIds = lifts.judge();
      }
      return { nested, ...views };
    },
  };
}
