// Each lift's history, with the bests after every session. A change is judged again from its own
// session onwards, so logging today's set never walks the years before it.
import { canonicalExerciseName, exerciseKey } from '../exercises.js';
import { bestsAfter, headlineRecords, isPersonalRecord } from '../personalRecords.js';
import { by, positionIn } from './ordering.js';

const inTimeOrder = by('localDay', 'startedAt');

function completedSetsByLift(workout) {
  const setsByLift = new Map();
  for (const exercise of workout.exercises) {
    const key = exerciseKey(exercise.name);
    const sets = exercise.sets.filter((set) => set.completedAt);
    if (sets.length > 0) setsByLift.set(key, [...(setsByLift.get(key) ?? []), ...sets]);
  }
  return setsByLift;
}

function summarize(key, entries) {
  const { bests, session } = entries.at(-1);
  const lastSet = session.sets.at(-1);
  return {
    key,
    name: canonicalExerciseName(lastSet.exercise),
    ...headlineRecords(bests, lastSet),
    sessions: entries.map((entry) => entry.session),
    lastSet,
  };
}

export function createLiftIndex() {
  const histories = new Map();
  const firstUnjudged = new Map();
  const summaries = new Map();
  const recordSetIds = new Set();
  let allLifts = null;

  function noteChange(key, position) {
    firstUnjudged.set(key, Math.min(position, firstUnjudged.get(key) ?? position));
    summaries.delete(key);
    allLifts = null;
  }

  function remove(workout) {
    for (const key of completedSetsByLift(workout).keys()) {
      const entries = histories.get(key);
      const position = positionIn(entries, workout, inTimeOrder);
      entries.splice(position, 1);
      if (entries.length === 0) histories.delete(key);
      noteChange(key, position);
    }
  }

  function add(workout) {
    const { id, localDay, startedAt } = workout;
    for (const [place, [key, sets]] of [...completedSetsByLift(workout)].entries()) {
      const entries = histories.get(key) ?? [];
      const position = positionIn(entries, workout, inTimeOrder);
      const session = { workoutId: id, localDay, sets };
      entries.splice(position, 0, { id, localDay, startedAt, place, session, bests: null });
      histories.set(key, entries);
      noteChange(key, position);
    }
  }

  /** Settles which sets are records. Returns the ids of workouts in which an `isPR` is now wrong. */
  function judge() {
    const misjudged = new Set();
    for (const [key, position] of firstUnjudged) {
      const entries = histories.get(key) ?? [];
      let bests = entries[position - 1]?.bests ?? {};
      for (const entry of entries.slice(position)) {
        for (const set of entry.session.sets) {
          const isPR = isPersonalRecord(set, bests);
          if (isPR) recordSetIds.add(set.id);
          else recordSetIds.delete(set.id);
          if (isPR !== set.isPR) misjudged.add(entry.id);
          bests = bestsAfter(set, bests);
        }
        entry.bests = bests;
      }
    }
    firstUnjudged.clear();
    return misjudged;
  }

  function liftOf(key) {
    if (!histories.has(key)) return null;
    if (!summaries.has(key)) summaries.set(key, summarize(key, histories.get(key)));
    return summaries.get(key);
  }

  function latestFirst(firstKey, secondKey) {
    const [first, second] = [firstKey, secondKey].map((key) => histories.get(key).at(-1));
    return inTimeOrder(second, first) || first.place - second.place;
  }

  return {
    replace(before, after) {
      if (before) remove(before);
      if (after) add(after);
    },
    judge,
    isRecord: (set) => Boolean(set.completedAt) && recordSetIds.has(set.id),
    lift: (name) => liftOf(exerciseKey(name)),
    lifts: () => (allLifts ??= [...histories.keys()].sort(latestFirst).map(liftOf)),
  };
}
