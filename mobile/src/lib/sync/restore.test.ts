import { randomUUID } from 'node:crypto';

import { checkInApi } from '@cengia/core/checkins';
import { listApi } from '@cengia/core/lists';
import { outingApi } from '@cengia/core/outings';
import { syncApi } from '@cengia/core/sync';
import { tipRecords } from '@cengia/server/features/tips/queries';
import { aCheckIn, BENINI, TRIDENTINA } from '@test/support/factories';
import { byBackup, byCopyOfFolder, restartAfter } from '@test/support/goingBack';
import { joinGroup, startGroup } from '@test/support/groups';
import { listsOf, makeList, routesOn } from '@test/support/lists';
import { answerOuting, planOuting } from '@test/support/outings';
import { aPicture } from '@test/support/photos';
import { aReview, aTip } from '@test/support/posts';
import { recordsOf } from '@test/support/records';
import { noAnswer } from '@test/support/scriptedPhone';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import type { TestMember, TestServer } from '@test/support/testServer';
import { assert, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import type { Account } from '@/src/lib/auth/account';
import { photoFileName } from '@/src/lib/photos/fileName';

import type { Write } from './kinds';
import { unsentWrites } from './queue';

let server: TestServer;
let phones: SessionOnPhone[];

function ada(): TestMember {
  return server.member('Ada');
}

async function aPhone(name = 'Ada'): Promise<Account> {
  const phone = new SessionOnPhone(server);
  const { account } = await phone.signIn(name);
  phones.push(phone);
  assert(account);

  return account;
}

/** A first round may only find that the server has lost data. */
async function send(phone: Account, ...writes: Write[]): Promise<void> {
  await phone.write(...writes);
  await phone.sync.now();
  await phone.sync.now();
}

/** For the newest phone. The server takes the writes, and the signal goes before their results are pulled. */
async function sendUnpulled(phone: Account, ...writes: Write[]): Promise<void> {
  const { request } = phones.at(-1)?.host.http.interceptors ?? {};
  const cut = request?.use((config) => (config.method === 'get' ? noAnswer() : config));

  await send(phone, ...writes);
  request?.eject(Number(cut));
}

/** Gives the way back to this moment. */
async function remember(way = byBackup): Promise<() => Promise<void>> {
  const back = await way(server.ctx);

  return async () => {
    server = await back(server);
    for (const phone of phones) phone.useServer(server);
  };
}

beforeEach(async () => {
  server = await serverForTest();
  phones = [];
});

describe.each([
  ['a restore', byBackup],
  ['a copy of the data folder is put back', byCopyOfFolder],
])('after %s', (_name, way) => {
  it('each field has its latest edit, whichever phone calls first', async () => {
    const { id } = await ada().call(checkInApi.create, { body: aCheckIn({ note: 'First' }) });
    const edit = (changes: object): Write => ({ kind: 'editCheckIn', payload: { id, changes } });
    const [stale, staler, current] = [await aPhone(), await aPhone(), await aPhone()];

    const goBack = await remember(way);
    await send(staler, edit({ note: 'Second' }));
    await send(stale, edit({ note: 'Third' }));
    await send(current, edit({ note: 'Last', rating: 1 }));
    await goBack();

    await send(stale, edit({ rating: 5 }));
    for (const phone of [current, staler]) await send(phone);

    expect(await recordsOf(ada(), 'checkIn')).toMatchObject([{ note: 'Last', rating: 5 }]);
    expect(await staler.store.read(unsentWrites)).toEqual([]);
  });

  it('a write that was never pulled is given back, though its phone calls first', async () => {
    const phone = await aPhone();

    const goBack = await remember(way);
    await sendUnpulled(phone, { kind: 'createCheckIn', payload: aCheckIn() });
    await goBack();
    await send(phone);

    expect(await recordsOf(ada(), 'checkIn')).toHaveLength(1);
  });

  it('such a write undoes no later edit, and its other fields stand', async () => {
    const { id } = await ada().call(checkInApi.create, { body: aCheckIn() });
    const edit = (changes: object): Write => ({ kind: 'editCheckIn', payload: { id, changes } });
    const [late, early] = [await aPhone(), await aPhone()];

    const goBack = await remember(way);
    await sendUnpulled(early, edit({ note: 'Earlier', rating: 2 }));
    await goBack();
    await send(late, edit({ note: 'Later' }));
    await send(early);

    expect(await recordsOf(ada(), 'checkIn')).toMatchObject([{ note: 'Later', rating: 2 }]);
  });

  it("a route that is added anew, or an outing joined anew, gets the other phone's words", async () => {
    const item = { listId: (await makeList(ada(), 'Summer')).id, routeId: BENINI.id };
    const { id: outingId, inviteCode } = await planOuting(server.member('Ben'));
    const answer = { answer: 'going', note: 'I drive' } as const;
    const both: Write[] = [
      { kind: 'addListItem', payload: { ...item, note: null, position: 0 } },
      { kind: 'joinOuting', payload: { outingId, inviteCode: String(inviteCode) } },
    ];
    const [unaware, writer] = [await aPhone(), await aPhone()];

    const goBack = await remember(way);
    await send(
      writer,
      ...both,
      { kind: 'editListItem', payload: { ...item, note: 'Start early' } },
      { kind: 'answerOuting', payload: { outingId, changes: answer } },
    );
    await goBack();
    await send(unaware, ...both);
    await send(writer);

    expect(await recordsOf(ada(), 'listItem')).toMatchObject([{ note: 'Start early' }]);
    expect(await recordsOf(ada(), 'outingAnswer')).toMatchObject([answer]);
  });

  it("a list's ended link stays dead", async () => {
    const params = await makeList(ada(), 'Summer');
    await ada().call(listApi.edit, { params, body: { shared: true } });
    const phone = await aPhone();

    const goBack = await remember(way);
    await ada().call(listApi.edit, { params, body: { shared: false } });
    await ada().call(listApi.edit, { params, body: { shared: true, newLink: true } });
    await send(phone);
    await goBack();
    await send(phone);

    await expect(server.guest(listApi.get, { params })).rejects.toThrow('private');
  });

  it('the phone shows its next check-in, and gives back the lost ones', async () => {
    const phone = await aPhone();
    const checkIn = (): Write => ({ kind: 'createCheckIn', payload: aCheckIn() });

    const goBack = await remember(way);
    await send(phone, checkIn(), checkIn());
    await goBack();
    await send(phone, checkIn());

    expect(await phone.store.read((draft) => draft.all('checkIn'))).toHaveLength(3);
    expect(await recordsOf(ada(), 'checkIn')).toHaveLength(3);
  });

  it('lists are in their new order and private, and a group is left', async () => {
    const routeIds = [BENINI.id, TRIDENTINA.id];
    const first = await makeList(ada(), 'First', [TRIDENTINA.id, BENINI.id]);
    const second = await makeList(ada(), 'Second');
    const group = await joinGroup(ada(), await startGroup(server.member('Ben')));
    await ada().call(listApi.edit, { params: first, body: { shared: true } });
    const phone = await aPhone();

    const goBack = await remember(way);
    await ada().call(listApi.edit, { params: first, body: { shared: false } });
    await send(
      phone,
      { kind: 'reorderLists', payload: { ids: [second.id, first.id] } },
      { kind: 'reorderListItems', payload: { listId: first.id, routeIds } },
      { kind: 'leaveGroup', payload: group },
    );
    await goBack();
    await send(phone);

    expect(await listsOf(ada())).toMatchObject([{ id: second.id }, { shared: false }]);
    expect(await routesOn(ada(), first)).toEqual(routeIds);
  });
});

it("waits by itself for a group, an outing and a photo that are on another member's phone", async () => {
  const [guest, host] = [await aPhone(), await aPhone('Ben')];
  const photo = { id: randomUUID(), routeId: BENINI.id, checkInId: null, width: 8, height: 8 };
  const picture = (await aPicture(8, 8).toBuffer()).toString('base64');
  await host.store.folder.keep(`data:image/jpeg;base64,${picture}`, photoFileName(photo.id));

  const goBack = await remember();
  const group = await joinGroup(ada(), await startGroup(server.member('Ben')));
  const outing = await planOuting(server.member('Ben'), { groupId: group.id });
  const ownOuting = await planOuting(ada(), { groupId: group.id });
  await answerOuting(ada(), outing, { answer: 'maybe' });
  await send(host, { kind: 'uploadPhoto', payload: photo });
  await send(guest, { kind: 'setPhotoLike', payload: { photoId: photo.id, liked: true } });
  await goBack();

  for (const phone of [guest, host]) await send(phone);
  vi.setSystemTime(Date.now() + 10 * 60_000);
  onTestFinished(() => void vi.useRealTimers());
  await send(guest);

  expect(await guest.store.read(unsentWrites)).toEqual([]);
  expect(await recordsOf(ada(), 'photoLike')).toHaveLength(1);
  expect(await ada().call(outingApi.get, { params: ownOuting })).toMatchObject({
    groupId: group.id,
  });
  expect(await recordsOf(ada(), 'outingAnswer')).toContainEqual(
    expect.objectContaining({ outingId: outing.id, answer: 'maybe' }),
  );
});

it('shows as refused a lost record that breaks a newer rule, and sends the rest', async () => {
  const phone = await aPhone();
  const made = {
    userId: phone.id,
    status: 'visible',
    createdAt: new Date().toISOString(),
  } as const;

  const goBack = await remember();
  tipRecords.insert(server.ctx, { ...aTip({ text: '\u200b'.repeat(5) }), ...made });
  await send(phone, { kind: 'createCheckIn', payload: aCheckIn() });
  await goBack();
  await send(phone);

  expect(await phone.store.read(unsentWrites)).toMatchObject([{ state: 'failed' }]);
  expect(await recordsOf(ada(), 'checkIn')).toHaveLength(1);
});

it('has phones pull afresh for no restart, and for only one made-up cursor', async () => {
  const epochFrom = async (cursor?: number): Promise<number> =>
    (await ada().call(syncApi.pull, { query: { cursor } })).epoch;
  const { items } = await ada().call(syncApi.pull, { query: {} });

  server = await restartAfter(server, () => null);

  expect(await epochFrom(items.at(-1)?.seq)).toBe(0);
  expect(await epochFrom(9e15)).toBe(await epochFrom(9e15));
});

it('lets a lost removal undo neither a later removal nor a later block', async () => {
  const blocked = { blockedId: server.member('Ben').id, displayName: 'Ben' };
  const block: Write = { kind: 'blockMember', payload: blocked };
  const post = (): Write => ({ kind: 'postReview', payload: aReview() });
  const unpost: Write = { kind: 'removeReview', payload: { routeId: TRIDENTINA.id } };
  const [early, late] = [await aPhone(), await aPhone()];
  await send(early, block, post());

  const goBack = await remember(byCopyOfFolder);
  await send(late, { kind: 'unblockMember', payload: blocked }, unpost, post());
  await goBack();
  await send(early, block, unpost);
  await send(late);

  expect(await recordsOf(ada(), 'block')).toHaveLength(1);
  expect(await recordsOf(ada(), 'review')).toEqual([]);
});

it('keeps a lost deletion, although a phone that still has the create calls first', async () => {
  const [maker, remover] = [await aPhone(), await aPhone()];
  const checkIn = aCheckIn();

  const goBack = await remember(byCopyOfFolder);
  await ada().call(checkInApi.create, { body: checkIn });
  await send(remover);
  await send(remover, { kind: 'removeCheckIn', payload: checkIn });
  await goBack();

  // As if its reply had been lost, the create is still in the queue and carries no stamp.
  await send(maker, { kind: 'createCheckIn', payload: checkIn });
  for (const phone of [remover, maker]) await send(phone);

  expect(await recordsOf(ada(), 'checkIn')).toEqual([]);
  expect(await maker.store.read((draft) => draft.all('checkIn'))).toEqual([]);
});
