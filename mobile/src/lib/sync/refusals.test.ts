import { randomUUID } from 'node:crypto';

import { checkInApi } from '@cengia/core/checkins';
import { groupApi } from '@cengia/core/groups';
import { listItemApi, LISTS_PER_MEMBER } from '@cengia/core/lists';
import { PHOTOS_PER_DAY } from '@cengia/core/photos';
import { aCheckIn, TRIDENTINA } from '@test/support/factories';
import { makeList } from '@test/support/lists';
import { aPicture, sharePhoto } from '@test/support/photos';
import { recordsOf } from '@test/support/records';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import type { TestMember, TestServer } from '@test/support/testServer';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import type { Account } from '@/src/lib/auth/account';
import { photoFileName } from '@/src/lib/photos/fileName';

import type { Write } from './kinds';
import type { PendingWrite } from './pendingWrites';
import { unsentWrites } from './queue';

const routeId = TRIDENTINA.id;
const tooEarly = aCheckIn({ date: '2999-01-01', note: 'Fog on top' });
const { id } = tooEarly;

let server: TestServer;
let phone: SessionOnPhone;
let account: Account;
let ada: TestMember;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
  phone = new SessionOnPhone(server);
  account = (await phone.signIn('Ada')).account as Account;
});

afterEach(() => void vi.useRealTimers());

/** Gives what is still unsent afterwards. */
async function send(...writes: Write[]): Promise<PendingWrite[]> {
  await account.write(...writes);
  await account.sync.now();
  await account.sync.now();

  return account.store.read(unsentWrites);
}

function edit(changes: object): Write {
  return { kind: 'editCheckIn', payload: { id, changes } };
}

async function aPhoto(checkInId: string | null = null): Promise<Write> {
  const payload = { id: randomUUID(), routeId, checkInId, width: 8, height: 8 };
  const bytes = await aPicture(8, 8).toBuffer();
  await account.store.folder.keep(
    `data:;base64,${bytes.toString('base64')}`,
    photoFileName(payload.id),
  );

  return { kind: 'uploadPhoto', payload };
}

it('sends a refused check-in with its note and photo once its date is corrected', async () => {
  await send({ kind: 'createCheckIn', payload: tooEarly }, await aPhoto(id));
  const [stillRefused] = await send(edit({ note: 'Sun on top' }));
  expect(stillRefused).toMatchObject({ state: 'failed', subject: { text: 'Sun on top' } });

  expect(await send(edit({ date: '2025-07-01' }))).toEqual([]);
  expect(await recordsOf(ada, 'checkIn')).toMatchObject([
    { date: '2025-07-01', note: 'Sun on top' },
  ]);
  expect(await recordsOf(ada, 'photo')).toMatchObject([{ checkInId: id }]);
});

it('takes a correction that was made before the refusal came', async () => {
  const create: Write = { kind: 'createCheckIn', payload: tooEarly };

  expect(await send(create, edit({ date: '2998-01-01' }), edit({ date: '2025-07-01' }))).toEqual(
    [],
  );
  expect(await recordsOf(ada, 'checkIn')).toMatchObject([{ date: '2025-07-01' }]);
});

it('keeps the good fields of a refused edit when the bad one is corrected', async () => {
  await ada.call(checkInApi.create, { body: aCheckIn({ id }) });
  await send(edit({ date: '2999-01-01', rating: 4 }));

  expect(await send(edit({ date: '2025-07-02' }))).toEqual([]);
  expect(await recordsOf(ada, 'checkIn')).toMatchObject([{ date: '2025-07-02', rating: 4 }]);
});

it('leaves nothing behind when a refused list is deleted', async () => {
  for (let made = 0; made < LISTS_PER_MEMBER; made += 1) await makeList(ada, `List ${made}`);
  await send(
    { kind: 'createList', payload: { id, name: 'One too many', note: null, position: 0 } },
    { kind: 'addListItem', payload: { listId: id, routeId, note: null, position: 0 } },
  );

  expect(await send({ kind: 'removeList', payload: { id } })).toEqual([]);
});

it('joins by a new invite after the old one was refused', async () => {
  const bea = server.member('Bea');
  const old = await bea.call(groupApi.create, { body: { id, name: 'Sunday club' } });
  const renewed = await bea.call(groupApi.renewInvite, { params: { id } });
  const join = (inviteCode: string | null): Write => ({
    kind: 'joinGroup',
    payload: { id, inviteCode: `${inviteCode}` },
  });

  expect(await send(join(old.inviteCode))).toMatchObject([{ state: 'failed' }]);
  expect(await send(join(renewed.inviteCode))).toEqual([]);
  expect(await recordsOf(ada, 'group')).toMatchObject([{ id }]);
});

it('adds a route again that was removed elsewhere, with the note that was refused', async () => {
  const key = { listId: (await makeList(ada, 'Summer', [routeId])).id, routeId };
  await ada.call(listItemApi.remove, { params: { id: key.listId, routeId } });
  await send({ kind: 'editListItem', payload: { ...key, note: 'In June' } });

  expect(await send({ kind: 'addListItem', payload: { ...key, note: null, position: 0 } })).toEqual(
    [],
  );
  expect(await recordsOf(ada, 'listItem')).toMatchObject([{ note: 'In June' }]);
});

it('posts a new review, and not the refused edit of one that was deleted elsewhere', async () => {
  await send({ kind: 'editReview', payload: { routeId, changes: { text: 'The earlier words' } } });
  const payload = { id, routeId, rating: 5, text: 'The later words' };

  expect(await send({ kind: 'postReview', payload })).toEqual([]);
  expect(await recordsOf(ada, 'review')).toMatchObject([{ text: 'The later words' }]);
});

it("keeps photos over the daily limit off the link, and sends them after Rome's midnight", async () => {
  const setClocks = (time: string): void => {
    server.setTime(time);
    vi.setSystemTime(time);
  };
  setClocks('2026-07-10T20:00:00Z');
  await Promise.all(Array.from({ length: PHOTOS_PER_DAY }, () => sharePhoto(ada)));
  const request = vi.spyOn(phone.host.http, 'request');

  await send(await aPhoto(), await aPhoto(), await aPhoto());
  setClocks('2026-07-10T21:59:00Z');
  expect(await send()).toMatchObject(Array(3).fill({ error: { code: 'photo_quota' } }));
  expect(request.mock.calls.filter(([{ url }]) => url === '/media')).toHaveLength(1);

  setClocks('2026-07-10T22:00:00Z');
  expect(await send()).toEqual([]);
  expect(await recordsOf(ada, 'photo')).toHaveLength(PHOTOS_PER_DAY + 3);
});
