import { randomUUID } from 'node:crypto';

import { aCheckIn, TRIDENTINA } from '@test/support/factories';
import { accepted, refusal, ScriptedPhone } from '@test/support/scriptedPhone';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { areas } from '@/src/lib/i18n/text';

import { MAX_ATTEMPTS } from './backoff';
import { type Write, writeNames } from './kinds';
import { heldByFailures } from './order';
import { discard, retry } from './queue';

// The edit corrects nothing, so it cannot repair the create.
const checkIn = aCheckIn({ rating: 5 });
const create: Write = { kind: 'createCheckIn', payload: checkIn };
const edit: Write = { kind: 'editCheckIn', payload: { id: checkIn.id, changes: { rating: 5 } } };

let phone: ScriptedPhone;

beforeEach(async () => {
  phone = await new ScriptedPhone().launch();
  phone.onSend = () => (phone.sent.length === 1 ? refusal(422) : accepted);
});

afterEach(() => phone.account.close());

async function failedId(): Promise<string> {
  return (await phone.unsent()).find(({ state }) => state === 'failed')?.id ?? 'none';
}

it('holds only the writes that depend on a failed one', async () => {
  await phone.write(create, edit, { kind: 'createCheckIn', payload: aCheckIn() });
  const unsent = await phone.unsent();

  expect(unsent).toMatchObject([{ state: 'failed' }, { kind: 'editCheckIn', attempts: 0 }]);
  expect([...heldByFailures(unsent)]).toEqual([unsent[1]?.id]);
});

it('sends a retried write, and then what it held', async () => {
  await phone.write(create, edit);
  await retry(phone.account.store, [await failedId()]);
  await phone.account.sync.now();

  expect(phone.sent.map(({ method }) => method)).toEqual(['post', 'post', 'put']);
  expect(await phone.unsent()).toEqual([]);
});

it('undoes a discarded write, with those that cannot stand without it', async () => {
  await phone.write(create, edit);
  expect(await phone.logbook()).toMatchObject([{ rating: 5 }]);

  await discard(phone.account.store, await failedId());

  expect(await phone.unsent()).toEqual([]);
  expect(await phone.logbook()).toEqual([]);
});

it('keeps the note of a route that was added again, when the first try is discarded', async () => {
  const key = { listId: randomUUID(), routeId: TRIDENTINA.id };
  const add: Write = { kind: 'addListItem', payload: { ...key, note: null, position: 0 } };
  const note: Write = { kind: 'editListItem', payload: { ...key, note: 'In June' } };

  phone.onSend = () => refusal(500);
  await phone.write(add, { kind: 'removeListItem', payload: key }, add, note);
  for (let attempt = 1; attempt < MAX_ATTEMPTS; attempt += 1) await phone.account.sync.now();
  await discard(phone.account.store, await failedId());

  expect(await phone.unsent()).toMatchObject([{ kind: 'removeListItem' }, add, note]);
});

it('discards no write that may still get through', async () => {
  phone.host.connection.setOnline(false);
  await phone.write(create);
  const queue = await phone.unsent();

  await discard(phone.account.store, `${queue[0]?.id}`);

  expect(await phone.unsent()).toEqual(queue);
});

it('saves all of several writes, or none', async () => {
  const tooLong: Write = { kind: 'createCheckIn', payload: aCheckIn({ note: 'a'.repeat(501) }) };

  await expect(phone.write(create, tooLong)).rejects.toThrow('too_big');
  expect(await phone.unsent()).toEqual([]);
  expect(await phone.logbook()).toEqual([]);
});

it('has a name for every kind of write, for the list of unsent changes', () => {
  const named = Object.values(areas).flatMap(({ en }) =>
    'write' in en ? Object.keys(en.write) : [],
  );

  expect(writeNames.filter((kind) => !named.includes(kind))).toEqual([]);
});
