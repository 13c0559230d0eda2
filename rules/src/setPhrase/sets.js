// Stage 11: each group becomes sets. What it leaves unsaid comes from the set before it.
import { exerciseKey } from '../exercises.js';
import { roundTo } from '../numbers.js';
import { castBareNumbers } from './bareNumbers.js';
import { isPlausibleFact, isPlausibleSet } from './plausibility.js';

const MOST_SETS_IN_GROUP = 20;
const NO_LOAD = { weight: null };

function loadOf(fact, { exercise, previous, unit, keepsLoad, isTimed }) {
  if (fact?.isChange) {
    const isSameUnit = previous && (fact.unit ?? previous.unit) === previous.unit;
    if (!isSameUnit) return NO_LOAD;
    return { weight: roundTo(previous.weight + fact.value, 2), unit: previous.unit ?? unit };
  }
  if (fact) return { weight: fact.value, unit: fact.unit ?? unit };
  if (keepsLoad) return { weight: previous.weight ?? 0, unit: previous.unit ?? unit };
  const isUnknownHold = isTimed && !exercise.isKnown && /\b(hold|hang|plank)$/i.test(exercise.name);
  return exercise.needsWeight && !isUnknownHold ? NO_LOAD : { weight: 0, unit };
}

function setsOf(facts, context) {
  const { exercise, previous } = context;
  const all = (tag) => facts.filter((fact) => fact.tag === tag);
  const valueOf = (tag) => all(tag)[0]?.value ?? null;

  const repeats =
    all('same').length > 0 && (all('weight').length === 0 || all('repCount').length === 0);
  const isSameLift = previous && exerciseKey(previous.exercise) === exerciseKey(exercise.name);
  if (repeats && !isSameLift) return null;

  const lists = [all('repCount'), all('weight')].filter((list) => list.length > 1);
  const count = valueOf('setCount') ?? lists[0]?.length ?? 1;
  const isCount = Number.isInteger(count) && count >= 1 && count <= MOST_SETS_IN_GROUP;
  if (!isCount || lists.some((list) => list.length !== count)) return null;

  const isTimed = valueOf('seconds') !== null || valueOf('meters') !== null;
  const kept = repeats && !isTimed && all('repCount').length === 0 ? previous : {};
  const keepsLoad = repeats || context.keepsLoad;

  return Array.from({ length: count }, (_, index) => {
    const reps = all('repCount')[index] ?? all('repCount')[0];
    const weight = all('weight')[index] ?? all('weight')[0];
    return {
      exercise: exercise.name,
      reps: (reps?.isSame ? previous?.reps : reps?.value) ?? kept.reps ?? null,
      ...loadOf(weight, { ...context, keepsLoad, isTimed }),
      seconds: valueOf('seconds') ?? kept.seconds ?? null,
      meters: valueOf('meters') ?? kept.meters ?? null,
      rpe: valueOf('rpe'),
      warmup: all('warmup').length > 0,
    };
  });
}

const setCountOf = (group) => group.facts.find((fact) => fact.tag === 'setCount');

/** In "15x12, 10x15" the 10 is a weight, so it must not become ten more sets at 15. */
function mayKeepLoad(group, earlier) {
  return group.opener !== null && !(setCountOf(group)?.isGuessed && !setCountOf(earlier));
}

/** "3 sets of 10, last set 8" makes three sets or four. */
function mayOverlap(group, earlier) {
  return (
    group.opener === 'ordinal' && earlier.opener !== 'ordinal' && setCountOf(earlier)?.value > 1
  );
}

export function buildSets(groups, { exercise, lastSet, unit }) {
  const sets = [];
  // A unit said once holds for the whole exercise.
  const saidUnit = groups.flatMap((group) => group.facts).find((fact) => fact.unit)?.unit;

  for (const [index, group] of groups.entries()) {
    const earlier = groups[index - 1];
    if (earlier && mayOverlap(group, earlier)) return null;
    const context = {
      exercise,
      unit: saidUnit ?? unit,
      previous: sets.at(-1) ?? lastSet,
      isFirst: !earlier,
      keepsLoad: Boolean(earlier) && mayKeepLoad(group, earlier),
    };
    const facts = castBareNumbers(group.facts, context);
    const more = facts.every((fact) => isPlausibleFact(fact, exercise)) && setsOf(facts, context);
    if (!more || !more.every((set) => isPlausibleSet(set, exercise))) return null;
    sets.push(...more);
  }
  return sets.length > 0 ? sets : null;
}
