import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { photoApi } from '@cengia/core/photos';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCheckIn, BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { aPicture, photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { photos } from '../../tables/photos';
import { mediaFolder } from './storage';

const MB = 1024 * 1024;

let server: TestServer;
let ada: TestMember;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
});

async function post(init: RequestInit & { duplex?: 'half' }): Promise<object> {
  const request = new Request(`${server.url}/media`, { ...init, method: 'POST' });
  request.headers.set('Authorization', `Bearer ${ada.token}`);
  const response = await fetch(request);

  return { http: response.status, ...((await response.json()) as object) };
}

function formOf(...parts: [name: string, value: string | Buffer][]): FormData {
  const form = new FormData();

  for (const [name, value] of parts) {
    form.append(name, typeof value === 'string' ? value : new Blob([new Uint8Array(value)]));
  }

  return form;
}

function received(): string[] {
  return readdirSync(mediaFolder(server.ctx, 'received'));
}

async function paddedTo(length: number): Promise<Buffer> {
  return Buffer.concat([await aPicture().toBuffer()], length);
}

describe('the form', () => {
  it('needs only a file and a route, in any order', async () => {
    const file = await aPicture().toBuffer();
    const body = formOf(['photo', file], ['checkInId', ''], ['routeId', TRIDENTINA.id]);

    expect(await post({ body })).toMatchObject({
      http: 200,
      status: 'pending',
      checkInId: null,
      mediaId: expect.stringMatching(/^[\w-]{36}$/) as string,
    });
  });

  it('is refused with the cause, and leaves no file behind', async () => {
    const file = await aPicture().toBuffer();
    const route = TRIDENTINA.id;
    const broken = { 'Content-Type': 'multipart/form-data; boundary=x' };

    const faults: [RequestInit, number, RegExp][] = [
      [{ body: formOf(['file', file]) }, 400, /routeId/],
      [{ body: formOf(['routeId', route]) }, 400, /one file/],
      [{ body: formOf(['routeId', route], ['a', file], ['b', file]) }, 400, /one file/],
      [{ body: formOf(['routeId', route], ['id', '7'], ['file', file]) }, 400, /^id/],
      [{ body: formOf(['routeId', 'nowhere'], ['file', file]) }, 404, /Not found/],
      [{ body: 'routeId' }, 415, /multipart/],
      [{ body: '--x\r\nContent-Dispo', headers: broken }, 400, /cannot be read/],
    ];

    for (const [init, http, cause] of faults) {
      const message = expect.stringMatching(cause) as string;
      expect(await post(init)).toMatchObject({ http, message });
    }
    expect(received()).toEqual([]);
  });
});

describe('a form of unstated length', () => {
  /** Sends the start of a form and this much of its file, and then keeps the line open. */
  function postStart(length: number, signal: AbortSignal): Promise<object> {
    const head = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
    const start = Buffer.concat([Buffer.from(head)], length);
    const body = new ReadableStream({ start: (stream) => stream.enqueue(start) });
    const headers = { 'Content-Type': 'multipart/form-data; boundary=x' };

    return post({ body, headers, signal, duplex: 'half' });
  }

  it('leaves no file when the signal drops halfway', async () => {
    const line = new AbortController();
    const upload = postStart(MB, line.signal);
    await expect.poll(received).toHaveLength(1);

    line.abort();

    await expect(upload).rejects.toThrow();
    await expect.poll(received).toEqual([]);
  });

  it('is refused as soon as it passes 15 MB', async () => {
    const line = new AbortController();

    expect(await postStart(16 * MB, line.signal)).toMatchObject({ code: 'photo_size' });
    expect(received()).toEqual([]);
    line.abort();
  });
});

