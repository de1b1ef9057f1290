// Draws every icon and splash picture from mobile/assets/mark.svg.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { palettes } from '@cengia/core/colours';
import sharp from 'sharp';

const ROOT = join(__dirname, '../..');

interface Picture {
  rock: string;
  climber: string;
  /** Left out, the picture is transparent. */
  ground?: string;
  /** How much of the picture's width the mark takes. */
  share: number;
  pixels?: number;
}

const { light, dark } = palettes;
const ICON = { rock: light.card, climber: '#F4C453', ground: light.pine, share: 0.78 };
const BY_NIGHT = { rock: dark.pine, climber: dark.ink };

/** A launcher may cut an adaptive icon down to a circle of 66 parts in 108. */
const SAFE_SHARE = 0.5;

const PICTURES: Record<string, Picture> = {
  'mobile/assets/icon.png': ICON,
  'mobile/assets/icon-small.png': { ...ICON, pixels: 144 },
  'mobile/assets/icon-dark.png': { ...BY_NIGHT, share: ICON.share },
  'mobile/assets/icon-tinted.png': { ...ICON, rock: '#DDD', climber: '#FFF', ground: '#000' },
  'mobile/assets/adaptive-icon.png': { ...ICON, ground: undefined, share: SAFE_SHARE },
  'mobile/assets/adaptive-icon-monochrome.png': {
    rock: '#FFF',
    climber: '#FFF',
    share: SAFE_SHARE,
  },
  'mobile/assets/splash.png': { rock: light.pine, climber: light.rust, share: 1 },
  'mobile/assets/splash-dark.png': { ...BY_NIGHT, share: 1 },
  'dev/public/favicon.png': { ...ICON, share: 0.9, pixels: 64 },
};

async function draw(mark: string, path: string, picture: Picture): Promise<void> {
  const { rock, climber, ground, share, pixels = 1024 } = picture;
  const margin = (pixels * (1 - share)) / 2;

  const image = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
      <style>
        .rock { fill: ${rock}; stroke: ${rock} }
        .climber { fill: ${climber}; stroke: ${climber} }
      </style>
      <g transform="translate(${margin} ${margin}) scale(${share})">${mark}</g>
    </svg>`),
  );

  // This also drops the alpha channel, for which the App Store would refuse an icon.
  if (ground) image.flatten({ background: ground });

  await image.toFile(join(ROOT, path));
}

async function drawAll(): Promise<void> {
  const mark = await readFile(join(ROOT, 'mobile/assets/mark.svg'), 'utf8');

  for (const [path, picture] of Object.entries(PICTURES)) await draw(mark, path, picture);
}

void drawAll();
