import { roundTo, sumOf } from './numbers.js';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'];
export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

const MACRO_TOLERANCE = 0.25;

const MEAL_HOURS = [
  { mealType: 'breakfast', from: '04:00', until: '11:00' },
  { mealType: 'lunch', from: '11:00', until: '15:00' },
  { mealType: 'dinner', from: '17:00', until: '22:00' },
];

/** The meal that people usually eat at a local 'HH:MM'. */
export function mealTypeAt(time) {
  return MEAL_HOURS.find(({ from, until }) => from <= time && time < until)?.mealType ?? 'snack';
}

export function itemTotals(items) {
  const total = (nutrient) =>
    roundTo(
      sumOf(items, (item) => item[nutrient]),
      1,
    );
  return {
    kcal: total('kcal'),
    proteinG: total('proteinG'),
    carbsG: total('carbsG'),
    fatG: total('fatG'),
  };
}

export function mealTotals(meals) {
  return itemTotals(meals.flatMap((meal) => meal.items));
}

/** True when the macros do not explain the calories. It only flags: a correct beer fails it too. */
export function estimateMayBeOff(items) {
  const { kcal, proteinG, carbsG, fatG } = itemTotals(items);
  const macroKcal =
    proteinG * KCAL_PER_GRAM.protein + carbsG * KCAL_PER_GRAM.carbs + fatG * KCAL_PER_GRAM.fat;
  return Math.abs(macroKcal - kcal) > kcal * MACRO_TOLERANCE;
}
