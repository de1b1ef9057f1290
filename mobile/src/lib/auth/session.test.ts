import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import { beforeEach, expect, it, vi } from 'vitest';

import { unsentWrites } from '@/src/lib/sync/queue';

import type { Session } from './session';

const RENAME = { kind: 'editMe', payload: { displayName: 'Ada Rossi' } } as const;

let phone: SessionOnPhone;
let session: Session;

function unsent(): Promise<unknown> | undefined {
  return session.account?.store.read(unsentWrites);
}

// Ada has set the lock, and has made a change with no signal.
beforeEach(async () => {
  phone = new SessionOnPhone(await serverForTest());
  session = await phone.signIn('Ada');

  phone.host.connection.setOnline(false);
  await session.setLockEnabled(true);
  await session.account?.write(RENAME);
});

it("leaves the member's database closed at launch, until the unlock", async () => {
  const open = vi.spyOn(phone.host.databases, 'open');

  session = await phone.launch();
  expect(session.state.getState()).toEqual({ account: null, lock: 'shut' });
  expect(open.mock.calls).toEqual([['device.db']]);

  await Promise.all([session.unlock(), session.unlock()]);
  expect(session.state.getState().lock).toBe('open');
  expect(open).toHaveBeenCalledTimes(2);
  expect(await unsent()).toMatchObject([RENAME]);
});

it('never locks once the member has turned the lock off', async () => {
  await session.setLockEnabled(false);

  session = await phone.launch();
  session.lock();

  expect(session.state.getState().lock).toBe('off');
  expect(await unsent()).toMatchObject([RENAME]);
});

it('keeps unsent writes while a guest has the app', async () => {
  session.lock();
  await session.continueAsGuest();
  expect(session.state.getState()).toEqual({ account: null, lock: 'aside' });

  session.lock();
  await session.unlock();
  expect(await unsent()).toMatchObject([RENAME]);
});

it("keeps one member's lock and unsent writes from another who signs in", async () => {
  session = await phone.signIn('Bruno');
  expect(session.state.getState().lock).toBe('off');
  expect(await unsent()).toEqual([]);

  session = await phone.signIn('Ada');
  expect(session.state.getState().lock).toBe('open');
  expect(await unsent()).toMatchObject([RENAME]);
});

it('takes data, exports and lock off the phone at sign-out', async () => {
  const clearCache = vi.spyOn(phone.host.files, 'clearCache');
  await session.signOut();

  expect(clearCache).toHaveBeenCalledOnce();
  expect(phone.host.databases.names()).toEqual(['device.db']);
  expect((await phone.launch()).state.getState()).toEqual({ account: null, lock: 'off' });
  expect((await phone.signIn('Ada')).state.getState().lock).toBe('off');
});

it('starts as a guest after a reinstall, though the keychain still holds a token', async () => {
  phone.reinstall();

  expect((await phone.launch()).state.getState()).toEqual({ account: null, lock: 'off' });
  expect(phone.host.databases.names()).toEqual(['device.db']);
});
