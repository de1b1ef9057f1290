import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { keptSize, type MediaSize, PHOTO_MAX_MEGAPIXELS, type Size } from '@cengia/core/photos';
import sharp, { type FailOnOptions, type Metadata } from 'sharp';

import { Refusal } from '../../http/refusal';

const THUMB_EDGE = 480;
const JPEG_OR_PNG = /^(ffd8ff|89504e47)/;
const JPEG_END = Buffer.from('ffd9', 'hex');

/** Enough for a phone's 12-megapixel photo as a progressive JPEG. Rendering adds some 45 MB. */
const DECODING_MAX_BYTES = 80_000_000;

/** To shrink a PNG, libvips was measured to take room for up to so many RGBA rows. */
const PNG_ROWS_HELD = 1400;

// One thread and no cache leave the other cores, and the memory, to requests.
sharp.concurrency(1);
sharp.cache(false);

/** A plain JPEG is shrunk as it is read. A progressive one, or an interlaced PNG, is held whole. */
function bytesToDecode(image: Metadata): number {
  const { width, height, channels, isProgressive } = image;

  if (image.format === 'png') {
    const rows = PNG_ROWS_HELD + (isProgressive ? height : 0);

    return width * rows * (image.depth === 'ushort' ? 8 : 4);
  }

  return isProgressive ? width * height * channels * 2 : 0;
}

/** Judges a file by its header alone, and gives the size at which it will be kept. */
export async function inspectImage(path: string): Promise<Size> {
  // Before sharp sees it, so that a stranger's bytes reach none of its other decoders.
  const signature = await buffer(createReadStream(path, { end: 3 }));
  if (!JPEG_OR_PNG.test(signature.toString('hex'))) {
    throw new Refusal(415, 'photo_type', 'A photo must be a JPEG or PNG file');
  }

  const image = await sharp(path, {
    limitInputPixels: false,
    failOn: 'truncated',
  })
    .metadata()
    .catch(() => {
      throw new Refusal(422, 'photo_damaged', 'This photo is damaged and cannot be read');
    });

  if (image.width * image.height > PHOTO_MAX_MEGAPIXELS * 1_000_000) {
    const message = `A photo can have at most ${PHOTO_MAX_MEGAPIXELS} megapixels`;
    throw new Refusal(422, 'photo_pixels', message);
  }

  if (bytesToDecode(image) > DECODING_MAX_BYTES) {
    const message =
      'This photo is too large for a PNG or a progressive JPEG. Save it as a plain JPEG';
    throw new Refusal(422, 'photo_memory', message);
  }

  return keptSize(image.autoOrient);
}

/** An upright sRGB JPEG. sharp writes no metadata unless it is asked to. */
function shrink(image: string | Buffer, size: Size, failOn: FailOnOptions): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn })
    .resize(size.width, size.height, { fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, progressive: true })
    .toBuffer();
}

/** For a JPEG that lacks its end marker. If more is missing, the added one draws a warning. */
async function shrinkUnfinished(path: string, size: Size): Promise<Buffer | undefined> {
  const finished = Buffer.concat([await readFile(path), JPEG_END]);

  return shrink(finished, size, 'warning').catch(() => undefined);
}

/** Nothing if the file cannot be decoded. It rejects if the file cannot be read. */
export async function renderImage(
  path: string,
  size: Size,
): Promise<Record<MediaSize, Buffer> | undefined> {
  // Many cameras write JPEGs that draw a harmless warning, which sharp refuses by default.
  const full = await shrink(path, size, 'truncated').catch(() => shrinkUnfinished(path, size));
  if (!full) return undefined;

  const thumb = await sharp(full)
    .resize(THUMB_EDGE, THUMB_EDGE, { withoutEnlargement: true })
    .jpeg({ quality: 72 })
    .toBuffer();

  return { full, thumb };
}
