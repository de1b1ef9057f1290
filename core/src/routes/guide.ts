import { z } from 'zod';

/** Clockwise from north, 45° apart. */
export const ASPECTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export const CAUTIONS = ['glacier', 'tunnel', 'unprotected', 'fee'] as const;

/** `cabled` is a path with cabled stretches, `same_way` this ferrata and `ferrata` another. */
export const WAYS_DOWN = ['path', 'cabled', 'same_way', 'ferrata', 'lift', 'abseil'] as const;

/** `nearest_parking` is only the nearest on the map: half the time, people park elsewhere. */
export const DAY_STARTS = ['road', 'lift', 'hut', 'nearest_parking'] as const;
const LANDMARKS = ['nearest_parking', 'lift_bottom', 'lift_top', 'hut', 'summit'] as const;

export const place = z.string().nullable();
export const figure = z.int().nullable();
export const month = z.int().min(1).max(12);

const landmarkSchema = z.object({
  kind: z.enum(LANDMARKS),
  name: place,
  lat: z.number(),
  lng: z.number(),
  altM: figure,
});

/** Where the cable lies on its mountain. */
export const siteFactsSchema = z.object({
  /** Whether `lat` and `lng` are the start of the cable, and not just some point of the route. */
  startKnown: z.boolean(),
  startAltM: figure,
  exitLat: z.number().nullable(),
  exitLng: z.number().nullable(),
  exitAltM: figure,
  /** The way that the wall faces. A ridge faces none. */
  aspect: z.enum(ASPECTS).nullable().catch(null),
  horizon: z
    .object({
      /** The skyline's height in degrees, seen from the cable, evenly clockwise from north. */
      angles: z.array(z.int()),
      /** False where the terrain was too coarse to give times of day. */
      fine: z.boolean(),
    })
    .nullable(),
  /** Mapped places that paths join to the route. */
  landmarks: z.array(landmarkSchema),
});

/** The usual day out. All its times count from `dayFrom`, without breaks or rides. */
export const dayFactsSchema = z.object({
  dayFrom: z
    .object({ kind: z.enum(DAY_STARTS), name: place, altM: figure })
    .nullable()
    .catch(null),
  /** Where the day ends, if not where it began. */
  dayTo: place,
  /** The ids of the other ferratas that the day takes, which can be harder than this one. */
  dayTakes: z.array(z.string()),
  dayMin: figure,
  dayAscentM: figure,
  dayTop: z.object({ name: place, altM: z.int() }).nullable(),
  parkingName: place,
  approachMin: figure,
  approachLengthM: figure,
  approachAscentM: figure,
  /** From the exit to the day's end, with any walk on to the top. */
  descentMin: figure,
  /** Only ever reported, since the shortest path can lead over a cliff. */
  wayDown: z
    .object({
      how: z.array(z.enum(WAYS_DOWN)),
      via: z.array(z.string()),
      trails: z.array(z.string()),
    })
    .nullable(),
  /** The first and last usual month, which says nothing of this year's snow. */
  season: z.object({ from: month, until: month }).nullable(),
  usesLift: z.boolean().nullable(),
  lift: place,
  earlyExit: z.boolean().nullable(),
  cautions: z.array(z.enum(CAUTIONS)),
});
