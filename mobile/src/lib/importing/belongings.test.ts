import { randomUUID } from 'node:crypto';

import { checkInApi } from '@cengia/core/checkins';
import { favouriteApi } from '@cengia/core/favourites';
import { groupApi } from '@cengia/core/groups';
import { countOf, isToBeAdded } from '@cengia/core/importing';
import { importApi } from '@cengia/core/imports';
import { listApi, listItemApi } from '@cengia/core/lists';
import { meApi } from '@cengia/core/members';
import { PHOTOS_PER_DAY } from '@cengia/core/photos';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';
import { exportOn } from '@test/support/exportOnPhone';
import { aCheckIn, BENINI, TRIDENTINA } from '@test/support/factories';
import { bringOn, contentsOn, holdingsOn, reviewOn, saveOn } from '@test/support/importOnPhone';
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

/** As the server has it. */
async function contentsOf(member: TestMember): Promise<Record<string, unknown[]>> {
  return contentsOn(await phoneOf(member));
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

it('keeps all once that two phones bring before either has synced, whichever is ahead', async () => {
  const phone = new WiredPhone(server.url);
  const [first, second] = [await phoneOf(bea, phone), await phoneOf(bea)];
  await saveOn(second, await reviewOn(second, archive, 'all.zip'));

  // The climbs come from the first phone, and their photos from the second.
  phone.interfere = (path) => (path === '/media' ? { status: 503, data: {} } : undefined);
  await bringOn(first, archive, 'all.zip');
  await second.sync.now();
  phone.interfere = () => undefined;
  await first.sync.now();

  expect(await contentsOf(bea)).toEqual(await contentsOf(server.member('Ada')));
  for (const { store } of [first, second]) expect(await store.read(unsentWrites)).toEqual([]);
});

it('leaves the review that the member has written on another phone meanwhile', async () => {
  const account = await phoneOf(bea);
  const body = { id: randomUUID(), routeId: BENINI.id, text: 'Better than I recalled', rating: 5 };

  await bea.call(reviewApi.create, { body });
  await bringOn(account, archive, 'all.zip');

  expect(await recordsOf(bea, 'review')).toMatchObject([body]);
});

it.each(['/lists', '/favourites'])(
  'leaves nothing of an import that is undone elsewhere while it waits at %s',
  async (stop) => {
    const phone = new WiredPhone(server.url);
    const [account, before] = [await phoneOf(bea, phone), await contentsOf(bea)];

    phone.interfere = (path) => (path === stop ? { status: 503, data: {} } : undefined);
    await bringOn(account, archive, 'all.zip');
    const [params] = await recordsOf(bea, 'import');
    await bea.call(importApi.undo, { params });
    phone.interfere = () => undefined;
    await account.sync.now();

    expect(await contentsOf(bea)).toEqual(before);
    expect(await account.store.read(unsentWrites)).toEqual([]);
  },
);

it('is brought again behind an undoing that is held up', async () => {
  const phone = new WiredPhone(server.url);
  const account = await phoneOf(bea, phone);
  await bringOn(account, archive, 'all.zip');

  const brought = await contentsOf(bea);
  const { held } = await holdingsOn(account);
  const ids = [...held.list, ...held.tip, ...held.photo].flatMap(({ id, importId }) => [
    id,
    String(importId),
  ]);

  phone.interfere = (path) =>
    ids.some((id) => path.endsWith(id)) ? { status: 503, data: {} } : undefined;
  await undo(account);
  await bringOn(account, archive, 'all.zip');
  for (let tried = 0; tried < ids.length; tried += 1) await account.sync.now();

  phone.interfere = () => undefined;
  await retry(
    account.store,
    (await account.store.read(unsentWrites)).map(({ id }) => id),
  );
  await account.sync.now();

  expect(await contentsOf(bea)).toEqual(brought);
});

it('keeps a private photo private that is exported again before it was sent', async () => {
  const account = await phoneOf(bea);
  await saveOn(account, await reviewOn(account, archive, 'all.zip'));

  const cleo = server.member('Cleo');
  await bringOn(await phoneOf(cleo), await exportOn(account), 'all.zip');

  expect((await contentsOf(cleo)).photos).toContainEqual([12, 'private', undefined]);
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
