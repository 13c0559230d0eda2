// These take a workout as the logbook gives it, with its exercises and their sets nested.
import { sumOf } from './numbers.js';
import { isAssisted } from './personalRecords.js';
import { convertWeight } from './weights.js';

const IDLE_LIMIT_MS = 6 * 60 * 60 * 1000;

export function setsOf(workout) {
  return workout.exercises.flatMap((exercise) => exercise.sets);
}

export function completedSetsOf(workout) {
  return setsOf(workout).filter((set) => set.completedAt);
}

/** Weight times reps. Warm-ups do not count, and neither does a machine's assistance. */
export function volumeOf(workout, unit) {
  const counted = completedSetsOf(workout).filter((set) => !set.warmup && !isAssisted(set));
  return sumOf(counted, (set) => convertWeight(set.weight, set.unit, unit) * (set.reps ?? 0));
}

/** The timestamp of the last completed set, or of the start. */
function lastActivityOf(workout) {
  return completedSetsOf(workout).reduce(
    (latest, set) => (set.completedAt > latest ? set.completedAt : latest),
    workout.startedAt,
  );
}

/** The record to save when a workout ends. */
export function finishedWorkout({ exercises, ...workout }, endedAt, profile) {
  const healthSyncState = profile.healthSyncEnabled ? 'pending' : 'off';
  return { ...workout, status: 'finished', endedAt, healthSyncState };
}

/** Takes the active workouts, latest started first. Only that one stays active, until it is idle. */
export function automaticFinishes(activeWorkouts, now, profile) {
  const isIdle = (workout) => now - Date.parse(lastActivityOf(workout)) >= IDLE_LIMIT_MS;
  return activeWorkouts
    .filter((workout, index) => index > 0 || isIdle(workout))
    .map((workout) => finishedWorkout(workout, lastActivityOf(workout), profile));
}
