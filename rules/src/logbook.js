// One user's records in memory, indexed by day and by exercise. A change redoes only what it
// touches. Reads leave out what is deleted, and give the same object until it changes.
import { createGroups } from './logbook/groups.js';
import { by } from './logbook/ordering.js';
import { createWorkoutIndex } from './logbook/workoutIndex.js';
import { DEFAULT_PROFILE } from './profile.js';
import { recordKey } from './recordSchemas.js';
import { streaksOf } from './streaks.js';
import { setsOf } from './workouts.js';

export { dependentChanges } from './logbook/dependentChanges.js';

const liveBy = (field, compare) =>
  createGroups((record) => !record.deletedAt && record[field], compare);

/** Computes again only when an argument is not the one it was last time. */
function rememberLast(compute) {
  let last = null;
  return (...inputs) => {
    if (!last || inputs.some((input, index) => input !== last.inputs[index])) {
      last = { inputs, result: compute(...inputs) };
    }
    return last.result;
  };
}

function flatten({ exercises, ...workout }) {
  const plainSet = ({ exercise, ...set }) => set;
  const parts = exercises.flatMap(({ sets, ...exercise }) => [exercise, ...sets.map(plainSet)]);
  return [workout, ...parts];
}

export function createLogbook(initialRecords = []) {
  const stored = new Map();
  const get = (type, id) => stored.get(recordKey({ type, id })) ?? null;

  const workouts = createWorkoutIndex(get);
  const plainIndexes = {
    profile: liveBy('type', by()),
    goal: liveBy('type', by('kind', 'exerciseName')),
    template: liveBy('type', by('createdAt')),
    bodyWeight: liveBy('type', by('localDay', 'updatedAt')),
    meal: liveBy('localDay', by('eatenAt')),
  };
  const indexes = {
    ...plainIndexes,
    workout: workouts,
    workoutExercise: workouts,
    setEntry: workouts,
  };
  const allOf = (type) => indexes[type].list(type);

  const streaks = rememberLast(streaksOf);
  const newestFirst = rememberLast((...dayLists) => [...new Set(dayLists.flat())].sort().reverse());

  function put(records) {
    for (const record of records) {
      const key = recordKey(record);
      // A type that only a later version of the app knows is kept, and not shown.
      indexes[record.type]?.replace(stored.get(key), record);
      stored.set(key, record);
    }
  }

  const workoutWithId = (id) => workouts.current().nested.get(id) ?? null;

  function setWithId(id) {
    const exercise = get('workoutExercise', get('setEntry', id)?.workoutExerciseId);
    const workout = workoutWithId(exercise?.workoutId);
    return (workout && setsOf(workout).find((set) => set.id === id)) ?? null;
  }

  put(initialRecords);

  return {
    put,

    /** Takes a record out as if it had never been put. To delete one, put it with `deletedAt`. */
    forget(record) {
      const key = recordKey(record);
      if (stored.has(key)) indexes[record.type]?.replace(stored.get(key), null);
      stored.delete(key);
    },

    // These three give records as they are stored, deleted ones too.
    get,
    records: () => [...stored.values()],
    childrenOf: workouts.childrenOf,

    /** What an export holds: flat records, with `isPR` on each set. */
    liveRecords: () => [
      ...Object.values(plainIndexes).flatMap((index) => index.names().flatMap(index.list)),
      ...[...workouts.current().nested.values()].sort(by('startedAt')).flatMap(flatten),
    ],

    profile: () => allOf('profile')[0] ?? DEFAULT_PROFILE,
    goals: () => allOf('goal'),
    templates: () => allOf('template'),
    weighIns: () => allOf('bodyWeight'),
    mealsOn: (day) => indexes.meal.list(day),

    workout: workoutWithId,
    set: setWithId,
    workoutsOn: (day) => workouts.current().shown.list(day),
    activeWorkouts: () => workouts.current().status.list('active'),
    workoutsPendingHealthSync: () => workouts.current().health.list('pending'),

    loggedDays: () => newestFirst(workouts.current().shown.names(), indexes.meal.names()),
    streaks: (today) => streaks(workouts.current().trained.names(), today),

    lift: (name) => workouts.current().lifts.lift(name),
    lifts: () => workouts.current().lifts.lifts(),
  };
}
