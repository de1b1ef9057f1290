import { randomUUID } from 'node:crypto';

import { accountApi } from '@cengia/core/account';
import { bundledRoutes } from '@cengia/core/catalogue';
import { linkPaths } from '@cengia/core/links';
import {
  type List,
  listApi,
  listItemApi,
  listLinkId,
  LISTS_PER_MEMBER,
  ROUTES_PER_LIST,
} from '@cengia/core/lists';
import { syncApi } from '@cengia/core/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { listsOf, makeList, routesOn } from '../../../../test/support/lists';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { inTransaction } from '../../db/transaction';
import { addItem } from './items';
import { createList } from './queries';

const SOSAT = 'it-sosat';
const PRIVATE = { status: 403, message: 'This list is private' };
const NOT_FOUND = { status: 404, message: 'Not found' };

let server: TestServer;
let ada: TestMember;
let params: List;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
  params = await makeList(ada, 'Summer', [TRIDENTINA.id]);
});

function add(routeId: string, position?: number, list = params): Promise<unknown> {
  return ada.call(listItemApi.add, { params: list, body: { routeId, position } });
}

it('refuses a second list for a group, and does not make a private one in its place', async () => {
  const data = { id: randomUUID(), name: 'Ours', groupId: randomUUID() };
  const sending = ada.call(listApi.create, { body: { ...data, groupId: null } }, { data });

  await expect(sending).rejects.toThrow("groupId: A group's one list is made with the group");
});

describe('sharing', () => {
  it('shows a list to others only while it is shared', async () => {
    await expect(server.guest(listApi.get, { params })).rejects.toMatchObject(PRIVATE);

    await ada.call(listApi.edit, { params, body: { shared: true } });
    expect(await server.guest(listApi.get, { params })).toMatchObject({
      name: 'Summer',
      owner: { displayName: 'Ada' },
      items: [{ routeId: TRIDENTINA.id }],
    });

    await ada.call(listApi.edit, { params, body: { shared: false } });
    await expect(routesOn(server.member('Bea'), params)).rejects.toMatchObject(PRIVATE);
  });

  it('has its id as its first link, and ends each link for good when asked to', async () => {
    const links = [];

    for (const shared of [true, false, true, false, true, true]) {
      const list = await ada.call(listApi.edit, { params, body: { shared, newLink: true } });
      if (shared) links.push({ id: listLinkId(list) });
    }
    const [first, second, third, same] = links;

    expect([first.id, same.id]).toEqual([params.id, third.id]);
    expect(await routesOn(server.member('Bea'), third)).toEqual([TRIDENTINA.id]);

    for (const ended of [first, second]) {
      await expect(server.guest(listApi.get, { params: ended })).rejects.toMatchObject(PRIVATE);
      expect(await routesOn(ada, ended)).toEqual([TRIDENTINA.id]);
    }

    const pages = [second, third].map(({ id }) => server.app.inject(linkPaths.list(id)));
    expect(await Promise.all(pages)).toMatchObject([{ statusCode: 403 }, { statusCode: 200 }]);
  });

  it('lets no one else change a shared list', async () => {
    await ada.call(listApi.edit, { params, body: { shared: true } });
    const { call } = server.member('Bea');
    const item = { id: params.id, routeId: TRIDENTINA.id };

    const results = await Promise.allSettled([
      call(listApi.edit, { params, body: { name: 'Mine' } }),
      call(listApi.remove, { params }),
      call(listItemApi.add, { params, body: { routeId: SOSAT } }),
      call(listItemApi.edit, { params: item, body: { note: 'Mine' } }),
      call(listItemApi.reorder, { params, body: { routeIds: [] } }),
      call(listItemApi.remove, { params: item }),
    ]);

    for (const result of results) expect(result).toMatchObject({ reason: { status: 403 } });
  });
});

