// Stage 10: a number that nothing has explained takes the one role that fits it, or stays `n`.
import { ratioBetween } from './corrections.js';
import { couldBeReps } from './notation.js';
import { inOrder, isOneOf } from './rewrite.js';

const withTag = (facts, tags) => facts.filter((fact) => isOneOf(fact, tags));
const has = (facts, tags) => withTag(facts, tags).length > 0;

function cast(facts, chosen, tag) {
  return facts.map((fact) => (chosen.includes(fact) ? { ...fact, tag, isGuessed: true } : fact));
}

/** "3 sets of 5" gives reps, but "3 sets of 225, 5 reps" a weight. */
function afterSetsOf(facts, { exercise }) {
  const numbers = withTag(facts, 'of');
  const isLoad = exercise.needsWeight && !has(facts, 'weight') && !numbers.every(couldBeReps);
  return cast(facts, numbers, isLoad ? 'weight' : 'repCount');
}

/** "225 five times" gives reps, but "225 for 3, five times" sets. */
function beforeTimes(facts, { exercise }) {
  const bareReps =
    withTag(facts, 'n').length > (exercise.needsWeight && !has(facts, 'weight') ? 1 : 0);
  const hasEffort = bareReps || has(facts, 'repCount|seconds|meters|same');
  return cast(facts, withTag(facts, 'times'), hasEffort ? 'setCount' : 'repCount');
}

function loneWeight(facts, { exercise, isFirst }) {
  if (!exercise.needsWeight || has(facts, 'weight')) return facts;
  const bare = withTag(facts, 'n');
  const isOnlyGap = bare.length === 1 && has(facts, 'repCount|seconds|meters');
  const standsApart = isFirst || has(facts, 'setCount');
  const loads = isOnlyGap && standsApart ? bare : bare.filter((fact) => !couldBeReps(fact));
  // "184 5" is how "one eighty for five" is often written down.
  const hidesFor = !isOnlyGap && loads[0]?.value > 50 && loads[0].value % 10 === 4;
  return loads.length === 1 && !hidesFor ? cast(facts, loads, 'weight') : facts;
}

function standTogether(facts, tags) {
  const first = facts.findIndex((fact) => isOneOf(fact, tags));
  return facts
    .slice(first, first + withTag(facts, tags).length)
    .every((fact) => isOneOf(fact, tags));
}

/** "205 for 6, 6 and 4". */
function listOfReps(facts, { exercise, previous }) {
  const bare = withTag(facts, 'n');
  const list = withTag(facts, 'n|repCount');
  if (bare.length === 0 || has(facts, 'seconds|meters') || !standTogether(facts, 'n|repCount')) {
    return facts;
  }
  // "100 3 5" may be three sets of five.
  const [first, second] = list;
  const mayBeSetsAndReps =
    list.length === 2 && bare.length === 2 && (!second.followsPause || second.value > first.value);
  // In "20 for 10, 25", the 25 is more likely the next weight.
  const usual = (exercise.needsWeight && !has(facts, 'weight') && previous?.reps) || first.value;
  const fits = (fact) =>
    !exercise.needsWeight || (couldBeReps(fact) && fact.value <= usual * 1.5 + 5);
  return bare.every(fits) && !mayBeSetsAndReps ? cast(facts, bare, 'repCount') : facts;
}

/** "3 sets of 5 at 100, 105 and 110". */
function listOfWeights(facts, { exercise }) {
  if (!exercise.needsWeight && !has(facts, 'weight')) return facts;
  const list = withTag(facts, 'n|weight');
  const isSteady = list.every(
    ({ value }, index) => index === 0 || ratioBetween(value, list[index - 1].value) < 2,
  );
  const isCounted = withTag(facts, 'setCount')[0]?.value === list.length;
  const isList =
    isSteady && standTogether(facts, 'n|weight') && (isCounted || !list.some(couldBeReps));
  return isList && list.length > 1 ? cast(facts, withTag(facts, 'n'), 'weight') : facts;
}

/** "plank 3x45". */
function secondsOfHold(facts, { exercise }) {
  const isSeconds = ({ value, isGuessed }) => isGuessed && value >= 15 && value <= 120;
  if (exercise.kind !== 'hold') return facts;
  return cast(facts, withTag(facts, 'repCount').filter(isSeconds), 'seconds');
}

export const castBareNumbers = inOrder(
  afterSetsOf,
  beforeTimes,
  loneWeight,
  listOfReps,
  listOfWeights,
  secondsOfHold,
);
