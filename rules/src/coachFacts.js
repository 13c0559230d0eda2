// What the coach is told about a user. Every sum is done here, and written short for small models.
import { DAILY_GOAL_KINDS, dailyTargets } from './goals.js';
import { mealTotals } from './meals.js';
import { roundTo } from './numbers.js';
import { estimatedOneRepMax } from './personalRecords.js';
import {
  daysUpTo,
  goalProgress,
  recentNutrition,
  recentWeightChange,
  weeklyVolume,
} from './progress.js';
import { runsText, setText, weightText } from './setText.js';
import { completedSetsOf } from './workouts.js';

export const COACH_DAYS = 14;

const MOST_LIFTS = 20;
const MOST_EXERCISES_A_DAY = 15;

function nutritionText({ kcal, proteinG, carbsG, fatG }) {
  const [energy, protein, carbs, fat] = [kcal, proteinG, carbsG, fatG].map(Math.round);
  return `${energy} kcal, ${protein} g protein, ${carbs} g carbs, ${fat} g fat`;
}

function summaryOf(day, logbook, unit) {
  const meals = logbook.mealsOn(day);
  const training = logbook
    .workoutsOn(day)
    .flatMap((workout) => workout.exercises)
    .map((exercise) => [exercise.name, completedSetsOf({ exercises: [exercise] })])
    .filter(([, sets]) => sets.length > 0)
    .slice(-MOST_EXERCISES_A_DAY)
    .map(([name, sets]) => `${name}: ${runsText(sets, unit)}`);
  if (training.length === 0 && meals.length === 0) return [];
  return { day, training, food: meals.length > 0 ? nutritionText(mealTotals(meals)) : null };
}

function weightGoalOf(goal, logbook, { today, unit }) {
  const { current, target } = goalProgress(goal, logbook, { today, unit });
  return {
    of: goal.exerciseName ?? 'body weight',
    target: weightText(roundTo(target, 1), unit),
    now: current === null ? null : weightText(roundTo(current, 1), unit),
  };
}

function bodyWeightOf(logbook, { today, unit }) {
  const latest = logbook.weighIns().at(-1);
  if (!latest) return null;
  const moved = recentWeightChange(logbook.weighIns(), { today, unit });
  return {
    latest: `${weightText(latest.value, latest.unit, unit)} on ${latest.localDay}`,
    trend: moved && `${roundTo(moved.change, 1)} ${unit} in ${moved.days} days`,
  };
}

export function coachFacts(logbook, today) {
  const { fitnessLevel, goalTypes, equipment, weightUnit: unit } = logbook.profile();
  const goals = logbook.goals().filter((goal) => goal.active);
  const { average } = recentNutrition(logbook, { today, dayCount: COACH_DAYS - 1 });
  const [lastWeek, thisWeekSoFar] = weeklyVolume(logbook, { today, weeks: 2, unit }).map(
    ({ workouts, volume }) => ({ workouts, volume: `${Math.round(volume)} ${unit}` }),
  );

  return {
    today,
    profile: { fitnessLevel, goalTypes, equipment, unit },
    dailyTargets: dailyTargets(goals),
    weightGoals: goals
      .filter((goal) => !DAILY_GOAL_KINDS.includes(goal.kind))
      .slice(0, MOST_LIFTS)
      .map((goal) => weightGoalOf(goal, logbook, { today, unit })),
    bodyWeight: bodyWeightOf(logbook, { today, unit }),
    dailyAverage: average && nutritionText(average),
    lastWeek,
    thisWeekSoFar,
    days: daysUpTo(today, COACH_DAYS).flatMap((day) => summaryOf(day, logbook, unit)),
    records: logbook
      .lifts()
      .slice(0, MOST_LIFTS)
      .map(({ name, best, heaviest, bestByEstimate }) => ({
        exercise: name,
        bestSet: `${setText(best, unit)} on ${best.localDay}`,
        heaviestSet: setText(heaviest, unit),
        estimated1RM:
          bestByEstimate && weightText(roundTo(estimatedOneRepMax(bestByEstimate, unit), 1), unit),
      })),
  };
}
