import { accountApi } from '@cengia/core/account';
import { meApi } from '@cengia/core/members';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import type { TestServer } from '@test/support/testServer';
import { beforeEach, expect, it, vi } from 'vitest';

import { Database } from '@/src/lib/db/database';
import { deviceMigrations, memberMigrations } from '@/src/lib/db/migrations';

import type { Account } from './account';
import type { Session } from './session';

let server: TestServer;
let phone: SessionOnPhone;
let session: Session;
let ada: Account;

beforeEach(async () => {
  server = await serverForTest();
  phone = new SessionOnPhone(server);
  session = await phone.signIn('Ada');
  ada = session.account as Account;
});

function holdsAda(): boolean {
  return phone.host.databases.names().some((name) => name.includes(ada.id));
}

function serverAcceptsAda(): Promise<boolean> {
  return ada.call(meApi.get, {}).then(
    () => true,
    () => false,
  );
}

it('ends a sign-out that had no signal on the server, after a relaunch too', async () => {
  phone.host.connection.setOnline(false);
  await session.signOut();
  expect(await serverAcceptsAda()).toBe(true);

  phone.host.connection.setOnline(true);
  session = await phone.launch();
  await session.endFormerSignIns();

  expect(session.account).toBeNull();
  expect(await serverAcceptsAda()).toBe(false);
});

it('erases and signs out a locked member when another signs in', async () => {
  await session.setLockEnabled(true);
  await ada.store.folder.keep('file:///cache/a.jpg', 'a.jpg');

  await (await phone.signIn('Bruno')).endFormerSignIns();

  expect(holdsAda()).toBe(false);
  expect(await ada.store.folder.names()).toEqual([]);
  expect(await serverAcceptsAda()).toBe(false);
});

it('keeps unsent work for its owner, until they delete their account elsewhere', async () => {
  phone.host.connection.setOnline(false);
  await ada.write({ kind: 'editMe', payload: { displayName: 'Ada Rossi' } });
  session = await phone.signIn('Bruno');

  phone.host.connection.setOnline(true);
  await session.endFormerSignIns();
  expect(holdsAda()).toBe(true);

  await server.member('Ada').call(accountApi.remove, {});
  await session.endFormerSignIns();
  expect(holdsAda()).toBe(false);
  expect(await session.account?.call(meApi.get, {})).toMatchObject({ displayName: 'Bruno' });
});

it('erases nobody for a keychain that fails at one launch', async () => {
  vi.spyOn(phone.secrets, 'get').mockResolvedValueOnce(null);
  expect((await phone.launch()).account).toBeNull();

  expect((await phone.launch()).account?.id).toBe(ada.id);
});

it('finishes at the next launch a sign-out that broke off', async () => {
  vi.spyOn(phone.host.databases, 'remove').mockRejectedValueOnce(new Error('The app was ended'));
  await expect(session.signOut()).rejects.toThrow();
  expect(holdsAda()).toBe(true);

  await phone.launch();
  expect(holdsAda()).toBe(false);
});

it('erases a member whom the first release left behind at the lock', async () => {
  phone.reinstall();
  const { databases } = phone.host;
  const device = await databases.open('device.db');

  await Database.open(device, deviceMigrations.slice(0, 1));
  await device.execute(`INSERT INTO preferences VALUES ('membersWithLock', '["carla"]')`);
  await Database.open(await databases.open('member-carla.db'), memberMigrations.slice(0, 1));
  await phone.launch();

  expect(databases.names()).toEqual(['device.db']);
});
