import { randomUUID } from 'node:crypto';

import { checkInApi } from '@cengia/core/checkins';
import { favouriteApi } from '@cengia/core/favourites';
import { groupApi } from '@cengia/core/groups';
import { countOf, isToBeAdded } from '@cengia/core/importing';
import { listApi, listItemApi, sortListItems, sortLists } from '@cengia/core/lists';
import { meApi } from '@cengia/core/members';
import { PHOTOS_PER_DAY } from '@cengia/core/photos';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';
import { exportOn } from '@test/support/exportOnPhone';
import { aCheckIn, BENINI, TRIDENTINA } from '@test/support/factories';
import { bringOn, holdingsOn, reviewOn } from '@test/support/importOnPhone';
import { addOwnRoute } from '@test/support/ownRoutes';
import { aPicture, photosProcessed, sharePhoto } from '@test/support/photos';
import { recordsOf } from '@test/support/records';
import { serverForTest } from '@test/support/serverForTest';
import type { TestMember, TestServer } from '@test/support/testServer';
import { WiredPhone } from '@test/support/wiredPhone';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, expect, it } from 'vitest';

import type { Account } from '@/src/lib/auth/account';
import { retry, unsentWrites } from '@/src/lib/sync/queue';

import { writesOfUndoing } from './writes';

const CLIMB = { routeId: TRIDENTINA.id, date: '2024-07-06' };

let server: TestServer;
let bea: TestMember;
let adasPhone: Account;
let archive: Uint8Array;

async function phoneOf(member: TestMember, phone = new WiredPhone(server.url)): Promise<Account> {
  await photosProcessed(server);

  return (await phone.signIn(member)).session.account as Account;
}

/** Its width tells it from the others. */
async function addPhoto(
  member: TestMember,
  width: number,
  checkInId: string | null,
): Promise<void> {
  await sharePhoto(member, { checkInId, bytes: await aPicture(width).toBuffer() });
}

async function addList({ call }: TestMember, name: string, routeIds: string[]): Promise<string> {
  const params = await call(listApi.create, {
    body: { id: randomUUID(), name, note: `On ${name}` },
  });

  for (const routeId of routeIds) {
    await call(listItemApi.add, { params, body: { routeId, note: `Why ${routeId}` } });
  }

  return params.id;
}

beforeEach(async () => {
  server = await serverForTest();
  bea = server.member('Bea');

  const ada = server.member('Ada');
  const { call } = ada;
  const shared = await call(checkInApi.create, { body: aCheckIn(CLIMB) });
  const [kept, deleted] = ['2023-08-01', '2022-08-01'].map((date) =>
    aCheckIn({ date, keptPrivate: true }),
  );
  for (const body of [kept, deleted]) await call(checkInApi.create, { body });

  for (const [at, id] of [shared.id, kept.id, deleted.id, null].entries())
    await addPhoto(ada, 10 + at, id);
  await call(checkInApi.remove, { params: deleted });

  const id = await addList(ada, 'Summer', [TRIDENTINA.id, BENINI.id]);
  await call(listApi.edit, { params: { id }, body: { shared: true } });
  await addList(ada, 'Autumn', [BENINI.id]);

  const post = { routeId: BENINI.id, text: 'Start before the lift does' };
  await call(favouriteApi.add, { body: post });
  await call(reviewApi.create, { body: { ...post, id: randomUUID(), rating: 4 } });
  await call(tipApi.create, { body: { ...post, id: randomUUID() } });
  await call(groupApi.create, { body: { id: randomUUID(), name: 'Monday club' } });
  await addOwnRoute(ada, { name: 'Not yet climbed', place: 'Perù' });

  adasPhone = await phoneOf(ada);
  archive = await exportOn(adasPhone);
});

/** All that its member would notice of an account, as the server has it. */
async function contentsOf(member: TestMember): Promise<Record<string, unknown[]>> {
  const account = await phoneOf(member);
  const { checkIns, held } = await holdingsOn(account);
  const items = sortListItems(await account.store.read((draft) => draft.all('listItem')));

  return {
    photos: held.photo
      .map(({ width, status, checkInId }) => [
        width,
        status,
        checkIns.find(({ id }) => id === checkInId)?.date,
      ])
      .sort(),
    lists: sortLists(held.list.filter(({ groupId }) => !groupId)).map(({ id, name, note }) => [
      name,
      note,
      items.filter(({ listId }) => listId === id).map((item) => [item.routeId, item.note]),
    ]),
    favourites: held.favourite.map(({ routeId }) => routeId),
    reviews: held.review.map(({ routeId, text, rating }) => [routeId, text, rating]),
    tips: held.tip.map(({ routeId, text }) => [routeId, text]),
    ownRoutes: held.ownRoute.map(({ name, place }) => [name, place]),
  };
}

