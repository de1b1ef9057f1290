import { join } from 'node:path';

import { palettes } from '@cengia/core/colours';
import sharp from 'sharp';

const IMAGES = join(__dirname, '../../../docs/images');

const SCREEN_WIDTH = 468;
const SCREEN_HEIGHT = 1013;
const CORNER_RADIUS = 36;
const GAP = 28;

function outline(paint: string): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}">
      <rect width="100%" height="100%" rx="${CORNER_RADIUS}" ${paint} />
    </svg>
  `);
}

/** Rounds the corners, and draws an edge that shows on a light page and on a dark one. */
function frame(screen: Buffer): Promise<Buffer> {
  return sharp(screen)
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([
      { input: outline(`fill="none" stroke="${palettes.light.contour}" stroke-width="4"`) },
      { input: outline('fill="black"'), blend: 'dest-in' },
    ])
    .toBuffer();
}

/** Saves screens side by side as `docs/images/<name>.webp`. */
export async function saveStrip(name: string, screens: Buffer[]): Promise<void> {
  const framed = await Promise.all(screens.map(frame));

  await sharp(framed, { join: { across: framed.length, shim: GAP, background: 'transparent' } })
    .webp({ quality: 85, smartSubsample: true })
    .toFile(join(IMAGES, `${name}.webp`));
}
