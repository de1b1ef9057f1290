import { describe, expect, it } from 'vitest';

import { at, type Sketch } from '../../test/sketch';
import { FERRATA, PATH, place, type Rows, survey, valley } from '../../test/valley';

/** A route without ids, at a point of the wall. */
function unlinked(name: string, east: number): Rows {
  return { listed: { name, ...at(east, 1100), osm: [] } };
}

function upTheWall(sketch: Sketch, east: number, name?: string, tags = FERRATA): string {
  return sketch.way({ ...tags, ...(name && { name }) }, [east, 1000], [east, 1200]);
}

describe("a route's line", () => {
  it("runs through its pieces and the path between, without variants or a relation's approach", async () => {
    const sketch = valley();

    const relation = sketch.relation(
      { type: 'route', route: 'hiking' },
      sketch.way(PATH, [0, 500], [300, 1000]),
      sketch.way(FERRATA, [300, 1000], [300, 1050], [300, 1100]),
      sketch.way(PATH, [300, 1100], [400, 1100]),
      sketch.way({ ...PATH, via_ferrata_scale: '3' }, [400, 1200], [400, 1100]),
      sketch.way(FERRATA, [250, 1030], [300, 1050]),
    );

    const { row } = await survey(sketch, [{ listed: { osm: [relation] } }]);

    expect(row).toMatchObject({ ...place(300, 1000), lengthM: 300, gainM: 300 });
  });

  it('is found by its name, through a slip, and goes to the likest route', async () => {
    const sketch = valley();
    upTheWall(sketch, 300, 'Via Ferrata Dauberhorn');
    upTheWall(sketch, 400, 'Kleiner Klettersteig Daubenhorn');
    upTheWall(sketch, 600, 'Gamssteig', PATH);

    const { rows } = await survey(sketch, [
      unlinked('Daubenhorn-Klettersteig', 390),
      unlinked('Kleiner Klettersteig Daubenhorn', 310),
      unlinked('Gams-Steig', 600),
    ]);

    expect(rows).toMatchObject([place(300, 1000), place(400, 1000), place(600, 1000)]);
  });

  it("is found by position, but is never a neighbour's", async () => {
    const sketch = valley();
    upTheWall(sketch, 300);
    upTheWall(sketch, 600, 'Klettersteig Weiße Gams');
    upTheWall(sketch, 900);

    const { rows } = await survey(sketch, [
      {},
      unlinked('Alone by a nameless line', 330),
      unlinked('On a line with an owner', 0),
      unlinked('Klettersteig Wilde Gams', 640),
      unlinked('One rival', 890),
      unlinked('Another', 905),
    ]);

    expect(rows.map((row) => row?.lengthM ?? 0)).toEqual([200, 200, 0, 0, 0, 0]);
  });

  it.each<[string, Rows, object]>([
    [
      'reports',
      { reported: { cable: { gainM: 900 } }, measured: { lengthM: 200, gainM: 300 } },
      {},
    ],
    ['its far position', { listed: at(1500, 1100) }, {}],
    ['a register', { listed: { lengthM: 3000 } }, {}],
    ['the last survey', { measured: { lengthM: 900, gainM: 500 } }, { lengthM: 900, gainM: 500 }],
  ])(
    'gives no length, gain or ends where %s show it to be a fragment',
    async (_source, rows, kept) => {
      const { row, report } = await survey(valley(), [rows]);
      const { lengthM, gainM, exitLat, startKnown } = row ?? {};

      expect({ lengthM, gainM, exitLat, startKnown }).toEqual(kept);
      expect(report).toContain('doubtful it-0: its line seems to be a fragment');
    },
  );
});

describe("a route's start", () => {
  it.each<Rows['reported']>([
    { direction: 'down' },
    { cable: { startAltM: 1480 } },
    { approachMin: 5, dayFrom: { kind: 'lift', name: null, altM: 1520 } },
  ])('is the top where reports say %o', async (reported) => {
    const { row } = await survey(valley(), [{ reported }]);

    expect(row).toMatchObject({ startKnown: true, startAltM: 1500, exitAltM: 1200, gainM: 0 });
  });

  it('is not known on a traverse, until the map or the listing gives a direction', async () => {
    const sketch = valley();
    const ledge = sketch.way(FERRATA, [100, 1100], [900, 1120]);
    const oneWay = sketch.way({ ...FERRATA, oneway: 'yes' }, [900, 1160], [100, 1150]);

    const { rows } = await survey(sketch, [
      { listed: { osm: [ledge] } },
      { listed: { osm: [ledge], ...at(900, 1120), endsAt: 'Forcella della Prova' } },
      { listed: { osm: [oneWay] } },
    ]);

    expect(rows).toMatchObject([{ lengthM: 800 }, place(900, 1120), place(900, 1160)]);

    for (const fact of ['startKnown', 'lat', 'exitLat', 'approachMin']) {
      expect(rows[0]).not.toHaveProperty(fact);
    }
  });
});
