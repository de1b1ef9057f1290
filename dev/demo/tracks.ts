import type { Spot } from '@cengia/core/distance';
import type { Segment } from '@cengia/core/tracks';

const POINT_COUNT = 160;
const METRES_PER_DEGREE = 111_320;

export interface Climb {
  start: Spot;
  /** Where the top lies from the start, in metres. */
  northM: number;
  eastM: number;
  bottomM: number;
  topM: number;
  /** How many steep walls there are, with a ledge after each. */
  walls: number;
}

/** A made-up line that winds uphill all the way. It follows no real ground. */
export function drawClimb({ start, northM, eastM, bottomM, topM, walls }: Climb): Segment {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos((start.lat * Math.PI) / 180);

  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const share = index / (POINT_COUNT - 1);
    const wave = (count: number): number => Math.sin(2 * Math.PI * count * share);

    const sway = 0.1 * wave(1) + 0.05 * wave(walls) + 0.012 * wave(3 * walls + 1);
    const climbed = share - (0.11 * wave(walls)) / walls - 0.025 * wave(1) - 0.001 * wave(13);

    return {
      lat: start.lat + (northM * share + eastM * sway) / METRES_PER_DEGREE,
      lng: start.lng + (eastM * share - northM * sway) / metresPerDegreeEast,
      heightM: Math.round((bottomM + (topM - bottomM) * climbed) * 10) / 10,
    };
  });
}
