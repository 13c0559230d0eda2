// Exports hold wall-clock times, as each app, language or spreadsheet spells them.
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

const LANGUAGES = ['en', 'fr', 'de', 'es', 'pt', 'it', 'nl', 'pl', 'sv', 'tr', 'ru'];
const TIME = /(?:^|[\sT,])(\d{1,2})[:h](\d\d)(?::(\d\d))?(?:\.\d+)?\s*(?:([ap])\.? ?m\.?)?\s*$/i;
const LONGEST_DATE = 60;

// Two-digit years are read as the nearest to this one.
const REFERENCE_DATE = new Date(2020, 0, 1);

function monthNames() {
  return LANGUAGES.flatMap((language) =>
    ['long', 'short'].map((month) => {
      const format = new Intl.DateTimeFormat(language, { month, timeZone: 'UTC' });
      return Array.from({ length: 12 }, (_, index) =>
        format.format(Date.UTC(2020, index, 15)).toLowerCase(),
      );
    }),
  );
}

let namesByLanguage = null;

function monthNumberOf(word) {
  namesByLanguage ??= monthNames();
  const indexes = namesByLanguage.map((names) => names.findIndex((name) => name.startsWith(word)));
  return (indexes.find((index) => index >= 0) ?? -1) + 1;
}

function dayIn(written, numericOrder) {
  const parts = written.toLowerCase().match(/\p{L}{3,}|\d+/gu) ?? [];
  if (parts.length !== 3) return null;
  const monthAt = parts.findIndex((part) => !/\d/.test(part));
  const numbers = parts.map((part, index) => (index === monthAt ? monthNumberOf(part) : part));
  const order = ['M d', 'd M'][monthAt] ?? (written.includes('.') ? 'd M' : numericOrder);
  const year = parts[2].length === 2 ? 'yy' : 'yyyy';
  const pattern = /^\d{4}$/.test(parts[0]) ? 'yyyy M d' : `${order} ${year}`;
  const date = parse(numbers.join(' '), pattern, REFERENCE_DATE);
  const isRealistic = isValid(date) && date.getFullYear() >= 1970 && date.getFullYear() < 2200;
  return isRealistic ? lightFormat(date, 'yyyy-MM-dd') : null;
}

function timeIn([, hours, minutes, seconds = '00', half]) {
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const isTime = hour < 24 && minutes < 60 && seconds < 60;
  return isTime ? `${String(hour).padStart(2, '0')}:${minutes}:${seconds}` : null;
}

function wallClockIn(written, numericOrder) {
  if (written.length > LONGEST_DATE) return null;
  const clock = TIME.exec(written);
  const day = dayIn(written.slice(0, clock?.index), numericOrder);
  const time = clock ? timeIn(clock) : '12:00:00';
  return day && time && { day, time };
}

/** Maps each text to `{ day, time }`, or to null. The whole file settles whether 3/7 is in July. */
export function readDates(texts) {
  const distinct = [...new Set(texts)];
  const readAll = (order) => new Map(distinct.map((text) => [text, wallClockIn(text, order)]));
  const dayFirst = readAll('d M');
  if (!distinct.some((text) => /^\d\d?[/-]\d/.test(text))) return dayFirst;

  const monthFirst = readAll('M d');
  const readsMore = (first, second) =>
    distinct.some((text) => first.get(text) && !second.get(text));
  const [needsDayFirst, needsMonthFirst] = [
    readsMore(dayFirst, monthFirst),
    readsMore(monthFirst, dayFirst),
  ];
  if (needsDayFirst !== needsMonthFirst) return needsDayFirst ? dayFirst : monthFirst;

  const unclear = distinct.find((text) => dayFirst.get(text)?.day !== monthFirst.get(text)?.day);
  if (!unclear) return dayFirst;
  throw new Error(
    `The date "${unclear}" could have its day or its month first. Save the dates as YYYY-MM-DD, or use the original export.`,
  );
}
