import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { extractFile } from '../test/extractFile';
import { at } from '../test/sketch';
import { COARSE, filesFor, place, survey, surveyFiles, valley } from '../test/valley';
import { readPlaces } from './catalogue';

describe('a survey', () => {
  it('measures a climb and its approach, whichever way it is drawn', async () => {
    const { row, report } = await survey(valley());

    expect(row).toMatchObject({
      ...place(0, 1000),
      startKnown: true,
      startAltM: 1200,
      exitLat: place(0, 1200).lat,
      exitAltM: 1500,
      lengthM: 200,
      gainM: 300,
      altMinM: 1200,
      altMaxM: 1500,
      aspect: 'S',
      horizon: { fine: true },
      dayFrom: { kind: 'nearest_parking', name: 'Valley floor', altM: 1000 },
      approachLengthM: 1000,
      approachAscentM: 200,
      approachMin: 35,
    });
    expect(report).toContain('Routes surveyed: 1 (1 changed, 0 doubtful)');
  });

  it('tells what changed, and changes nothing the second time', async () => {
    const paths = filesFor(valley(), [{ measured: { gainM: 280, hut: 'Rifugio Lontano' } }]);
    const [first, second] = [await surveyFiles(paths), await surveyFiles(paths)];

    expect(first.report).toMatch(/changed {2}it-0: .*gainM 280 → 300.*\+aspect.*-hut/);
    expect(second.report).toContain('0 changed');
    expect(second.rows).toEqual(first.rows);
  });

  it('takes no height from coarse terrain, and keeps those that it had', async () => {
    const heights = { gainM: 280, altMinM: 1210, altMaxM: 1490 };
    const { rows } = await survey(valley(), [{ measured: heights }, {}], [COARSE]);

    expect(rows[0]).toMatchObject({ ...heights, aspect: 'S', horizon: { fine: false } });
    expect(rows[1]).toMatchObject({ approachMin: 35, rough: { approachAscentM: 200 } });
    expect(rows[1]?.rough?.gainM).toBeGreaterThanOrEqual(300);

    for (const height of ['gainM', 'altMaxM', 'startAltM', 'approachAscentM']) {
      expect(rows[1]).not.toHaveProperty(height);
    }
  });

  it('leaves alone a route that the extract does not cover', async () => {
    const far = { listed: { ...at(50_000, 0), osm: ['w99'] }, measured: { aspect: 'W' as const } };
    const { rows, report } = await survey(valley(), [{}, far]);

    expect(rows[1]).toEqual({ id: 'it-1', aspect: 'W' });
    expect(report).toContain('does not cover, left alone: 1');
  });

  it('lists the places near routes, with their names in each language', async () => {
    const sketch = valley();
    sketch.node([0, -15_000], { place: 'town', name: 'Borgo - Markt', 'name:de': 'Markt' });
    sketch.node([0, -14_000], { place: 'hamlet', name: 'Too small, so far off' });
    sketch.node([50, 300], { natural: 'water', name: 'Fish farm' });
    sketch.node([0, 4000], { natural: 'peak', name: 'Main summit', ele: '3000' });
    sketch.node([0, 4500], { natural: 'peak', name: 'Its shoulder', ele: '2900' });
    sketch.square({ natural: 'water', name: 'Lago', 'name:it': 'Lago' }, [0, 300]);

    const paths = filesFor(sketch);
    await surveyFiles(paths);

    expect(readPlaces(paths.catalogue)).toEqual([
      { kind: 'town', names: ['Borgo', 'Markt'], de: 'Markt', lat: 44.865, lng: 10 },
      { kind: 'lake', names: ['Lago'], lat: 45.003, lng: 10 },
      { kind: 'summit', names: ['Main summit'], lat: 45.036, lng: 10 },
    ]);
  });

  const elements = valley().elements();
  const whole = extractFile(elements);

  it.each([
    ['cut', whole.subarray(0, -9), 'damaged or cut short'],
    ['damaged', Buffer.from(whole).fill(7, 80, 90), 'damaged or cut short'],
    ['cut before its ways', extractFile(elements.slice(0, 3)), 'has no ways'],
    ['unsorted', extractFile([...elements].reverse()), 'not sorted'],
    ['XML', '<?xml version="1.0"?><osm></osm>', 'not an OpenStreetMap extract'],
    ['empty', '', 'is empty'],
  ])('refuses an extract that is %s, and changes nothing', async (_fault, file, message) => {
    const paths = filesFor(valley());
    const stored = (): string => readFileSync(join(paths.catalogue, 'measured/it.json'), 'utf8');
    const before = stored();
    writeFileSync(paths.extract, file);

    await expect(surveyFiles(paths)).rejects.toThrow(new RegExp(`map.osm.pbf: .*${message}`));
    expect(stored()).toBe(before);
  });

  it('runs as a command, with paths from where the operator stands', () => {
    const { catalogue } = filesFor(valley());
    const args = ['map.osm.pbf', 'terrain', '--catalogue', '.'];

    const run = spawnSync(process.execPath, ['--import', 'tsx', 'main.ts', ...args], {
      cwd: __dirname,
      env: { INIT_CWD: catalogue },
      encoding: 'utf8',
    });

    expect(run.stderr).toContain('Measuring routes: 100%');
    expect(run.stdout).toContain('Routes surveyed: 1');
  });
});
