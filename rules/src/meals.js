import { readDecimal, roundTo, sumOf } from './numbers.js';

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

const LEADING_AMOUNT = /^\d+(?:[.,]\d{1,2})?(?= ?\p{L}| ×|$)/u;

/** "2 large" doubles to "4 large", and "a handful" to "2 × a handful". */
function scaleQuantity(quantity, factor) {
  const [amount] = LEADING_AMOUNT.exec(quantity) ?? [];
  const rest = quantity.slice(amount?.length);
  // In "1 cup (240 ml)" a second number would be left behind.
  const isScalable = amount && (rest.startsWith(' ×') || !/\d/.test(rest));
  if (!isScalable) return quantity && `${factor} × ${quantity}`;
  return `${roundTo(readDecimal(amount) * factor, 2)}${rest}`.replace(/^1 × /, '');
}

export function scaleItem(item, factor) {
  const scaled = (value, decimals) => value && roundTo(value * factor, decimals);
  return {
    ...item,
    quantity: scaleQuantity(item.quantity, factor),
    grams: scaled(item.grams, 0),
    kcal: scaled(item.kcal, 0),
    proteinG: scaled(item.proteinG, 1),
    carbsG: scaled(item.carbsG, 1),
    fatG: scaled(item.fatG, 1),
  };
}
