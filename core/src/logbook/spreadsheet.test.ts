import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { toSpreadsheet } from './spreadsheet';

function readBack(cell: string): string | undefined {
  const csv = toSpreadsheet([[cell, 'next']], 'en-GB');

  return Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[0]?.[0];
}

it.each(['=1+1', '+39 0471', '-5 °C', '@home', ' =1+1', '=1+1\nwindy', '\tx', '＝1+1'])(
  'keeps %j from being run as a formula',
  (note) => expect(readBack(note)).toBe(`'${note}`),
);

it.each(['Pisciadù, "the bridge"; wet', 'Two\nlines', 'K3 = easy'])('keeps %j as typed', (note) =>
  expect(readBack(note)).toBe(note),
);

it.each([
  ['en-GB', '\uFEFFPößnecker,510,\r\nb,-3,c'],
  ['it-IT', '\uFEFFPößnecker;510;\r\nb;-3;c'],
  ['de-DE', '\uFEFFPößnecker;510;\r\nb;-3;c'],
])('separates cells as a spreadsheet in %s expects', (locale, csv) => {
  const rows = [
    ['Pößnecker', 510, null],
    ['b', -3, 'c'],
  ];

  expect(toSpreadsheet(rows, locale)).toBe(csv);
});

it.each([
  ['en-GB', 'x;=1+1'],
  ['de-DE', 'x,=1+1'],
  ['it-IT', 'x\t=1+1'],
])('in %s, quotes %j against a spreadsheet that splits cells elsewhere', (locale, note) => {
  expect(toSpreadsheet([[note]], locale)).toBe(`\uFEFF"${note}"`);
});
