import { importApi } from '@cengia/core/imports';
import { aCheckIn } from '@test/support/factories';
import { byBackup } from '@test/support/goingBack';
import { beginImport } from '@test/support/imports';
import { recordsOf } from '@test/support/records';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import { expect, it } from 'vitest';

it('keeps an import undone after a restore, although a phone then gives its climbs back', async () => {
  const server = await serverForTest();
  const params = await beginImport(server.member('Ada'));
  const phone = new SessionOnPhone(server);
  const { account } = await phone.signIn('Ada');

  const back = await byBackup(server.ctx);
  const body = { checkIns: [aCheckIn({ datePrecision: 'day' })] };
  await server.member('Ada').call(importApi.addClimbs, { params, body });
  await account?.sync.now();

  const restored = await back(server);
  phone.useServer(restored);
  await restored.member('Ada').call(importApi.undo, { params });
  await account?.sync.now();
  await account?.sync.now();

  expect(await recordsOf(restored.member('Ada'), 'checkIn')).toEqual([]);
});
