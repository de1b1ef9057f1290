import { checkInApi } from '@cengia/core/checkins';
import { type Route, routeApi, type RouteChanges } from '@cengia/core/routes';
import { describe, expect, it } from 'vitest';

import { aNewRoute } from '../../../../test/support/corrections';
import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestServer } from '../../../../test/support/testServer';
import { loadCatalogue } from './facts';

const params = { id: TRIDENTINA.id };
const WORKS = { reason: 'Test works', checkedOn: '2020-07-01' };

function edit(server: TestServer, body: RouteChanges): Promise<Route> {
  return server.member('Mara', 'moderator').call(routeApi.edit, { params, body });
}

describe('a moderator', () => {
  it('changes only the given facts, which are then no longer model-labelled', async () => {
    const server = await serverForTest();
    const before = await server.guest(routeApi.get, { params });

    const after = await edit(server, { massif: ' Test massif ', hut: '' });

    expect(after).toEqual({
      ...before,
      massif: 'Test massif',
      hut: null,
      reported: before.reported.filter((name) => name !== 'hut'),
      modelLabelled: before.modelLabelled.filter((name) => !['massif', 'hut'].includes(name)),
      editedFacts: ['massif', 'hut'],
      updatedAt: expect.not.stringMatching(before.updatedAt),
    });
  });

  it('retires a route, which can still be logged, and brings it back', async () => {
    const server = await serverForTest();

    const { retired, updatedAt: since } = await edit(server, { retired: true });
    await server.member('Ada').call(checkInApi.create, { body: aCheckIn() });
    await edit(server, { retired: false });

    const { items } = await server.guest(routeApi.changed, { query: { since } });
    expect(retired).toBe(true);
    expect(items).toMatchObject([{ ...params, retired: false, checkinCount: 1 }]);
  });

  it('adds a route once, with nothing recorded but what was given', async () => {
    const server = await serverForTest();
    const { call } = server.member('Mara', 'moderator');
    const body = aNewRoute();

    const added = await call(routeApi.create, { body });
    await call(routeApi.create, { body: { ...body, name: 'Sent again' } });
    loadCatalogue(server.ctx);

    expect(added).toMatchObject({ ...body, gainM: null, closure: null, addedByModerator: true });
    expect(await server.guest(routeApi.get, { params: { id: body.id } })).toEqual(added);
  });

  it.each([
    ['veneto', 'Veneto'],
    ['Carinzia', 'Kärnten'],
    ['Trentino Alto Adige', 'Trentino-Alto Adige'],
    ['Sicilia', 'Sicilia'],
  ])('types the region %s, which is stored as %s', async (region, stored) => {
    const server = await serverForTest();
    const { call } = server.member('Mara', 'moderator');

    expect((await call(routeApi.create, { body: { ...aNewRoute(), region } })).region).toBe(stored);
    expect((await edit(server, { region })).region).toBe(stored);
  });

  it('is told why changes make no sense, and the route stays as it was', async () => {
    const server = await serverForTest();
    const before = await server.guest(routeApi.get, { params });

    const refused: [object, string][] = [
      [{ altMinM: 2600 }, 'altitudes_reversed'],
      [{ parkingLat: null }, 'parking_incomplete'],
      [{ lat: 45.5, retired: true }, 'parking_too_far'],
      [{ closure: { ...WORKS, checkedOn: '2999-01-01' } }, 'checked_in_future'],
      [{ closure: { ...WORKS, from: '11-01' } }, 'invalid'],
      [{ closure: { ...WORKS, from: '11-01', until: '02-30' } }, 'invalid'],
      [{ lat: 11.8, lng: 46.5 }, 'invalid'],
      [{ gainM: -1 }, 'invalid'],
      [{ name: ' ' }, 'invalid'],
      [{ gain: 600 }, 'invalid'],
    ];

    for (const [body, code] of refused) {
      await expect(edit(server, body)).rejects.toMatchObject({ code });
    }
    expect(await server.guest(routeApi.get, { params })).toEqual(before);
  });
});
