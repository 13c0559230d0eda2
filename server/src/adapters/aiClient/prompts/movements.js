// How the model writes a workout plan. A ladder is one movement, which keeps its answer short.
import { fields } from '@platespeak/rules/fields';
import { z } from 'zod';

export const movementsSchema = z.array(
  z.object({
    name: z.string(),
    sets: fields.setCount,
    reps: z.array(z.number()),
    weight: z.number().nullable(),
    unit: fields.unit,
    seconds: z.number().nullable(),
    meters: z.number().nullable(),
    warmup: z.boolean(),
    note: z.string().nullable(),
  }),
);

export const MOVEMENT_RULES = `Each of "movements" has:
- name: the exercise's full, plain English name.
- sets: the number of sets or rounds.
- reps: [5] when every set has 5 reps, [21, 15, 9] when they differ from set to set, [] for none.
- weight: one number in "unit", 0 for bodyweight, null when there is no single number.
- seconds, meters: one set's time or distance, for a hold, run or carry. Otherwise null.
- warmup: true only for a warm-up.
- note: a few words that fit no other field, or null.`;

export function toPlanLines(movements) {
  return movements.flatMap(({ reps: ladder, ...line }) =>
    ladder.length > 1
      ? ladder.map((reps) => ({ ...line, sets: 1, reps }))
      : { ...line, reps: ladder[0] ?? null },
  );
}
