import { describe, expect, it } from 'vitest';

import { at } from '../../test/sketch';
import { type Relief, terrainFile } from '../../test/terrainFile';
import { COARSE, FINE, folderWith, valleyRelief } from '../../test/valley';
import { inSteps } from '../geometry';
import { aspectOf } from './aspect';
import { horizonOf } from './horizon';
import { climbOf, withoutSpikes } from './profile';
import { openTerrain, type Terrain } from './terrain';

function terrainOf(...sheets: (Buffer | string)[]): Promise<Terrain> {
  const files = sheets.map((sheet, index) => [`coarse/${index}.TIF`, sheet]);

  return openTerrain(folderWith(Object.fromEntries(files)));
}

const UTM_32 = {
  GTModelTypeGeoKey: 1,

  ProjectedCSTypeGeoKey: 32632,
  ModelPixelScale: [100, 100, 0],
  // 45° N, 10° E lies at 578,815 m east and 4,983,437 m north.
  ModelTiepoint: [0, 0, 0, 578_815 - 2050, 4_983_437 + 2050, 0],
};

describe('terrain', () => {
  it('is fine or coarse by its cells, whatever its folder is called', async () => {
    const terrain = await terrainOf(COARSE, FINE);
    const [ground, beyond] = await terrain.groundAt([at(3, 1134), at(0, 9000)]);

    expect(ground).toMatchObject({ fine: expect.closeTo(1401), coarse: expect.closeTo(1441) });
    expect(beyond).toMatchObject({ fine: NaN, coarse: NaN });
  });

  it('can be in a national grid', async () => {
    const terrain = await terrainOf(terrainFile((east, north) => 4000 + east + north, 100, UTM_32));
    const [ground] = await terrain.groundAt([at(0, 0)]);

    expect(ground?.coarse).toBeCloseTo(4000, 0);
  });

  it('shows no step where a path leaves the fine part', async () => {
    const half: Relief = (east, north) => (north < 500 ? valleyRelief(east, north) : -32768);
    const terrain = await terrainOf(terrainFile(half, 10), COARSE);
    const path = await terrain.groundAt(inSteps([at(0, 0), at(0, 1000)], 25));

    expect(climbOf(path)).toEqual({ upM: expect.closeTo(200), downM: expect.closeTo(0) });
  });

  it.each([
    [terrainFile(valleyRelief, 100, { ...UTM_32, ProjectedCSTypeGeoKey: 1234 }), 'Its projection'],
    [terrainFile(valleyRelief, 100, { ...UTM_32, ProjectedCSTypeGeoKey: 31287 }), 'Its projection'],
    [FINE.subarray(0, 50_000), 'The file is cut short'],
    ['<html></html>', 'This is not a GeoTIFF'],
  ])('is refused with its fault (%#)', async (file, message) => {
    await expect(terrainOf(file)).rejects.toThrow(`0.TIF: ${message}`);
  });
});

describe('a wall', () => {
  it.each<[string, string | undefined, Relief]>([
    ['rises to the east', 'W', (east) => 3000 + east],
    ['rises to the south-west', 'NE', (east, north) => 3000 - east - north],
    ['is a level crest', undefined, (east) => 3000 - Math.abs(east)],
    ['goes over a peak', undefined, (east, north) => 3000 - Math.hypot(east, north)],
  ])('that %s faces %s', async (_shape, aspect, relief) => {
    const terrain = await terrainOf(terrainFile(relief, 50));

    expect(await aspectOf(terrain, inSteps([at(0, -300), at(0, 250)], 10))).toBe(aspect);
  });

  it('has its own slope and a far range in its skyline', async () => {
    const relief: Relief = (east, north) => (east < -1000 ? 3000 : 2000 + north / 2);
    const terrain = await terrainOf(terrainFile(relief, 10));
    const { angles = [] } = (await horizonOf(terrain, await terrain.groundAt([at(0, 0)]))) ?? {};

    const [north, east, south, west = 0] = [0, 6, 12, 18].map((bearing) => angles[bearing]);
    expect([north, east, south]).toEqual([27, 0, 0]);
    expect(Math.abs(west - 45)).toBeLessThanOrEqual(2);
  });

  it('keeps its ends, and loses the false dip of a ledge', () => {
    expect(withoutSpikes([100, 110, 110, 20, 110, 110, 130])).toEqual([
      100, 110, 110, 110, 110, 110, 130,
    ]);
  });
});
