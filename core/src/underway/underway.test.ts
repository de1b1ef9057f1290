import { at, AUTUMN, madeUpRoute, plannedOn } from '@test/support/days';
import { describe, expect, it } from 'vitest';

import { climbTimesSchema } from '../checkins';
import { DAY_MIN, instantAt, writeClockTime } from '../daylight';
import { proposeHomeTimes } from '../outings';
import type { Timetable } from '../plan';
import {
  asItStands,
  climbsOf,
  givenUp,
  markNext,
  pointerToStart,
  progressOf,
  routeUnderway,
  type RunningDay,
  setOff,
  type ToldHome,
  undone,
  withMark,
} from '.';

const A = madeUpRoute('a', { startKnown: true });
const ONE = plannedOn(AUTUMN, [A]);
const TWO = plannedOn(AUTUMN, [A, madeUpRoute('b')]);

function instant(time: string, daysLater = 0): number {
  return instantAt(A, AUTUMN, at(time) + daysLater * DAY_MIN);
}

/** Sets off at the first time, and taps the button at each of the others. */
function walked(timetable: Timetable, start: string, ...taps: string[]): RunningDay {
  const { routeIds, date, plan } = timetable;
  const day = setOff({ routeIds, date, plan, partners: [], checkInIds: routeIds }, instant(start));

  return taps.reduce((soFar, tap) => markNext(soFar, timetable, instant(tap)), day);
}

function timesAt(now: string, day: RunningDay, timetable = ONE): string[] {
  const { stops } = progressOf(day, timetable, { now: instant(now) });

  return stops.map(({ time }) => (time === null ? '?' : writeClockTime(time)));
}

function verdictsAt(now: string, day: RunningDay, timetable = ONE, told?: ToldHome): string[] {
  const { limits } = progressOf(day, timetable, { now: instant(now), told });

  return limits.map(({ limit, standing }) => `${limit.name} ${standing.verdict}`);
}

it('names a route to rescuers only while its day is under way', () => {
  const onTheSecond = walked(TWO, '08:00', '09:00', '11:00', '12:00');
  const down = walked(ONE, '08:00', '09:00', '11:00', '13:00');

  expect(routeUnderway(onTheSecond, TWO, instant('02:00', 1))?.id).toBe('b');
  expect(routeUnderway(onTheSecond, TWO, instant('09:00', 1))).toBeUndefined();
  expect(routeUnderway(down, ONE, instant('13:05'))).toBeUndefined();
});

describe('the expected times', () => {
  it('count on from the last tap', () => {
    expect(timesAt('08:10', walked(ONE, '08:00'))).toEqual(['08:00', '09:00', '11:00', '13:00']);
    expect(timesAt('09:00', walked(ONE, '08:00', '08:40')).slice(2)).toEqual(['10:40', '12:40']);
  });

  it('leave what has not gone of the present stage', () => {
    const day = walked(ONE, '08:00', '09:00');

    expect(progressOf(day, ONE, { now: instant('09:45') }).leftMin).toBe(75);
    expect(progressOf(day, ONE, { now: instant('12:15') }).leftMin).toBe(0);
  });

  it('slip while a stage is overdue', () => {
    const day = walked(ONE, '08:00', '09:00');

    expect(timesAt('12:15', day).slice(2)).toEqual(['12:15', '14:15']);
    expect(progressOf(day, ONE, { now: instant('12:15') }).overdueMin).toBe(75);
  });

  it('are those that a late party proposes to someone at home', () => {
    const day = walked(ONE, '08:00', '09:00', '13:10');
    const progress = progressOf(day, ONE, { now: instant('13:15') });

    expect(proposeHomeTimes(asItStands(day, ONE, progress))).toEqual({
      back: at('15:15'),
      alarm: at('17:15'),
    });
  });

  it('take as long back as the way there, after turning back', () => {
    const day = { ...walked(ONE, '08:00', '09:00'), turnedBackAt: instant('09:45') };

    expect(timesAt('10:00', day)).toEqual(['08:00', '09:00', '?', '11:30']);
  });
});

