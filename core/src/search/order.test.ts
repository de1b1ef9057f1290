import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import type { Route } from '../routes';
import { type RouteOrder, sortRoutes } from './order';

const FACTS: Partial<Route>[] = [
  { name: 'Zirbe', difficulty: 1, gainM: 100, dayMin: null, lat: 46.5, lng: 11 },
  { name: 'Ölberg', difficulty: 4, gainM: 700, dayMin: 90, lat: 47, lng: 11 },
  { name: 'alpspitze', difficulty: 4, gainM: null, dayMin: 300, lat: 46, lng: 11.6 },
];

const routes = bundledRoutes.slice(0, 3).map((route, at) => ({ ...route, ...FACTS[at] }));

describe('sorting routes', () => {
  it.each<[RouteOrder, string[]]>([
    ['name', ['alpspitze', 'Ölberg', 'Zirbe']],
    ['distance', ['alpspitze', 'Zirbe', 'Ölberg']],
    ['day', ['Ölberg', 'alpspitze', 'Zirbe']],
    ['grade', ['Zirbe', 'alpspitze', 'Ölberg']],
    ['gain', ['Ölberg', 'Zirbe', 'alpspitze']],
  ])('by %s', (order, names) => {
    expect(sortRoutes(routes, order, [{ lat: 46, lng: 11 }]).map(({ name }) => name)).toEqual(
      names,
    );
  });

  it('goes by name while the phone does not know where it is', () => {
    expect(sortRoutes(routes, 'distance')).toEqual(sortRoutes(routes, 'name'));
  });
});
