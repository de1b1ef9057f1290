import { describe, expect, it } from 'vitest';

import { NOTHING_RECORDED } from './blank';
import { conflictsOf } from './conflicts';
import { timeOnRoute } from './duration';
import { withEdits } from './edits';
import type { RouteFacts } from './schema';

const ROUTE: RouteFacts = {
  ...NOTHING_RECORDED,
  name: 'Made up',
  country: 'IT',
  region: 'Veneto',
  lat: 46,
  lng: 12,
  difficulty: 3,
  approachMin: 60,
  durationMin: 120,
  descentMin: 120,
  dayMin: 300,
  parkingLat: 46,
  parkingLng: 12,
  parkingName: 'Pass',
  reported: ['dayMin'],
};

describe('an edited time on route', () => {
  it('moves the day, which no source then reports', () => {
    expect(withEdits(ROUTE, { durationMin: 150 })).toMatchObject({
      dayMin: 330,
      reported: [],
      estimated: ['dayMin'],
    });
  });

  it('takes from an estimated stage before a reported day, but not most of it', () => {
    const route = { ...ROUTE, estimated: ['descentMin'] };

    expect(withEdits(route, { durationMin: 150 })).toEqual({
      ...route,
      durationMin: 150,
      descentMin: 90,
    });
    expect(withEdits(route, { durationMin: 230 })).toMatchObject({ descentMin: 120, dayMin: 410 });
  });

  it.each([120, null])('of %s leaves the day alone', (durationMin) => {
    expect(withEdits(ROUTE, { durationMin })).toEqual({ ...ROUTE, durationMin });
  });

  it('drops a day that has no room left for an unknown stage', () => {
    const route = { ...ROUTE, descentMin: null };

    expect(withEdits(route, { durationMin: 150 }).dayMin).toBe(300);
    expect(withEdits(route, { durationMin: 240 })).toMatchObject({ dayMin: null, estimated: [] });
  });
});

describe('an edited day', () => {
  const reported = { ...ROUTE, reported: ['approachMin', 'durationMin', 'descentMin', 'dayMin'] };

  it('is no estimate any more, and its estimated stages share it', () => {
    const route = { ...ROUTE, durationMin: null, estimated: ['descentMin', 'dayMin'] };
    const edited = withEdits(route, { dayMin: 362 });

    expect(edited).toMatchObject({ approachMin: 60, descentMin: 152, estimated: ['descentMin'] });
    expect(timeOnRoute(edited)).toEqual({ minutes: 150, estimated: true });
  });

  it('makes estimates of reported walks that no longer fit', () => {
    expect(withEdits(reported, { dayMin: 390 })).toMatchObject({
      approachMin: 90,
      durationMin: 120,
      descentMin: 180,
      reported: ['durationMin'],
      estimated: ['approachMin', 'descentMin'],
    });
  });

  it.each([
    ['is shorter than its ferrata', reported, { dayMin: 120 }],
    ['differs from stages given with it', reported, { approachMin: 9, descentMin: 9, dayMin: 300 }],
    ['is outgrown by a later edit', withEdits(reported, { dayMin: 300 }), { durationMin: 300 }],
  ])('is a conflict if it %s', (_, route, changes) => {
    expect(conflictsOf(route, changes)).toMatchObject([{ code: 'times_at_odds' }]);
  });

  it('follows from three stages where there was none', () => {
    const route = { ...ROUTE, descentMin: null, dayMin: null, reported: [] };

    expect(withEdits(route, { descentMin: 62 })).toMatchObject({
      dayMin: 242,
      estimated: ['dayMin'],
    });
  });
});

describe('what hangs on an edited fact', () => {
  const spot = { name: null, altM: null, lat: 46.02, lng: 12 };
  const measured: RouteFacts = {
    ...ROUTE,
    startAltM: 2000,
    exitLat: 46.005,
    exitLng: 12,
    exitAltM: 2400,
    approachLengthM: 900,
    trailhead: 'Pass',
    dayFrom: { kind: 'road', name: 'Pass', altM: 1800 },
    usesLift: true,
    lift: 'Chair',
    features: ['cable_car'],
    landmarks: [{ ...spot, kind: 'lift_top' }],
  };

  it.each<[Partial<RouteFacts>, Partial<RouteFacts>]>([
    [{ lat: 46.0005 }, { startAltM: 2000, approachLengthM: 900 }],
    [{ lat: 46.002 }, { startAltM: null, approachLengthM: null, exitAltM: 2400 }],
    [{ lat: 46.002, startAltM: 2100 }, { startAltM: 2100 }],
    [{ lat: 46.1 }, { exitLat: null, exitAltM: null, landmarks: [] }],
    [{ exitLat: 46.008 }, { startAltM: 2000, exitAltM: null }],
    [{ usesLift: false }, { lift: null, features: [], landmarks: [] }],
    [
      { dayFrom: { kind: 'hut', name: 'Hut', altM: null } },
      { trailhead: 'Hut', approachLengthM: null },
    ],
  ])('follows %j', (edits, expected) => {
    expect(withEdits(measured, edits)).toMatchObject(expected);
  });

  it('counts the day from the nearest car park once that is confirmed, and not from another', () => {
    const route: RouteFacts = {
      ...ROUTE,
      parkingLat: null,
      dayFrom: { kind: 'nearest_parking', name: null, altM: null },
      landmarks: [{ ...spot, kind: 'nearest_parking' }],
    };

    expect(withEdits(route, { parkingLat: 46.021 }).dayFrom?.kind).toBe('road');
    expect(withEdits(route, { parkingLat: 46.03 }).dayFrom?.kind).toBe('nearest_parking');
  });
});

it('keeps the name of a parking that is nudged, and not of one that is moved', () => {
  expect(withEdits(ROUTE, { parkingLat: 46.001 }).parkingName).toBe('Pass');
  expect(withEdits(ROUTE, { parkingLat: 46.01 }).parkingName).toBeNull();
  expect(withEdits(ROUTE, { parkingLat: null, parkingLng: null }).parkingName).toBeNull();
});
