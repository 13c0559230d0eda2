// Every kind of record that syncs. `type` names the kind, since a goal has a `kind` of its own.
import { z } from 'zod';
import { fields, goalTargets, listOf, optional, problemWith } from './fields.js';
import { GOAL_KINDS } from './goals.js';
import { itemTotals, MEAL_TYPES } from './meals.js';
import { EQUIPMENT, FITNESS_LEVELS, GOAL_TYPES, PERSONAS, PROFILE_ID } from './profile.js';

/** The most changes that one sync call may carry. */
export const SYNC_BATCH_LIMIT = 500;

function record(type, shape) {
  return z.object({
    type: z.literal(type),
    id: fields.id,
    updatedAt: fields.timestamp,
    // A deleted record keeps its fields, so that undo can bring it back.
    deletedAt: optional(fields.timestamp),
    ...shape,
  });
}

const setNumbers = {
  reps: optional(fields.reps),
  weight: optional(fields.weight),
  unit: fields.unit,
  seconds: optional(fields.seconds),
  meters: optional(fields.meters),
  warmup: z.boolean().default(false),
};

/** A planned set may leave its numbers open; a lifted one may not. */
export function hasNumbers(set) {
  return set.weight !== null && (set.reps !== null || set.seconds !== null || set.meters !== null);
}

/** "3 sets of 5 at 100". A ladder such as 21-15-9 is several lines with one name. */
export const planLineSchema = z.object({
  name: fields.name,
  sets: fields.setCount,
  ...setNumbers,
  note: optional(fields.note),
});

export const planSchema = listOf(planLineSchema, {
  min: 1,
  max: 150,
  tooFew: 'Add at least one exercise',
  tooMany: 'A template can have up to 150 lines',
});

export const mealItemSchema = z.object({
  name: fields.name,
  quantity: fields.quantity.default(''),
  grams: optional(fields.portionGrams),
  kcal: fields.kcal,
  proteinG: fields.macroGrams.default(0),
  carbsG: fields.macroGrams.default(0),
  fatG: fields.macroGrams.default(0),
  // The user set these numbers, so later estimates reuse them.
  corrected: z.boolean().default(false),
});

export const mealItemsSchema = listOf(mealItemSchema, {
  min: 1,
  max: 40,
  tooFew: 'Add at least one item',
  tooMany: 'A meal can have up to 40 items',
});

const profile = record('profile', {
  id: z.literal(PROFILE_ID),
  fitnessLevel: z.enum(FITNESS_LEVELS),
  goalTypes: listOf(z.enum(GOAL_TYPES), { max: GOAL_TYPES.length }),
  equipment: listOf(z.enum(EQUIPMENT), { max: EQUIPMENT.length }),
  weightUnit: fields.unit,
  persona: z.enum(PERSONAS),
  spokenReplies: z.enum(['full', 'brief', 'off']),
  healthSyncEnabled: z.boolean(),
  onboardedAt: optional(fields.timestamp),
});

const goal = record('goal', {
  kind: z.enum(GOAL_KINDS),
  target: z.number(),
  unit: optional(fields.unit),
  exerciseName: optional(fields.name),
  active: z.boolean(),
}).superRefine(({ kind, target, unit, exerciseName }, context) => {
  const problem = problemWith(goalTargets[kind], target);
  const isWeight = kind === 'bodyWeight' || kind === 'liftWeight';
  if (problem) context.addIssue(problem);
  if (isWeight && !unit) context.addIssue('A weight goal needs a unit');
  if (kind === 'liftWeight' && !exerciseName) context.addIssue('A lift goal needs an exercise');
});

const workout = record('workout', {
  localDay: fields.day,
  name: fields.name,
  startedAt: fields.timestamp,
  endedAt: optional(fields.timestamp),
  status: z.enum(['active', 'finished']),
  source: z.enum(['voice', 'manual', 'template', 'photo', 'import']),
  templateId: optional(fields.id),
  healthSyncState: z.enum(['pending', 'synced', 'failed', 'off']).default('off'),
  healthSyncAttempts: z.int().min(0).max(100).default(0),
}).refine(
  ({ status, endedAt }) => status === 'active' || endedAt !== null,
  'A finished workout needs an end',
);

const workoutExercise = record('workoutExercise', {
  localDay: fields.day,
  workoutId: fields.id,
  name: fields.name,
  order: z.int().min(0),
  note: optional(fields.note),
});

const setEntry = record('setEntry', {
  localDay: fields.day,
  workoutExerciseId: fields.id,
  order: z.int().min(0),
  ...setNumbers,
  rpe: optional(fields.rpe),
  // Null means planned.
  completedAt: optional(fields.timestamp),
}).refine(
  (set) => set.completedAt === null || hasNumbers(set),
  'A set needs a weight (0 for bodyweight) and reps, a time or a distance',
);

const template = record('template', {
  name: fields.templateName,
  exercises: planSchema,
  createdAt: fields.timestamp,
});

const meal = record('meal', {
  localDay: fields.day,
  name: fields.name,
  eatenAt: fields.timestamp,
  mealType: z.enum(MEAL_TYPES),
  transcript: fields.transcript.default(''),
  assumptions: optional(fields.note),
  items: mealItemsSchema,
  totalKcal: z.number(),
  estimated: z.boolean(),
  editedByUser: z.boolean(),
}).refine(
  ({ items, totalKcal }) => totalKcal === itemTotals(items).kcal,
  'The total must be the sum of the items',
);

const bodyWeight = record('bodyWeight', {
  localDay: fields.day,
  value: fields.bodyWeight,
  unit: fields.unit,
});

export const recordSchema = z.discriminatedUnion(
  'type',
  [profile, goal, workout, workoutExercise, setEntry, template, meal, bodyWeight],
  'Not a known kind of record',
);

/** Ids are unique within a type. */
export function recordKey({ type, id }) {
  return `${type}/${id}`;
}
