import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { EPOCH_HEADER, recordSchemas, syncApi } from '@cengia/core/sync';
import { expect, it } from 'vitest';

import { doEverything } from '../../../../test/support/busyMember';
import { aCheckIn } from '../../../../test/support/factories';
import { serverForTest } from '../../../../test/support/serverForTest';
import { inTransaction } from '../../db/transaction';
import { markChanged } from '../../records/marks';
import { startEpoch } from './epochs';

it("pages a member's changes, with deletions, and sends nobody else's", async () => {
  const { ctx, member } = await serverForTest();
  const ada = member('Ada');
  await member('Bea').call(checkInApi.create, { body: aCheckIn() });
  inTransaction(ctx.db, () => {
    for (let gone = 0; gone < 500; gone += 1) markChanged(ctx, ada.id, 'checkIn', `gone-${gone}`);
  });

  const first = await ada.call(syncApi.pull, { query: {} });
  const second = await ada.call(syncApi.pull, { query: { cursor: `${first.next}` } });

  expect(first.items.filter(({ record }) => record)).toMatchObject([{ type: 'me', id: ada.id }]);
  expect(second).toMatchObject({ items: [{ id: 'gone-499', record: null }], next: null });
});

it('sends every type of record with just the fields of its schema', async () => {
  const server = await serverForTest();
  const name = 'Zoë "\\ 🧗';
  await doEverything(server, name);

  const pulls = [name, 'Moderator'].map((each) =>
    server.member(each).call(syncApi.pull, { query: {} }),
  );
  const changes = (await Promise.all(pulls)).flatMap(({ items }) => items);

  for (const [type, schema] of Object.entries(recordSchemas)) {
    const records = changes.flatMap((change) => (change.type === type && change.record) || []);

    expect(records, type).not.toEqual([]);
    expect(records).toStrictEqual(records.map((record) => schema.parse(record)));
  }
  expect(changes.find(({ type }) => type === 'checkIn')?.record).toMatchObject({ note: name });
});

it('answers a repeat with the record as it stands, and does not undo what came between', async () => {
  const server = await serverForTest();
  const [ada, bea] = [server.member('Ada'), server.member('Bea')];
  const rename = { body: { displayName: 'First' } };
  const keyed = { headers: { 'Idempotency-Key': 'one' } };

  const reply = await ada.call(meApi.edit, rename, keyed);
  await ada.call(meApi.edit, { body: { displayName: 'Second' } });

  expect(await ada.call(meApi.edit, rename, keyed)).toEqual({ ...reply, displayName: 'Second' });
  expect(await ada.call(meApi.get, {})).toMatchObject({ displayName: 'Second' });
  expect(await bea.call(meApi.edit, rename, keyed)).toMatchObject({ id: bea.id });
  await expect(ada.call(checkInApi.create, { body: aCheckIn() }, keyed)).rejects.toMatchObject({
    code: 'key_reused',
  });
});

it('keeps no copy of words that were replaced or deleted', async () => {
  const { ctx, member } = await serverForTest();
  const { call } = member('Ada');
  const body = aCheckIn({ note: 'First secret' });
  const keyed = (key: string): object => ({ headers: { 'Idempotency-Key': key } });

  await call(checkInApi.create, { body }, keyed('create'));
  await call(checkInApi.edit, { params: body, body: { note: 'Second secret' } }, keyed('edit'));
  expect(ctx.db.$client.serialize().includes('First secret')).toBe(false);

  await call(checkInApi.remove, { params: body }, keyed('remove'));
  expect(ctx.db.$client.serialize().includes('Second secret')).toBe(false);

  await expect(call(checkInApi.create, { body }, keyed('create'))).rejects.toMatchObject({
    status: 410,
    code: 'deleted_since',
  });
});

it('takes no write after a restore from a phone that has not heard of it', async () => {
  const server = await serverForTest();
  const ada = server.member('Ada');
  const checkIn = (epoch: number): Promise<unknown> =>
    ada.call(checkInApi.create, { body: aCheckIn() }, { headers: { [EPOCH_HEADER]: epoch } });

  startEpoch(server.ctx);
  const { epoch } = await ada.call(syncApi.pull, { query: {} });

  await expect(checkIn(0)).rejects.toMatchObject({ status: 412, code: 'stale_epoch' });
  expect(await checkIn(epoch)).toMatchObject({ userId: ada.id });
});
