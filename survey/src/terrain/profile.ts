import { median, pairs } from 'd3-array';

import type { Ground } from './terrain';

/** Smaller ups and downs along a path are the terrain model's noise. */
const NOISE_M = { fine: 8, coarse: 25 };
const SPIKE_POINTS = 4;

/** From two heights of one grain, or NaN where there are none. */
export function riseBetween(from: Ground, to: Ground): number {
  const fine = to.fine - from.fine;

  return Number.isNaN(fine) ? to.coarse - from.coarse : fine;
}

/** The best height that there is, to compare with a reported one. */
export function heightOf({ fine, coarse }: Ground): number {
  return Number.isNaN(fine) ? coarse : fine;
}

export function isFine(grounds: Ground[]): boolean {
  return grounds.every((ground) => !Number.isNaN(ground.fine));
}

/** Heights along a line, counted from its first point. Null where the terrain has a hole. */
export function profileOf(grounds: Ground[]): number[] | null {
  let height = 0;
  const profile = [0, ...pairs(grounds, riseBetween).map((rise) => (height += rise))];

  return Number.isNaN(height) ? null : profile;
}

/** A ledge that is drawn a few metres out reads as the foot of its cliff. The ends stay as they are. */
export function withoutSpikes(heights: number[]): number[] {
  return heights.map((height, index) => {
    const reach = Math.min(SPIKE_POINTS, index, heights.length - 1 - index);

    return median(heights.slice(index - reach, index + reach + 1)) ?? height;
  });
}

/** The largest climb from any point to a later one. A ledge's many false dips add nothing to it. */
export function greatestRise(profile: number[]): number {
  let [lowest, rise] = [Infinity, 0];

  for (const height of profile) {
    lowest = Math.min(lowest, height);
    rise = Math.max(rise, height - lowest);
  }

  return rise;
}

/** All the metres up and down along a path. Null where the terrain has a hole. */
export function climbOf(grounds: Ground[]): { upM: number; downM: number } | null {
  const profile = profileOf(grounds);
  if (!profile) return null;

  const noiseM = isFine(grounds) ? NOISE_M.fine : NOISE_M.coarse;
  const end = profile.at(-1) ?? 0;
  let [level, upM] = [0, 0];

  for (const height of profile) {
    if (Math.abs(height - level) < noiseM) continue;

    upM += Math.max(height - level, 0);
    level = height;
  }

  upM += Math.max(end - level, 0);

  return { upM, downM: upM - end };
}
