import { expect, it } from 'vitest';

import { placeName, placesNear } from '.';

it('lists the summits near a spot, nearest first', () => {
  const summits = placesNear({ lat: 46.51, lng: 11.83 }, 3000, 'summit');

  expect(summits.map((summit) => placeName(summit, 'en'))[0]).toBe('Col Turont');
});
