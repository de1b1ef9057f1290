import { z } from 'zod';

import type { RouteFacts } from '../routes';

export const statsSchema = z.object({
  completedCount: z.int(),
  maxAltitudeM: z.int(),
  totalGainM: z.int(),
  regionsCount: z.int(),
  /** How many of the routes have no recorded gain or top, and so are left out of that figure. */
  withoutGainCount: z.int().default(0),
  withoutAltitudeCount: z.int().default(0),
});
export type Stats = z.infer<typeof statsSchema>;

/** One route of a logbook, with how often it was climbed. */
export interface ClimbedRoute extends Pick<
  RouteFacts,
  'country' | 'region' | 'difficulty' | 'gainM' | 'altMaxM'
> {
  times: number;
}

/** Repeats add their gain again. A figure that is not recorded adds nothing. */
export function statsOf(climbed: readonly ClimbedRoute[]): Stats {
  const regions = new Set(climbed.map(({ country, region }) => `${country}/${region}`));

  return {
    completedCount: climbed.length,
    maxAltitudeM: climbed.reduce((highest, route) => Math.max(highest, route.altMaxM ?? 0), 0),
    totalGainM: climbed.reduce((total, route) => total + (route.gainM ?? 0) * route.times, 0),
    regionsCount: regions.size,
    withoutGainCount: climbed.filter(({ gainM }) => gainM === null).length,
    withoutAltitudeCount: climbed.filter(({ altMaxM }) => altMaxM === null).length,
  };
}
