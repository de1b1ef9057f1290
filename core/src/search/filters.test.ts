import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import type { Route } from '../routes';
import {
  countFilters,
  type FilteredRoutes,
  filterRoutes,
  NO_FILTERS,
  type RouteFilters,
} from './filters';

const TRIDENTINA = 'it-brigata-tridentina';

function filtered(
  filters: Partial<RouteFilters>,
  routes = bundledRoutes,
  day = '2026-07-15',
): FilteredRoutes {
  const byId = new Map(routes.map((route) => [route.id, route]));
  const hasClimbed = (id: string): boolean => id === TRIDENTINA;

  return filterRoutes([...routes], { ...NO_FILTERS, ...filters }, { day, byId, hasClimbed });
}

/** The ids that pass among routes with these facts, and how many could not be judged. */
function verdict(
  filters: Partial<RouteFilters>,
  facts: Record<string, Partial<Route>>,
  day?: string,
): [string[], number] {
  const model = { ...(bundledRoutes[0] as Route), closure: null, dayTakes: [] };
  const madeUp = Object.entries(facts).map(([id, own]) => ({ ...model, id, ...own }));
  const { routes, notRecorded } = filtered(filters, madeUp, day);

  return [routes.map(({ id }) => id), notRecorded];
}

function idsFor(filters: Partial<RouteFilters>): string[] {
  return filtered(filters).routes.map(({ id }) => id);
}

describe('filtering the catalogue', () => {
  it('leaves every route with no filter set', () => {
    expect(idsFor({})).toHaveLength(bundledRoutes.length);
    expect(filtered({}).notRecorded).toBe(0);
    expect(countFilters(NO_FILTERS)).toBe(0);
  });

  it('finds the routes of K5 and K6 that gain up to 800 m, and counts those it cannot judge', () => {
    const { routes, notRecorded } = filtered({ grades: [5, 6], gainM: { min: null, max: 800 } });
    const unknown = bundledRoutes.filter((route) => route.difficulty >= 5 && route.gainM === null);

    expect(routes).toHaveLength(
      bundledRoutes.filter((route) => route.difficulty >= 5 && (route.gainM ?? Infinity) <= 800)
        .length,
    );
    expect(routes.filter((route) => route.difficulty < 5 || (route.gainM ?? 801) > 800)).toEqual(
      [],
    );
    expect(notRecorded).toBe(unknown.length);
  });

  it('takes any of the regions', () => {
    const regions = ['Sardegna', 'Abruzzo'];

    expect(filtered({ regions }).routes).toEqual(
      bundledRoutes.filter(({ region }) => regions.includes(region)),
    );
  });

  it('asks for all of the features', () => {
    const bridges = idsFor({ features: ['bridge'] });
    const both = idsFor({ features: ['ladder'] }).filter((id) => bridges.includes(id));

    expect(both).toContain(TRIDENTINA);
    expect(idsFor({ features: ['bridge', 'ladder'] })).toEqual(both);
  });

  it('includes both ends of a range', () => {
    const top = Number(bundledRoutes.find(({ id }) => id === TRIDENTINA)?.altMaxM);

    expect(idsFor({ altMaxM: { min: top, max: top } })).toContain(TRIDENTINA);
    expect(idsFor({ altMaxM: { min: top + 1, max: null } })).not.toContain(TRIDENTINA);
    expect(idsFor({ altMaxM: { min: null, max: top - 1 } })).not.toContain(TRIDENTINA);
  });

  it('never takes an unknown figure for zero', () => {
    const { routes } = filtered({ gainM: { min: 0, max: 0 } });

    expect(routes.filter(({ gainM }) => gainM !== 0)).toEqual([]);
  });

  it('counts a route as left out once, and only if all that is known of it fits', () => {
    const short = { min: null, max: 240 };

    expect(
      verdict(
        { dayMin: short, approachMin: short, byLift: true },
        {
          fits: { dayMin: 240, approachMin: 10, usesLift: true },
          unknown: { dayMin: null, approachMin: null, usesLift: null },
          tooLong: { dayMin: 300, approachMin: null, usesLift: true },
          onFoot: { dayMin: 100, approachMin: 10, usesLift: false },
        },
      ),
    ).toEqual([['fits'], 1]);
  });

  it('takes the season on the chosen day', () => {
    const seasons = {
      summer: { season: { from: 6, until: 9 } },
      winter: { season: { from: 10, until: 4 } },
      unknown: { season: null },
    };

    expect(verdict({ inSeason: true }, seasons)).toEqual([['summer'], 1]);
    expect(verdict({ inSeason: true }, seasons, '2027-01-08')).toEqual([['winter'], 1]);
  });

  it('leaves out a route that is closed on the day, and a day that takes it', () => {
    const closure = { reason: 'Nesting', checkedOn: '2026-01-01', from: '11-01', until: '05-15' };
    const routes = { nesting: { closure }, beyond: { dayTakes: ['nesting'] }, other: {} };

    expect(verdict({ notClosed: true }, routes, '2026-05-15')[0]).toEqual(['other']);
    expect(verdict({ notClosed: true }, routes, '2026-05-16')[0]).toHaveLength(3);
  });

  it('tells sun from shade by the skyline, the day and its part', () => {
    const under = (angles: number[]): Partial<Route> => ({ horizon: { angles, fine: true } });
    const walls = {
      east: under([0, 0, 0, 0, 40, 80, 80, 80]),
      gorge: under(Array(8).fill(30)),
      unknown: { horizon: null },
    };

    expect(verdict({ light: { wanted: 'sun', part: 'morning' } }, walls)).toEqual([
      ['east', 'gorge'],
      1,
    ]);
    expect(verdict({ light: { wanted: 'shade', part: 'afternoon' } }, walls)).toEqual([
      ['east'],
      1,
    ]);
    expect(
      verdict({ light: { wanted: 'shade', part: 'midday' } }, walls, '2027-01-08')[0],
    ).toContain('gorge');
  });

  it('tells climbed routes from the others', () => {
    expect(idsFor({ climbed: true })).toEqual([TRIDENTINA]);
    expect(idsFor({ climbed: false })).toHaveLength(bundledRoutes.length - 1);
  });
});
