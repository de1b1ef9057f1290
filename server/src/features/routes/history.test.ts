import { accountApi } from '@cengia/core/account';
import { bundledRoutes } from '@cengia/core/catalogue';
import { correctionApi } from '@cengia/core/corrections';
import { editLogApi, type RouteEdit } from '@cengia/core/moderation';
import {
  type Closure,
  type Route,
  routeApi,
  type RouteChanges,
  type RouteValues,
} from '@cengia/core/routes';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCorrection, aNewRoute, suggest } from '../../../../test/support/corrections';
import { TRIDENTINA } from '../../../../test/support/factories';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { loadCatalogue } from './facts';

const NOW = '2031-07-10T10:00:00.000Z';
const WORKS = { reason: 'Test works', checkedOn: '2031-07-01' };
const ROCKFALL = { reason: 'Test rockfall', checkedOn: '2031-07-10' };

let server: TestServer;
let mara: TestMember;
let id: string;

const read = (): Promise<Route> => server.guest(routeApi.get, { params: { id } });

function edit(body: RouteChanges, by = mara): Promise<Route> {
  return by.call(routeApi.edit, { params: { id }, body });
}

async function log(): Promise<RouteEdit[]> {
  return (await mara.call(editLogApi.list, { params: { id }, query: {} })).items;
}

/** Counts from the newest. */
async function revert(index: number, basedOn?: RouteValues): Promise<Route> {
  const editId = (await log())[index].id;

  return mara.call(editLogApi.revert, { params: { id, editId }, body: { basedOn } });
}

beforeEach(async () => {
  server = await serverForTest();
  server.setTime(NOW);
  mara = server.member('Mara', 'moderator');
  id = TRIDENTINA.id;
});

describe("edits of a route's day", () => {
  it('leave the same facts in any order, and the catalogue as it was when reverted', async () => {
    const { updatedAt, ...original } = await read();

    await edit({ dayMin: 700, usesLift: true });
    const edited = await edit({ approachMin: 47, season: { from: 11, until: 3 } });
    expect(edited.estimated).toContain('descentMin');
    expect(47 + Number(edited.durationMin) + Number(edited.descentMin)).toBe(700);

    loadCatalogue(server.ctx);
    expect(await read()).toEqual(edited);

    await revert(1);
    expect(await revert(1)).toMatchObject(original);
  });

  it('can confirm an estimate, which a revert makes an estimate again', async () => {
    const guessed = bundledRoutes.find(({ estimated }) => estimated.includes('dayMin'));
    id = String(guessed?.id);

    expect((await edit({ dayMin: guessed?.dayMin })).estimated).not.toContain('dayMin');
    expect((await log())[0].revertsTo).toEqual({ dayMin: guessed?.dayMin });
    expect((await revert(0)).estimated).toContain('dayMin');

    await edit({ dayMin: Number(guessed?.dayMin) + 15 });
    expect(await log()).toMatchObject([
      { kind: 'edit', estimatedBefore: ['dayMin'], estimatedAfter: [] },
      { kind: 'revert', estimatedBefore: [], estimatedAfter: ['dayMin'] },
      { kind: 'edit', estimatedBefore: ['dayMin'], estimatedAfter: [] },
    ]);
  });
});

describe("a route's log", () => {
  it('tells who changed what and when, newest first, and nothing that changed nothing', async () => {
    const { gainM } = await read();

    await edit({ gainM: 123 });
    await edit({ gainM: 123 });
    await edit({ retired: true }, server.member('Max', 'moderator'));

    expect(await log()).toMatchObject([
      { editor: { displayName: 'Max' }, before: { retired: false }, after: { retired: true } },
      { editor: { id: mara.id }, createdAt: NOW, before: { gainM }, after: { gainM: 123 } },
    ]);
  });

  it('comes in pages', async () => {
    for (let gainM = 1; gainM <= 22; gainM++) await edit({ gainM });

    const { next } = await mara.call(editLogApi.list, { params: { id }, query: {} });
    const rest = await mara.call(editLogApi.list, { params: { id }, query: { cursor: `${next}` } });

    expect(rest).toMatchObject({
      items: [{ after: { gainM: 2 } }, { after: { gainM: 1 } }],
      next: null,
    });
  });

  it('keeps the edits of a moderator who has left, without their name', async () => {
    const max = server.member('Max', 'moderator');

    await edit({ gainM: 123 }, max);
    await max.call(accountApi.remove, {});

    expect(await log()).toMatchObject([{ editor: null, after: { gainM: 123 } }]);
  });
});

