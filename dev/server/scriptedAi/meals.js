import { statedFigures } from '@platespeak/rules/mealPhrase';
import { MEAL_TYPES, scaleItem } from '@platespeak/rules/meals';
import { FOODS } from './foods.js';

const COUNTS = {
  half: 0.5,
  a: 1,
  an: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  eight: 8,
  ten: 10,
};
const GRAMS_IN = {
  g: 1,
  gram: 1,
  ml: 1,
  oz: 28.35,
  ounce: 28.35,
  pound: 453.6,
  tablespoon: 15,
  tbsp: 15,
  teaspoon: 5,
  tsp: 5,
};
const PORTIONS = 'slice|piece|cup|bowl|glass|glasse|scoop|serving|can|handful|plate';

const NUMBER = '\\d+(?:\\.\\d+)?';
const AMOUNT = new RegExp(
  `\\b(${NUMBER}|(?:${Object.keys(COUNTS).join('|')})\\b)(?: an?\\b)? ?(?:(${Object.keys(GRAMS_IN).join('|')}|${PORTIONS})s?\\b)?`,
);
const FOOD = new RegExp(`\\b(${FOODS.map(({ name }) => name).join('|')})(?:e?s)?\\b`, 'g');

const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

function portionOf(said, food, wordsBefore) {
  const nearby = wordsBefore.split(/,| and | with /).at(-1);
  const [amount, number = 1, unit] = AMOUNT.exec(nearby) ?? [];
  const count = COUNTS[number] ?? Number(number);
  const grams = count * (GRAMS_IN[unit] ?? food.portionGrams);
  const per100g = { name: capitalized(said), quantity: '', grams: 100, ...food.per100g };
  return {
    ...scaleItem(per100g, grams / 100),
    quantity: `${count} ${unit ? amount.match(/[a-z]+$/) : ''}`.trim(),
  };
}

function itemsIn(text) {
  const matches = [...text.matchAll(FOOD)];
  const endOf = (match) => (match ? match.index + match[0].length : 0);
  return matches.map((match, index) => {
    const food = FOODS.find(({ name }) => name === match[1]);
    return {
      ...portionOf(match[0], food, text.slice(endOf(matches[index - 1]), match.index)),
      ...statedFigures(text.slice(endOf(match), matches[index + 1]?.index)),
    };
  });
}

export function estimateMeal({ transcript, knownItems = [] }) {
  const text = transcript.toLowerCase();
  const known = knownItems.filter(({ name }) => text.includes(name.toLowerCase()));
  const estimated = itemsIn(
    known.reduce((rest, { name }) => rest.replace(name.toLowerCase(), ','), text),
  );
  const items = [...known, ...estimated];
  if (items.length === 0) return { understood: false };

  const names = items.slice(0, 3).map(({ name }) => name.toLowerCase());
  return {
    understood: true,
    name: capitalized(new Intl.ListFormat('en-GB').format(names)),
    mealType: MEAL_TYPES.find((type) => text.includes(type)) ?? null,
    daysAgo: /yesterday|last night/.test(text) ? 1 : 0,
    assumptions:
      estimated.length > 0 ? 'Usual portions, with no butter or sauce unless you said so.' : null,
    items,
  };
}
