import { roundTo } from '../numbers.js';

const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SECONDS_IN = { h: 3600, m: 60, s: 1 };

/** "1,250" is 1.25 in a file that also has "62,5", and 1250 in one that has "62.5". */
export function decimalMarkOf(cells) {
  const marked = cells.filter((cell) => /^\d*[.,]\d+$/.test(cell));
  const clear = marked.find((cell) => !COULD_BE_THOUSANDS.test(cell));
  if (clear) return clear.includes(',') ? ',' : '.';
  const unclear = marked.find((cell) => cell.includes(','));
  if (!unclear) return '.';
  throw new Error(
    `The comma in "${unclear}" could mark decimals or thousands. Use the original export.`,
  );
}

/** An empty cell is 0, and one that is no number is NaN. */
export function numberIn(cell, decimalMark) {
  const thousands = decimalMark === '.' ? /[,\s'’](?=\d{3}\b)/g : /[.\s'’](?=\d{3}\b)/g;
  // Rounding clears float noise such as 245.00000000000003.
  return roundTo(Number(cell.replace(thousands, '').replace(',', '.')), 4);
}

/** "90", "0:01:30", "1h 8m" or "1 h 46 min". */
export function secondsIn(cell, decimalMark) {
  if (cell.includes(':')) {
    return cell.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  }
  const spelled = cell.slice(0, 40).toLowerCase().replace('std', 'h');
  const parts = [...spelled.matchAll(/(\d+)\s*([hms])/g)];
  if (parts.length === 0) return Math.round(numberIn(cell, decimalMark));
  return parts.reduce((total, [, count, unit]) => total + count * SECONDS_IN[unit], 0);
}
