import { at, AUTUMN, madeUpRoute, plannedOn } from '@test/support/days';
import { expect, it } from 'vitest';

import type { Plan } from '../plan';
import type { Route } from '../routes';
import { kitFor } from '.';

const EASY = madeUpRoute('easy', { difficulty: 2 });

it.each<[string, Partial<Route>, Partial<Plan>, string[]]>([
  ['a plain day', {}, {}, []],
  ['a tunnel', { cautions: ['tunnel'] }, {}, ['torch']],
  ['a late end', {}, { start: at('13:00') }, ['torch']],
  ['a tunnel and an early start', { cautions: ['tunnel'] }, { start: at('05:00') }, ['torch']],
  ['a hard glacier', { difficulty: 5, cautions: ['glacier'] }, {}, ['rest_sling', 'glacier_gear']],
  ['a lift and a hut', { usesLift: true }, { toHut: 'Rifugio' }, ['money', 'hut_liner']],
])('adds to the usual kit for %s', (_day, facts, plan, extras) => {
  const kit = kitFor(plannedOn(AUTUMN, [{ ...EASY, ...facts }], plan));

  expect(kit.filter(({ reason }) => reason).map(({ item }) => item)).toEqual(extras);
});

it("follows each of a day's routes", () => {
  const routes = [EASY, madeUpRoute('dark', { cautions: ['tunnel'] })];

  expect(kitFor(plannedOn(AUTUMN, routes))).toContainEqual({ item: 'torch', reason: 'tunnel' });
});
