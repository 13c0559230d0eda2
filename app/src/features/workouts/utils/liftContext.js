// What the log so far says about the set being logged now.
import { isAssisted } from '@platespeak/rules/personalRecords';
import { spokenSetSchema } from '@platespeak/rules/setPhrase';
import { spokenSets } from '@platespeak/rules/setText';
import { convertWeight } from '@platespeak/rules/weights';
import { completedSetsOf, setsOf } from '@platespeak/rules/workouts';

const MOST_OWN_EXERCISES = 100;

// A weight is doubted when it is both this many times and this many kilos from the usual.
const FAR = { above: 1.3, below: 0.35, kilos: 15 };

export function lastSetOf(workout) {
  const later = (latest, set) => (!latest || set.completedAt >= latest.completedAt ? set : latest);
  return workout ? completedSetsOf(workout).reduce(later, null) : null;
}

/** The exercise under way comes first, wherever it stands in the list. */
export function nextPlannedSet(workout) {
  const planned = workout ? setsOf(workout).filter((set) => !set.completedAt) : [];
  const currentId = lastSetOf(workout)?.workoutExerciseId;
  return planned.find((set) => set.workoutExerciseId === currentId) ?? planned[0] ?? null;
}

/** What `readSetPhrase` takes beside the words. */
export function readerContext(logbook) {
  const lastSet = lastSetOf(logbook.activeWorkouts()[0]);
  return {
    unit: logbook.profile().weightUnit,
    lastSet: lastSet && spokenSetSchema.parse(lastSet),
    ownExercises: logbook
      .lifts()
      .slice(0, MOST_OWN_EXERCISES)
      .map((lift) => lift.name),
  };
}

/** For each of these sets, the one in its place last time. Warm-ups are counted apart. */
export function lastTimeFor(sets, { logbook, name, workoutId }) {
  const session = logbook.lift(name)?.sessions.findLast((each) => each.workoutId !== workoutId);
  return sets.map((set, index) => {
    const isAlike = (other) => Boolean(other.warmup) === Boolean(set.warmup);
    const earlier = session?.sets.filter(isAlike) ?? [];
    return earlier[sets.slice(0, index).filter(isAlike).length] ?? earlier.at(-1) ?? null;
  });
}

/** A question to ask before saving a weight far from the user's history, or null. */
export function doubtAbout(sets, logbook) {
  const kilosOf = ({ weight, unit }) => convertWeight(weight, unit, 'kg');
  for (const set of sets) {
    const lift = logbook.lift(set.exercise);
    if (!lift?.lastSet.weight || !set.weight || isAssisted(set)) continue;
    const [said, most, last] = [set, lift.heaviest, lift.lastSet].map(kilosOf);
    const isFarAbove = said > most * FAR.above && said - most > FAR.kilos;
    const isFarBelow = !set.warmup && said < last * FAR.below && last - said > FAR.kilos;
    if (isFarAbove || isFarBelow) {
      return `${spokenSets([set])} That is far from your usual weight. Is it right?`;
    }
  }
  return null;
}
