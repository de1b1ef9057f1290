import { describe, expect, it } from 'vitest';

import { aCheckIn, BENINI, TRIDENTINA } from '../../../test/support/factories';
import { bundledRoutes } from '../catalogue';
import { type CheckIn, completeCheckIn, type NewCheckIn } from '../checkins';
import { massifsOf } from '../massifs';
import { newOwnRouteSchema } from '../ownRoutes';
import { entriesOf, progressByMassif, searchEntries, withPartners, yearsInARow, yearsOf } from '.';

const made = { userId: 'ada', createdAt: '2026-05-02T10:00:00.000Z' };
const routes = new Map(bundledRoutes.map((route) => [route.id, route]));

function climb(changes: Partial<NewCheckIn>): CheckIn {
  return { ...completeCheckIn(aCheckIn(changes)), ...made };
}

const gorge = {
  ...newOwnRouteSchema.parse({ id: aCheckIn().id, name: 'Test gorge', place: 'España', gainM: 70 }),
  ...made,
  declined: false,
  routeId: null,
};

const entries = entriesOf(
  {
    checkIns: [
      climb({ date: '2026-05-02', imported: true, routeId: BENINI.id }),
      climb({ date: '2016-08-01', datePrecision: 'month', note: 'Гроза, then sun' }),
      climb({ date: '2016-08-01', partners: ['Jürgen'] }),
      climb({ date: '2016-01-01', datePrecision: 'year' }),
    ],
    ownClimbs: [{ ...climb({ date: '2022-03-05' }), ownRouteId: gorge.id }],
    ownRoutes: [gorge],
  },
  routes,
);

it('puts the latest climb first, the undated last, and counts repeats', () => {
  expect(entries.map(({ when, nth }) => `${when} #${nth}`)).toEqual([
    '2022-03-05 #1',
    '2016-08-01 #3',
    '2016-08 #2',
    '2016 #1',
    ' #1',
  ]);
});

it('adds up each year, own routes included, and charts only true dates', () => {
  const years = yearsOf(entries);

  expect(years).toMatchObject([
    { year: 2022, gainM: 70, perGrade: [{ grade: null, count: 1 }] },
    { year: 2016, perGrade: [{ count: 3 }] },
    { year: null },
  ]);
  expect(yearsInARow(years).map((year) => year.entries.length)).toEqual([3, 0, 0, 0, 0, 0, 1]);
});

describe('search', () => {
  it.each([
    ['juergen', ['2016-08-01']],
    ['PISCIADU sun', ['2016-08']],
    ['гроза', ['2016-08']],
    ['espana', ['2022-03-05']],
    ['brenta', ['']],
    ['2016-08', ['2016-08-01', '2016-08']],
    ['2026', []],
  ])('for "%s" finds %j', (query, dates) => {
    expect(searchEntries(entries, query).map(({ when }) => when)).toEqual(dates);
  });
});

it('takes each typed partner once', () => {
  expect(withPartners(['Anna'], ' luca ,, anna; Luca')).toEqual(['Anna', 'luca']);
});

it('shows progress only where something is climbed', () => {
  const progress = progressByMassif(massifsOf(bundledRoutes).all, new Set([TRIDENTINA.id]));

  expect(progress).toMatchObject([{ massif: { name: 'Sella' }, climbedCount: 1 }]);
});
