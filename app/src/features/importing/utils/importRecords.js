// An imported record's id comes from its place in the history, so a second import finds it again.
import { toTimestamp } from '@platespeak/rules/days';

// Marks what an undo took away, which the next import brings back. What the user deleted stays deleted.
const UNDONE = toTimestamp(0);

const shortHash = (words) =>
  [...words]
    .reduce((hash, letter) => (hash * 31 + letter.codePointAt(0)) % 2 ** 40, 7)
    .toString(36);

/** Gives "a.1" for "a", then "a.2", and so on. */
function createNumbering() {
  const counts = new Map();
  return (stem) => {
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
    return `${stem}.${counts.get(stem)}`;
  };
}

/** The workout's records that the logbook lacks. Nothing is added under a deleted one. */
function missingRecordsOf({ exercises, localTime, ...workout }, { logbook, numbered }) {
  const { localDay } = workout;
  const common = { localDay, updatedAt: workout.startedAt };

  function ifMissing(record, children = []) {
    const stored = logbook.get(record.type, record.id);
    if (!stored || stored.deletedAt === UNDONE) return [{ ...record, ...common }, ...children];
    return stored.deletedAt ? [] : children;
  }

  // Seconds are left out, since spreadsheets drop them.
  const workoutId = numbered(`import.${localDay}T${localTime.slice(0, 5)}`);
  const parts = exercises.flatMap(({ name, writtenName, note, sets }, order) => {
    const id = numbered(`${workoutId}.${shortHash(writtenName.toLowerCase())}`);
    const entries = sets.flatMap((set, place) =>
      ifMissing({
        ...set,
        type: 'setEntry',
        id: `${id}.${place}`,
        workoutExerciseId: id,
        order: place,
        completedAt: workout.startedAt,
      }),
    );
    return ifMissing({ type: 'workoutExercise', id, workoutId, name, note, order }, entries);
  });
  return ifMissing(
    { ...workout, type: 'workout', id: workoutId, status: 'finished', source: 'import' },
    parts,
  );
}

export function newRecordsOfWorkouts(workouts, logbook) {
  const numbered = createNumbering();
  return workouts.flatMap((workout) => missingRecordsOf(workout, { logbook, numbered }));
}

/** A restore brings back what is missing or deleted, and the goals as they were. */
export function recordsToRestore(records, logbook) {
  function isWanted(record) {
    const stored = logbook.get(record.type, record.id);
    return (
      !stored || stored.deletedAt || (record.type === 'goal' && record.target !== stored.target)
    );
  }
  const keptFromHealth = (record) =>
    record.healthSyncState === 'pending' ? { ...record, healthSyncState: 'off' } : record;
  return records.filter(isWanted).map(keptFromHealth);
}

/** Call before saving the records. Gives what to save to take them back. */
export function recordsToUndo(records, logbook) {
  return records.map(
    (record) => logbook.get(record.type, record.id) ?? { ...record, deletedAt: UNDONE },
  );
}
