import { accountApi } from '@cengia/core/account';
import { authApi } from '@cengia/core/auth';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import type { TestServer } from '@test/support/testServer';
import { beforeEach, expect, it } from 'vitest';

import type { Session } from './session';

let server: TestServer;
let phone: SessionOnPhone;
let session: Session;

function isCleared(): boolean {
  return session.account === null && phone.host.databases.names().length === 1;
}

function loseSignal(): never {
  phone.host.http.interceptors.request.use(() => Promise.reject(new Error('No signal')));
  throw new Error('No signal');
}

function loseSignalBeforeRequest(): void {
  phone.host.http.interceptors.request.use((sent) =>
    sent.method === 'delete' ? loseSignal() : sent,
  );
}

function loseSignalBeforeReply(): void {
  phone.host.http.interceptors.response.use((reply) =>
    reply.config.method === 'delete' ? loseSignal() : reply,
  );
}

function regainSignal(): void {
  phone.host.http.interceptors.request.clear();
  phone.host.http.interceptors.response.clear();
}

beforeEach(async () => {
  server = await serverForTest();
  phone = new SessionOnPhone(server);
  session = await phone.signIn('Ada');
});

it('clears the phone once the account is deleted', async () => {
  expect(await session.deleteAccount()).toBe('deleted');
  expect(isCleared()).toBe(true);
});

it("clears the member's other phone at its next sync", async () => {
  await server.member('Ada').call(accountApi.remove, {});
  await session.account?.sync.now();

  await expect.poll(isCleared).toBe(true);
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
  await session.account?.call(authApi.signOut, {});

  expect(await session.deleteAccount()).toBe('signInNeeded');
  expect(isCleared()).toBe(false);
});
