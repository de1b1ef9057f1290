import { describe, expect, it } from 'vitest';

import { at, Sketch } from '../../test/sketch';
import { FERRATA, type Outcome, PATH, place, survey, valley } from '../../test/valley';

function landmarksOf({ row }: Outcome): Record<string, string | null> {
  return Object.fromEntries(row?.landmarks?.map(({ kind, name }) => [kind, name]) ?? []);
}

function parkedAt(east: number, north: number): { parkingLat: number; parkingLng: number } {
  return { parkingLat: at(east, north).lat, parkingLng: at(east, north).lng };
}

describe('an approach', () => {
  it('begins at the open car park that is nearest by the paths, not by air', async () => {
    const sketch = valley();
    sketch.way({ highway: 'service' }, [0, 0], [400, 0], [400, 1000]);
    sketch.square({ amenity: 'parking', name: 'Beyond the gorge' }, [400, 1000]);
    sketch.square({ amenity: 'parking', name: 'Farm', access: 'private' }, [0, 500]);

    expect(landmarksOf(await survey(sketch))).toEqual({ nearest_parking: 'Valley floor' });
  });

  it('begins at a confirmed car park, and then the nearest is not offered', async () => {
    const sketch = valley();
    sketch.way(PATH, [0, 0], [0, -500]);

    const { row } = await survey(sketch, [{ reported: parkedAt(0, -500) }]);

    expect(row).toMatchObject({
      dayFrom: { kind: 'road' },
      approachLengthM: 1500,
      approachAscentM: 300,
    });
    expect(row?.landmarks).toBeUndefined();
  });

  it.each([
    [{ ...FERRATA, name: 'Ferrata Bassa' }, 1800],
    [{ ...PATH, sac_scale: 'difficult_alpine_hiking' }, 1800],
    [{ ...PATH, access: 'no' }, 1800],
    [{ ...PATH, access: 'no', foot: 'yes' }, 1000],
  ])('beside a shortcut tagged %o is %i m long', async (tags, lengthM) => {
    const sketch = new Sketch();
    sketch.way(FERRATA, [0, 1000], [0, 1200]);
    sketch.way(tags, [0, 0], [0, 1000]);
    sketch.way(PATH, [0, 0], [400, 0], [400, 1000], [0, 1000]);
    sketch.node([0, 0], { amenity: 'parking' });

    expect((await survey(sketch)).row?.approachLengthM).toBe(lengthM);
  });

  it('begins at the lift or the hut that the reported day counts from', async () => {
    const sketch = valley();
    sketch.way(PATH, [0, 1000], [300, 1000], [800, 1000]);
    sketch.way({ aerialway: 'chair_lift', name: 'Skiers' }, [300, 500], [300, 1000]);
    sketch.way({ aerialway: 'chair_lift', name: 'Belvedere' }, [800, 1000], [800, 0]);
    sketch.way({ aerialway: 'gondola', name: 'Paese' }, [800, -1500], [800, -50]);
    sketch.node([0, 500], { tourism: 'alpine_hut', name: 'Rifugio Anna Rossi' });

    const outcome = await survey(sketch, [
      { reported: { dayFrom: { kind: 'lift', name: 'Seggiovia Belvedere', altM: 1190 } } },
      { reported: { dayFrom: { kind: 'hut', name: 'Rifugio Rossi', altM: null } } },
      { reported: { dayFrom: { kind: 'hut', name: 'Rifugio Ignoto', altM: null } } },
    ]);

    expect(landmarksOf(outcome)).toMatchObject({ lift_bottom: 'Paese', lift_top: 'Belvedere' });
    expect(outcome.rows.map((row) => row?.approachLengthM)).toEqual([800, 500, undefined]);
    expect(outcome.rows[2]?.rough?.approachLengthM).toBe(1000);
  });
});

