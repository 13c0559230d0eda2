// Reads "squat 3 sets of 5 at 100 kilos". The stages are in setPhrase/, in the order used here.
// A wrong number is worse than none, so any word that no stage accounts for makes the answer null.
import { TRANSCRIPT_LIMIT } from './fields.js';
import { applyCorrections } from './setPhrase/corrections.js';
import { gatherGroups } from './setPhrase/groups.js';
import { readMeasures } from './setPhrase/measures.js';
import { joinNames } from './setPhrase/names.js';
import { readNotation } from './setPhrase/notation.js';
import { readNumbers } from './setPhrase/numbers.js';
import { inOrder, isOneOf } from './setPhrase/rewrite.js';
import { splitByExercise } from './setPhrase/segments.js';
import { buildSets } from './setPhrase/sets.js';
import { readShorthand } from './setPhrase/shorthand.js';
import { tagWords } from './setPhrase/tagging.js';
import { splitWords } from './setPhrase/words.js';

export { spokenSetSchema } from './setPhrase/plausibility.js';

export const MOST_SETS_IN_PHRASE = 100;

const ALSO_IN_MEALS = ['dip', 'crunch', 'press', 'run', 'walk'];

const readTokens = inOrder(splitWords, tagWords, readNumbers, readMeasures, joinNames);

/**
 * One `{ exercise, reps, weight, unit, seconds, meters, rpe, warmup }` for each set, or null when
 * unsure. `ownExercises` are names that the user has logged before.
 */
export function readSetPhrase(text, { unit = 'kg', lastSet = null, ownExercises = [] } = {}) {
  if (text.length > TRANSCRIPT_LIMIT) return null;
  const tokens = applyCorrections(readTokens(text, { unit }));

  const sets = [];
  for (const segment of splitByExercise(tokens, { lastSet, ownExercises })) {
    const context = { exercise: segment.exercise, unit, lastSet: sets.at(-1) ?? lastSet };
    if (!context.exercise) return null;
    const groups = gatherGroups(readNotation(readShorthand(segment.tokens, context), context));
    const more = groups && buildSets(groups, context);
    if (!more) return null;
    sets.push(...more);
  }
  return sets.length <= MOST_SETS_IN_PHRASE ? sets : null;
}

function hasToken(text, isWanted) {
  return readTokens(text.slice(0, TRANSCRIPT_LIMIT), { unit: 'kg' }).some(isWanted);
}

/** Whether words that could not be read are about lifting, rather than about food. */
export function soundsLikeASet(text) {
  const namesALift = ({ listed, said }) =>
    listed && said.length <= 2 && !said.some((word) => ALSO_IN_MEALS.includes(word));
  return /\b(sets?|reps?|rpe)\b/i.test(text) || hasToken(text, namesALift);
}

/** Whether the words have any number in them, or refer back to the last set. */
export function couldHoldASet(text) {
  return hasToken(
    text,
    (token) => token.value !== undefined || isOneOf(token, 'clock|same|sameWeight|sameReps'),
  );
}
