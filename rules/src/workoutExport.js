// Reads the CSV files that Strong, Hevy and FitNotes export.
import { timestampAt, toTimestamp } from './days.js';
import { canonicalExerciseName } from './exercises.js';
import { fitText, NAME_LIMIT, NOTE_LIMIT } from './fields.js';
import { readDates } from './workoutExport/dates.js';
import { decimalMarkOf, secondsIn } from './workoutExport/numbers.js';
import { readRows } from './workoutExport/rows.js';
import { isRestTimer, NUMBER_ROLES, readSet, unitNamedIn } from './workoutExport/sets.js';

export const CSV_LIMIT_BYTES = 20 * 1024 * 1024;

const LONGEST_WORKOUT_SECONDS = 365 * 86_400;

function checkText(text) {
  if (text.length > CSV_LIMIT_BYTES) {
    throw new Error('This file is over 20 MB, which is too large.');
  }
  if (text.slice(0, 100).includes('\0')) {
    throw new Error(
      'This is not a CSV file in UTF-8. Use the original export, or save it as "CSV UTF-8".',
    );
  }
}

function startWorkout(row, { dates, decimalMark, timeZone }) {
  const { day, time } = dates.get(row.start);
  const end = dates.get(row.end);
  const startedAt = timestampAt(day, time, timeZone);
  const seconds = end
    ? (Date.parse(timestampAt(end.day, end.time, timeZone)) - Date.parse(startedAt)) / 1000
    : secondsIn(row.duration ?? '', decimalMark);
  const length = seconds > 0 && seconds < LONGEST_WORKOUT_SECONDS ? seconds : 0;
  return {
    name: fitText(row.workout ?? '', NAME_LIMIT) || 'Workout',
    startedAt,
    endedAt: toTimestamp(Date.parse(startedAt) + length * 1000),
    localDay: day,
    localTime: time,
    exercises: [],
  };
}

function addSet(workout, row, set) {
  if (workout.exercises.at(-1)?.writtenName !== row.exercise) {
    const name = canonicalExerciseName(fitText(row.exercise, NAME_LIMIT));
    workout.exercises.push({ name, writtenName: row.exercise, note: null, sets: [] });
  }
  const exercise = workout.exercises.at(-1);
  exercise.sets.push(set);
  if (row.note && !exercise.note?.includes(row.note)) {
    exercise.note = fitText(`${exercise.note ?? ''}\n${row.note}`, NOTE_LIMIT);
  }
}

function readRow(row, context) {
  if (row.overflows) return { reason: 'More cells than the header has' };
  if (!context.dates.get(row.start)) {
    return { reason: `The date "${fitText(row.start, 40)}" cannot be read` };
  }
  if (!fitText(row.exercise, NAME_LIMIT)) return { reason: 'No exercise name' };
  return readSet(row, context);
}

/**
 * Gives `{ workouts, skipped, namesUnit }`, or throws a message for the user. `unit` applies where
 * the file names none. Its times are taken as the clocks of `timeZone` showed them.
 */
export function readWorkoutExport(text, { unit = 'kg', timeZone = 'UTC' } = {}) {
  checkText(text);
  const { rows, columns } = readRows(text);
  const dates = readDates(rows.flatMap((row) => (row.end ? [row.start, row.end] : row.start)));
  const numberRoles = NUMBER_ROLES.filter((role) => role in columns);
  const decimalMark = decimalMarkOf(
    numberRoles.flatMap((role) => [...new Set(rows.map((row) => row[role]))]),
  );
  const context = { unit, timeZone, dates, decimalMark };

  const workouts = new Map();
  const skipped = [];
  let namesUnit = ['kg', 'lb', 'weightUnit'].some((role) => role in columns);
  for (const row of rows.filter((each) => !isRestTimer(each))) {
    const { set, reason } = readRow(row, context);
    if (reason) {
      skipped.push({ line: row.line, reason });
      continue;
    }
    if (set.weight > 0 && !unitNamedIn(row)) namesUnit = false;
    const key = `${row.start}\n${row.workout}`;
    if (!workouts.has(key)) workouts.set(key, startWorkout(row, context));
    addSet(workouts.get(key), row, set);
  }
  return { workouts: [...workouts.values()], skipped, namesUnit };
}
