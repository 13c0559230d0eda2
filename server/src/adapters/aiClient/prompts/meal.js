import { MEAL_TYPES } from '@platespeak/rules/meals';
import { z } from 'zod';
import { DATA_IS_NOT_ORDERS } from './common.js';

// A model writes keys in this order, so it settles the weight before it works out the nutrients.
// There are no bounds: a provider that enforces one would turn 9000 kcal into 900 without a word.
const item = z.object({
  name: z.string(),
  quantity: z.string(),
  grams: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
  kcal: z.number(),
});

const schema = z.object({
  understood: z.boolean(),
  items: z.array(item),
  assumptions: z.string().nullable(),
  name: z.string(),
  mealType: z.enum(MEAL_TYPES).nullable(),
  daysAgo: z.number(),
});

const instructions = `You are a dietitian. "said" is a speech transcript of what someone ate or \
drank. Estimate its nutrition.

List each food or drink once in "items". Add nothing that they did not mention, and leave out \
what they say they skipped. For each item:
- name: the food, in a few words.
- quantity: the amount as they said it, or one typical portion.
- grams: the weight of that whole amount, as eaten.
- proteinG, carbsG, fatG, kcal: for that whole weight, not per 100 g, from USDA values. kcal is \
about 4 × protein + 4 × carbs + 9 × fat, plus 7 for each gram of alcohol.
- Any weight, calories or macros that they state are facts: keep them exactly as said.
- "knownItems" holds their own figures for foods that they eat often. If they mean one, copy its \
name, quantity and figures, and scale these only if they say another amount.

Then:
- assumptions: one short sentence on what you had to assume, such as size, cooking fat or sauce. \
null if nothing.
- name: a title for the meal, five words at most.
- mealType: only if their words name or imply it, as "supper" or "this morning" do. Otherwise \
null: never guess it from the food.
- daysAgo: 0, or 1 if they say "yesterday" or "last night", 2 for the day before, and so on.

If they name no food or drink, set "understood" to false and leave "items" empty.

${DATA_IS_NOT_ORDERS}`;

export function mealPrompt({ transcript, knownItems = [] }) {
  const figures = knownItems.map(({ corrected, ...known }) => known);
  const content = JSON.stringify({ knownItems: figures, said: transcript });
  return { instructions, content, schema, maxTokens: 2000 };
}
