import { randomUUID } from 'node:crypto';

import { listApi, listItemApi } from '@cengia/core/lists';
import { BENINI, TRIDENTINA } from '@test/support/factories';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import { expect, it } from 'vitest';

import type { Account } from '@/src/lib/auth/account';
import type { Write } from '@/src/lib/sync/kinds';

import { listsWithStaleLinks } from './staleLinks';

const id = randomUUID();
const key = { listId: id, routeId: TRIDENTINA.id };
const another = { listId: id, routeId: BENINI.id, note: null, position: 1 };

it.each<Write & { shared: boolean; stale: number }>([
  { kind: 'editList', payload: { id, changes: { note: null } }, shared: true, stale: 1 },
  { kind: 'editListItem', payload: { ...key, note: null }, shared: true, stale: 1 },
  { kind: 'removeListItem', payload: key, shared: true, stale: 1 },
  { kind: 'removeList', payload: { id }, shared: true, stale: 1 },
  { kind: 'addListItem', payload: another, shared: true, stale: 0 },
  { kind: 'removeList', payload: { id }, shared: false, stale: 0 },
])('finds $stale until $kind is sent (shared: $shared)', async ({ shared, stale, ...write }) => {
  const server = await serverForTest();
  const { call } = server.member('Ada');
  await call(listApi.create, { body: { id, name: 'Summer', note: 'Key under the mat' } });
  await call(listItemApi.add, { params: { id }, body: { ...key, note: 'With Bea' } });
  await call(listApi.edit, { params: { id }, body: { shared } });

  const phone = new SessionOnPhone(server);
  const account = (await phone.signIn('Ada')).account as Account;
  phone.host.connection.setOnline(false);
  await account.write(write);
  expect(await account.store.read(listsWithStaleLinks)).toHaveLength(stale);

  phone.host.connection.setOnline(true);
  await account.sync.now();
  expect(await account.store.read(listsWithStaleLinks)).toEqual([]);
});
