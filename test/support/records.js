// Short ways to write valid records.
import { addDays, toTimestamp } from '@platespeak/rules/days';
import { DEFAULT_PROFILE } from '@platespeak/rules/profile';
import { recordSchema } from '@platespeak/rules/recordSchemas';
import { readSetPhrase } from '@platespeak/rules/setPhrase';

export const TODAY = '2026-03-04';
export const NOW = `${TODAY}T09:00:00.000Z`;

const LONG_AGO = '2020-01-01T00:00:00.000Z';

let idCount = 0;
export const nextId = () => `id-${String((idCount += 1)).padStart(6, '0')}`;

export const daysAgo = (count) => addDays(TODAY, -count);

export function record(values) {
  return recordSchema.parse({ id: nextId(), updatedAt: LONG_AGO, ...values });
}

export function profileWith(settings) {
  return record({ ...DEFAULT_PROFILE, onboardedAt: LONG_AGO, ...settings });
}

/** A finished workout, its exercises and its sets, from a phrase such as "bench 80 for 5". */
export function workoutOn(localDay, phrase, more = {}) {
  const startedAt = more.startedAt ?? `${localDay}T07:00:00.000Z`;
  const endedAt = toTimestamp(Date.parse(startedAt) + 45 * 60_000);
  const workout = record({
    type: 'workout',
    localDay,
    name: 'Push day',
    startedAt,
    endedAt,
    status: 'finished',
    source: 'manual',
    ...more,
  });
  const sets = readSetPhrase(phrase, { unit: 'kg' });

  const parts = [...new Set(sets.map((set) => set.exercise))].flatMap((name, place) => {
    const exercise = record({
      type: 'workoutExercise',
      localDay,
      workoutId: workout.id,
      name,
      order: place,
    });
    const entry = {
      type: 'setEntry',
      localDay,
      workoutExerciseId: exercise.id,
      completedAt: startedAt,
    };
    return [
      exercise,
      ...sets
        .filter((set) => set.exercise === name)
        .map((set, order) => record({ ...set, ...entry, order })),
    ];
  });
  return [workout, ...parts];
}

/** A meal of one item, whose macros explain its calories. */
export function mealOn(localDay, name, kcal, { item, ...more } = {}) {
  const items = [
    {
      name,
      quantity: '1 bowl',
      kcal,
      proteinG: kcal / 16,
      carbsG: kcal / 8,
      fatG: Math.round(kcal / 36),
      ...item,
    },
  ];
  const meal = {
    type: 'meal',
    localDay,
    name,
    eatenAt: `${localDay}T08:00:00.000Z`,
    mealType: 'breakfast',
  };
  return record({ ...meal, items, totalKcal: kcal, estimated: true, editedByUser: false, ...more });
}

/** Each line is `[name, sets, reps, weight]`. */
export function templateOf(name, lines) {
  const exercises = lines.map(([lift, sets, reps, weight]) => ({
    name: lift,
    sets,
    reps,
    weight,
    unit: 'kg',
  }));
  return record({ type: 'template', name, exercises, createdAt: LONG_AGO });
}
