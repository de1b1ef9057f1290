import { madeUpRoute } from '@test/support/days';
import { expect, it } from 'vitest';

import { type ClimbTimes, NO_TIMES } from '../checkins';
import { type OwnPace, ownPaceOf } from '.';

const ROUTES = new Map([['a', madeUpRoute('a', { dayMin: 270 })]]);

const CABLE_AT_110 = { atCable: '09:00', atExit: '11:12' };
const WAY_UP_AT_122 = { setOff: '08:00', atCable: '09:40', atExit: '11:40', back: '19:00' };
const DAY_AT_150 = { totalMin: 450 };
const TAPPED_TWICE = { atCable: '11:00', atExit: '11:01' };

function paceAfter(...climbs: Partial<ClimbTimes>[]): OwnPace | null {
  const timed = climbs.map((times) => ({ routeId: 'a', times: { ...NO_TIMES, ...times } }));

  return ownPaceOf([{ routeId: 'a', times: null }, ...timed], ROUTES);
}

it('is the middle one of three timed climbs, rounded to the slow side', () => {
  expect(paceAfter(DAY_AT_150, CABLE_AT_110, WAY_UP_AT_122)).toEqual({ pace: 125, climbs: 3 });
});

it('is not offered after two, and a forgotten tap makes no third', () => {
  expect(paceAfter(DAY_AT_150, CABLE_AT_110, TAPPED_TWICE)).toBeNull();
});

it('forgets all but the last ten', () => {
  const lately = Array<typeof DAY_AT_150>(10).fill(DAY_AT_150);
  const longAgo = Array<typeof CABLE_AT_110>(30).fill(CABLE_AT_110);

  expect(paceAfter(...lately, ...longAgo)).toEqual({ pace: 150, climbs: 10 });
});
