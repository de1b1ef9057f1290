import { authApi } from '@cengia/core/auth';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { serverForTest } from '../../../../test/support/serverForTest';
import { SessionOnPhone } from '../../../../test/support/sessionOnPhone';
import type { Session } from './session';

let phone: SessionOnPhone;
let session: Session;

function isCleared(): boolean {
  return session.account === null && phone.databases.names().length === 1;
}

function loseSignal(): never {
  phone.http.interceptors.request.use(() => Promise.reject(new Error('No signal')));
  throw new Error('No signal');
}

function loseSignalBeforeRequest(): void {
  phone.http.interceptors.request.use((sent) => (sent.method === 'delete' ? loseSignal() : sent));
}

function loseSignalBeforeReply(): void {
  phone.http.interceptors.response.use((reply) =>
    reply.config.method === 'delete' ? loseSignal() : reply,
  );
}

function regainSignal(): void {
  phone.http.interceptors.request.clear();
  phone.http.interceptors.response.clear();
}

beforeEach(async () => {
  phone = new SessionOnPhone(await serverForTest());
  session = await phone.signIn('Ada');
});

afterEach(() => void vi.useRealTimers());

it('clears the phone once the account is deleted', async () => {
  expect(await session.deleteAccount()).toBe('deleted');
  expect(isCleared()).toBe(true);
});

it('learns at the next try that a deletion whose reply was lost went through', async () => {
  loseSignalBeforeReply();
  expect(await session.deleteAccount()).toBe('unconfirmed');
  expect(isCleared()).toBe(false);

  regainSignal();
  expect(await session.deleteAccount()).toBe('deleted');
  expect(isCleared()).toBe(true);
});

it('learns the same from the first sync after a restart', async () => {
  loseSignalBeforeReply();
  await session.deleteAccount();

  regainSignal();
  session = await phone.launch();
  await session.account?.sync.now();

  await expect.poll(isCleared).toBe(true);
});

it('does not take a lapsed sign-in for a deletion, even after a request that never arrived', async () => {
  loseSignalBeforeRequest();
  expect(await session.deleteAccount()).toBe('unconfirmed');

  regainSignal();
  vi.setSystemTime(Date.now() + 600_000);
  await session.account?.sync.now();
  await session.account?.call(authApi.signOut, {});

  expect(await session.deleteAccount()).toBe('signInNeeded');
  expect(isCleared()).toBe(false);
});
