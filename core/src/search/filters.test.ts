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
    expect(idsFor({})).toHaveLength(753);
    expect(filtered({}).notRecorded).toBe(0);
    expect(countFilters(NO_FILTERS)).toBe(0);
  });

  it('finds 39 routes of K5 and K6 that gain up to 800 m, and counts those it cannot judge', () => {
    const { routes, notRecorded } = filtered({ grades: [5, 6], gainM: { min: null, max: 800 } });
    const unknown = bundledRoutes.filter((route) => route.difficulty >= 5 && route.gainM === null);

    expect(routes).toHaveLength(39);
    expect(routes.filter((route) => route.difficulty < 5 || (route.gainM ?? 801) > 800)).toEqual(
      [],
    );
    expect(notRecorded).toBe(unknown.length);
  });

  it('takes any of the regions', () => {
    expect(idsFor({ regions: ['Sardegna', 'Abruzzo'] })).toHaveLength(5 + 6);
  });

  it('asks for all of the features', () => {
    const bridges = idsFor({ features: ['bridge'] });
    const both = idsFor({ features: ['ladder'] }).filter((id) => bridges.includes(id));

    expect(both).toContain(TRIDENTINA);
    expect(idsFor({ features: ['bridge', 'ladder'] })).toEqual(both);
  });

  it('includes both ends of a range', () => {
    expect(idsFor({ altMaxM: { min: 2475, max: 2475 } })).toContain(TRIDENTINA);
    expect(idsFor({ altMaxM: { min: 2476, max: null } })).not.toContain(TRIDENTINA);
    expect(idsFor({ altMaxM: { min: null, max: 2474 } })).not.toContain(TRIDENTINA);
  });

  it('never takes an unknown figure for zero', () => {
    expect(idsFor({ gainM: { min: 0, max: 0 } })).toEqual([]);
  });

  it('tells climbed routes from the others', () => {
    expect(idsFor({ climbed: true })).toEqual([TRIDENTINA]);
    expect(idsFor({ climbed: false })).toHaveLength(752);
  });
});
