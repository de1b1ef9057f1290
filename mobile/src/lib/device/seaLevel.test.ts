import { expect, it } from 'vitest';

import { seaLevelAt } from './seaLevel';

it.each([
  ['the Sella', 46.543, 11.825, 50],
  ['Mont Blanc', 45.83, 6.86, 51.5],
  ['Jotunheimen', 61.6, 8.3, 45.9],
  ['Telluride', 37.9, -107.8, -16.3],
  ['Wanaka', -44.7, 169.1, 4.9],
])('is within 10 m of the whole EGM96 model at %s', (_place, lat, lng, metres) => {
  expect(Math.abs(seaLevelAt({ lat, lng }) - metres)).toBeLessThan(10);
});

it('joins up across the date line and at the pole', () => {
  expect(seaLevelAt({ lat: 5, lng: 180 })).toBe(seaLevelAt({ lat: 5, lng: -180 }));
  expect(seaLevelAt({ lat: 90, lng: 0 })).toBeCloseTo(seaLevelAt({ lat: 89.999, lng: 0 }));
});
