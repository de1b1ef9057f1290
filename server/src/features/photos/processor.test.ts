import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { meApi } from '@cengia/core/members';
import { mediaPath, type MediaSize, type Photo } from '@cengia/core/photos';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { aPicture, photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestServer } from '../../../../test/support/testServer';
import { photoRecords } from './records';
import { mediaFile, removeMedia } from './storage';

const SAMPLES_DIR = process.env.SAMPLES_DIR ?? '';

let server: TestServer;

beforeEach(async () => {
  server = await serverForTest({ logLevel: 'error' });
});

async function processed(bytes: Buffer): Promise<Photo> {
  const photo = await sharePhoto(server.member('Ada'), { bytes });
  await photosProcessed(server);

  return photo;
}

async function served({ mediaId }: Photo, size: MediaSize = 'full'): Promise<Buffer> {
  const response = await fetch(server.url + mediaPath(mediaId, size));
  expect(response.headers.get('Content-Type')).toBe('image/jpeg');

  return Buffer.from(await response.arrayBuffer());
}

/** How bright each cell of a grid over the picture is, row by row. */
async function brightness(image: Buffer, columns: number, rows: number): Promise<number[]> {
  const cells = sharp(image).resize(columns, rows, { fit: 'fill' });

  return [...(await cells.greyscale().raw().toBuffer())];
}

/** Starts another server on what a power cut would leave on the disk at this moment. */
async function restart(): Promise<void> {
  const dataDir = mkdtempSync(join(tmpdir(), 'cengia-test-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  cpSync(server.ctx.dataDir, dataDir, { recursive: true });

  server = await serverForTest({ dataDir });
}

it('makes an upright 1536×2048 JPEG with no metadata of a turned photo with GPS tags', async () => {
  // Dark on its left, which orientation 6 turns to the top.
  const bytes = await aPicture(2016, 3024, 'black')
    .extend({ right: 2016, background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 32/1 51/1' } })
    .toBuffer();
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 4032, orientation: 6 });

  const photo = await processed(bytes);
  const file = await served(photo);
  const { exif, xmp, iptc, icc, ...metadata } = await sharp(file).metadata();

  expect(photo).toMatchObject({ width: 1536, height: 2048 });
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
  expect((await brightness(file, 1, 2)).map((cell) => cell > 128)).toEqual([false, true]);
  expect(await sharp(await served(photo, 'thumb')).metadata()).toMatchObject({ width: 480 });
});

it('enlarges no small PNG, and puts white behind what is transparent', async () => {
  const file = await served(await processed(await aPicture().ensureAlpha(0).png().toBuffer()));

  expect(await sharp(file).metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
  expect(await brightness(file, 1, 1)).toEqual([255]);
});

it('marks a file that was cut short as failed, and goes on to the next', async () => {
  const whole = await aPicture(800, 600).toBuffer();

  const cut = await processed(whole.subarray(0, whole.length / 2));
  await processed(whole);

  expect(photoRecords.find(server.ctx, cut)).toMatchObject({ status: 'failed' });
  expect(await server.member('Ada').call(meApi.get, {})).toMatchObject({ reputation: 3 });
});

it.each([false, true])('takes a JPEG that lacks only its end marker', async (progressive) => {
  const whole = await aPicture(800, 600).jpeg({ progressive }).toBuffer();

  const file = await served(await processed(whole.subarray(0, -2)));

  expect(file).toEqual(await served(await processed(whole)));
});

describe('a photo that is pending at start', () => {
  it('keeps the server from starting while the folder of photos is missing', async () => {
    const { dataDir } = server.ctx;
    await processed(await aPicture().toBuffer());
    rmSync(join(dataDir, 'media'), { recursive: true });

    expect((await fetch(`${server.url}/health`)).status).toBe(503);
    await expect(restart()).rejects.toThrow('The photos are missing');
  });

  it('is processed from the file that was received', async () => {
    const bytes = await aPicture().toBuffer();
    const photo = await processed(bytes);
    photoRecords.update(server.ctx, photo, { status: 'pending' });
    removeMedia(server.ctx, photo.mediaId);
    writeFileSync(mediaFile(server.ctx, 'received', photo.mediaId), bytes);

    await restart();
    await photosProcessed(server);

    expect(await sharp(await served(photo)).metadata()).toMatchObject({ width: 64 });
    expect(await server.member('Ada').call(meApi.get, {})).toMatchObject({ reputation: 3 });
  });

  it('is shown when a backup has only its finished files', async () => {
    const { id } = await processed(await aPicture().toBuffer());
    photoRecords.update(server.ctx, { id }, { status: 'pending' });

    await restart();

    await expect
      .poll(() => photoRecords.find(server.ctx, { id }), { timeout: 30_000 })
      .toMatchObject({ status: 'visible' });
  });
});

describe.runIf(SAMPLES_DIR)('the sample photos', () => {
  const folder = join(SAMPLES_DIR, 'photos');
  const sample = async (name: string): Promise<Buffer> =>
    served(await processed(readFileSync(join(folder, name))));

  it('come out in their true shape, with no metadata', async () => {
    for (const name of readdirSync(folder)) {
      const { width, height, exif } = await sharp(await sample(name)).metadata();

      expect(width > height, name).toBe(name.startsWith('Landscape'));
      expect(exif, name).toBeUndefined();
    }
  });

  it.each([3, 6, 8])('show the same view at orientation %i as upright', async (orientation) => {
    const upright = await brightness(await sample('Landscape_1.jpg'), 4, 4);
    const turned = await brightness(await sample(`Landscape_${orientation}.jpg`), 4, 4);

    expect(turned).toEqual(upright.map((cell): unknown => expect.closeTo(cell, -1)));
  });
});
