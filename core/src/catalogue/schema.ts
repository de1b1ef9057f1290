import { z } from 'zod';

import { routeId } from '../fields';
import { routeFactsSchema } from '../routes';

// A row leaves out what is not recorded. A test checks every row, so that no launch has to.

/** What the route is and where: from open registers, or model-labelled where the row says so. */
export const listedRowSchema = routeFactsSchema
  .partial()
  .required({ name: true, country: true, region: true, lat: true, lng: true, difficulty: true })
  .extend({ id: routeId });
export type ListedRow = z.infer<typeof listedRowSchema>;

/** What published descriptions say. All of it is model-labelled. */
export const reportedRowSchema = routeFactsSchema
  .pick({
    dayFrom: true,
    dayTo: true,
    dayTakes: true,
    dayMin: true,
    dayAscentM: true,
    dayTop: true,
    parkingLat: true,
    parkingLng: true,
    parkingName: true,
    approachMin: true,
    durationMin: true,
    descentMin: true,
    wayDown: true,
    season: true,
    usesLift: true,
    lift: true,
    hut: true,
    earlyExit: true,
    cautions: true,
    features: true,
    aspect: true,
    closure: true,
  })
  .partial()
  .extend({
    id: routeId,
    /** Pages seldom say which stretch they count, so these serve only where none is measured. */
    cable: routeFactsSchema
      .pick({ startAltM: true, exitAltM: true, gainM: true, lengthM: true })
      .partial()
      .optional(),
    /** Present where the route is not usually climbed upwards. */
    direction: z.enum(['down', 'across']).optional(),
    reading: z.array(z.httpUrl()).min(1),
  });
export type ReportedRow = z.infer<typeof reportedRowSchema>;

/** The first five stand in where a row lacks the fact of that name. */
const roughSchema = z.object({
  lengthM: z.int(),
  gainM: z.int(),
  approachMin: z.int(),
  approachLengthM: z.int(),
  approachAscentM: z.int(),
  /** From the exit on to the summit among the landmarks. */
  summitLengthM: z.int(),
  summitAscentM: z.int(),
  /** From that summit, or else the exit, to where the approach began. It is no way down. */
  backMin: z.int(),
  backAscentM: z.int(),
});

/** What the survey works out. */
export const measuredRowSchema = routeFactsSchema
  .pick({
    lat: true,
    lng: true,
    startKnown: true,
    startAltM: true,
    exitLat: true,
    exitLng: true,
    exitAltM: true,
    lengthM: true,
    gainM: true,
    altMinM: true,
    altMaxM: true,
    aspect: true,
    horizon: true,
    landmarks: true,
    hut: true,
    dayFrom: true,
    approachMin: true,
    approachLengthM: true,
    approachAscentM: true,
  })
  .partial()
  .extend({
    id: routeId,
    /** Figures that are good enough to estimate the day from, but not to show. */
    rough: roughSchema.partial().optional(),
  });
export type MeasuredRow = z.infer<typeof measuredRowSchema>;
