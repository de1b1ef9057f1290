import { expect, it } from 'vitest';

import { conditionApi } from '../conditions';
import { profileApi } from '../profiles';
import { parseKnown } from './parseKnown';

const moment = { id: 'one', date: '2025-07-09', createdAt: '2025-07-09T00:00:00.000Z' };
const author = { id: 'ada', displayName: 'Ada', avatarUrl: null };
const sighting = { ...moment, source: 'checkIn', conditions: ['rockfall'], author };

it('passes over an unknown condition, and a sighting of an unknown source', () => {
  const items = [
    { ...sighting, conditions: ['wasps', 'rockfall', 'fog'] },
    { ...sighting, source: 'hutWarden', conditions: ['wasps'] },
    sighting,
  ];

  const page = parseKnown(conditionApi.ofRoute.reply, { items, hazards: [], next: 'more' });

  expect(page).toEqual({ items: [sighting, sighting], hazards: [], next: 'more' });
});

it('passes over an unknown badge, and an unknown kind of step', () => {
  const known = { ...moment, kind: 'badge', code: 'explorer' };
  const items = [{ ...known, code: 'night_owl' }, { ...moment, kind: 'flight' }, known];

  expect(parseKnown(profileApi.activity.reply, { items, next: null }).items).toEqual([known]);
});

it.each([
  ['a broken item', { items: [{ ...sighting, date: 9 }], hazards: [], next: null }],
  ["a Wi-Fi's login page", '<html></html>'],
])('does not take %s for an empty list', (_, reply) => {
  expect(() => parseKnown(conditionApi.ofRoute.reply, reply)).toThrow('invalid_type');
});
