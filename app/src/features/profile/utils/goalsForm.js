// The Goals form holds `{ calories, protein, carbs, fat, bodyWeight, lifts }`.
import { canonicalExerciseName } from '@platespeak/rules/exercises';
import { DAILY_GOAL_KINDS, dailyTargets, singleGoal } from '@platespeak/rules/goals';

export function goalsFormOf(goals, unit) {
  const active = goals.filter((goal) => goal.active);
  return {
    ...dailyTargets(active),
    bodyWeight:
      active.find(({ kind }) => kind === 'bodyWeight') ?? singleGoal('bodyWeight', null, unit),
    lifts: active.filter(({ kind }) => kind === 'liftWeight'),
  };
}

const isSame = (first, second) =>
  ['id', 'target', 'unit', 'exerciseName'].every((key) => first[key] === second[key]);

/** Only what differs is saved, since progress on a goal counts from when it was last set. */
export function goalChanges(form, goals, timestamp) {
  const wanted = [
    ...DAILY_GOAL_KINDS.map((kind) => singleGoal(kind, form[kind])),
    ...(form.bodyWeight.target === null ? [] : [form.bodyWeight]),
    ...form.lifts.map((goal) => ({
      ...goal,
      exerciseName: canonicalExerciseName(goal.exerciseName),
    })),
  ];
  const removed = goals.filter((goal) => !wanted.some(({ id }) => id === goal.id));
  return [
    ...wanted.filter((goal) => !goals.some((stored) => isSame(goal, stored))),
    ...removed.map((goal) => ({ ...goal, deletedAt: timestamp })),
  ];
}