async function undo(account: Account): Promise<void> {
  const [{ id }] = await account.store.read((draft) => draft.all('import'));

  await account.write(...writesOfUndoing(id, await holdingsOn(account)));
  await account.sync.now();
}

it('brings back all that is the member’s own, no more public than it was and for no points', async () => {
  await bringOn(await phoneOf(bea), archive, 'all.zip');
  const contents = await contentsOf(bea);

  expect(contents).toEqual(await contentsOf(server.member('Ada')));
  expect(contents.photos).toEqual([
    [10, 'visible', CLIMB.date],
    [11, 'private', '2023-08-01'],
    [12, 'private', undefined],
    [13, 'visible', undefined],
  ]);
  expect(await recordsOf(bea, 'list')).toMatchObject([{ shared: false }, { shared: false }]);
  expect(await bea.call(meApi.get, {})).toMatchObject({ reputation: 0 });
});

it('adds nothing to an account that has it all, even by way of another account', async () => {
  const beasPhone = await phoneOf(bea);
  await bringOn(beasPhone, archive, 'all.zip');

  const [{ id }] = (await holdingsOn(adasPhone)).checkIns;
  await adasPhone.write({ kind: 'editCheckIn', payload: { id, changes: { date: '2020-02-02' } } });

  for (const file of [archive, await exportOn(beasPhone)]) {
    for (const account of [adasPhone, beasPhone]) {
      const { items, fresh, photos } = await reviewOn(account, file, 'all.zip');

      expect([items.filter(isToBeAdded).length, countOf(fresh), photos.ids.size]).toEqual([
        0, 0, 0,
      ]);
    }
  }
});

it('keeps a private photo private, where the account has its climb as a public one', async () => {
  await bea.call(checkInApi.create, { body: aCheckIn({ date: '2023-08-01' }) });
  await bringOn(await phoneOf(bea), archive, 'all.zip');

  expect((await contentsOf(bea)).photos).toContainEqual([11, 'private', '2023-08-01']);
});

it('is undone without what the member had before, and can then be brought again', async () => {
  await bea.call(favouriteApi.add, { body: { routeId: BENINI.id } });
  await addList(bea, 'Winter', [BENINI.id]);
  const [account, before] = [await phoneOf(bea), await contentsOf(bea)];

  await bringOn(account, archive, 'all.zip');
  const brought = await contentsOf(bea);

  await undo(account);
  expect(await contentsOf(bea)).toEqual(before);
  expect(await account.store.folder.names()).toEqual([]);

  await bringOn(account, archive, 'all.zip');
  expect(await contentsOf(bea)).toEqual(brought);
});

it('leaves no photo behind when another phone undoes it while some wait for the next day', async () => {
  for (let sent = 1; sent < PHOTOS_PER_DAY; sent += 1) await sharePhoto(bea);
  const phone = new WiredPhone(server.url);
  const [first, second] = [await phoneOf(bea, phone), await phoneOf(bea)];

  // The second phone hears of the import, and of none of its photos.
  phone.interfere = (path) => (path === '/media' ? { status: 503, data: {} } : undefined);
  await bringOn(first, archive, 'all.zip');
  await second.sync.now();
  phone.interfere = () => undefined;
  await first.sync.now();

  const waiting = await first.store.read(unsentWrites);
  expect(waiting).toMatchObject(Array(3).fill({ error: { code: 'photo_quota' } }));

  await undo(second);
  await retry(
    first.store,
    waiting.map(({ id }) => id),
  );
  await first.sync.now();

  expect(await first.store.read(unsentWrites)).toEqual([]);
  expect((await holdingsOn(first)).held.photo).toHaveLength(PHOTOS_PER_DAY - 1);
});

it('names all that does not come back, with the reason', async () => {
  const json = strFromU8(unzipSync(archive)['data.json'])
    .replaceAll(
      `"routeId": "${TRIDENTINA.id}",\n        "note": "Why`,
      '"routeId": "elsewhere", "note": "Why',
    )
    .replace(/("tip": \[[^]*?"status": )"visible"/, '$1"hidden"');

  expect(await reviewOn(await phoneOf(bea), json, 'data.json')).toMatchObject({
    stopped: [
      { kind: 'photo', obstacle: 'no_file', count: 4 },
      { kind: 'listItem', obstacle: 'no_route', count: 1 },
      { kind: 'tip', obstacle: 'hidden', count: 1 },
    ],
    staysBehind: ['profile', 'groups', 'inbox'],
  });
});

it('keeps no picture of a review that is given up', async () => {
  const account = await phoneOf(bea);
  const { photos } = await reviewOn(account, archive, 'all.zip');
  expect(await account.store.folder.names()).toHaveLength(4);

  await photos.drop();
  expect(await account.store.folder.names()).toEqual([]);
});
