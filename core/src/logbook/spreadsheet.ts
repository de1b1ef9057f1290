import Papa from 'papaparse';

// Papa's own pattern misses a formula that runs over several lines, or follows a space.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

// A spreadsheet in another language splits an unquoted cell here, and runs what follows.
const ANY_DELIMITER = /[,;\t]/;

export type Cell = string | number | null;

/** CSV that a spreadsheet opens with its accents and columns intact, and in which nothing runs. */
export function toSpreadsheet(rows: Cell[][], locale: string): string {
  // Where the comma marks decimals, spreadsheets expect a semicolon between cells.
  const delimiter = new Intl.NumberFormat(locale).format(0.5).includes(',') ? ';' : ',';

  const quotes = (cell: unknown): boolean => ANY_DELIMITER.test(String(cell));
  const csv = Papa.unparse(rows, { delimiter, quotes, escapeFormulae: FORMULA_START });

  // Without the mark, Excel does not read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + csv;
}
