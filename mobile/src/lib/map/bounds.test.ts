import { bundledRoutes } from '@cengia/core/catalogue';
import { expect, it } from 'vitest';

import { boundsOfMost, boundsToReopen, liesWithin } from './bounds';

it('opens on the mountains, and not on the sea around the islands', () => {
  const bounds = boundsOfMost(bundledRoutes);
  const inView = bundledRoutes.filter((route) => liesWithin(bounds, route));

  expect(inView.length / bundledRoutes.length).toBeGreaterThan(0.8);
  expect(bounds[1]).toBeGreaterThan(44);
});

it('takes a map’s padding off a view, so that each launch does not zoom further out', () => {
  const bounds = boundsToReopen([0, -2, 4, 2], { width: 400, height: 400 }, undefined);

  expect(bounds).toEqual([0.4, -1.6, 3.6, 1.6].map((degrees) => expect.closeTo(degrees)));
  expect(boundsToReopen([0, -2, 4, 2], { width: 0, height: 0 }, undefined)).toBeNull();
});