describe("a route's hut and summit", () => {
  function plateau(): Sketch {
    const sketch = valley();
    const hut = { type: 'multipolygon', tourism: 'alpine_hut', name: 'Hochhütte - Rifugio Alto' };

    sketch.way(PATH, [0, 1200], [0, 1500], [0, 1700], [900, 1700]);
    sketch.relation(hut, sketch.square({}, [0, 1500]));
    sketch.square({ tourism: 'alpine_hut', name: 'Rifugio Senza Sentiero' }, [280, 1100]);
    sketch.node([900, 1690], { tourism: 'alpine_hut', name: 'Rifugio Lontano' });
    sketch.node([0, 1700], { natural: 'peak', name: 'Cima Vicina', ele: '1551 m' });
    sketch.node([120, 1220], { natural: 'peak', name: 'Torre Senza Sentiero' });
    sketch.node([900, 1700], { natural: 'peak', name: 'Cima Lontana' });

    return sketch;
  }

  it('are the nearest that a path leads to', async () => {
    const outcome = await survey(plateau());

    expect(outcome.row?.landmarks?.slice(1)).toEqual([
      { kind: 'hut', name: 'Rifugio Alto', ...place(0, 1500), altM: 1530 },
      { kind: 'summit', name: 'Cima Vicina', ...place(0, 1700), altM: 1551 },
    ]);
    expect(outcome.row?.rough).toMatchObject({ summitLengthM: 500, summitAscentM: 50 });
  });

  it('give the highest point only where the route is listed as ending there', async () => {
    const { rows } = await survey(plateau(), [{}, { listed: { endsAt: 'Cima Vicina' } }]);

    expect(rows).toMatchObject([{ altMaxM: 1500 }, { altMaxM: 1551, gainM: 300 }]);
  });

  it('are those that reports name', async () => {
    const reported = { hut: 'Rifugio Lontano', dayTop: { name: 'Cima Lontana', altM: 1550 } };

    expect(landmarksOf(await survey(plateau(), [{ reported }]))).toMatchObject({
      hut: 'Rifugio Lontano',
      summit: 'Cima Lontana',
    });
  });
});

it('doubts the reports that the map contradicts, and no others', async () => {
  const from = { kind: 'road', name: null } as const;
  const right = { approachMin: 30, dayAscentM: 520, dayFrom: { ...from, altM: 990 } };
  const wrong = { approachMin: 120, dayAscentM: 150, dayFrom: { ...from, altM: 1400 } };

  const { rows, report } = await survey(valley(), [
    { reported: { ...parkedAt(0, 0), ...right, aspect: 'SW' } },
    { reported: { ...parkedAt(0, 0), ...wrong, aspect: 'N' } },
  ]);

  expect(rows.map((row) => row?.approachLengthM)).toEqual([1000, undefined]);
  expect(report.match(/(?<=^doubtful ).*/gm)).toEqual([
    'it-1: its aspect is reported as N, measured as S',
    'it-1: its car park is reported at 1400 m, measured at 1000 m',
    'it-1: its approach in minutes is reported as 120, measured as 32',
    "it-1: its day's ascent is reported as 150, measured as 500",
  ]);
});

it('takes a start as known only where reports have the cable begin there too', async () => {
  const day = { ...parkedAt(0, 0), dayFrom: { kind: 'road', name: null, altM: null } } as const;

  const { rows } = await survey(valley(), [
    { reported: { ...day, approachMin: 30, cable: { startAltM: 1220 } } },
    { reported: { ...day, approachMin: 120 } },
    { reported: { ...day, cable: { startAltM: 1000 } } },
  ]);

  expect(rows.map((row) => row?.startKnown)).toEqual([true, undefined, undefined]);
});

it('turns a traverse so that it ends where the reported way down begins', async () => {
  const sketch = new Sketch();
  sketch.way(FERRATA, [0, 1000], [900, 1000]);
  sketch.node([-200, 1000], { tourism: 'alpine_hut', name: 'Rifugio Anna Rossi' });

  const listed = { ...at(0, 1000), startsAt: 'Forcella Ovest' };
  const wayDown = { how: ['path' as const], via: ['Rifugio Rossi'], trails: [] };
  const { rows } = await survey(sketch, [{ listed }, { listed, reported: { wayDown } }]);

  expect(rows.map((row) => row?.exitLng)).toEqual([place(900, 1000).lng, place(0, 1000).lng]);
});
