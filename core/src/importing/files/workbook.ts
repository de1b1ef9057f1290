import type * as SheetJs from '@e965/xlsx';
import { zipSync } from 'fflate';

import { DAY_MIN } from '../../daylight';
import {
  CELL_MAX_LENGTH,
  COLUMNS_MAX,
  IMPORT_ROWS_MAX,
  MEGABYTE,
  TABLE_MAX_BYTES,
} from '../limits';
import { dayOfSerial, type Table } from '../tables/table';
import { FileFault } from './fault';
import type { Format } from './format';
import { beginsWith, fileOf } from './pickedFile';
import { entriesOf, ZIP_MARK } from './zip';

declare const require: (path: string) => unknown;

/** With its pictures, which are not unpacked. */
const WORKBOOK_MAX_BYTES = 100 * MEGABYTE;

/** The workbook's XML in a zip that is not deflated, since SheetJS inflates with no limit. */
async function unpacked(bytes: Uint8Array, file: string): Promise<Uint8Array> {
  const parts = new Map<string, Uint8Array>();
  let room = TABLE_MAX_BYTES;

  for (const { path, unpack } of await entriesOf(fileOf(file, bytes))) {
    if (!/\.(?:xml|rels)$/i.test(path)) continue;

    const part = await unpack(room);
    parts.set(path, part);
    room -= part.length;
  }

  if (!parts.has('[Content_Types].xml')) throw new FileFault('other_spreadsheet');

  return zipSync(Object.fromEntries(parts), { level: 0 });
}

/** A date as far as its format shows it: a cell that reads "Aug 2018" holds a day as well. */
function shownNumber(value: number, format: string, from1904: boolean): string {
  const codes = format.replace(/"[^"]*"|\[(?!h+\])[^\]]*\]|\\.|general/gi, '').toLowerCase();
  const day = (): string => dayOfSerial(value, from1904);

  if (!/[dmyh]/.test(codes)) return String(value);

  if (!/[dy]|mmm/.test(codes)) {
    const minutes = Math.round(value * DAY_MIN);

    return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  }

  // A year that was typed into a column of dates shows as a day of 1905.
  if (value < 3000 || value > 100_000) return String(value);
  if (codes.includes('d')) return day();

  return day().slice(0, codes.includes('m') ? 7 : 4);
}

function textOfCell(cell: SheetJs.CellObject | undefined, from1904: boolean): string {
  if (cell?.v === undefined || cell.t === 'e') return '';

  return typeof cell.v === 'number'
    ? shownNumber(cell.v, String(cell.z ?? ''), from1904)
    : String(cell.v).trim().slice(0, CELL_MAX_LENGTH);
}

function rowsOf(sheet: SheetJs.WorkSheet, from1904: boolean): string[][] {
  const rows = Array.from(sheet['!data'] ?? [], (cells = []) =>
    Array.from(cells.slice(0, COLUMNS_MAX), (cell) => textOfCell(cell, from1904)),
  );

  // A date or place that is merged down several rows holds for each of them.
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    const text = rows[first.r]?.[first.c];
    if (text) rows.slice(first.r + 1, last.r + 1).forEach((cells) => (cells[first.c] = text));
  }

  while (rows.length > 0 && !rows.at(-1)?.some(Boolean)) rows.pop();

  return rows.map((cells) => Array.from(cells, (cell = '') => cell));
}

async function read(bytes: Uint8Array, file: string): Promise<{ tables: Table[] }> {
  if (!beginsWith(bytes, ZIP_MARK)) throw new FileFault('other_spreadsheet');

  // Required here, so that it loads with the first workbook and not with the app.
  const sheetJs = require('@e965/xlsx/dist/xlsx.mini.min.js') as typeof SheetJs;

  const { SheetNames, Sheets, Workbook } = sheetJs.read(await unpacked(bytes, file), {
    type: 'array',
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
    sheetRows: IMPORT_ROWS_MAX * 1.1,
  });
  const from1904 = Boolean(Workbook?.WBProps?.date1904);

  const tables = SheetNames.map((sheet, at) => ({
    file,
    sheet,
    from1904,
    isHidden: Boolean(Workbook?.Sheets?.[at]?.Hidden),
    rows: rowsOf(Sheets[sheet] ?? {}, from1904),
  })).filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) throw new FileFault('empty');

  return { tables };
}

/** It takes the other spreadsheets' files too, to say how to save them. */
export const workbookFormat: Format = {
  names: /\.(?:xls[xm]?|ods|numbers)$/i,
  maxBytes: WORKBOOK_MAX_BYTES,
  read,
};
