import { describe, expect, it } from 'vitest';

import {
  badgeProgress,
  BADGES,
  badgesReached,
  checkInsPerMonth,
  type ClimbedRoute,
  statsOf,
  type Tally,
  tallyOf,
} from '.';

function climbed(changes: Partial<ClimbedRoute> = {}): ClimbedRoute {
  const route = { country: 'IT', region: 'Veneto', gainM: 100, altMaxM: 2000 };

  return { ...route, difficulty: 3, times: 1, ...changes };
}

function tallyOfSeveral(make: (index: number) => ClimbedRoute): (count: number) => Tally {
  return (length) => {
    const routes = Array.from({ length }, (_, index) => make(index));

    return tallyOf(routes, 0);
  };
}

describe('statistics', () => {
  it('count a repeat once as a route and again as gain', () => {
    expect(statsOf([climbed({ gainM: 600, altMaxM: 2800, times: 2 })])).toEqual({
      completedCount: 1,
      maxAltitudeM: 2800,
      totalGainM: 1200,
      regionsCount: 1,
      withoutGainCount: 0,
      withoutAltitudeCount: 0,
    });
  });

  it('add nothing for figures that are not recorded', () => {
    expect(statsOf([climbed(), climbed({ gainM: null, altMaxM: null })])).toMatchObject({
      completedCount: 2,
      withoutGainCount: 1,
      withoutAltitudeCount: 1,
      maxAltitudeM: 2000,
      totalGainM: 100,
    });
  });
});

describe('badges', () => {
  it.each([
    ['first_via_ferrata', 1, tallyOfSeveral(() => climbed())],
    ['explorer', 5, tallyOfSeveral((index) => climbed({ region: `R${index}` }))],
    ['expert', 10, tallyOfSeveral(() => climbed({ difficulty: 5, times: 2 }))],
    ['heart_of_steel', 10_000, (n: number) => tallyOf([climbed({ gainM: n })], 0)],
    ['photographer', 20, (n: number) => tallyOf([], n)],
  ])('%s comes at exactly %i', (code, goal, tallyAt) => {
    expect(badgesReached(tallyAt(goal - 1))).not.toContain(code);
    expect(badgesReached(tallyAt(goal))).toContain(code);
  });

  it('stay complete once granted, whatever is deleted later', () => {
    const earnedAt = '2026-07-09T10:00:00.000Z';
    const progress = badgeProgress(tallyOf([], 3), [
      { ...BADGES.explorer, code: 'explorer', earnedAt },
    ]);

    expect(progress).toContainEqual({ code: 'explorer', done: 5, goal: 5, earnedAt });
    expect(progress).toContainEqual({ code: 'photographer', done: 3, goal: 20, earnedAt: null });
  });
});

describe('the monthly chart', () => {
  it('spans twelve months and leaves out check-ins of no known month', () => {
    const months = checkInsPerMonth(['2026-08', '2026-01-31', '2027', ''], '2027-01-31');

    expect([months[0]?.month, months[11]?.month]).toEqual(['2026-02', '2027-01']);
    expect(months.filter(({ count }) => count > 0)).toEqual([{ month: '2026-08', count: 1 }]);
  });
});
