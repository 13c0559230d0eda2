// The app leaves a snapshot, and the widget works out each later day from it with the app closed.
import { addDays, daysBetween } from './days.js';
import { mealTotals } from './meals.js';

export const LOG_LINK = 'platespeak://log';

export function widgetSnapshot(logbook, today) {
  return {
    day: today,
    kcal: Math.round(mealTotals(logbook.mealsOn(today)).kcal),
    streakTomorrow: logbook.streaks(addDays(today, 1)).current,
    streak: logbook.streaks(today).current,
  };
}

/** The words that both platforms' widgets show. The snapshot is null when nobody is signed in. */
export function widgetContent(snapshot, today) {
  if (!snapshot) return { streak: '–', kcal: 'Sign in', link: LOG_LINK };
  const daysOn = Math.max(0, daysBetween(snapshot.day, today));
  return {
    streak: String([snapshot.streak, snapshot.streakTomorrow][daysOn] ?? 0),
    kcal: `${snapshot.day === today ? snapshot.kcal : 0} kcal today`,
    link: LOG_LINK,
  };
}