describe('a revert', () => {
  it("gives a fact back to the catalogue, with its source, and leaves others' edits", async () => {
    const before = await edit({ hut: 'Test hut' });
    await edit({ gainM: 123, massif: 'Test massif', retired: true });

    expect(await revert(0)).toEqual({ ...before, updatedAt: expect.any(String) });
    expect((await log())[1].revertsTo).toBeNull();

    loadCatalogue(
      server.ctx,
      bundledRoutes.map((route) => ({ ...route, gainM: 77 })),
    );
    expect(await read()).toMatchObject({ gainM: 77, hut: 'Test hut' });
  });

  it('brings back an earlier edit, and can be reverted in turn', async () => {
    await edit({ gainM: 100 });
    await edit({ gainM: 200 });

    expect(await revert(0)).toMatchObject({ gainM: 100, editedFacts: ['gainM'] });
    expect(await revert(0)).toMatchObject({ gainM: 200 });
  });

  it('overwrites a later edit only once that has been seen', async () => {
    const { gainM } = await read();
    await edit({ gainM: 100 });
    await edit({ gainM: 200 });

    await expect(revert(1)).rejects.toMatchObject({ status: 409, code: 'edit_conflict' });
    expect(await revert(1, { gainM: 200 })).toMatchObject({ gainM });
  });

  it("works on a moderator's own route, unless it would leave that at odds", async () => {
    ({ id } = await mara.call(routeApi.create, { body: { ...aNewRoute(), altMaxM: 1000 } }));
    await edit({ altMaxM: 2000 });
    await edit({ altMinM: 1500 });

    await expect(revert(1)).rejects.toMatchObject({ code: 'altitudes_reversed' });
    await revert(0);

    expect(await revert(2)).toMatchObject({ altMinM: null, altMaxM: 1000 });
    expect((await log()).at(-1)).toMatchObject({ kind: 'added', revertsTo: null });
  });
});

describe('a change made on older facts', () => {
  it('is refused where it would overwrite what came since, and nowhere else', async () => {
    const { gainM } = await edit({ closure: ROCKFALL });

    await expect(edit({ closure: null, basedOn: { closure: WORKS } })).rejects.toMatchObject({
      code: 'edit_conflict',
    });
    await edit({ gainM: 123, basedOn: { gainM, closure: WORKS } });
    await edit({ gainM: 123, basedOn: { gainM } });

    expect(await read()).toMatchObject({ gainM: 123, closure: ROCKFALL });
  });

  it('is accepted as a suggestion only by someone who has seen the newer closure', async () => {
    const ada = server.member('Ada');
    await edit({ closure: WORKS });
    const early = await suggest(ada, { closure: null });
    await edit({ closure: ROCKFALL });
    const sentLate = await ada.call(correctionApi.create, {
      body: { ...aCorrection({ closure: null }), basedOn: { closure: WORKS } },
    });

    for (const params of [early, sentLate]) {
      const accepted = mara.call(correctionApi.decide, { params, body: { status: 'accepted' } });

      await expect(accepted).rejects.toMatchObject({ code: 'edit_conflict' });
    }
    expect((await read()).closure).toEqual(ROCKFALL);

    const body = { status: 'accepted', basedOn: { closure: ROCKFALL } } as const;
    await mara.call(correctionApi.decide, { params: early, body });
    expect((await log())[0]).toMatchObject({ kind: 'correction', current: { closure: null } });
  });
});

describe("a later catalogue's closure", () => {
  const WINTER = { ...ROCKFALL, from: '11-01', until: '05-15' };

  it.each<[string, Closure | null, Closure | null, Closure | null]>([
    ['shows if it was checked since one was lifted', null, ROCKFALL, ROCKFALL],
    ['stays lifted if it was checked before', null, WORKS, null],
    ["replaces a moderator's earlier one", WORKS, ROCKFALL, ROCKFALL],
    ['does not cut a lasting one down to a season', WORKS, WINTER, WORKS],
    ["leaves a moderator's when it is dropped", WORKS, null, WORKS],
  ])('%s', async (_title, edited, closure, shown) => {
    await edit({ closure: edited });
    loadCatalogue(
      server.ctx,
      bundledRoutes.map((route) => (route.id === id ? { ...route, closure } : route)),
    );

    expect((await read()).closure).toEqual(shown);
  });

  it('stays lifted on the very day that it was checked', async () => {
    const [closed] = bundledRoutes.filter((route) => route.closure);
    id = closed.id;
    server.setTime(`${closed.closure?.checkedOn}T12:00:00Z`);

    await edit({ closure: null });
    loadCatalogue(server.ctx);

    expect((await read()).closure).toBeNull();
    expect((await revert(0)).closure).toEqual(closed.closure);
  });
});
