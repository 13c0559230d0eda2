// The part of a user's history that the coach needs: the last days, and the sets that hold a
// personal record. Those sets are kept between calls, so that a message does not read every year.
import { COACH_DAYS } from '@platespeak/rules/coachFacts';
import { createLogbook } from '@platespeak/rules/logbook';
import { daysUpTo } from '@platespeak/rules/progress';
import { recordKey } from '@platespeak/rules/recordSchemas';
import { readAllAfter } from '../sync/exchangeChanges.js';

const NONE_KEPT = { cursor: 0, records: [] };

function holdersIn(logbook) {
  const sets = logbook.lifts().flatMap(({ best, heaviest }) => [best, heaviest]);
  const holders = sets.flatMap(({ id, workoutExerciseId }) => {
    const exercise = logbook.get('workoutExercise', workoutExerciseId);
    return [logbook.get('workout', exercise.workoutId), exercise, logbook.get('setEntry', id)];
  });
  return [...new Set([...holders, ...logbook.weighIns().slice(-1)])];
}

/** Once a holder is edited or deleted, the record may fall to any set in history. */
function touchesAHolder(changes, kept) {
  const holderKeys = new Set(kept.records.map(recordKey));
  return changes.records.some((each) => each.type !== 'workout' && holderKeys.has(recordKey(each)));
}

export async function readCoachLogbook({ store }, userId, today) {
  let kept = (await store.recordHolders.find(userId)) ?? NONE_KEPT;
  let changes = await readAllAfter(store, userId, kept.cursor);
  if (touchesAHolder(changes, kept)) {
    kept = NONE_KEPT;
    changes = await readAllAfter(store, userId, 0);
  }

  // A changed set needs its exercise and workout, which share its day.
  const changedDays = changes.records.flatMap(({ localDay }) => localDay ?? []);
  const days = [...new Set([...daysUpTo(today, COACH_DAYS), ...changedDays])];
  const nearby = kept === NONE_KEPT ? [] : await store.records.forCoach(userId, days);
  const logbook = createLogbook([...kept.records, ...changes.records, ...nearby]);

  if (changes.cursor !== kept.cursor) {
    await store.recordHolders.put(userId, { cursor: changes.cursor, records: holdersIn(logbook) });
  }
  return logbook;
}
