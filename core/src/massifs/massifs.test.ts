import { expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import type { Route } from '../routes';
import { BORDER_RANGES } from '../search';
import { type Massif, massifNames, massifsOf } from '.';

const sella = bundledRoutes.filter(({ massif }) => massif === 'Sella');
const first = sella[0] as Route;

it('gives each of the catalogue’s massifs one id, made of its name', () => {
  const { all, byId, byRouteId } = massifsOf(bundledRoutes);
  const names = new Set(bundledRoutes.flatMap(({ massif }) => massif ?? []));

  expect(all).toHaveLength(names.size - BORDER_RANGES.length);
  expect(byId.get('sella')).toEqual({ id: 'sella', name: 'Sella', routes: sella });
  expect(byId.get('kitzbuheler-alpen')?.name).toBe('Kitzbüheler Alpen');
  expect(byRouteId.get(first.id)?.id).toBe('sella');
});

it('makes one massif of a range across a border, under either name', () => {
  const { byId } = massifsOf(bundledRoutes);
  const massif = byId.get('zillertaler-alpen') as Massif;

  expect(new Set(massif.routes.map(({ country }) => country))).toEqual(new Set(['AT', 'IT']));
  expect(byId.get('alpi-della-zillertal')).toBe(massif);
  expect(massifNames(massif, 'de-DE')).toEqual(['Zillertaler Alpen', 'Alpi della Zillertal']);
  expect(massifNames(massif, 'it')).toEqual(['Alpi della Zillertal', 'Zillertaler Alpen']);
});

it('keeps a far namesake apart, and the first one’s id with it, in any order', () => {
  const far: Route = { ...first, id: 'a-far', lat: 39.2, lng: 9.2, addedByModerator: true };

  for (const routes of [
    [far, ...sella],
    [...sella, far],
  ]) {
    const { byId } = massifsOf(routes);

    expect(byId.get('sella')?.routes).toEqual(sella);
    expect(byId.get('sella-a-far')?.routes).toEqual([far]);
  }
});

it('leaves retired routes out', () => {
  expect(massifsOf([{ ...first, retired: true }]).all).toEqual([]);
});
