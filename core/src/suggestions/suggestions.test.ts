import { expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { type Route, routeSchema } from '../routes';
import { hardestGradeOf, suggestRoutes } from '.';

const HERE = { lat: 46, lng: 11 };
const CLOSURE = { reason: 'Rockfall', checkedOn: '2026-07-01' };

function route(id: string, changes: Partial<Route> = {}): Route {
  const plain = { ...bundledRoutes[0], ...HERE, difficulty: 3, closure: null };

  return routeSchema.parse({ ...plain, id, ...changes });
}

it('suggests new routes at or below the hardest grade, with no closure, nearest first', () => {
  const routes = [
    route('far', { lat: 47 }),
    route('near and easier', { lat: 46.1, difficulty: 1 }),
    route('climbed'),
    route('harder', { difficulty: 4 }),
    route('retired', { retired: true }),
    route('closed', { closure: CLOSURE }),
    route('closed in winter', { closure: { ...CLOSURE, from: '11-01', until: '05-15' } }),
  ];

  const found = suggestRoutes(
    routes,
    { hardestGrade: 3, hasClimbed: (id) => id === 'climbed' },
    HERE,
    '2027-01-10',
  );

  expect(found.map((each) => [each.route.id, Math.round(each.distanceM / 1000)])).toEqual([
    ['near and easier', 11],
    ['far', 111],
  ]);
});

it('suggests a route again once its closed season is over', () => {
  const routes = [route('gorge', { closure: { ...CLOSURE, from: '11-01', until: '05-15' } })];
  const experience = { hardestGrade: 3, hasClimbed: () => false } as const;

  expect(suggestRoutes(routes, experience, HERE, '2027-05-15')).toEqual([]);
  expect(suggestRoutes(routes, experience, HERE, '2027-05-16')).toHaveLength(1);
});

it('assumes no grade for someone who has climbed nothing', () => {
  expect(hardestGradeOf([])).toBeNull();
  expect(hardestGradeOf([{ difficulty: 2 }, { difficulty: 5 }, { difficulty: 3 }])).toBe(5);
});
