import { madeUpRoute } from '@test/support/days';
import { expect, it } from 'vitest';

import { mayLieUnderSnow } from '.';

it.each([
  [{ altMaxM: 2800 }, '2026-01-11', true],
  [{ altMaxM: 2800 }, '2026-07-11', false],
  [{ altMaxM: 900 }, '2026-01-11', false],
  [{ altMaxM: 2800, season: { from: 6, until: 9 } }, '2026-01-11', false],
])('speaks of snow for %j on %s: %s', (facts, day, expected) => {
  expect(mayLieUnderSnow(madeUpRoute('a', facts), day)).toBe(expected);
});
