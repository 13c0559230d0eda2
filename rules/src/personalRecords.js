// Sets of one lift compete only with sets of the same measure: a plank's seconds cannot beat reps.
// "Bests" holds the leading set of each measure so far, and the heaviest.
import { convertWeight } from './weights.js';

const MOST_REPS_FOR_ESTIMATE = 12;
const MEASURES_BY_RANK = ['assistance', 'oneRepMax', 'reps', 'meters', 'seconds'];

// 90 × 10 and 100 × 6 are the same estimate, whatever floating point makes of them.
const SMALLEST_GAIN = 0.001;

const kilosOf = (set) => convertWeight(set.weight, set.unit, 'kg');

/** In an assisted lift the weight is help, so less is better. */
export function isAssisted({ exercise = '' }) {
  return /\bassisted\b/i.test(exercise);
}

/** Null for a set that gives no estimate: no added weight, no reps, or more than 12. */
export function estimatedOneRepMax(set, unit = 'kg') {
  if (!set.weight || !set.reps || set.reps > MOST_REPS_FOR_ESTIMATE || isAssisted(set)) return null;
  return convertWeight(set.weight, set.unit, unit) * (1 + set.reps / 30);
}

function measureOf(set) {
  if (!set.reps) return set.meters ? 'meters' : 'seconds';
  if (isAssisted(set)) return 'assistance';
  if (!set.weight) return 'reps';
  return set.reps <= MOST_REPS_FOR_ESTIMATE ? 'oneRepMax' : null;
}

/** Each gives a set's score, and what settles a tie. */
const SCORES = {
  assistance: (set) => [-kilosOf(set), set.reps],
  oneRepMax: (set) => [estimatedOneRepMax(set), 0],
  reps: (set) => [set.reps, 0],
  meters: (set) => [kilosOf(set), set.meters],
  seconds: (set) => [kilosOf(set), set.seconds],
  heaviest: (set) => [kilosOf(set), set.reps ?? 0],
};

function beats(set, best, measure) {
  const [score, tieBreak] = SCORES[measure](set);
  const [bestScore, bestTieBreak] = SCORES[measure](best);
  const isTie = Math.abs(score - bestScore) < SMALLEST_GAIN;
  return isTie ? tieBreak > bestTieBreak : score > bestScore;
}

const counts = (set) => Boolean(set.completedAt) && !set.warmup;

/** The first set of a measure is its baseline, not a record. */
export function isPersonalRecord(set, bests) {
  const measure = measureOf(set);
  return counts(set) && measure in bests && beats(set, bests[measure], measure);
}

/** The bests once this set has been lifted too. Start from `{}`. */
export function bestsAfter(set, bests) {
  if (!counts(set)) return bests;
  return [measureOf(set), 'heaviest']
    .filter((measure) => measure && (!bests[measure] || beats(set, bests[measure], measure)))
    .reduce((updated, measure) => ({ ...updated, [measure]: set }), bests);
}

/** What Progress shows for a lift. With nothing but warm-ups, the last set stands in. */
export function headlineRecords(bests, lastSet) {
  const heaviest = bests.assistance ?? bests.heaviest ?? lastSet;
  return {
    bestByEstimate: bests.oneRepMax ?? null,
    heaviest,
    best: MEASURES_BY_RANK.map((measure) => bests[measure]).find(Boolean) ?? heaviest,
  };
}
