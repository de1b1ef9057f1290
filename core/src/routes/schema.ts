import { z } from 'zod';

import { day, instant, routeId } from '../fields';
import { dayFactsSchema, figure, place, siteFactsSchema } from './guide';
import { seenHazardSchema } from './hazards';

/** Hüsler's K1 to K6. */
export const GRADES = [1, 2, 3, 4, 5, 6] as const;
export type Grade = (typeof GRADES)[number];

export const ROUTE_FEATURES = ['bridge', 'ladder', 'zipline', 'cable_car'] as const;
export type RouteFeature = (typeof ROUTE_FEATURES)[number];

/** Makes a day of an `MM-DD`. Any year with a 29 February will do. */
export function inLeapYear(monthAndDay: string): string {
  return `2024-${monthAndDay}`;
}

export const dayOfYear = z
  .string()
  .refine((value) => day.safeParse(inLeapYear(value)).success, 'Expected a day as MM-DD');

export const closureSchema = z.object({
  reason: z.string(),
  checkedOn: day,
  /** With `until`, the first and last closed day of a closure that returns every year. */
  from: dayOfYear.optional(),
  until: dayOfYear.optional(),
});
export type Closure = z.infer<typeof closureSchema>;

const factNames = z.array(z.string());

/** What is known of a route. Null means "not recorded": never zero, and never "open". */
export const routeFactsSchema = z.object({
  name: z.string(),
  altNames: z.array(z.string()),
  country: z.string(),
  region: z.string(),
  municipality: place,
  massif: place,
  lat: z.number(),
  lng: z.number(),
  difficulty: z.literal(GRADES),
  sourceGrade: z.string().nullable(),
  lengthM: figure,
  gainM: figure,
  altMinM: figure,
  altMaxM: figure,
  durationMin: figure,
  features: z.array(z.enum(ROUTE_FEATURES)),
  /** A moderator's own words on how to get there. */
  access: z.string().nullable(),
  trailhead: place,
  startsAt: place,
  endsAt: place,
  trails: z.array(z.string()),
  hut: place,
  parkingLat: z.number().nullable(),
  parkingLng: z.number().nullable(),
  closure: closureSchema.nullable(),
  osm: z.array(z.string()),
  sat: z.string().nullable(),
  ...siteFactsSchema.shape,
  ...dayFactsSchema.shape,
  /** The addresses of the pages that the reported facts were read in. */
  reading: z.array(z.string()),
  /** The fields that were read in published pages. */
  reported: factNames,
  /** The fields that were worked out from a map and a terrain model. */
  measured: factNames,
  /** The day's figures, and the aspect, where no report confirms them. */
  estimated: factNames,
  /** The fields that a model supplied or read, where no open source has them. */
  modelLabelled: factNames,
});
export type RouteFacts = z.infer<typeof routeFactsSchema>;

export const routeSchema = z.object({
  id: routeId,
  ...routeFactsSchema.shape,
  gpxUrl: z.string().nullable(),
  checkinCount: z.int(),
  avgRating: z.number().nullable(),
  ratingCount: z.int(),
  /** A retired route leaves map and search, but stays in logbooks and lists. */
  retired: z.boolean(),
  /** Present on a duplicate, which is retired: the route that has taken its place. */
  mergedInto: routeId.optional(),
  /** Present on a route that is not from the bundled catalogue. */
  addedByModerator: z.literal(true).optional(),
  /** The names of the facts that moderators have set, where there are any. */
  editedFacts: factNames.optional(),
  /** What members have warned of in about the last 30 days, where they have. */
  hazards: z.array(seenHazardSchema).optional(),
  /** Under `conditions`, `reviews` and `tips`, a value that changes whenever they do. */
  editions: z.record(z.string(), z.string()).optional(),
  updatedAt: instant,
});
export type Route = z.infer<typeof routeSchema>;
