import { mealTypeAt } from '@platespeak/rules/meals';

/** What the sheet starts on when nothing has been said yet. */
export function likelyMode(logbook, { localTime }) {
  const isMealTime = mealTypeAt(localTime) !== 'snack';
  return isMealTime && logbook.activeWorkouts().length === 0 ? 'meal' : 'workout';
}
