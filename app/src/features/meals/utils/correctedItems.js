import { MEAL_TYPES } from '@platespeak/rules/meals';
import { plainWords } from '@platespeak/rules/silence';

const MOST_ITEMS = 20;

const stemsOf = (words) =>
  plainWords(words)
    .split(' ')
    .map((word) => word.replace(/e?s$|e$/, ''));

/** The user's latest figures for each food that they have corrected and now mention. */
export function correctedItemsIn(logbook, transcript) {
  const said = transcript && new Set(stemsOf(transcript));
  // Half the words will do: "my shake" finds "Protein shake". A recording could mention any of them.
  const isMentioned = (stems) =>
    !said || stems.filter((stem) => said.has(stem)).length * 2 >= stems.length;

  const latest = new Map();
  for (const day of logbook.loggedDays()) {
    const corrected = logbook
      .mealsOn(day)
      .flatMap((meal) => meal.items.filter((item) => item.corrected));
    for (const item of corrected.reverse()) {
      const key = item.name.toLowerCase();
      // An item logged as calories alone is named after its meal, and is no food.
      if (!latest.has(key) && !MEAL_TYPES.includes(key)) latest.set(key, item);
    }
  }
  return [...latest.values()]
    .filter((item) => isMentioned(stemsOf(item.name)))
    .slice(0, MOST_ITEMS);
}
