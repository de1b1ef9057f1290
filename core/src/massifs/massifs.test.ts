import { expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import type { Route } from '../routes';
import { massifsOf } from '.';

const sella = bundledRoutes.filter(({ massif }) => massif === 'Sella');
const first = sella[0] as Route;

it('gives each of the catalogue’s massifs one id, made of its name', () => {
  const { all, byId, byRouteId } = massifsOf(bundledRoutes);

  expect(all).toHaveLength(new Set(bundledRoutes.flatMap(({ massif }) => massif ?? [])).size);
  expect(byId.get('sella')).toEqual({ id: 'sella', name: 'Sella', routes: sella });
  expect(byId.get('otztaler-alpen')?.name).toBe('Ötztaler Alpen');
  expect(byRouteId.get(first.id)?.id).toBe('sella');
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
