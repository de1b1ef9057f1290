import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { NOTHING_RECORDED, type Route } from '../routes';
import { closeBy, originOf, sketchDay, stagesOf, topOf } from '.';

const DAY: Partial<Route> = {
  dayFrom: { kind: 'road', name: 'Pass', altM: 1000 },
  startAltM: 1300,
  exitAltM: 1800,
  altMaxM: 1800,
  dayTop: { name: 'Peak', altM: 2000 },
  wayDown: { how: ['path'], via: [], trails: [] },
  approachMin: 60,
  durationMin: 120,
  descentMin: 120,
  dayMin: 300,
};

function madeUp(facts: Partial<Route>): Route {
  return { ...(bundledRoutes[0] as Route), ...NOTHING_RECORDED, lat: 46, lng: 12, ...facts };
}

describe('where a fact came from', () => {
  it.each<[Partial<Route>, string | null]>([
    [{ gainM: null }, null],
    [{}, 'listed'],
    [{ reported: ['gainM'], modelLabelled: ['gainM'] }, 'reported'],
    [{ measured: ['gainM'], estimated: ['gainM'] }, 'estimated'],
    [{ editedFacts: ['gainM'] }, 'edited'],
    [{ addedByModerator: true }, 'edited'],
  ])('reads %j as %s', (facts, origin) => {
    expect(originOf(madeUp({ gainM: 300, ...facts }), 'gainM')).toBe(origin);
  });

  it('calls the time that the day leaves for the cable an estimate', () => {
    expect(originOf(madeUp({ ...DAY, durationMin: null }), 'durationMin')).toBe('estimated');
  });
});

describe('the day', () => {
  it('tops out no lower than its ferrata', () => {
    expect(topOf(madeUp({ ...DAY, altMaxM: 2100 }))).toEqual({ fact: 'altMaxM', altM: 2100 });
  });

  it('does not count the approach twice where a register’s trail begins in the valley', () => {
    const trail = madeUp({ sat: 'O431B', startAltM: 216, exitAltM: 305, gainM: 276 });

    expect(stagesOf({ ...trail, altMinM: 93 })[1]).toMatchObject({ climbM: 89, lengthM: null });
    expect(stagesOf({ ...trail, altMinM: 200 })[1].climbM).toBe(276);
  });

  it('tells a ferrata that leads downhill by its drop', () => {
    const downhill = madeUp({ ...DAY, startAltM: 2400, gainM: 60 });

    expect(stagesOf(downhill)[1].climbM).toBe(-600);
    expect(stagesOf({ ...downhill, gainM: 700 })[1].climbM).toBe(700);
  });

  it.each<[Partial<Route>, number | null]>([
    [{}, -1000],
    [{ dayTop: null }, -800],
    [{ dayTo: 'Other valley' }, null],
    [{ wayDown: null }, null],
    [{ wayDown: { how: ['lift'], via: [], trails: [] } }, null],
  ])('with %j comes back by %s m', (facts, climbM) => {
    expect(stagesOf(madeUp({ ...DAY, ...facts }))[2].climbM).toBe(climbM);
  });
});

describe('the sketch', () => {
  it('is drawn to time', () => {
    const marks = sketchDay(madeUp({ ...DAY, dayTop: null }), 322)?.marks;

    expect(marks?.map(({ x }) => x)).toEqual([11, 71, 191, 311]);
  });

  it.each<[Partial<Route>, string]>([
    [{}, 'from start exit top to'],
    [{ altMaxM: 2000, gainM: 500, measured: ['gainM'] }, 'from start exit top to'],
    [{ altMaxM: 2000, gainM: 700, measured: ['gainM'] }, 'from start top exit to'],
    [{ startAltM: 1800, exitAltM: 1300 }, 'from start exit to'],
  ])('with %j goes %s', (facts, order) => {
    const marks = sketchDay(madeUp({ ...DAY, ...facts }), 300)?.marks;

    expect(marks?.map(({ name }) => name).join(' ')).toBe(order);
  });

  it('writes no height that it had to guess', () => {
    const labels = sketchDay(madeUp({ ...DAY, startAltM: null }), 300)?.labels;

    expect(labels?.map(({ altM }) => altM)).toEqual([1800, 2000]);
  });

  it('is not drawn while a stage has no time', () => {
    expect(sketchDay(madeUp({ ...DAY, descentMin: null }), 300)).toBeNull();
  });

  it("keeps every route's marks and heights inside a small phone's drawing", () => {
    const points = bundledRoutes.flatMap((route) => {
      const { marks = [], labels = [] } = sketchDay(route, 258) ?? {};

      return [...marks, ...labels];
    });

    expect(points.length).toBeGreaterThan(bundledRoutes.length);
    expect(points.filter(({ x, y }) => !(x > 0 && x < 258 && y > 0 && y < 124))).toEqual([]);
  });
});

it('finds the routes close by, nearest first', () => {
  const parking = { parkingLat: 46.02, parkingLng: 12 };
  const here = madeUp({ id: 'here', hut: 'Hut', dayTakes: ['way-down'], ...parking });

  const found = closeBy(here, [
    here,
    madeUp({ id: 'same-hut', lat: 46.05, hut: 'Hut' }),
    madeUp({ id: 'same-parking', lat: 46.04, ...parking }),
    madeUp({ id: 'next-door', lat: 46.01 }),
    madeUp({ id: 'next-valley', lat: 46.04 }),
    madeUp({ id: 'namesake-hut', lat: 47, hut: 'Hut' }),
    madeUp({ id: 'retired', retired: true }),
    madeUp({ id: 'way-down' }),
  ]);

  expect(found.map(({ route, shares }) => [route.id, shares])).toEqual([
    ['next-door', null],
    ['same-parking', 'parking'],
    ['same-hut', 'hut'],
  ]);
});
