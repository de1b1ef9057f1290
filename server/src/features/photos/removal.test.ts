import { readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { accountApi } from '@cengia/core/account';
import { meApi } from '@cengia/core/members';
import { mediaPath, type Photo, photoApi } from '@cengia/core/photos';
import { syncApi } from '@cengia/core/sync';
import { beforeEach, expect, it } from 'vitest';

import { aPicture, photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { discardedMedia, photoLikes, photoQuotas, photos } from '../../tables/photos';
import { photosFeature } from '.';
import { photoRecords } from './records';
import { mediaFile } from './storage';

const LIKE = { liked: true };

let server: TestServer;
let ada: TestMember;
let bea: TestMember;
let photo: Photo;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
  bea = server.member('Bea');
  photo = await sharePhoto(ada);
  await photosProcessed(server);
});

async function fileStatus(member?: TestMember): Promise<number> {
  const headers = member && { Authorization: `Bearer ${member.token}` };

  return (await fetch(server.url + mediaPath(photo.mediaId, 'thumb'), { headers })).status;
}

function mediaOnDisk(): string[] {
  const folder = join(server.ctx.dataDir, 'media');
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });

  return [...new Set(entries.filter((entry) => entry.isFile()).map(({ name }) => name))];
}

it('serves a hidden photo to moderators only, and takes its points until it is shown', async () => {
  photoRecords.update(server.ctx, photo, { status: 'hidden' });

  expect(await fileStatus()).toBe(404);
  expect(await fileStatus(ada)).toBe(404);
  expect(await fileStatus(server.member('Mo', 'moderator'))).toBe(200);
  expect(await ada.call(meApi.get, {})).toMatchObject({ reputation: 0 });

  photoRecords.update(server.ctx, photo, { status: 'visible' });

  expect(await fileStatus()).toBe(200);
  expect(await ada.call(meApi.get, {})).toMatchObject({ reputation: 3 });
});

it('lets only its author delete a photo, with its files, likes and points, for good', async () => {
  await bea.call(photoApi.setLike, { params: photo, body: LIKE });
  await expect(bea.call(photoApi.remove, { params: photo })).rejects.toMatchObject({ status: 403 });

  await ada.call(photoApi.remove, { params: photo });

  expect(await fileStatus()).toBe(404);
  expect(mediaOnDisk()).toEqual([]);
  expect(await ada.call(meApi.get, {})).toMatchObject({ reputation: 0 });
  expect((await bea.call(syncApi.pull, { query: {} })).items.at(-1)).toMatchObject({
    type: 'photoLike',
    record: null,
  });
  await expect(sharePhoto(ada, { id: photo.id })).rejects.toMatchObject({ code: 'deleted' });
});

it('leaves no file of a photo that is deleted while it is processed', async () => {
  const large = await sharePhoto(ada, { bytes: await aPicture(4000, 3000).toBuffer() });
  await ada.call(photoApi.remove, { params: large });

  const next = await sharePhoto(ada);
  await photosProcessed(server);

  expect(mediaOnDisk().sort()).toEqual([photo.mediaId, next.mediaId].sort());
});

it('keeps no row or file of a member who is forgotten', async () => {
  const { ctx } = server;
  const other = await sharePhoto(bea);
  await photosProcessed(server);
  await ada.call(photoApi.setLike, { params: other, body: LIKE });
  await bea.call(photoApi.setLike, { params: photo, body: LIKE });

  await ada.call(accountApi.remove, {});
  expect(await fileStatus()).toBe(404);

  await photosFeature.tidy?.(ctx, []);
  expect(mediaOnDisk()).toEqual([other.mediaId]);
  expect(ctx.db.select().from(photos).all()).toMatchObject([{ id: other.id, likeCount: 0 }]);
  expect(ctx.db.select().from(photoQuotas).all()).toMatchObject([{ userId: bea.id }]);
  expect(ctx.db.select().from(photoLikes).all()).toEqual([]);
  expect(ctx.db.select().from(discardedMedia).all()).toEqual([]);
});

it('clears an upload that a crash left behind, and spares one that is still arriving', async () => {
  const path = (name: string): string => mediaFile(server.ctx, 'received', name);
  writeFileSync(path('arriving'), '');
  writeFileSync(path('abandoned'), '');
  utimesSync(path('abandoned'), 0, 0);

  await photosFeature.tidy?.(server.ctx, []);

  expect(mediaOnDisk().sort()).toEqual(['arriving', photo.mediaId].sort());
});
