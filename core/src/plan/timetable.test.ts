import { at, AUTUMN, madeUpRoute, plannedOn, SUMMER } from '@test/support/days';
import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { writeClockTime } from '../daylight';
import type { Route } from '../routes';
import {
  type ChangedStage,
  type Plan,
  type Timetable,
  timetableOf,
  USUAL_PLAN,
  withHut,
  withStage,
} from '.';

const A = madeUpRoute('a');
const B = madeUpRoute('b');

function timesOf({ stops }: Timetable): string[] {
  return stops.map(({ time, estimated }) =>
    time === null ? '?' : (estimated ? '≈' : '') + writeClockTime(time),
  );
}

function unknownOf({ legs }: Timetable): string[] {
  return legs.filter(({ time }) => !time).map(({ name }) => name);
}

function verdictsOf({ limits }: Timetable): Record<string, string | undefined> {
  return Object.fromEntries(limits.map(({ name, standing }) => [name, standing?.verdict]));
}

describe('a timetable', () => {
  it('is filled in from the guide, with a break at the exit', () => {
    expect(timesOf(plannedOn(AUTUMN, [A]))).toEqual(['09:00', '10:00', '12:00', '14:00']);
  });

  it('carries an estimate into every later time, until that stage is changed', () => {
    const route = madeUpRoute('a', { durationMin: null, dayMin: 270 });
    const stages: ChangedStage[] = [{ name: 'ferrata', routeId: 'a', after: null, minutes: 60 }];

    expect(timesOf(plannedOn(AUTUMN, [route]))).toEqual(['09:00', '10:00', '≈12:00', '≈14:00']);
    expect(plannedOn(AUTUMN, [route]).limits).toMatchObject([{ standing: { estimated: true } }]);
    expect(timesOf(plannedOn(AUTUMN, [route], { stages })).at(-1)).toBe('13:00');
  });

  it("applies the pace to the guide's times, rounding up, and not to the member's own", () => {
    const stages: ChangedStage[] = [{ name: 'approach', routeId: 'a', after: null, minutes: 0 }];
    const { legs } = plannedOn(AUTUMN, [A], { pace: 125, stages });

    expect(legs.map(({ time }) => time?.minutes)).toEqual([0, 150, 115]);
  });

  it('takes no unknown stage as zero', () => {
    const route = madeUpRoute('a', { descentMin: null });
    const started = plannedOn(SUMMER, [route], { start: at('11:00') });

    expect(plannedOn(SUMMER, [route]).proposedStart).toBeNull();
    expect(timesOf(started)).toEqual(['11:00', '12:00', '14:00', '?']);
    expect(verdictsOf(started)).toEqual({ storms: 'missed', sunset: undefined });
  });

  it('follows merged routes, and waits for one that it does not know', () => {
    const duplicate = madeUpRoute('old', { mergedInto: 'a' });
    const stages: ChangedStage[] = [{ name: 'ferrata', routeId: 'old', after: null, minutes: 45 }];
    const merged = plannedOn(AUTUMN, [duplicate, A], { stages });
    const newer = { routeIds: ['a', 'new'], date: AUTUMN, plan: USUAL_PLAN };

    expect(merged.routeIds).toEqual(['a']);
    expect(merged.legs.map(({ time }) => time?.minutes)).toEqual([60, 45, 90]);
    expect(timetableOf(newer, new Map([['a', A]]))).toBeNull();
  });
});

