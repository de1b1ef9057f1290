import { randomUUID } from 'node:crypto';

import { checkInApi } from '@cengia/core/checkins';
import type { Photo } from '@cengia/core/photos';
import { aCheckIn, TRIDENTINA } from '@test/support/factories';
import { photosProcessed, sharePhoto } from '@test/support/photos';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import { strFromU8, type Unzipped, unzipSync } from 'fflate';
import type { TFunction } from 'i18next';
import sharp from 'sharp';
import { beforeEach, expect, it, vi } from 'vitest';

import type { Account } from '@/src/lib/auth/account';
import { photoFileName } from '@/src/lib/photos/fileName';

import { writeArchive } from './archive';
import { photoPath } from './everything';

const unsent = { id: randomUUID(), routeId: TRIDENTINA.id, checkInId: null, width: 8, height: 8 };

let phone: SessionOnPhone;
let account: Account;
let onServer: Photo[];

// Ada has sent five photos from another phone, and one waits on this one.
beforeEach(async () => {
  const server = await serverForTest();
  const ada = server.member('Ada');
  await ada.call(checkInApi.create, { body: aCheckIn({ note: 'Pisciadù' }) });
  onServer = await Promise.all(Array.from({ length: 5 }, () => sharePhoto(ada)));
  await photosProcessed(server);

  phone = new SessionOnPhone(server);
  account = (await phone.signIn('Ada')).account as Account;
  phone.host.connection.setOnline(false);
  await account.store.folder.keep(`data:;base64,${btoa('unsent')}`, photoFileName(unsent.id));
  await account.write({ kind: 'uploadPhoto', payload: unsent });
});

async function exported(onUnreachable: (stop: () => void) => void): Promise<Unzipped> {
  const t = ((key: string) => key) as TFunction;
  const routes = new Map([[TRIDENTINA.id, TRIDENTINA]]);
  const stopping = new AbortController();
  const parts: Uint8Array[] = [];

  await writeArchive(
    account,
    { t, locale: 'en-GB', routes, now: new Date() },
    {
      write: (bytes) => parts.push(bytes),
      signal: stopping.signal,
      onProgress: () => undefined,
      onUnreachable: async () => onUnreachable(() => stopping.abort()),
    },
  );

  return unzipSync(Buffer.concat(parts));
}

it('holds the records, the logbook and every photo, from the phone or the server', async () => {
  const files = await exported(() => expect.unreachable());
  const { records } = JSON.parse(strFromU8(files['data.json']));
  const named = records.photo.map(({ file }: { file: string }) => file);

  expect(Object.keys(files)).toEqual(['data.json', 'logbook.csv', ...named]);
  expect(named).toHaveLength(6);
  expect(records.checkIn).toMatchObject([{ note: 'Pisciadù', routeName: TRIDENTINA.name }]);
  expect(strFromU8(files['logbook.csv'])).toContain('Pisciadù');
  expect(strFromU8(files[photoPath(unsent)])).toBe('unsent');
  expect(await sharp(files[photoPath(onServer[0])]).metadata()).toMatchObject({ format: 'jpeg' });
});

it("asks once when a Wi-Fi's login page answers, and names the photos that it leaves out", async () => {
  vi.spyOn(phone.host.http, 'request').mockResolvedValue({ data: Buffer.from('<html>') });
  const ask = vi.fn();

  const files = await exported(ask);

  expect(ask).toHaveBeenCalledOnce();
  expect(files).toHaveProperty([photoPath(unsent)]);
  expect(strFromU8(files['missing-photos.txt']).split('\n').slice(1).sort()).toEqual(
    onServer.map(photoPath).sort(),
  );
});

it('gives no archive to a member who will not do without them', async () => {
  vi.spyOn(phone.host.http, 'request').mockRejectedValue(new Error('No answer'));

  await expect(exported((stop) => stop())).rejects.toThrow('cancelled');
});
