// What Strong (in four languages), Hevy and FitNotes call each column.
import Papa from 'papaparse';
import { plainWords } from '../silence.js';

const HEADINGS = {
  start: ['date', 'datum', 'fecha', 'start time'],
  end: ['end time'],
  duration: ['duration', 'dauer', 'durée', 'duración', 'workout duration', 'duration sec'],
  workout: ['workout name', 'nom de lentraînement', 'nombre de entrenamiento', 'title'],
  exercise: [
    'exercise name',
    'name der übung',
    'nom de lexercice',
    'nombre del ejercicio',
    'exercise title',
    'exercise',
  ],
  setKind: [
    'set order',
    'reihenfolge festlegen',
    'ordre de la série',
    'orden de la serie',
    'set type',
  ],
  weight: ['weight', 'gewicht', 'poids', 'peso'],
  weightUnit: ['weight unit'],
  kg: ['kg', 'weight kg', 'weight kgs'],
  lb: ['lb', 'lbs', 'weight lb', 'weight lbs'],
  reps: ['reps', 'wiederh', 'réps', 'rep'],
  distance: ['distance', 'entfernung', 'distancia'],
  distanceUnit: ['distance unit'],
  m: ['distance meters', 'distance m'],
  km: ['km', 'distance km'],
  mi: ['mi', 'miles', 'distance miles'],
  seconds: ['seconds', 'sekunden', 'secondes', 'segundos', 'duration seconds', 'time'],
  rpe: ['rpe'],
  note: ['notes', 'notizen', 'notas', 'exercise notes', 'comment'],
};

// Strong keeps this order in every language, and never translates "RPE".
const STRONG_ORDER = 'start workout duration exercise setKind weight reps distance seconds'.split(
  ' ',
);

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH = { lines: 30, characters: 20_000 };

const roleByHeading = new Map(
  Object.entries(HEADINGS).flatMap(([role, headings]) => headings.map((each) => [each, role])),
);

/** Each role's position, or null if these headings are no export's. */
function columnsOf(headings, firstRow) {
  const roles = headings.map((heading) => roleByHeading.get(plainWords(heading)));
  const hasWeight = ['weight', 'kg', 'lb'].some((role) => roles.includes(role));
  const isKnown = hasWeight && ['start', 'exercise', 'reps'].every((role) => roles.includes(role));
  const isTranslatedStrong =
    [10, 12].includes(roles.length) &&
    roles.at(-1) === 'rpe' &&
    /^"?\d{4}-\d\d-\d\d \d/.test(firstRow);
  if (!isKnown && !isTranslatedStrong) return null;
  const named = isKnown ? roles : [...STRONG_ORDER, ...roles.slice(STRONG_ORDER.length)];
  return Object.fromEntries(named.flatMap((role, index) => (role ? [[role, index]] : [])));
}

/** The header may stand below a title or empty rows. Gives `{ line, delimiter, columns }` or null. */
export function findHeader(text) {
  const lines = text.slice(0, HEADER_SEARCH.characters).split('\n', HEADER_SEARCH.lines);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const [headings = []] = Papa.parse(line, { delimiter }).data;
      const columns = columnsOf(headings, lines[index + 1]);
      if (columns) return { line: index + 1, delimiter, columns, width: headings.length };
    }
  }
  return null;
}