describe('items', () => {
  it('keeps a route once with its note, and takes it afresh after a removal', async () => {
    const item = { id: params.id, routeId: TRIDENTINA.id };
    await ada.call(listItemApi.edit, { params: item, body: { note: ' First lift ' } });
    expect(await add(TRIDENTINA.id, 7)).toMatchObject({ note: 'First lift', position: 0 });

    await ada.call(listItemApi.remove, { params: item });
    const lateEdit = ada.call(listItemApi.edit, { params: item, body: { note: 'Late' } });
    await expect(lateEdit).rejects.toMatchObject({ status: 410 });

    expect(await add(TRIDENTINA.id)).toMatchObject({ note: null });
  });

  it('ends in the same order whichever addition arrives first', async () => {
    const twin = await makeList(ada, 'Twin');
    await add(SOSAT, 1);
    await add(BENINI.id, 1);

    await add(BENINI.id, 1, twin);
    await add(SOSAT, 1, twin);
    await add(TRIDENTINA.id, 0, twin);

    expect(await routesOn(ada, params)).toEqual([TRIDENTINA.id, BENINI.id, SOSAT]);
    expect(await routesOn(ada, twin)).toEqual([TRIDENTINA.id, BENINI.id, SOSAT]);
  });

  it('neither adds nor removes by an order that is out of date', async () => {
    await add(BENINI.id);
    await add(SOSAT);

    const routeIds = [BENINI.id, TRIDENTINA.id, 'it-amicizia'];
    await ada.call(listItemApi.reorder, { params, body: { routeIds } });

    expect(await routesOn(ada, params)).toEqual([BENINI.id, TRIDENTINA.id, SOSAT]);
  });

  it('refuses one route too many', async () => {
    const others = bundledRoutes.filter(({ id }) => id !== TRIDENTINA.id && id !== SOSAT);
    inTransaction(server.ctx.db, () => {
      for (const { id } of others.slice(1, ROUTES_PER_LIST)) {
        addItem(server.ctx, params, { routeId: id, note: null });
      }
    });

    await expect(add(SOSAT)).rejects.toMatchObject({ status: 409, code: 'list_full' });
    expect(await routesOn(ada, params)).toHaveLength(ROUTES_PER_LIST);
  });
});

describe('lists', () => {
  it("reorders the member's own lists, and no one else's", async () => {
    const bea = server.member('Bea');
    const [autumn, hers] = [await makeList(ada, 'Autumn'), await makeList(bea, 'Hers')];

    await ada.call(listApi.reorder, { body: { ids: [autumn.id, params.id, hers.id] } });

    expect(await listsOf(ada)).toMatchObject([{ name: 'Autumn' }, { name: 'Summer' }]);
    expect(await listsOf(bea)).toEqual([hers]);
  });

  it('takes a deleted list and its items off other phones, for good', async () => {
    await ada.call(listApi.remove, { params });
    const { items } = await ada.call(syncApi.pull, { query: {} });

    expect(items.filter(({ type }) => type.startsWith('list'))).toMatchObject([
      { type: 'listItem', record: null },
      { type: 'list', record: null },
    ]);
    await expect(
      ada.call(listApi.create, { body: { id: params.id, name: params.name } }),
    ).rejects.toMatchObject({ status: 410 });
    await expect(routesOn(ada, params)).rejects.toMatchObject(NOT_FOUND);
  });

  it("ends a shared list with its owner's account", async () => {
    await ada.call(listApi.edit, { params, body: { shared: true } });
    await ada.call(accountApi.remove, {});

    await expect(server.guest(listApi.get, { params })).rejects.toMatchObject(NOT_FOUND);
  });

  it('refuses one list too many', async () => {
    inTransaction(server.ctx.db, () => {
      for (let count = 1; count < LISTS_PER_MEMBER; count += 1) {
        createList(server.ctx, ada.id, { id: randomUUID(), name: 'More', note: null });
      }
    });

    await expect(makeList(ada, 'Last')).rejects.toMatchObject({ code: 'too_many_lists' });
  });

  it.each([
    ['name', { name: '   ' }],
    ['name', { name: 'x'.repeat(51) }],
    ['note', { note: 'x'.repeat(301) }],
  ])('names a bad %s', async (field, body) => {
    await expect(ada.call(listApi.edit, { params, body })).rejects.toThrow(`${field}: `);
  });
});
