import { KCAL_PER_GRAM } from './meals.js';

export const DAILY_GOAL_KINDS = ['calories', 'protein', 'carbs', 'fat'];
export const GOAL_KINDS = [...DAILY_GOAL_KINDS, 'bodyWeight', 'liftWeight'];

/** No default or proposed calorie target goes below this. */
export const CALORIE_FLOOR = 1500;

const CALORIE_CEILING = 4500;
const ASSUMED_BODY_WEIGHT_KG = 70;
const MAINTENANCE_KCAL_PER_KG = 32;
const PROTEIN_G_PER_KG = 1.8;
const MOST_PROTEIN_SHARE = 0.35;
const FAT_SHARE = 0.28;

function calorieFactor(goalTypes) {
  if (goalTypes.includes('loseWeight')) return 0.8;
  return goalTypes.includes('gainWeight') ? 1.1 : 1;
}

/** Carbs take what protein and fat leave, so the macros add up to the calories. */
export function withCarbs({ calories, protein, fat }) {
  const kcalLeft = calories - protein * KCAL_PER_GRAM.protein - fat * KCAL_PER_GRAM.fat;
  return { calories, protein, carbs: Math.round(kcalLeft / KCAL_PER_GRAM.carbs), fat };
}

export function defaultTargets({ bodyWeightKg = ASSUMED_BODY_WEIGHT_KG, goalTypes = [] } = {}) {
  const wanted = bodyWeightKg * MAINTENANCE_KCAL_PER_KG * calorieFactor(goalTypes);
  const calories = Math.min(CALORIE_CEILING, Math.max(CALORIE_FLOOR, Math.round(wanted / 50) * 50));
  const mostProtein = (calories * MOST_PROTEIN_SHARE) / KCAL_PER_GRAM.protein;
  const protein = Math.round(Math.min(bodyWeightKg * PROTEIN_G_PER_KG, mostProtein));
  const fat = Math.round((calories * FAT_SHARE) / KCAL_PER_GRAM.fat);
  return withCarbs({ calories, protein, fat });
}

/** `{ calories, protein, carbs, fat }` from the user's goals, with defaults for any not set. */
export function dailyTargets(goals) {
  const chosen = goals
    .filter((goal) => goal.active && DAILY_GOAL_KINDS.includes(goal.kind))
    .map((goal) => [goal.kind, goal.target]);
  return { ...defaultTargets(), ...Object.fromEntries(chosen) };
}

/** An account has one goal of each kind but liftWeight, so the kind serves as its id. */
export function singleGoal(kind, target, unit = null) {
  return { type: 'goal', id: kind, kind, target, unit, exerciseName: null, active: true };
}
