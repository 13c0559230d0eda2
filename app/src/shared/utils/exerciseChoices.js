import { EXERCISES, findExercise, searchExercises } from '@platespeak/rules/exercises';

/** The names that a search finds: the user's own first, latest on top, then the rest of our list. */
export function exerciseChoices(logbook, query) {
  const own = logbook.lifts().map((lift) => lift.name);
  const exact = findExercise(query);
  const listed = [...(exact ? [exact] : []), ...EXERCISES].map((exercise) => exercise.name);
  return searchExercises([...new Set([...own, ...listed])], query);
}
