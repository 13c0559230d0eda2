// Totals and trends, for the Progress tab and for the coach alike.
import { addDays, daysBetween, weekOf } from './days.js';
import { DAILY_GOAL_KINDS } from './goals.js';
import { mealTotals } from './meals.js';
import { sumOf } from './numbers.js';
import { isAssisted } from './personalRecords.js';
import { convertWeight } from './weights.js';
import { volumeOf } from './workouts.js';

const TREND_DAYS = 7;
const RATE_DAYS = 28;

export const NUTRIENT_OF = { calories: 'kcal', protein: 'proteinG', carbs: 'carbsG', fat: 'fatG' };

/** `count` days in order, the last of which is `lastDay`. */
export function daysUpTo(lastDay, count) {
  return Array.from({ length: count }, (_, index) => addDays(lastDay, index + 1 - count));
}

export function weeklyVolume(logbook, { today, weeks, unit }) {
  return Array.from({ length: weeks }, (_, index) => {
    const week = addDays(weekOf(today), 7 * (index + 1 - weeks));
    const workouts = daysUpTo(addDays(week, 6), 7).flatMap(logbook.workoutsOn);
    return {
      week,
      workouts: workouts.length,
      volume: sumOf(workouts, (each) => volumeOf(each, unit)),
    };
  });
}

/** The days before today. Today is unfinished and an unlogged day unknown, so neither is averaged. */
export function recentNutrition(logbook, { today, dayCount }) {
  const days = daysUpTo(addDays(today, -1), dayCount).map((day) => {
    const meals = logbook.mealsOn(day);
    return { day, totals: meals.length > 0 ? mealTotals(meals) : null };
  });
  const logged = days.filter(({ totals }) => totals);
  const averageOf = (nutrient) => [
    nutrient,
    Math.round(sumOf(logged, ({ totals }) => totals[nutrient]) / logged.length),
  ];
  const average =
    logged.length > 0 ? Object.fromEntries(Object.values(NUTRIENT_OF).map(averageOf)) : null;
  return { days, loggedDays: logged.length, average };
}

/** A day has one weigh-in, so the day serves as its id. */
export function weighInOn(localDay, value, unit) {
  return { type: 'bodyWeight', id: localDay, localDay, value, unit };
}

/** Each weigh-in as `{ day, value, trend }`. The trend is the mean of the week that ends with it. */
export function weightTrend(weighIns, unit) {
  const points = weighIns.map((each) => ({
    day: each.localDay,
    value: convertWeight(each.value, each.unit, unit),
  }));
  let start = 0;
  return points.map((point, index) => {
    while (daysBetween(points[start].day, point.day) >= TREND_DAYS) start += 1;
    const week = points.slice(start, index + 1);
    return { ...point, trend: sumOf(week, ({ value }) => value) / week.length };
  });
}

/** How the trend has moved in the last four weeks: `{ change, days }`, or null with too little to go on. */
export function recentWeightChange(weighIns, { today, unit }) {
  const since = addDays(today, -RATE_DAYS);
  const points = weightTrend(
    weighIns.filter(({ localDay }) => localDay >= since),
    unit,
  );
  const days = points.length > 1 ? daysBetween(points[0].day, points.at(-1).day) : 0;
  return days > 0 ? { change: points.at(-1).trend - points[0].trend, days } : null;
}

/** How much of the way from `start` to `target` is behind, whichever way that runs. */
function shareOfTheWay(start, current, target) {
  if (start === target) return current === target ? 1 : 0;
  return Math.min(1, Math.max(0, (current - start) / (target - start)));
}

function bodyWeightProgress(goal, logbook, unit) {
  const inUnit = (weighIn) => convertWeight(weighIn.value, weighIn.unit, unit);
  const weighIns = logbook.weighIns();
  if (weighIns.length === 0) return null;
  const wasKnown = (each) =>
    each.localDay < goal.updatedAt.slice(0, 10) || each.updatedAt <= goal.updatedAt;
  return {
    start: inUnit(weighIns.findLast(wasKnown) ?? weighIns[0]),
    current: inUnit(weighIns.at(-1)),
  };
}

function liftProgress(goal, logbook, unit) {
  const inUnit = (set) => convertWeight(set.weight, set.unit, unit);
  const lift = logbook.lift(goal.exerciseName);
  if (!lift) return null;
  const start = isAssisted(lift.heaviest) ? inUnit(lift.sessions[0].sets[0]) : 0;
  return { start, current: inUnit(lift.heaviest) };
}

/**
 * `{ current, target, share }`. `current` is null until there is something to go by. A daily goal's
 * share can pass 1, since eating more than a target is not the same as meeting it.
 */
export function goalProgress(goal, logbook, { today, unit }) {
  if (DAILY_GOAL_KINDS.includes(goal.kind)) {
    const { average } = recentNutrition(logbook, { today, dayCount: TREND_DAYS });
    const current = average?.[NUTRIENT_OF[goal.kind]] ?? null;
    return { current, target: goal.target, share: goal.target && (current ?? 0) / goal.target };
  }
  const target = convertWeight(goal.target, goal.unit, unit);
  const way = (goal.kind === 'bodyWeight' ? bodyWeightProgress : liftProgress)(goal, logbook, unit);
  if (!way) return { current: null, target, share: 0 };
  return { current: way.current, target, share: shareOfTheWay(way.start, way.current, target) };
}
