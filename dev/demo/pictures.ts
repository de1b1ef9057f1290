import { seededRandom } from '@cengia/mobile/src/utils/seededRandom';
import sharp from 'sharp';

import { nth } from './cast';
import { demoId } from './stage';

/** The sky from top to horizon, and the ridges from far to near. */
const HOURS = [
  {
    sky: ['#46508A', '#E79A8C', '#FCD9A5'],
    sun: '#FFF3D6',
    ridges: ['#D69A9B', '#A87790', '#6E557B', '#40385C', '#211F38'],
  },
  {
    sky: ['#2F6FB5', '#7DB4E0', '#DDEDF4'],
    sun: '#FFFFFF',
    ridges: ['#A9C3DA', '#8C9FB5', '#647F8A', '#3F6455', '#22402F'],
  },
  {
    sky: ['#7C93B2', '#F0C987', '#FBE6B4'],
    sun: '#FFFBEA',
    ridges: ['#E0B283', '#C38D62', '#966544', '#5F4430', '#30261C'],
  },
  {
    sky: ['#0B1230', '#1D2D5C', '#4B6194'],
    sun: '#EEF2FF',
    ridges: ['#3D5183', '#2C3D69', '#1E2B50', '#131C38', '#090E1F'],
  },
  {
    sky: ['#8FB3B5', '#CFE0D8', '#F3F1E1'],
    sun: '#FFFDF2',
    ridges: ['#AFC6BF', '#86A8A1', '#5C8780', '#38625C', '#1B3A37'],
  },
  {
    sky: ['#2B2F63', '#8A6A9E', '#E8B4B8'],
    sun: '#FFF1E6',
    ridges: ['#F29A76', '#CF6F63', '#86495F', '#4A3050', '#201A30'],
  },
  {
    sky: ['#5B2A4E', '#D9583B', '#FBB254'],
    sun: '#FFE9B0',
    ridges: ['#D4693F', '#A64739', '#742F37', '#461F2E', '#21101B'],
  },
];

const SIZES = [
  { width: 1080, height: 720 },
  { width: 720, height: 960 },
  { width: 960, height: 720 },
];

interface Canvas {
  width: number;
  height: number;
  random: () => number;
}

/** Halves each step again and again and shifts its middle, which gives rock its broken edge. */
function skyline({ random }: Canvas, roughness: number): number[] {
  let heights = Array.from({ length: 6 }, random);

  for (let swing = 0.7; heights.length < 200; swing *= roughness) {
    heights = heights.flatMap((here, index, all) => {
      const next = all[index + 1];

      return next === undefined ? here : [here, (here + next) / 2 + (random() - 0.5) * swing];
    });
  }

  return heights;
}

/** A ridge that fades into the haze at its foot. Depth runs from 0, far off, to 1. */
function ridge(canvas: Canvas, depth: number, [rock, haze]: [string, string]): string {
  const { width, height } = canvas;
  const foot = height * (0.56 + depth * 0.42);
  const rise = height * (0.32 - depth * 0.14);

  const points = skyline(canvas, 0.58 - depth * 0.1).map(
    (level, step, { length }) => `${(step / (length - 1)) * width},${foot - level * rise}`,
  );

  return `
    <linearGradient id="ridge${depth}" gradientUnits="userSpaceOnUse" x2="0" y1="${foot - rise * 0.7}" y2="${foot + rise * 0.3}">
      <stop stop-color="${rock}"/><stop offset="1" stop-color="${haze}"/>
    </linearGradient>
    <polygon points="0,${height} ${points.join(' ')} ${width},${height}" fill="url(#ridge${depth})"/>`;
}

/** A JPEG of mountains that do not exist. Each number has its own ridges, hour and shape. */
export function drawPicture(number: number): Promise<Buffer> {
  const { sky, sun, ridges } = nth(HOURS, number);
  const { width, height } = nth(SIZES, number);
  const random = seededRandom(demoId('picture', number));

  const hazes = [nth(sky, 2), ...ridges];
  const sunAt = `cx="${width * (0.15 + random() * 0.7)}" cy="${height * (0.16 + random() * 0.14)}"`;
  const skyStops = sky.map(
    (colour, stop) => `<stop offset="${stop * 0.28}" stop-color="${colour}"/>`,
  );
  const land = ridges.map((rock, row) =>
    ridge({ width, height, random }, row / (ridges.length - 1), [rock, nth(hazes, row)]),
  );

  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1">${skyStops.join('')}</linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${sun}" stop-opacity="0.55"/><stop offset="1" stop-color="${sun}" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle ${sunAt} r="230" fill="url(#glow)"/>
    <circle ${sunAt} r="${24 + random() * 22}" fill="${sun}"/>
    ${land.join('')}
  </svg>`;

  return sharp(Buffer.from(drawing)).jpeg({ quality: 92 }).toBuffer();
}
