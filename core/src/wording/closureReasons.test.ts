import { expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { closureReason } from './closureReasons';

it.each(['it', 'de'])("has every closure of the catalogue in '%s'", (language) => {
  const reasons = bundledRoutes.flatMap(({ closure }) => closure?.reason ?? []);

  expect(reasons.filter((reason) => closureReason(reason, language) === reason)).toEqual([]);
});

it("keeps the year of a report, and a moderator's own words", () => {
  expect(closureReason('Reported closed (2023)', 'it')).toBe('Segnalata chiusa (2023)');
  expect(closureReason('Bridge gone (2026)', 'it')).toBe('Bridge gone (2026)');
});
