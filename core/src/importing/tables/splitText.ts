import Papa from 'papaparse';

import { CELL_MAX_LENGTH, COLUMNS_MAX } from '../limits';
import { isHeader } from './headings';
import { isOnlyDate } from './writtenDate';

const SEPARATORS = ['\t', ';', ',', '|'];

const SAMPLE_ROWS = 40;
const SAMPLE_LENGTH = 50_000;

function cellsOf(text: string, delimiter: string, preview: number): string[][] {
  // Papa takes a quote for text unless it is first in its cell.
  const tight = text.replace(new RegExp(`([${delimiter}]) "(?!")`, 'g'), '$1"');

  const options = { delimiter, preview, newline: '\n' } as const;
  const quoted = Papa.parse<string[]>(tight, options);

  // Typed or pasted by hand, a quote is a ditto mark or part of a name, and would swallow rows.
  const swallowsRows =
    quoted.errors.some(({ code }) => code === 'InvalidQuotes') ||
    quoted.data.some((cells) => cells.some((cell) => cell[0] === delimiter && cell.includes('\n')));
  const { data } = swallowsRows
    ? Papa.parse<string[]>(text, { ...options, fastMode: true })
    : quoted;

  return data.map((cells) =>
    cells.slice(0, COLUMNS_MAX).map((cell) => cell.trim().slice(0, CELL_MAX_LENGTH)),
  );
}

/** Commas are in any list, so without headings they make a table only beside a column of dates. */
function isRegular(rows: string[][], separator: string): boolean {
  const filled = rows.filter((cells) => cells.some(Boolean));
  const holdsForMost = (test: (cells: string[]) => boolean): boolean =>
    filled.filter(test).length > filled.length * 0.6;

  return (
    holdsForMost((cells) => cells.filter(Boolean).length > 1) &&
    (separator !== ',' || [0, 1, 2].some((at) => holdsForMost((cells) => isOnlyDate(cells[at]))))
  );
}

/** A table's cells, or each line of a list as one cell. It stops at this many rows. */
export function splitIntoCells(given: string, rowsMax: number): string[][] {
  const text = given.replace(/\r\n?|\u2028/g, '\n').trimEnd();

  const samples = SEPARATORS.map((separator) => ({
    separator,
    rows: cellsOf(text.slice(0, SAMPLE_LENGTH), separator, SAMPLE_ROWS),
  }));

  const { separator } =
    samples.find(({ rows }) => rows.some(isHeader)) ??
    samples.find(({ rows, separator }) => isRegular(rows, separator)) ??
    {};

  return separator
    ? cellsOf(text, separator, rowsMax)
    : text.split('\n', rowsMax).map((line) => [line.trim().slice(0, CELL_MAX_LENGTH)]);
}
