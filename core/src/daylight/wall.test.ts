import { describe, expect, it } from 'vitest';

import type { RouteFacts } from '../routes';
import { writeClockTime } from './clock';
import { sunOnWall } from './wall';

// On this day and meridian the sun is up from 06:00 to 18:00, and stands 44° high at noon.
const EQUINOX = '2027-03-20';
const PLACE = { country: 'AT', lat: 46, lng: 16.9 };

type Skyline = (bearing: number) => number;

function anglesOf(skyline: Skyline): number[] {
  return Array.from({ length: 360 }, (_, bearing) => skyline(bearing));
}

function spellsUnder(skyline: Skyline, day = EQUINOX): string[] {
  const horizon = { angles: anglesOf(skyline), fine: true };
  const sun = sunOnWall({ ...PLACE, aspect: 'N', horizon }, day);
  if (!sun?.fine) throw new Error('Expected times of day');

  return sun.spells.map(({ from, until }) => [from, until].map(writeClockTime).join('–'));
}

describe('on fine terrain', () => {
  it.each<[string, Skyline, string[]]>([
    ['a plain', () => 0, ['06:00–18:00']],
    ['a wall to the west', (bearing) => (bearing > 180 ? 89 : 0), ['06:00–12:00']],
    ['a wall to the east', (bearing) => (bearing < 180 ? 89 : 0), ['12:00–18:00']],
    ['a bowl 30° deep', () => 30, ['09:00–15:00']],
    ['a gorge', () => 50, []],
    [
      'a tower to the south',
      (bearing) => (Math.abs(bearing - 180) <= 20 ? 80 : 0),
      ['06:00–11:00', '13:00–18:00'],
    ],
  ])('finds the sun by %s', (_, skyline, spells) => {
    expect(spellsUnder(skyline)).toEqual(spells);
  });

  it('follows the season and its clocks', () => {
    expect(spellsUnder(() => 30, '2027-12-21')).toEqual([]);
    expect(spellsUnder(() => 50, '2027-06-21')).toEqual(['10:00–15:30']);
  });
});

describe('on coarse terrain', () => {
  it.each<[RouteFacts['aspect'], string[]]>([
    ['E', ['morning', 'midday']],
    ['W', ['midday', 'afternoon']],
    ['N', []],
    [null, ['morning', 'midday', 'afternoon']],
  ])('gives no times for a wall that faces %s', (aspect, parts) => {
    const horizon = { angles: anglesOf(() => 0), fine: false };

    expect(sunOnWall({ ...PLACE, aspect, horizon }, EQUINOX)).toEqual({
      samples: expect.any(Array),
      fine: false,
      parts,
    });
  });
});

it('says nothing without a skyline', () => {
  expect(sunOnWall({ ...PLACE, aspect: 'S', horizon: null }, EQUINOX)).toBeNull();
});
