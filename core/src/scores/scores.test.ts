import { describe, expect, it } from 'vitest';

import { badgesReached, checkInsPerMonth, type ClimbedRoute, statsOf, tallyOf } from '.';

function climbed(changes: Partial<ClimbedRoute> = {}): ClimbedRoute {
  const route = { country: 'IT', region: 'Veneto', gainM: 100, altMaxM: 2000 };

  return { ...route, difficulty: 3, times: 1, ...changes };
}

function several(count: number, make: (index: number) => ClimbedRoute): ClimbedRoute[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

describe('statistics', () => {
  it('count a repeat once as a route and again as gain', () => {
    expect(statsOf([climbed({ gainM: 600, altMaxM: 2800, times: 2 })])).toEqual({
      completedCount: 1,
      maxAltitudeM: 2800,
      totalGainM: 1200,
      regionsCount: 1,
    });
  });

  it('add nothing for figures that are not recorded', () => {
    expect(statsOf([climbed(), climbed({ gainM: null, altMaxM: null })])).toMatchObject({
      completedCount: 2,
      maxAltitudeM: 2000,
      totalGainM: 100,
    });
  });
});

describe('badges', () => {
  it.each([
    [
      'first_via_ferrata',
      1,
      (n: number) =>
        tallyOf(
          several(n, () => climbed()),
          0,
        ),
    ],
    [
      'explorer',
      5,
      (n: number) =>
        tallyOf(
          several(n, (i) => climbed({ region: `R${i}` })),
          0,
        ),
    ],
    [
      'expert',
      10,
      (n: number) =>
        tallyOf(
          several(n, () => climbed({ difficulty: 5, times: 2 })),
          0,
        ),
    ],
    ['heart_of_steel', 10_000, (n: number) => tallyOf([climbed({ gainM: n })], 0)],
    ['photographer', 20, (n: number) => tallyOf([], n)],
  ])('%s comes at exactly %i', (code, goal, tallyAt) => {
    expect(badgesReached(tallyAt(goal - 1))).not.toContain(code);
    expect(badgesReached(tallyAt(goal))).toContain(code);
  });
});

describe('the monthly chart', () => {
  it('spans twelve months and leaves imported check-ins out', () => {
    const months = checkInsPerMonth(
      [
        { date: '2026-08-01', imported: false },
        { date: '2026-01-31', imported: false },
        { date: '2027-01-07', imported: true },
      ],
      '2027-01-31',
    );

    expect([months[0]?.month, months[11]?.month]).toEqual(['2026-02', '2027-01']);
    expect(months.filter(({ count }) => count > 0)).toEqual([{ month: '2026-08', count: 1 }]);
  });
});
