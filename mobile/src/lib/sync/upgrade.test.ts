import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { tipApi } from '@cengia/core/tips';
import { BENINI, TRIDENTINA } from '@test/support/factories';
import { startGroup } from '@test/support/groups';
import { listsOf, routesOn } from '@test/support/lists';
import { memoryHostAt } from '@test/support/memoryHost';
import { aPicture, photosProcessed, sharePhoto } from '@test/support/photos';
import { aTip } from '@test/support/posts';
import { recordsOf } from '@test/support/records';
import { serverForTest } from '@test/support/serverForTest';
import { expect, it, onTestFinished } from 'vitest';

import { Account } from '@/src/lib/auth/account';
import { Database } from '@/src/lib/db/database';
import { memberMigrations } from '@/src/lib/db/migrations';
import { photoFileName } from '@/src/lib/photos/fileName';

import { unsentWrites } from './queue';

it('sends a write of every kind that 0.1.2 left in the queue', async () => {
  const server = await serverForTest();
  const [nina, host] = [server.member('Nina'), server.member('Host')];
  const group = await startGroup(host, 'Rope team');
  const ids: Record<string, string | null> = {
    member: nina.id,
    host: host.id,
    group: group.id,
    invite: group.inviteCode,
    tip: (await host.call(tipApi.create, { body: aTip() })).id,
    likedPhoto: (await sharePhoto(host)).id,
    ownPhoto: randomUUID(),
  };

  const phone = memoryHostAt(server.url);
  const file = await phone.databases.open(`member-${nina.id}.db`);
  const rows = readFileSync(join(__dirname, 'released/0.1.2.sql'), 'utf8');
  await Database.open(file, memberMigrations.slice(0, 1));
  await file.execute(rows.replace(/\$(\w+)/g, (_, name: string) => String(ids[name])));

  const picture = (await aPicture(64, 48).toBuffer()).toString('base64');
  await phone.files
    .folder(`member-${nina.id}`)
    .keep(`data:image/jpeg;base64,${picture}`, photoFileName(String(ids.ownPhoto)));

  const account = await Account.open(phone, { memberId: nina.id, token: nina.token });
  onTestFinished(() => account.close());
  expect(await account.store.read(unsentWrites)).toHaveLength(42);

  await account.sync.now();
  await photosProcessed(server);

  const [autumn, summer] = (await listsOf(nina)).filter(({ groupId }) => !groupId);
  const expected = {
    me: [{ displayName: 'Nina Rossi' }],
    checkIn: [
      { date: '2026-08-08', note: 'Windy', rating: 4, conditions: ['dry'] },
      { date: '2019-07-03', datePrecision: 'day', imported: true },
    ],
    conditionReport: [{ conditions: ['rockfall'] }],
    photo: [{ id: ids.ownPhoto, status: 'visible' }],
    photoLike: [{ photoId: ids.likedPhoto }],
    favourite: [{ routeId: TRIDENTINA.id }],
    group: [{ name: 'Saturdays' }, { name: 'Rope team' }],
    review: [{ rating: 5, text: 'Airy and crowded' }],
    tip: [{ text: 'Park before eight' }],
    report: [{ targetId: ids.tip }],
    correction: [{ changes: { durationMin: 135 }, note: 'Timed it' }],
    block: [],
  };

  expect(await account.store.read(unsentWrites)).toEqual([]);
  expect([autumn, summer]).toMatchObject([{ name: 'Autumn' }, { note: 'With Bea' }]);
  expect(await routesOn(nina, summer)).toEqual([BENINI.id, TRIDENTINA.id]);

  for (const type of Object.keys(expected) as (keyof typeof expected)[]) {
    expect(await recordsOf(nina, type), type).toMatchObject(expected[type]);
  }
});
