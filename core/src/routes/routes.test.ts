import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { isClosedOn, routeSchema, timeOnRoute } from '.';

describe('the bundled catalogue', () => {
  it('holds 753 well-formed routes, each with its own id', () => {
    const ids = bundledRoutes.map((route) => routeSchema.strict().parse(route).id);

    expect(ids).toHaveLength(753);
    expect(new Set(ids).size).toBe(753);
  });
});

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

describe('time on the route', () => {
  const figures = { durationMin: null, gainM: 510, lengthM: 800, difficulty: 4 } as const;

  it('is the recorded time where there is one', () => {
    expect(timeOnRoute({ ...figures, durationMin: 200 })).toEqual({
      minutes: 200,
      estimated: false,
    });
  });

  it('is estimated to a quarter of an hour from gain, length and grade', () => {
    expect(timeOnRoute(figures)).toEqual({ minutes: 135, estimated: true });
  });

  it('is unknown without the length', () => {
    expect(timeOnRoute({ ...figures, lengthM: null })).toBeNull();
  });
});
