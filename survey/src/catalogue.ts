import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import {
  listedRowSchema,
  measuredRowSchema,
  reportedRowSchema,
  type RouteRows,
} from '@cengia/core/catalogue';
import { group, index } from 'd3-array';
import { z } from 'zod';

import { type PlaceRow, placeRowSchema } from './gazetteer';

export const SHIPPED_CATALOGUE = join(__dirname, '../../core/src/catalogue/data');

const PLACES_FILE = 'places.json';

function readTable<Row>(path: string, schema: z.ZodType<Row>): Row[] {
  try {
    return z.array(schema).parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (cause) {
    const fault = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);

    throw new Error(`${path}: ${fault}`, { cause });
  }
}

/** A line a row, so that a change can be reviewed. */
function writeTable(path: string, rows: object[]): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, `[${rows.map((row) => `\n${JSON.stringify(row)}`).join(',')}\n]\n`);
}

function readRows<Row>(folder: string, schema: z.ZodType<Row>): Row[] {
  const files = existsSync(folder) ? readdirSync(folder).sort() : [];

  return files.flatMap((file) =>
    file.endsWith('.json') ? readTable(join(folder, file), schema) : [],
  );
}

export function readCatalogue(folder: string): RouteRows[] {
  const listedRows = readRows(join(folder, 'listed'), listedRowSchema);
  if (listedRows.length === 0) throw new Error(`${folder}: No routes are listed here`);

  const reported = index(readRows(join(folder, 'reported'), reportedRowSchema), ({ id }) => id);
  const measured = index(readRows(join(folder, 'measured'), measuredRowSchema), ({ id }) => id);

  return listedRows.map((listed) => ({
    listed,
    reported: reported.get(listed.id),
    measured: measured.get(listed.id),
  }));
}

export function writeMeasured(folder: string, routes: RouteRows[]): void {
  for (const [country, itsRoutes] of group(routes, ({ listed }) => listed.country.toLowerCase())) {
    const rows = itsRoutes.flatMap(({ measured }) => measured ?? []);
    const idFirst = rows.map(({ id, ...facts }) => ({ id, ...facts }));

    writeTable(join(folder, 'measured', `${country}.json`), idFirst);
  }
}

export function readPlaces(folder: string): PlaceRow[] {
  const path = join(folder, PLACES_FILE);

  return existsSync(path) ? readTable(path, placeRowSchema) : [];
}

export function writePlaces(folder: string, places: PlaceRow[]): void {
  writeTable(join(folder, PLACES_FILE), places);
}
