import { cpSync, rmSync } from 'node:fs';

import { checkInApi } from '@cengia/core/checkins';
import { listApi } from '@cengia/core/lists';
import { syncApi } from '@cengia/core/sync';
import { tipRecords } from '@cengia/server/features/tips/queries';
import { backUp } from '@cengia/server/recovery/backUp';
import { restore } from '@cengia/server/recovery/restore';
import { aCheckIn, BENINI, TRIDENTINA } from '@test/support/factories';
import { joinGroup, startGroup } from '@test/support/groups';
import { listsOf, makeList, routesOn } from '@test/support/lists';
import { aReview, aTip } from '@test/support/posts';
import { recordsOf } from '@test/support/records';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import type { TestMember, TestServer } from '@test/support/testServer';
import { assert, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import type { Account } from '@/src/lib/auth/account';

import type { Write } from './kinds';
import { unsentWrites } from './queue';

let server: TestServer;
let phones: SessionOnPhone[];

function ada(): TestMember {
  return server.member('Ada');
}

async function aPhone(): Promise<Account> {
  const phone = new SessionOnPhone(server);
  const { account } = await phone.signIn('Ada');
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

async function restartAfter(work: (dataDir: string) => unknown): Promise<void> {
  const { dataDir } = server.ctx;

  await server.app.close();
  await work(dataDir);
  server = await serverForTest({ dataDir });
  for (const phone of phones) phone.useServer(server);
}

/** Each gives the way back to this moment. */
const WAYS = {
  async 'a restore'(): Promise<() => Promise<void>> {
    const { folder } = await backUp(server.ctx);

    return () => restartAfter((dataDir) => restore(dataDir, folder));
  },

  async 'a copy of the data folder is put back'(): Promise<() => Promise<void>> {
    const copy = `${server.ctx.dataDir}-copy`;
    cpSync(server.ctx.dataDir, copy, { recursive: true });
    onTestFinished(() => rmSync(copy, { recursive: true }));

    return () =>
      restartAfter((dataDir) => {
        rmSync(dataDir, { recursive: true });
        cpSync(copy, dataDir, { recursive: true });
      });
  },
};

beforeEach(async () => {
  server = await serverForTest();
  phones = [];
});

describe.each(Object.entries(WAYS))('after %s', (_way, remember) => {
  it('each field has its latest edit, whichever phone calls first', async () => {
    const { id } = await ada().call(checkInApi.create, { body: aCheckIn({ note: 'First' }) });
    const edit = (changes: object): Write => ({ kind: 'editCheckIn', payload: { id, changes } });
    const [stale, staler, current] = [await aPhone(), await aPhone(), await aPhone()];

    const goBack = await remember();
    await send(staler, edit({ note: 'Second' }));
    await send(stale, edit({ note: 'Third' }));
    await send(current, edit({ note: 'Last', rating: 1 }));
    await goBack();

    await send(stale, edit({ rating: 5 }));
    for (const phone of [current, staler]) await send(phone);

    expect(await recordsOf(ada(), 'checkIn')).toMatchObject([{ note: 'Last', rating: 5 }]);
    expect(await staler.store.read(unsentWrites)).toEqual([]);
  });

  it('the phone shows its next check-in, and gives back the lost ones', async () => {
    const phone = await aPhone();
    const checkIn = (): Write => ({ kind: 'createCheckIn', payload: aCheckIn() });

    const goBack = await remember();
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

    const goBack = await remember();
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

it('shows as refused a lost record that breaks a newer rule, and sends the rest', async () => {
  const phone = await aPhone();
  const made = {
    userId: phone.id,
    status: 'visible',
    createdAt: new Date().toISOString(),
  } as const;

  const goBack = await WAYS['a restore']();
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

  await restartAfter(() => null);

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

  const goBack = await WAYS['a copy of the data folder is put back']();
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

  const goBack = await WAYS['a copy of the data folder is put back']();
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