describe('the file', () => {
  it('can be 15 MB, and not a byte more', async () => {
    await sharePhoto(ada, { bytes: await paddedTo(15 * MB) });

    for (const length of [15 * MB + 1, 20 * MB]) {
      const body = formOf(['file', await paddedTo(length)], ['routeId', TRIDENTINA.id]);
      expect(await post({ body })).toMatchObject({ http: 413, code: 'photo_size' });
    }
  });

  it('is judged by its bytes', async () => {
    const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    for (const bytes of [drawing, Buffer.alloc(0), await aPicture().webp().toBuffer()]) {
      await expect(sharePhoto(ada, { bytes })).rejects.toMatchObject({ code: 'photo_type' });
    }
    await expect(sharePhoto(ada, { bytes: await paddedTo(20) })).rejects.toMatchObject({
      code: 'photo_damaged',
    });
  });

  it('is refused by its header when that claims a flood of pixels', async () => {
    const bytes = await aPicture().toBuffer();
    const frame = bytes.indexOf('ffc0', 0, 'hex');
    bytes.writeUInt16BE(60_000, frame + 5);
    bytes.writeUInt16BE(60_000, frame + 7);

    await expect(sharePhoto(ada, { bytes })).rejects.toMatchObject({ code: 'photo_pixels' });
  });
});

describe('thirty a day', () => {
  it('leaves exactly 30 of 40 uploads at once, and earns the Photographer badge', async () => {
    const tries = await Promise.allSettled(Array.from({ length: 40 }, () => sharePhoto(ada)));
    await photosProcessed(server);

    expect(tries.filter(({ status }) => status === 'rejected')).toMatchObject(
      Array(10).fill({ reason: { status: 403, code: 'photo_quota' } }),
    );
    expect(server.ctx.db.select().from(photos).all()).toHaveLength(30);
    expect(readdirSync(mediaFolder(server.ctx, 'full'))).toHaveLength(30);
    expect(received()).toEqual([]);
    expect(await ada.call(meApi.get, {})).toMatchObject({
      reputation: 90,
      badges: [{ code: 'photographer' }],
    });
  });

  it("charges no replay, refunds no deletion, and starts afresh at Rome's midnight", async () => {
    server.setTime('2026-07-10T21:59:00Z');
    const first = await sharePhoto(ada);
    await sharePhoto(ada, { id: first.id });
    await Promise.all(Array.from({ length: 29 }, () => sharePhoto(ada)));

    expect(await sharePhoto(ada, { id: first.id })).toMatchObject({ mediaId: first.mediaId });

    await ada.call(photoApi.remove, { params: { id: first.id } });
    await expect(sharePhoto(ada)).rejects.toMatchObject({
      code: 'photo_quota',
      retryAfterMs: 60_000,
    });

    server.setTime('2026-07-10T22:00:00Z');
    expect(await sharePhoto(ada)).toMatchObject({ status: 'pending' });
  });
});

describe("a check-in's photos", () => {
  it('are five at most, by its climber and of its route', async () => {
    const { id: checkInId } = await ada.call(checkInApi.create, { body: aCheckIn() });

    await expect(sharePhoto(server.member('Bea'), { checkInId })).rejects.toMatchObject({
      status: 403,
    });
    await expect(sharePhoto(ada, { checkInId, routeId: BENINI.id })).rejects.toMatchObject({
      status: 422,
    });

    await Promise.all(Array.from({ length: 5 }, () => sharePhoto(ada, { checkInId })));
    await expect(sharePhoto(ada, { checkInId })).rejects.toMatchObject({ code: 'check_in_full' });
  });

  it('stay in the gallery when it is deleted, also one that was still on its way', async () => {
    const checkInId = randomUUID();
    await ada.call(checkInApi.create, { body: aCheckIn({ id: checkInId }) });
    await sharePhoto(ada, { checkInId });

    await ada.call(checkInApi.remove, { params: { id: checkInId } });
    await sharePhoto(ada, { checkInId });
    await photosProcessed(server);

    const gallery = await server.guest(photoApi.gallery, { params: TRIDENTINA, query: {} });
    expect(gallery.items).toHaveLength(2);
    expect(await ada.call(meApi.get, {})).toMatchObject({ reputation: 6 });
  });
});
