import { utils, type WorkSheet, write } from '@e965/xlsx';
import { gzipSync, strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { IMPORT_ROWS_MAX, TABLE_MAX_BYTES } from '../limits';
import { fileOf } from './pickedFile';
import { readFiles } from './readFiles';

const CSV = 'Datum;Klettersteig\r\n2019;Pößnecker – Süd\r\n';
const ROWS = [
  ['Datum', 'Klettersteig'],
  ['2019', 'Pößnecker – Süd'],
];

function workbookOf(sheet: WorkSheet, date1904 = false): Uint8Array {
  const book = { ...utils.book_new(sheet, 'Süd'), Workbook: { WBProps: { date1904 } } };

  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', compression: true }));
}

/** From Python's zipfile, with its `ZIP64_LIMIT` at 1. */
const ZIP64 =
  'UEsDBC0AAAAIABaaKl4cFgiW//////////8BABQAYQEAEAACAAAAAAAAAAQAAAAAAAAA09MDAFBLAwQtAAAACAAWmipe' +
  'N/HWIf//////////DgAUAGFjdGl2aXRpZXMuY3N2AQAQAAoAAAAAAAAADAAAAAAAAAALKcpMSc0rycxLBABQSwECLQMt' +
  'AAAACAAWmipeHBYIlv//////////AQAUAAAAAAAAAAAAgAEAAAAAYQEAEAACAAAAAAAAAAQAAAAAAAAAUEsBAi0DLQAA' +
  'AAgAFpoqXjfx1iH//////////w4AHAAAAAAAAAAAAIAB/////2FjdGl2aXRpZXMuY3N2AQAYAAoAAAAAAAAADAAAAAAA' +
  'AAA3AAAAAAAAAFBLBgYsAAAAAAAAAC0ALQAAAAAAAAAAAAIAAAAAAAAAAgAAAAAAAACbAAAAAAAAAIMAAAAAAAAAUEsG' +
  'BwAAAAAeAQAAAAAAAAEAAABQSwUGAAAAAAIAAgCbAAAAgwAAAAAA';

const bomb = new Uint8Array(TABLE_MAX_BYTES + 1).fill(32);

describe('reading files', () => {
  it.each([
    ['UTF-8', Buffer.from(CSV)],
    ['UTF-8 with a mark', Buffer.from(`\ufeff${CSV}`)],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(CSV.replace('–', '\x96'), 'latin1')],
    ['gzip', gzipSync(strToU8(CSV))],
  ])('reads text in %s', async (_name, bytes) => {
    expect((await readFiles([fileOf('a.csv', bytes)])).tables).toMatchObject([{ rows: ROWS }]);
  });

  it.each([
    [false, 43232],
    [true, 43232 - 1462],
  ])('reads of a date cell only what it shows (1904: %s)', async (date1904, v) => {
    const formats = ['dd.mm.yyyy', '[$-410]mmm\\-yy;@', 'yyyy', '0 "day"'];
    const others = [
      { t: 'n', v: 2016, z: 'dd/mm/yy' },
      { t: 'n', v: 5.5 / 24, z: '[h]:mm' },
    ];
    const sheet = utils.aoa_to_sheet([[...formats.map((z) => ({ t: 'n', v, z })), ...others]]);

    const { tables } = await readFiles([fileOf('a.xlsx', workbookOf(sheet, date1904))]);

    expect(tables).toMatchObject([
      { sheet: 'Süd', rows: [['2018-05-12', '2018-05', '2018', String(v), '2016', '5:30']] },
    ]);
  });

  it('gives a merged cell to each of its rows', async () => {
    const sheet = utils.aoa_to_sheet([
      [2019, 'Anna'],
      [null, 'Johann'],
      [null, 'Irg'],
    ]);
    sheet['!merges'] = [utils.decode_range('A1:A2')];

    const { tables } = await readFiles([fileOf('a.xlsx', workbookOf(sheet))]);

    expect(tables[0]?.rows.map(([date]) => date)).toEqual(['2019', '2019', '']);
  });

  it.each([
    ['nothing.csv', () => new Uint8Array(), 'empty'],
    [
      'photo.jpg',
      () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x4a, 0, 1, 1),
      'other_format',
    ],
    ['page.csv', () => strToU8('<!DOCTYPE html><p>Sign in'), 'other_format'],
    ['other.json', () => strToU8('[1]'), 'other_format'],
    ['photos.zip', () => zipSync({ 'a.jpg': strToU8('a') }), 'other_format'],
    ['old.xls', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'other_spreadsheet'],
    ['cut.xlsx', () => workbookOf(utils.aoa_to_sheet(ROWS)).slice(0, 900), 'damaged'],
    ['long.txt', () => strToU8('a\n'.repeat(IMPORT_ROWS_MAX + 1)), 'too_many_rows'],
    ['bomb.xlsx', () => zipSync({ 'xl/sharedStrings.xml': bomb }, { level: 1 }), 'too_large'],
    ['bomb.csv.gz', () => gzipSync(bomb, { level: 1 }), 'too_large'],
    ['data.json', () => strToU8('{"format":2,"exportedAt":"","records":{}}'), 'newer_export'],
  ])('refuses %s, and reads the next file', async (file, bytes, code) => {
    const reading = await readFiles([fileOf(file, bytes()), fileOf('good.csv', strToU8(CSV))]);

    expect(reading).toMatchObject({ faults: [{ file, code }], tables: [{ rows: ROWS }] });
  });

  it('reads of an archive only its index and what is wanted', async () => {
    const entries = {
      'media/a.jpg': new Uint8Array(3_000_000),
      'activities.csv': strToU8(CSV),
      'bikes.csv': strToU8('a'),
    };
    const zip = fileOf('export.zip', zipSync(entries, { level: 0 }));
    const slice = vi.spyOn(zip, 'slice');

    expect((await readFiles([zip])).tables).toEqual([{ file: 'activities.csv', rows: ROWS }]);
    expect(slice.mock.calls.reduce((sum, [from, to]) => sum + to - from, 0)).toBeLessThan(100_000);
  });

  it('opens a zip inside a zip that was written as a stream, and names one that lies deeper', async () => {
    const deepest = zipSync({ 'activities.csv': strToU8(CSV) });
    const inner = zipSync({ 'deepest.zip': deepest, 'a/activities.csv': strToU8(CSV) });

    const parts: Uint8Array[] = [];
    const outer = new Zip((_error, part) => parts.push(part));
    const entry = new ZipDeflate('inner.zip', { level: 0 });
    outer.add(entry);
    entry.push(inner, true);
    outer.end();

    expect(await readFiles([fileOf('outer.zip', Buffer.concat(parts))])).toMatchObject({
      tables: [{ file: 'a/activities.csv', rows: ROWS }],
      faults: [{ file: 'deepest.zip', code: 'inner_zip' }],
    });
  });

  it('reads the zip64 form, which an archive of over 4 GB has', async () => {
    const { tables } = await readFiles([fileOf('a.zip', Buffer.from(ZIP64, 'base64'))]);

    expect(tables).toEqual([{ file: 'activities.csv', rows: [['Tridentina']] }]);
  });
});
