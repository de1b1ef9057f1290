import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { daylightAt, readClockTime, writeClockTime } from '.';

const SELLA = { country: 'IT', lat: 46.54566, lng: 11.82494 };
const LAKE_DISTRICT = { country: 'GB', lat: 54.51, lng: -3.2 };

function at(time: string): number {
  return Date.parse(`1970-01-01T${time}Z`) / 60_000;
}

describe('sunrise and sunset', () => {
  // Worked out without suncalc: the second at which the sun's centre crosses -0.833°, found by
  // stepping through the day with low-precision solar coordinates and sidereal time.
  it.each([
    ['2025-03-29', SELLA, '05:57:56', '18:37:46'],
    ['2025-03-30', SELLA, '06:55:58', '19:39:08'],
    ['2025-10-25', SELLA, '07:44:26', '18:08:26'],
    ['2025-10-26', SELLA, '06:45:52', '17:06:48'],
    ['2025-07-12', LAKE_DISTRICT, '04:53:22', '21:42:54'],
  ])('are within a minute on the local clocks on %s', (day, place, sunrise, sunset) => {
    const daylight = daylightAt(place, day);

    expect(Math.abs(Number(daylight?.sunrise) - at(sunrise))).toBeLessThan(1);
    expect(Math.abs(Number(daylight?.sunset) - at(sunset))).toBeLessThan(1);
  });

  it('are known for every route of the catalogue', () => {
    expect(bundledRoutes.filter((route) => !daylightAt(route, '2025-06-21'))).toEqual([]);
  });

  it.each([
    ['in a country whose clocks are not known', { country: 'PE', lat: -13.3, lng: -72.2 }],
    ['on an island with clocks of its own', { country: 'ES', lat: 28, lng: -15.6 }],
    ['under the midnight sun', { country: 'NO', lat: 69.6, lng: 19 }],
    ['where the sun sets after midnight', { country: 'NO', lat: 65.2, lng: 13 }],
  ])('are not given %s', (_where, place) => {
    expect(daylightAt(place, '2025-06-21')).toBeNull();
  });
});

describe('typing a time of day', () => {
  it.each(['16:30', ' 16.30 ', '16,30', '1630', '16h30', '16:30 Uhr', '4:30 pm', '4.30\u202FP.M.'])(
    'reads %j',
    (typed) => expect(readClockTime(typed)).toBe(at('16:30')),
  );

  it.each([
    ['17', '17:00'],
    ['905', '09:05'],
    ['12 pm', '12:00'],
    ['12:10 am', '00:10'],
  ])('reads %j as %s', (typed, written) => {
    expect(writeClockTime(Number(readClockTime(typed)))).toBe(written);
  });

  it.each(['', 'late', '24:30', '16:75', '16:3', '16,5', '16:30 pm', '-4', '16:'])(
    'refuses %j',
    (typed) => expect(readClockTime(typed)).toBeNull(),
  );
});
