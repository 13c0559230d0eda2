import { toTimestamp } from '@platespeak/rules/days';

// By weekday, Sunday being 0. A lift is its name, its reps and its starting weight in kilos.
export const ROUTINES = {
  1: {
    name: 'Upper A',
    lifts: [
      ['Bench Press', 5, 70],
      ['Barbell Row', 8, 55],
      ['Lateral Raise', 12, 7.5],
      ['Lat Pulldown', 10, 50],
      ['Triceps Pushdown', 12, 22.5],
    ],
  },
  2: {
    name: 'Lower A',
    lifts: [
      ['Squat', 5, 90],
      ['Romanian Deadlift', 8, 75],
      ['Leg Press', 10, 140],
      ['Seated Leg Curl', 12, 40],
      ['Hanging Leg Raise', 10, 0],
    ],
  },
  4: {
    name: 'Upper B',
    lifts: [
      ['Overhead Press', 5, 42.5],
      ['Pull-Up', 7, 0],
      ['Incline Dumbbell Press', 10, 22.5],
      ['Seated Cable Row', 10, 50],
      ['Hammer Curl', 12, 12.5],
    ],
  },
  6: {
    name: 'Lower B',
    lifts: [
      ['Deadlift', 4, 120],
      ['Front Squat', 6, 60],
      ['Hip Thrust', 10, 90],
      ['Leg Extension', 12, 45],
      ['Standing Calf Raise', 12, 60],
    ],
  },
};

export const SETS_PER_LIFT = 4;

const MS_PER_SET = 170_000;

/** `progress` runs from 0 on the first day of the history to 1 on the last. */
export function workoutRecords(routine, { localDay, startedAt, progress, random }) {
  const workoutId = random.id();
  const afterSets = (count) => toTimestamp(Date.parse(startedAt) + count * MS_PER_SET);
  const endedAt = afterSets(routine.lifts.length * SETS_PER_LIFT + 1);
  const common = { localDay, updatedAt: endedAt };
  const growth = 1 + 0.25 * Math.sqrt(progress);

  const parts = routine.lifts.flatMap(([name, reps, kilos], order) => {
    const exercise = {
      ...common,
      type: 'workoutExercise',
      id: random.id(),
      workoutId,
      name,
      order,
    };
    const sets = Array.from({ length: SETS_PER_LIFT }, (_, index) => ({
      ...common,
      type: 'setEntry',
      id: random.id(),
      workoutExerciseId: exercise.id,
      order: index,
      reps: Math.round(kilos ? reps : reps * growth) - Math.round((random.share() * index) / 2),
      weight: Math.round((kilos * growth) / 2.5) * 2.5,
      unit: 'kg',
      completedAt: afterSets(order * SETS_PER_LIFT + index + 1),
    }));
    return [exercise, ...sets];
  });

  const workout = {
    type: 'workout',
    id: workoutId,
    name: routine.name,
    status: 'finished',
    source: 'voice',
  };
  return [{ ...common, ...workout, startedAt, endedAt }, ...parts];
}
