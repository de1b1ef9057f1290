import { expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import type { Route } from '../routes';
import { type Climber, type IdeaName, ideasAmong } from '.';

const OPEN_SKY = { angles: [0, 0, 0, 0], fine: true };

const GENTLE: Route = {
  ...(bundledRoutes[0] as Route),
  id: 'gentle',
  difficulty: 2,
  dayMin: 180,
  dayFrom: { kind: 'road', name: null, altM: 300 },
  dayTop: null,
  altMaxM: 600,
  wayDown: { how: ['path'], via: [], trails: [] },
  horizon: OPEN_SKY,
  season: null,
  closure: null,
  cautions: [],
  dayTakes: [],
};

const CLOSURE = { reason: 'Nesting', checkedOn: '2026-01-01', from: '02-01', until: '05-15' };

const CLIMBER: Climber = {
  day: '2026-07-15',
  byId: new Map<string, Route>([
    ['easy', { ...GENTLE, id: 'easy' }],
    ['hard', { ...GENTLE, id: 'hard', difficulty: 4 }],
    ['closed', { ...GENTLE, id: 'closed', closure: CLOSURE }],
  ]),
  hasClimbed: () => false,
  hardestGrade: null,
};

function ideasFor(facts: Partial<Route>, climber: Partial<Climber> = {}): IdeaName[] {
  return ideasAmong([{ ...GENTLE, ...facts }], { ...CLIMBER, ...climber }).map(({ name }) => name);
}

it('puts first what suits the climber and the season', () => {
  expect(ideasFor({})).toEqual(['first', 'halfDay', 'winterSun']);
  expect(ideasFor({}, { hardestGrade: 1, day: '2027-01-08' })).toEqual([
    'stepUp',
    'winterSun',
    'halfDay',
    'first',
  ]);
});

it.each<[string, Partial<Route>]>([
  ['is harder', { difficulty: 3 }],
  ['is long', { dayMin: 300 }],
  ['has no known length', { dayMin: null }],
  ['counts from a hut', { dayFrom: { kind: 'hut', name: null, altM: null } }],
  ['is high', { altMaxM: 3100 }],
  ['has no reported way down', { wayDown: null }],
  ['ends in an abseil', { wayDown: { how: ['abseil'], via: [], trails: [] } }],
  ['goes down an unknown ferrata', { wayDown: { how: ['ferrata'], via: [], trails: [] } }],
  ['is climbed back down', { wayDown: { how: ['same_way', 'path'], via: [], trails: [] } }],
  [
    'has only a ferrata to go down by',
    { wayDown: { how: ['ferrata'], via: [], trails: [] }, dayTakes: ['easy'] },
  ],
  ['takes a harder ferrata', { dayTakes: ['hard'] }],
  ['crosses a glacier', { cautions: ['glacier'] }],
  ['has unprotected climbing', { cautions: ['unprotected'] }],
  ['has a damaged cable', { hazards: [{ hazard: 'damaged_cable', date: '2026-07-10' }] }],
])('a route is no first ferrata if it %s', (_why, facts) => {
  expect(ideasFor(facts)).not.toContain('first');
});

it.each<Partial<Route>>([{ closure: CLOSURE }, { retired: true }, { dayTakes: ['closed'] }])(
  'no idea offers a route with %o',
  (facts) => {
    expect(ideasFor(facts, { hardestGrade: 1 })).toEqual([]);
  },
);

it('offers a long day under a high skyline for shade, and not for sun', () => {
  const horizon = { angles: [80, 80, 80, 80], fine: true };

  expect(ideasFor({ dayMin: 480, horizon })).toEqual(['summerShade', 'bigDay']);
});

it('offers no winter sun out of season, or without a skyline', () => {
  expect(ideasFor({ season: { from: 5, until: 10 } })).not.toContain('winterSun');
  expect(ideasFor({ horizon: null })).toEqual(['first', 'halfDay']);
});

it.each<Partial<Route>>([{ difficulty: 1 }, { difficulty: 3 }, { dayTakes: ['hard'] }])(
  'one step up from K1 is not %o',
  (facts) => {
    expect(ideasFor(facts, { hardestGrade: 1 })).not.toContain('stepUp');
  },
);