describe('the proposed start', () => {
  const CABLED: Route['wayDown'] = { how: ['cabled'], via: [], trails: [] };

  it.each<[string, string, Partial<Route>, Partial<Plan>, string]>([
    ['leaves the margin before dark', AUTUMN, { durationMin: 360 }, {}, '08:15'],
    ['leaves it before the last lift', AUTUMN, {}, { lastLift: at('14:20') }, '08:15'],
    ['is off the cable by 13:00 in summer', SUMMER, { durationMin: 300 }, {}, '07:00'],
    ['counts a cabled way down as cable', SUMMER, { wayDown: CABLED }, {}, '08:00'],
    ['begins with May', '2027-05-01', { durationMin: 240 }, {}, '08:00'],
    ['ends with September', '2027-10-01', { durationMin: 240 }, {}, '09:00'],
  ])('%s', (_, date, facts, plan, start) => {
    const timetable = plannedOn(date, [madeUpRoute('a', facts)], plan);

    expect(timesOf(timetable)[0]).toBe(start);
    expect(new Set(Object.values(verdictsOf(timetable)))).toEqual(new Set(['met']));
  });

  it.each([
    [450, 'tight'],
    [540, 'missed'],
  ])('is at first light where %i minutes of cable do not fit', (durationMin, sunset) => {
    const timetable = plannedOn(AUTUMN, [madeUpRoute('a', { durationMin })]);

    expect(timesOf(timetable)[0]).toBe('07:30');
    expect(verdictsOf(timetable)).toEqual({ sunset });
  });

  it('is not at sunrise on top of a lift, even if the day then does not fit', () => {
    const dayFrom = { kind: 'lift', name: 'Top', altM: null } as const;
    const timetable = plannedOn(SUMMER, [madeUpRoute('a', { dayFrom, durationMin: 300 })]);

    expect(timesOf(timetable)[0]).toBe('08:30');
    expect(verdictsOf(timetable).storms).toBe('missed');
  });

  it('misses a limit of no real route unless it is as early as can be', () => {
    const late = bundledRoutes
      .map((route) => plannedOn(SUMMER, [route]))
      .filter(({ from, start }) => from.kind !== 'lift' || start !== at('08:30'))
      .filter(({ start, daylight }) => start !== null && start > Number(daylight?.sunrise));

    expect(late.length).toBeGreaterThan(100);
    expect(new Set(late.flatMap((day) => Object.values(verdictsOf(day))))).toEqual(
      new Set(['met']),
    );
  });
});

describe('the walks that are left to fill in', () => {
  const FROM_HUT = madeUpRoute('a', { dayFrom: { kind: 'hut', name: 'Alimonta', altM: null } });
  const ELSEWHERE = madeUpRoute('b', { dayFrom: { kind: 'road', name: 'Lake', altM: null } });
  const ONE_WAY = madeUpRoute('b', { dayTo: 'Village' });
  const BY_LIFT = madeUpRoute('a', { wayDown: { how: ['lift'], via: [], trails: [] } });

  it.each<[string, Route[], Partial<Plan>, string[], string]>([
    ['two routes from one car park', [A, B], {}, ['link'], 'car Pass'],
    ['two routes from two', [A, ELSEWHERE], {}, ['link', 'back'], 'car Pass'],
    ['a one-way route last', [A, ONE_WAY], {}, ['link'], 'elsewhere Village'],
    ['a ride down', [BY_LIFT], {}, [], 'lift null'],
    ['from a hut', [A], { fromHut: 'Tuckett' }, ['approach'], 'car Pass'],
    ['to a hut', [A], { toHut: 'Tuckett' }, ['back'], 'hut Tuckett'],
    ["from the guide's own hut", [FROM_HUT], { fromHut: 'Alimonta' }, [], 'hut Alimonta'],
  ])('for %s', (_, routes, plan, unknown, end) => {
    const timetable = plannedOn(AUTUMN, routes, plan);

    expect(unknownOf(timetable)).toEqual(unknown);
    expect(`${timetable.to.kind} ${timetable.to.name}`).toBe(end);
  });

  it('lose the time that they were given once they lead elsewhere', () => {
    const link = { name: 'link', routeId: 'b', after: 'a' } as const;
    const approach = { name: 'approach', routeId: 'a', after: null } as const;
    const linked = withStage(plannedOn(AUTUMN, [A, B]), link, 20);
    const fromTuckett = withStage(plannedOn(AUTUMN, [A], { fromHut: 'Tuckett' }), approach, 20);

    expect(unknownOf(plannedOn(AUTUMN, [A, B], linked))).toEqual([]);
    expect(unknownOf(plannedOn(AUTUMN, [B, A], linked))).toEqual(['link']);
    expect(unknownOf(plannedOn(AUTUMN, [A], fromTuckett))).toEqual([]);
    expect(withHut(fromTuckett, 'fromHut', 'Brentei').stages).toEqual([]);
  });
});
