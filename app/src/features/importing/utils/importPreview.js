import { EXPORT_LIMIT_BYTES, readAccountExport } from '@platespeak/rules/accountExport';
import { CSV_LIMIT_BYTES, readWorkoutExport } from '@platespeak/rules/workoutExport';
import { newRecordsOfWorkouts, recordsToRestore } from './importRecords.js';

const isJson = (fileText) => fileText.slice(0, 100).trim().startsWith('{');

export function checkFileSize({ name, size }) {
  const limit = name.toLowerCase().endsWith('.json') ? EXPORT_LIMIT_BYTES : CSV_LIMIT_BYTES;
  if (size > limit) {
    throw new Error(`This file is over ${limit / 1024 / 1024} MB, which is too large.`);
  }
}

function readFile(fileText, { logbook, unit, timeZone }) {
  if (isJson(fileText)) {
    const { records, skipped } = readAccountExport(fileText);
    return { records: recordsToRestore(records, logbook), skipped, namesUnit: true };
  }
  const { workouts, ...rest } = readWorkoutExport(fileText, { unit, timeZone });
  return { records: newRecordsOfWorkouts(workouts, logbook), ...rest };
}

/** What importing a file would add. */
export function previewOf(fileText, options) {
  const file = readFile(fileText, options);
  const countOf = (wanted) => file.records.filter(({ type }) => type === wanted).length;
  const days = [...new Set(file.records.flatMap(({ localDay }) => localDay ?? []))].sort();
  return {
    ...file,
    counts: { workouts: countOf('workout'), sets: countOf('setEntry'), meals: countOf('meal') },
    span: days.length > 0 ? [days[0], days.at(-1)] : null,
  };
}
