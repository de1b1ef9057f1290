export const PHOTO_MAX_MB = 15;
export const PHOTO_MAX_MEGAPIXELS = 65;
const PHOTO_LONG_EDGE = 2048;
export const PHOTOS_PER_DAY = 30;
export const PHOTOS_PER_CHECK_IN = 5;

export interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is kept: within the long edge, and never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));

  return { width: scaled(width), height: scaled(height) };
}
