import { randomUUID } from 'node:crypto';

import { startEpoch } from '@cengia/server/features/sync/epochs';
import { photos } from '@cengia/server/tables/photos';
import { changes } from '@cengia/server/tables/sync';
import { TRIDENTINA } from '@test/support/factories';
import { memoryHostAt } from '@test/support/memoryHost';
import { aPicture, photosProcessed } from '@test/support/photos';
import { serverForTest } from '@test/support/serverForTest';
import type { TestServer } from '@test/support/testServer';
import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { Account } from '@/src/lib/auth/account';
import { unsentWrites } from '@/src/lib/sync/queue';

import { photoFileName } from './fileName';
import { tidyPhotoFiles } from './tidy';

let server: TestServer;

beforeEach(async () => {
  server = await serverForTest();
});

async function openPhone(): Promise<Account> {
  const { id: memberId, token } = server.member('Ada');
  const host = memoryHostAt(server.url);

  const phone = await Account.open(host, { memberId, token });
  onTestFinished(() => phone.close());

  return phone;
}

async function pick(phone: Account): Promise<string> {
  const id = randomUUID();
  const bytes = (await aPicture().toBuffer()).toString('base64');
  await phone.store.folder.keep(`data:image/jpeg;base64,${bytes}`, photoFileName(id));

  return id;
}

async function settle(phone: Account): Promise<void> {
  await phone.sync.now();
  await photosProcessed(server);
  await phone.sync.now();
}

async function send(phone: Account, id: string, routeId = TRIDENTINA.id): Promise<string> {
  const payload = { id, routeId, checkInId: null, width: 64, height: 48 };
  await phone.write({ kind: 'uploadPhoto', payload });
  await settle(phone);

  return id;
}

it('keeps the files of recent and refused photos, and frees old and unsaved ones', async () => {
  const phone = await openPhone();
  const recent = await send(phone, await pick(phone));
  const refused = await send(phone, await pick(phone), 'no-such-route');
  await pick(phone);
  server.setTime('2020-01-01T00:00:00Z');
  await send(phone, await pick(phone));

  await tidyPhotoFiles(phone.store);

  expect(await phone.store.folder.names()).toEqual([recent, refused].map(photoFileName));
});

it('says so when the file of a queued photo is missing', async () => {
  const phone = await openPhone();

  await send(phone, randomUUID());

  expect(await phone.store.read(unsentWrites)).toMatchObject([
    { state: 'failed', error: { code: 'photo_missing' } },
  ]);
});

it('sends a photo that a restore lost again, from the phone that has its file', async () => {
  const [phone, tablet] = [await openPhone(), await openPhone()];
  const id = await send(phone, await pick(phone));
  await settle(tablet);

  server.ctx.db.delete(photos).run();
  server.ctx.db.delete(changes).run();
  startEpoch(server.ctx);
  await settle(tablet);
  await settle(phone);

  expect(server.ctx.db.select().from(photos).all()).toMatchObject([{ id }]);
  expect(await tablet.store.read(unsentWrites)).toEqual([]);
});
