import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import type { ListedRow, MeasuredRow, ReportedRow } from '@cengia/core/catalogue';
import { onTestFinished } from 'vitest';

import { readCatalogue } from '../src/catalogue';
import { positionOf } from '../src/facts/figures';
import { measureCatalogue } from '../src/measure';
import { extractFile } from './extractFile';
import { at, Sketch } from './sketch';
import { type Relief, terrainFile } from './terrainFile';

export const PATH = { highway: 'path' };
export const FERRATA = { highway: 'via_ferrata' };

/** From 1,000 m, a slope of 1 in 5. A kilometre north, a wall from 1,200 m to 1,500 m, then 1 in 10. */
export const valleyRelief: Relief = (_east, north) =>
  Math.min(Math.max(1000 + north / 5, 1.5 * north - 300), 1380 + north / 10);

export const FINE = terrainFile(valleyRelief, 10);

/** It reads high, as real coarse terrain does. */
export const COARSE = terrainFile((east, north) => valleyRelief(east, north) + 40, 100);

/** A ferrata (`w1`) straight up the wall, and trail 12 to it from a car park. */
export function valley(): Sketch {
  const sketch = new Sketch();

  sketch.way(FERRATA, [0, 1200], [0, 1100], [0, 1000]);
  sketch.way({ ...PATH, ref: '12' }, [0, 0], [0, 500], [0, 1000]);
  sketch.square({ amenity: 'parking', name: 'Valley floor' }, [0, 0]);

  return sketch;
}

/** A position as a row has it. */
export function place(east: number, north: number): { lat: number; lng: number } {
  return positionOf(at(east, north));
}

export interface Rows {
  listed?: Partial<ListedRow>;
  reported?: Partial<ReportedRow>;
  measured?: Partial<MeasuredRow>;
}

export type Paths = Record<'extract' | 'terrain' | 'catalogue' | 'tracks', string>;

export function folderWith(files: Record<string, Buffer | string>): string {
  const folder = mkdtempSync(join(tmpdir(), 'cengia-survey-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));

  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }

  return folder;
}

/** A route is the valley's ferrata, unless its rows say otherwise. Ids are `it-0`, `it-1` and so on. */
export function filesFor(sketch: Sketch, routes: Rows[] = [{}], sheets = [FINE, COARSE]): Paths {
  const listed = { name: 'Ferrata della Prova', country: 'IT', region: '', difficulty: 3 };
  const usual = {
    listed: { ...listed, ...at(0, 1100), osm: ['w1'] },
    reported: { reading: ['https://example.org/'] },
    measured: {},
  };

  const table = (kind: keyof Rows): string =>
    JSON.stringify(routes.map((rows, n) => ({ id: `it-${n}`, ...usual[kind], ...rows[kind] })));

  const folder = folderWith({
    'map.osm.pbf': extractFile(sketch.elements()),
    'listed/it.json': table('listed'),
    'reported/it.json': table('reported'),
    'measured/it.json': table('measured'),
    ...Object.fromEntries(sheets.map((sheet, index) => [`terrain/${index}.tif`, sheet])),
  });

  return {
    extract: join(folder, 'map.osm.pbf'),
    terrain: join(folder, 'terrain'),
    tracks: join(folder, 'tracks'),
    catalogue: folder,
  };
}

export interface Outcome {
  /** The first route's. */
  row: MeasuredRow | undefined;
  rows: (MeasuredRow | undefined)[];
  report: string;
}

export async function surveyFiles(paths: Paths): Promise<Outcome> {
  const report = await measureCatalogue(paths, () => {});
  const rows = readCatalogue(paths.catalogue).map((route) => route.measured);

  return { row: rows[0], rows, report };
}

export function survey(...given: Parameters<typeof filesFor>): Promise<Outcome> {
  return surveyFiles(filesFor(...given));
}
