import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { readGpx } from '@cengia/core/tracks';
import { describe, expect, it } from 'vitest';

import { at, type Sketch } from '../../test/sketch';
import { FERRATA, filesFor, PATH, type Rows, surveyFiles, valley } from '../../test/valley';
import { readCatalogue } from '../catalogue';
import { writeTracks } from './writeTracks';

/** How far north each point of each piece lies. */
async function trackOf(sketch: Sketch, rows: Rows): Promise<number[][]> {
  const paths = filesFor(sketch, [rows]);
  await surveyFiles(paths);
  rmSync(paths.terrain, { recursive: true });

  const catalogue = readCatalogue(paths.catalogue);
  await writeTracks(paths, () => {});

  const file = join(paths.tracks, 'it-0.gpx');
  if (!existsSync(file)) return [];

  const { segments, creditsOsm } = readGpx(readFileSync(file, 'utf8'));

  expect(readCatalogue(paths.catalogue)).toEqual(catalogue);
  expect(creditsOsm).toBe(true);

  return segments.map((piece) =>
    piece.map(({ lat }) => Math.round((lat - at(0, 0).lat) * 111_320)),
  );
}

function dayByTrail(trail: string): Rows {
  return {
    reported: {
      dayFrom: { kind: 'road', name: null, altM: null },
      parkingLat: at(0, 0).lat,
      parkingLng: at(0, 0).lng,
      wayDown: { how: ['path'], via: [], trails: ['13', trail] },
    },
  };
}

describe('a track', () => {
  it('has an approach only along a trail that reports name, and never a way down', async () => {
    const sketch = valley();
    sketch.way({ ...PATH, ref: '13' }, [0, 1200], [900, 1300], [0, 0]);

    expect(await trackOf(sketch, dayByTrail('12'))).toEqual([[0, 500, 1000, 1100, 1200]]);
    expect(await trackOf(sketch, dayByTrail('14'))).toEqual([[1000, 1100, 1200]]);
  });

  it('follows a mapped path between two pieces, and leaves an inferred link as a gap', async () => {
    const sketch = valley();
    sketch.way(PATH, [300, 1040], [300, 1080]);
    sketch.way({ ...PATH, 'source:geometry': 'inferred' }, [300, 1120], [300, 1160]);

    const osm = [1000, 1080, 1160].map((n) => sketch.way(FERRATA, [300, n], [300, n + 40]));

    expect(await trackOf(sketch, { listed: { osm } })).toEqual([
      [1000, 1040, 1080, 1120],
      [1160, 1200],
    ]);
  });

  it.each([
    { to: 1040, lengthM: 2000, track: [] },
    { to: 1040, lengthM: 40, track: [[1000, 1040]] },
    { to: 1200, lengthM: 2000, track: [[1000, 1200]] },
  ])('is no mere scrap of its route: to $to of $lengthM m', async ({ to, lengthM, track }) => {
    const sketch = valley();
    const osm = [sketch.way(FERRATA, [300, 1000], [300, to])];

    expect(await trackOf(sketch, { listed: { osm, lengthM } })).toEqual(track);
  });
});
