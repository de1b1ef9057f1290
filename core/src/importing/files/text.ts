import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

import { IMPORT_ROWS_MAX, TABLE_MAX_BYTES } from '../limits';
import { splitIntoCells } from '../tables/splitText';
import type { Table } from '../tables/table';
import { FileFault } from './fault';
import type { Format } from './format';

/** Markup, a PDF, rich text, or the run of control characters that binary files have. */

const NOT_A_LIST = /^\s*(?:<(?:[?!]|html|gpx|kml)|%PDF|\{\\rtf)|[\0-\x08][^]?[\0-\x08]/i;

const START_LENGTH = 200;

/** For a file's text, and for pasted text. */
export function tableOfText(text: string, file: string): Table {
  if (NOT_A_LIST.test(text.slice(0, START_LENGTH))) throw new FileFault('other_format');
  if (text.trim() === '') throw new FileFault('empty');

  const rows = splitIntoCells(text, IMPORT_ROWS_MAX + 1);
  if (rows.length > IMPORT_ROWS_MAX) throw new FileFault('too_many_rows');

  return { file, rows };
}

/** Excel saves CSV in Windows-1252 in all our languages. A byte order mark overrules either. */
export function textOf(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

export const textFormat: Format = {
  names: /./,
  // Strava's archive has dozens of other tables.
  inArchives: /(?:^|\/)activities\.csv$/i,
  maxBytes: TABLE_MAX_BYTES,
  read: (bytes, file) => ({ tables: [tableOfText(textOf(bytes), file)] }),
};
