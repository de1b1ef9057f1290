import { bundledRoutes } from '@cengia/core/catalogue';
import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { routeApi } from '@cengia/core/routes';
import { describe, expect, it } from 'vitest';

import { ROUTE_COUNT } from '../../../../test/support/catalogue';
import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { serverForTest } from '../../../../test/support/serverForTest';
import { editRoute, loadCatalogue } from './facts';

describe('the catalogue', () => {
  it('gives everything at first and then only changes, even if the clock goes back', async () => {
    const server = await serverForTest();
    const all = await server.guest(routeApi.changed, { query: {} });
    const query = { since: all.items.at(-1)?.updatedAt };

    expect(all.items).toHaveLength(ROUTE_COUNT);

    loadCatalogue(server.ctx);
    expect(await server.guest(routeApi.changed, { query })).toEqual({ items: [], next: null });

    server.setTime('2001-01-01T00:00:00Z');
    editRoute(server.ctx, TRIDENTINA.id, { access: 'Test words' });
    expect((await server.guest(routeApi.changed, { query })).items).toMatchObject([TRIDENTINA]);
  });

  it('comes in shorter pages for a client that asks for them', async () => {
    const { guest } = await serverForTest();
    const whole = await guest(routeApi.changed, { query: {} });
    const first = await guest(routeApi.changed, { query: { limit: 2 } });
    const second = await guest(routeApi.changed, {
      query: { limit: 2, since: String(first.next) },
    });

    expect([...first.items, ...second.items]).toEqual(whole.items.slice(0, 4));
  });

  it("keeps a moderator's edit under a newer bundled copy, and takes the rest", async () => {
    const server = await serverForTest();
    const newer = bundledRoutes.map((route) => ({ ...route, hut: 'Bundled', massif: 'Bundled' }));

    editRoute(server.ctx, TRIDENTINA.id, { massif: 'Edited' });
    loadCatalogue(server.ctx, newer);

    const route = await server.guest(routeApi.get, { params: TRIDENTINA });
    expect(route).toMatchObject({ hut: 'Bundled', massif: 'Edited' });
    expect(route.modelLabelled).not.toContain('massif');
  });

  it("recounts climbers' statistics when a figure changes", async () => {
    const server = await serverForTest();
    const ada = server.member('Ada');
    await ada.call(checkInApi.create, { body: aCheckIn() });

    editRoute(server.ctx, TRIDENTINA.id, { gainM: null });

    expect((await ada.call(meApi.get, {})).stats.totalGainM).toBe(0);
  });
});
