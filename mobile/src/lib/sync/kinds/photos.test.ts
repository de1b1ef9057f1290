import { randomUUID } from 'node:crypto';

import { BENINI } from '@test/support/factories';
import { byCopyOfFolder } from '@test/support/goingBack';
import { aPicture, photosProcessed } from '@test/support/photos';
import { recordsOf } from '@test/support/records';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import { assert, expect, it } from 'vitest';

import { photoFileName } from '@/src/lib/photos/fileName';

it('gives a private photo back as private, although it has no check-in to follow', async () => {
  const server = await serverForTest();
  const phone = new SessionOnPhone(server);
  const { account } = await phone.signIn('Ada');
  assert(account);

  const back = await byCopyOfFolder(server.ctx);
  const photo = { id: randomUUID(), routeId: BENINI.id, checkInId: null, width: 8, height: 8 };
  await account.store.folder.write(photoFileName(photo.id), await aPicture(8, 8).toBuffer());
  await account.write({ kind: 'uploadPhoto', payload: { ...photo, keptPrivate: true } });
  await account.sync.now();
  await photosProcessed(server);
  await account.sync.now();

  const restored = await back(server);
  phone.useServer(restored);
  await account.sync.now();
  await account.sync.now();
  await photosProcessed(restored);

  expect(await recordsOf(restored.member('Ada'), 'photo')).toMatchObject([{ status: 'private' }]);
});
