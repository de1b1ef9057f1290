import { randomUUID } from 'node:crypto';

import { aCheckIn, TRIDENTINA } from '@test/support/factories';
import { accepted, refusal, ScriptedPhone } from '@test/support/scriptedPhone';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { photoFileName } from '@/src/lib/photos/fileName';

import type { Write } from './kinds';

let phone: ScriptedPhone;

async function photo(checkInId: string | null = null): Promise<Write> {
  const id = randomUUID();
  await phone.account.store.folder.keep('data:image/jpeg;base64,AAAA', photoFileName(id));

  return {
    kind: 'uploadPhoto',
    payload: { id, routeId: TRIDENTINA.id, checkInId, width: 4, height: 3 },
  };
}

function paths(): (string | undefined)[] {
  return phone.sent.map(({ url }) => url);
}

// On this link an upload never ends, unless it is broken off.
beforeEach(async () => {
  phone = await new ScriptedPhone().launch();
  phone.onSend = ({ url, signal }) =>
    url === '/media'
      ? new Promise((_, reject) => signal?.addEventListener?.('abort', reject))
      : accepted;
});

afterEach(() => phone.account.close());

it('sends small writes, and fetches their results, ahead of a photo that was saved first', async () => {
  await phone.account.write(await photo(), { kind: 'createCheckIn', payload: aCheckIn() });
  const pulls = vi.spyOn(phone, 'onPull');

  await expect.poll(paths).toEqual(['/checkins', '/media']);
  expect(pulls).toHaveBeenCalledOnce();
});

it('sends no photo ahead of the change that makes its check-in private', async () => {
  const { id } = aCheckIn();
  const payload = { id, changes: { keptPrivate: true } };
  const [ofClimb, other] = [await photo(id), await photo()];
  const { onSend } = phone;
  phone.onSend = (request) => (request.method === 'put' ? refusal(422) : onSend(request));

  await phone.account.write({ kind: 'editCheckIn', payload }, ofClimb, other);

  await expect.poll(paths).toContain('/media');
  expect((await phone.unsent()).filter(({ state }) => state === 'sending')).toMatchObject([other]);
});

it('breaks an upload off for a check-in, and starts it again with no retry used', async () => {
  await phone.account.write(await photo());
  await expect.poll(paths).toEqual(['/media']);

  await phone.account.write({ kind: 'createCheckIn', payload: aCheckIn() });

  await expect.poll(paths).toEqual(['/media', '/checkins', '/media']);
  expect(await phone.unsent()).toMatchObject([{ kind: 'uploadPhoto', attempts: 0 }]);
});

it('breaks none off for another photo, nor for a write that has to follow it', async () => {
  const { id } = aCheckIn();
  await phone.account.write(await photo(id));
  await expect.poll(paths).toEqual(['/media']);

  await phone.account.write(await photo(), { kind: 'removeCheckIn', payload: { id } });

  expect(await phone.unsent()).toHaveLength(3);
  expect(phone.sent.map(({ signal }) => signal?.aborted)).toEqual([false]);
});

it('syncs ahead of an upload for a member who is waiting', async () => {
  await phone.account.write(await photo());
  await expect.poll(paths).toEqual(['/media']);
  const pulls = vi.spyOn(phone, 'onPull');

  await phone.account.sync.aheadOfUploads();

  expect(pulls).toHaveBeenCalled();
  await expect.poll(paths).toEqual(['/media', '/media']);
});
