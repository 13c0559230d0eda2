// A reading that no lifter would mean is no reading.
import { z } from 'zod';
import { fields, optional } from '../fields.js';
import { hasNumbers } from '../recordSchemas.js';
import { convertWeight } from '../weights.js';
import { couldBeEffort } from './groups.js';

const HEAVIEST_KG = { barbell: 505, dumbbell: 105, kettlebell: 100, bodyweight: 150, hold: 150 };
const LIGHTEST_BAR_KG = 5;
const LIGHTEST_UNNAMED = { barbell: 15, bodyweight: 5, hold: 5, cardio: Infinity };
const MOST_UNNAMED_REPS = 50;
const COUNTS_REPS = ['barbell', 'dumbbell', 'cable', 'machine'];

/** One set as the reader gives it, and as the API sends it. */
export const spokenSetSchema = z
  .object({
    exercise: fields.name,
    reps: optional(fields.reps),
    weight: fields.weight,
    unit: fields.unit,
    seconds: optional(fields.seconds),
    meters: optional(fields.meters),
    rpe: optional(fields.rpe),
    warmup: z.boolean().default(false),
  })
  .refine(hasNumbers, 'A set needs reps, a time or a distance');

export function isPlausibleFact(fact, { kind, needsWeight }) {
  if (fact.tag === 'n') return false;
  if (fact.isOnBar) return kind === 'barbell' && !fact.isChange;
  if (!fact.isGuessed) return true;
  if (fact.tag === 'repCount') return !needsWeight || fact.value <= MOST_UNNAMED_REPS;
  if (fact.tag !== 'weight' || (fact.value === 0 && kind !== 'barbell')) return true;
  // "Leg press 3x10 at 8" gives an effort, and no weight.
  if (fact.followsAt && couldBeEffort(fact) && ['machine', 'bodyweight'].includes(kind)) {
    return false;
  }
  // "Dips 12 for 3" may be three sets of twelve.
  if (!needsWeight && !fact.followsAt && fact.value < 20) return false;
  return fact.value >= (LIGHTEST_UNNAMED[kind] ?? 1);
}

export function isPlausibleSet(set, { kind }) {
  const isTimeOrDistance = set.seconds !== null || set.meters !== null;
  if (set.reps !== null && (isTimeOrDistance || ['hold', 'cardio', 'carry'].includes(kind))) {
    return false;
  }
  if (isTimeOrDistance && COUNTS_REPS.includes(kind)) return false;
  const kilos = convertWeight(set.weight, set.unit, 'kg');
  if (kilos > HEAVIEST_KG[kind] || (kind === 'barbell' && kilos > 0 && kilos < LIGHTEST_BAR_KG)) {
    return false;
  }
  return spokenSetSchema.safeParse(set).success;
}
