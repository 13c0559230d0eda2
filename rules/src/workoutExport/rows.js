import Papa from 'papaparse';
import { findHeader } from './columns.js';

const NOT_AN_EXPORT =
  'This is not an export from Strong, Hevy or FitNotes: no row names the date, exercise, weight and reps columns.';

function linesIn(cells) {
  return cells.reduce(
    (count, cell) => count + (cell.includes('\n') ? cell.split('\n').length - 1 : 0),
    1,
  );
}

/** The rows under the header, each with its `line` in the file and its trimmed cells by role. */
export function readRows(fileText) {
  const text = fileText.normalize().replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) throw new Error(NOT_AN_EXPORT);

  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter, newline: '\n' });
  // A stray quote swallows the rows after it, and those must not vanish unseen.
  const misquoted = new Set(errors.map((error) => error.row));
  const columns = Object.entries(header.columns);
  const rows = [];
  let line = 1;
  for (const [index, cells] of data.entries()) {
    const lines = linesIn(cells);
    if (misquoted.has(index) && lines > 1) {
      throw new Error(`A quotation mark on line ${line} is never closed.`);
    }
    if (line > header.line && cells.some((cell) => cell.trim())) {
      const row = { line, overflows: cells.slice(header.width).some(Boolean) };
      for (const [role, position] of columns) row[role] = cells[position]?.trim() ?? '';
      rows.push(row);
    }
    line += lines;
  }
  return { rows, columns: header.columns };
}
