// What a spoken meal says in so many words. It outranks whatever a model makes of it.
import { readDecimal } from './numbers.js';

const DAY_WORDS =
  /yesterday|last night|\bago\b|day before|(mon|tues|wednes|thurs|fri|satur|sun)day/i;
const MEAL_WORDS = /breakfast|brunch|lunch|dinner|supper|snack|dessert|morning|noon|evening|night/i;

// "210 calories each" is not the total.
const PER_PIECE = /\b(each|per|apiece)\b/i;

const NUMBER = '(?<![\\d.,])(\\d+(?:[.,]\\d{1,2})?)';

// "30 grams of protein powder" gives a weight, not a nutrient.
const gramsOf = (nutrient) =>
  new RegExp(`${NUMBER} ?(?:g|grams?) (?:of )?${nutrient}(?=$|[.,]| and | \\d)`, 'i');

const FIGURES = {
  kcal: new RegExp(`${NUMBER} ?(?:calories|kcal|cals)\\b`, 'i'),
  proteinG: gramsOf('protein'),
  carbsG: gramsOf('carb(?:ohydrate)?s?'),
  fatG: gramsOf('fat'),
};

export const namesADay = (words) => DAY_WORDS.test(words);
export const namesAMealType = (words) => MEAL_WORDS.test(words);

/** Any of `{ kcal, proteinG, carbsG, fatG }` that the words state. */
export function statedFigures(words) {
  if (PER_PIECE.test(words)) return {};
  const stated = Object.entries(FIGURES).filter(([, pattern]) => pattern.test(words));
  return Object.fromEntries(
    stated.map(([name, pattern]) => [name, readDecimal(pattern.exec(words)[1])]),
  );
}
