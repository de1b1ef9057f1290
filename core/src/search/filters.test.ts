import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import {
  countFilters,
  type FilteredRoutes,
  filterRoutes,
  NO_FILTERS,
  type RouteFilters,
} from './filters';

const TRIDENTINA = 'it-brigata-tridentina';

function filtered(filters: Partial<RouteFilters>): FilteredRoutes {
  return filterRoutes([...bundledRoutes], { ...NO_FILTERS, ...filters }, (id) => id === TRIDENTINA);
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

  it('tells climbed routes from the others', () => {
    expect(idsFor({ climbed: true })).toEqual([TRIDENTINA]);
    expect(idsFor({ climbed: false })).toHaveLength(bundledRoutes.length - 1);
  });
});
