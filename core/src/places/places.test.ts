import { expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { metresToNearest } from '../distance';
import { allPlaces, placeName, placesNear, routesIn, spotsOf, widerRadius } from '.';
import { PLACE_KINDS } from './place';

it('lists the summits near a spot, nearest first', () => {
  const summits = placesNear({ lat: 46.51, lng: 11.83 }, 3000, 'summit');

  expect(summits.map((summit) => placeName(summit, 'en'))[0]).toBe('Piz Boè');
});

it('gives each place a kind, a name and spots that lie together', () => {
  const faulty = allPlaces().filter((place) => {
    const spots = spotsOf(place);
    const isAstray = spots.some((spot) => metresToNearest(spot, spots.slice(0, 1)) > 150_000);

    return !PLACE_KINDS.includes(place.kind) || !place.names[0] || spots.length === 0 || isAstray;
  });

  expect(faulty).toEqual([]);
});

it.each([5, 50, 200])('finds every route within %i km of any spot', (radiusKm) => {
  const spots = [
    { lat: 46.55, lng: 11.87 },
    { lat: 46.38, lng: 11.66 },
  ];

  expect(routesIn({ spots, radiusKm }, bundledRoutes)).toEqual(
    bundledRoutes.filter((route) => metresToNearest(route, spots) <= radiusKm * 1000),
  );
});

it('offers the next radius that holds a route', () => {
  const vicinity = { name: null, spots: [{ lat: 46, lng: 11 }], radiusKm: 10 };

  expect(widerRadius(vicinity, [{ lat: 46.3, lng: 11 }])).toEqual({ radiusKm: 50, count: 1 });
  expect(widerRadius(vicinity, [{ lat: 50, lng: 11 }])).toBeUndefined();
});