describe('the warnings', () => {
  const BY_LIFT = plannedOn(AUTUMN, [A], { lastLift: at('16:30') });
  const TOLD = { backAt: instant('14:00'), alarmAt: instant('17:00') };

  it.each([
    ['10:00', ['home met', 'lastLift met', 'sunset met']],
    ['12:05', ['home tight', 'lastLift met', 'sunset met']],
    ['14:00', ['home tight', 'lastLift tight', 'sunset met']],
    ['15:30', ['home missed', 'lastLift missed', 'sunset tight']],
  ])('of a party that is still on the cable at %s', (now, verdicts) => {
    expect(verdictsAt(now, walked(BY_LIFT, '08:00', '09:00'), BY_LIFT, TOLD)).toEqual(verdicts);
  });

  it('promise nothing while a stage is unknown, and still come', () => {
    const day = walked(TWO, '08:00', '09:00', '11:00');

    expect(timesAt('11:10', day, TWO).at(-1)).toBe('?');
    expect(verdictsAt('11:10', day, TWO)).toEqual([]);
    expect(verdictsAt('15:00', day, TWO)).toEqual(['sunset missed']);
  });
});

describe('a tap', () => {
  function filledIn(day: RunningDay, stop: number, time: string, now: number): RunningDay | null {
    return withMark(day, ONE, { stop, time: at(time), now });
  }

  it('can be undone, back to the start', () => {
    const atCable = walked(ONE, '08:00', '09:00');
    const turned = { ...atCable, turnedBackAt: instant('09:30') };

    expect(undone(markNext(turned, ONE, instant('11:00')))).toEqual(turned);
    expect(undone(turned)).toEqual(atCable);
    expect(undone(atCable)).toEqual(walked(ONE, '08:00'));
    expect(undone(walked(ONE, '08:00'))).toBeNull();
  });

  it('can be filled in later, past one that stays unknown', () => {
    const day = filledIn(walked(ONE, '08:00'), 2, '11:20', instant('11:30')) as RunningDay;

    expect(timesAt('11:30', day)).toEqual(['08:00', '?', '11:20', '13:20']);
    expect(undone(day)).toEqual(walked(ONE, '08:00'));
  });

  it('can be filled in after midnight', () => {
    const day = filledIn(walked(ONE, '22:30'), 1, '00:10', instant('00:30', 1));

    expect(day?.marks[1]).toBe(instant('00:10', 1));
  });

  it.each([
    [1, '07:59'],
    [1, '11:01'],
    [2, '12:01'],
  ])('at stop %i cannot have been at %s', (stop, time) => {
    const day = walked(ONE, '08:00', '09:00', '11:00');

    expect(filledIn(day, stop, time, instant('12:00'))).toBeNull();
  });
});

describe('the check-ins', () => {
  it('share out the times of a linked day', () => {
    const day = walked(TWO, '07:00', '08:00', '10:00', '10:40', '12:00', '14:00');

    expect(climbsOf(day, TWO).map(({ times }) => times)).toEqual([
      climbTimesSchema.parse({ setOff: '07:00', atCable: '08:00', atExit: '10:00' }),
      climbTimesSchema.parse({ atCable: '10:40', atExit: '12:00', back: '14:00' }),
    ]);
  });

  it('leave out the route on which the party turned back', () => {
    const onSecond = walked(TWO, '07:00', '08:00', '10:00', '10:40');
    const day = markNext({ ...onSecond, turnedBackAt: instant('11:00') }, TWO, instant('14:00'));

    expect(climbsOf(day, TWO).map(({ route }) => route.id)).toEqual(['a']);
    expect(givenUp(day, TWO)?.id).toBe('b');
  });

  it('have no end if that was tapped a day late', () => {
    const day = markNext(walked(ONE, '08:00', '09:00', '11:00'), ONE, instant('12:00', 1));

    expect(climbsOf(day, ONE)[0]?.times).toMatchObject({ atExit: '11:00', back: null });
  });
});

describe('the pointer', () => {
  it.each([
    [{ lat: 46.499, lng: 11.8 }, 0, 'N', 111],
    [{ lat: 46.499, lng: 11.80001 }, 360, 'N', 111],
    [{ lat: 46.501, lng: 11.798547 }, 135, 'SE', 157],
    [{ lat: 46.5, lng: 11.81 }, 270, 'W', 766],
  ])('from %j', (from, degrees, towards, metres) => {
    expect(pointerToStart(A, from)).toEqual({
      towards,
      degrees: expect.closeTo(degrees, 0),
      metres: expect.closeTo(metres, 0),
    });
  });

  it('is not given to a start that no source has', () => {
    expect(pointerToStart(madeUpRoute('b'), { lat: 46.499, lng: 11.8 })).toBeNull();
  });
});
