// Platespeak's own export: one JSON file, and two tables for spreadsheets.
import Papa from 'papaparse';
import { recordSchema } from './recordSchemas.js';
import { completedSetsOf } from './workouts.js';

export const EXPORT_HEADER = { format: 'platespeak-export', version: 1 };

/** Room for about twenty-five years of daily logging. */
export const EXPORT_LIMIT_BYTES = 80 * 1024 * 1024;

function parseExport(text) {
  try {
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new Error('This JSON file is damaged or cut short.', { cause });
  }
}

/** Gives `{ records, skipped }`: the logs, templates and goals, and never the profile or credits. */
export function readAccountExport(text) {
  const file = parseExport(text);
  if (file?.format !== EXPORT_HEADER.format || !Array.isArray(file.records)) {
    throw new Error('This JSON file is not a Platespeak export.');
  }
  if (file.version > EXPORT_HEADER.version) {
    throw new Error('This file was made by a newer Platespeak. Update the app to open it.');
  }
  const results = file.records.map((record) => recordSchema.safeParse(record));
  return {
    records: results.flatMap(({ data }) =>
      data && data.type !== 'profile' && !data.deletedAt ? data : [],
    ),
    skipped: results.flatMap(({ error }, index) =>
      error ? { entry: index + 1, reason: error.issues[0].message } : [],
    ),
  };
}

// Papa's own pattern misses a formula that has a line break in it.
const FORMULA_START = /^[=+\-@\t\r]/;

// The byte order mark tells Excel that the file is UTF-8.
const csvOf = (fields, data) =>
  Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_START });

const oldestFirst = (logbook) => [...logbook.loggedDays()].reverse();

export function setsCsv(logbook) {
  const rows = oldestFirst(logbook)
    .flatMap(logbook.workoutsOn)
    .flatMap((workout) =>
      completedSetsOf(workout).map((set) => ({ ...set, workout: workout.name })),
    );
  const columns =
    'localDay completedAt workout exercise reps weight unit seconds meters rpe warmup isPR';
  return csvOf(columns.split(' '), rows);
}

export function mealsCsv(logbook) {
  const rows = oldestFirst(logbook)
    .flatMap(logbook.mealsOn)
    .flatMap((meal) =>
      meal.items.map((item) => ({ ...meal, ...item, meal: meal.name, item: item.name })),
    );
  const columns = 'localDay eatenAt mealType meal item quantity kcal proteinG carbsG fatG';
  return csvOf(columns.split(' '), rows);
}
