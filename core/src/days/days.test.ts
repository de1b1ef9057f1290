import { expect, it, onTestFinished, vi } from 'vitest';

import { asInstant, dayOf } from '.';

it('reads a day that stands in for an instant as that day, also far to the west', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(dayOf(asInstant('2026-08-01'))).toBe('2026-08-01');
  expect(dayOf('2026-08-01T00:00:01.000Z')).toBe('2026-07-31');
});
