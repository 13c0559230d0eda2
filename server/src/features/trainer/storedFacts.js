// The coach needs the last days in full, and from before them only each lift's bests. Those are
// kept between calls, so that a message reads what has changed and not every year.
import { COACH_DAYS, coachFacts } from '@platespeak/rules/coachFacts';
import { createLogbook } from '@platespeak/rules/logbook';
import { daysUpTo } from '@platespeak/rules/progress';
import { recordKey } from '@platespeak/rules/recordSchemas';
import { readAllAfter } from '../sync/exchangeChanges.js';

const NONE_KEPT = { cursor: 0, records: [] };

// At one a day, enough for the trend of the last four weeks.
const WEIGH_INS_KEPT = 30;

function worthKeeping(logbook) {
  const sets = logbook.lifts().flatMap(({ best, heaviest, lastSet }) => [best, heaviest, lastSet]);
  const withParents = sets.flatMap(({ id, workoutExerciseId }) => {
    const exercise = logbook.get('workoutExercise', workoutExerciseId);
    return [logbook.get('workout', exercise.workoutId), exercise, logbook.get('setEntry', id)];
  });
  return [
    ...new Set([
      logbook.profile(),
      ...logbook.goals(),
      ...logbook.weighIns().slice(-WEIGH_INS_KEPT),
      ...withParents,
    ]),
  ];
}

/** Once a best is edited or deleted, its place may fall to any set in history. */
function outdates(changes, kept) {
  const keptKeys = new Set(kept.records.map(recordKey));
  const leavesAGap = ({ type, deletedAt }) =>
    deletedAt || type === 'setEntry' || type === 'workoutExercise';
  return changes.records.some((each) => leavesAGap(each) && keptKeys.has(recordKey(each)));
}

export async function readCoachFacts({ store }, userId, today) {
  let kept = (await store.coachCache.find(userId)) ?? NONE_KEPT;
  let changes = await readAllAfter(store, userId, kept.cursor);
  if (changes.records.length === 0 && kept.facts?.today === today) return kept.facts;
  if (outdates(changes, kept)) {
    kept = NONE_KEPT;
    changes = await readAllAfter(store, userId, 0);
  }

  // A changed set needs its exercise and workout, which share its day.
  const changedDays = changes.records.flatMap(({ localDay }) => localDay ?? []);
  const days = [...new Set([...daysUpTo(today, COACH_DAYS), ...changedDays])];
  const nearby = kept === NONE_KEPT ? [] : await store.records.onDays(userId, days);
  const logbook = createLogbook([...kept.records, ...changes.records, ...nearby]);

  const facts = coachFacts(logbook, today);
  await store.coachCache.put(userId, {
    cursor: changes.cursor,
    records: worthKeeping(logbook),
    facts,
  });
  return facts;
}
