import { addDays } from '@platespeak/rules/days';
import { daysUpTo } from '@platespeak/rules/progress';

const DAYS_BACK = 30;
const MOST_SHOWN = 3;

/** The latest of each meal eaten as this type before today, the most often eaten first. */
export function frequentMeals(logbook, { today, mealType }) {
  const tallies = new Map();
  for (const meal of daysUpTo(addDays(today, -1), DAYS_BACK).flatMap(logbook.mealsOn).reverse()) {
    if (meal.mealType !== mealType) continue;
    const key = meal.name.toLowerCase();
    if (!tallies.has(key)) tallies.set(key, { meal, count: 0 });
    tallies.get(key).count += 1;
  }
  return [...tallies.values()]
    .sort((first, second) => second.count - first.count)
    .slice(0, MOST_SHOWN)
    .map(({ meal }) => meal);
}
