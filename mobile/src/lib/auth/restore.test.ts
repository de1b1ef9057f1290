import { accountApi } from '@cengia/core/account';
import { meApi } from '@cengia/core/members';
import { backUp } from '@cengia/server/recovery/backUp';
import { restore } from '@cengia/server/recovery/restore';
import { aCheckIn } from '@test/support/factories';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import type { TestServer } from '@test/support/testServer';
import { beforeEach, expect, it } from 'vitest';

let server: TestServer;
let phone: SessionOnPhone;
let backup: string;
let firstId: string | undefined;

async function goBackToBackup(): Promise<void> {
  const { dataDir } = server.ctx;

  await server.app.close();
  await restore(dataDir, backup);
  server = await serverForTest({ dataDir });
  phone.useServer(server);
}

async function signInAndSend(name: string): Promise<void> {
  await (await phone.signIn(name)).account?.sync.now();
}

// Ada joins after the backup, and logs a climb.
beforeEach(async () => {
  server = await serverForTest();
  backup = (await backUp(server.ctx)).folder;
  phone = new SessionOnPhone(server);

  const { account } = await phone.signIn('Ada');
  firstId = account?.id;

  await account?.write(
    { kind: 'createCheckIn', payload: aCheckIn() },
    { kind: 'editMe', payload: { displayName: 'Ada Rossi' } },
  );
  await account?.sync.now();
});

it('gives a member who joined after the backup their records back at sign-in', async () => {
  await goBackToBackup();
  const onAnotherPhone = server.member('Ada');
  await signInAndSend('Ada');

  expect(await onAnotherPhone.call(meApi.get, {})).toMatchObject({
    id: firstId,
    displayName: 'Ada Rossi',
    reputation: 10,
  });
});

it('gives none of them to another member who signs in on that phone', async () => {
  await goBackToBackup();
  await signInAndSend('Bruno');

  expect(await server.member('Bruno').call(meApi.get, {})).toMatchObject({
    displayName: 'Bruno',
    reputation: 0,
  });
});

it('brings back the second account of someone who deleted the first', async () => {
  await server.member('Ada').call(accountApi.remove, {});
  const { id } = server.member('Ada');

  await goBackToBackup();
  await signInAndSend('Ada');

  expect(id).not.toBe(firstId);
  expect(await server.member('Ada').call(meApi.get, {})).toMatchObject({ id, reputation: 0 });
});
