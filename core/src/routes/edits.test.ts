import { describe, expect, it } from 'vitest';

import { NOTHING_RECORDED } from './blank';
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

it('keeps the name of a parking that is nudged, and not of one that is moved', () => {
  expect(withEdits(ROUTE, { parkingLat: 46.001 }).parkingName).toBe('Pass');
  expect(withEdits(ROUTE, { parkingLat: 46.01 }).parkingName).toBeNull();
  expect(withEdits(ROUTE, { parkingLat: null, parkingLng: null }).parkingName).toBeNull();
});
