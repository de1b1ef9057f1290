import { describe, expect, it } from 'vitest';

import { isClosedOn } from '.';

describe('closures', () => {
  const checked = { reason: 'Closed', checkedOn: '2026-10-01' };

  it.each([
    ['2026-10-31', false],
    ['2026-11-01', true],
    ['2027-01-20', true],
    ['2027-05-15', true],
    ['2027-05-16', false],
  ])('from 1 November to 15 May, on %s: %s', (day, closed) => {
    expect(isClosedOn({ ...checked, from: '11-01', until: '05-15' }, day)).toBe(closed);
  });

  it('can lie within one year', () => {
    const nesting = { ...checked, from: '02-01', until: '06-30' };

    expect(isClosedOn(nesting, '2027-03-01')).toBe(true);
    expect(isClosedOn(nesting, '2027-01-31')).toBe(false);
  });

  it('hold all year when they have no dates', () => {
    expect(isClosedOn(checked, '2027-08-01')).toBe(true);
  });
});
