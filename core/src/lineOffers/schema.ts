import { z } from 'zod';

import { instant, recordId, routeId } from '../fields';
import { authorSchema } from '../members';
import { routeSchema } from '../routes';
import type { Segment } from '../tracks';

export const OFFER_STATUSES = ['open', 'accepted', 'declined'] as const;

/** How many of one member's lines may wait for a moderator at a time. */
export const OPEN_OFFERS_MAX = 10;

/** A point every 10 m for 20 km. */
export const OFFERED_POINTS_MAX = 2000;

const pointSchema = z.tuple([
  z.number().min(-90).max(90),
  z.number().min(-180).max(180),
  z.int().min(-500).max(9000).nullable(),
]);

/** It has no room for a time, or for anything else that a device records. */
const offeredLineSchema = z
  .object({
    /** Latitude, longitude and height, in the order that they were walked. */
    points: z.array(pointSchema).min(2).max(OFFERED_POINTS_MAX),
    /** The indexes of the points at which the cable starts and ends. The rest is walk. */
    cable: z.tuple([z.int().min(0), z.int()]),
  })
  .refine(({ points, cable: [start, end] }) => start < end && end < points.length, {
    path: ['cable'],
    error: 'The cable must start at one point of the line, and end at a later one',
  })
  .refine(({ points }) => new Set(points.map(([lat, lng]) => `${lat} ${lng}`)).size > 1, {
    path: ['points'],
    error: 'The line must have two different points',
  });
export type OfferedLine = z.infer<typeof offeredLineSchema>;

/** The line as a route's track holds it. */
export function segmentOf({ points, cable: [start, end] }: OfferedLine): Segment {
  return points.map(([lat, lng, heightM], index) => ({
    lat,
    lng,
    heightM,
    ...(index === start && { mark: 'cable start' }),
    ...(index === end && { mark: 'cable end' }),
  }));
}

export const newLineOfferSchema = z.object({ id: recordId, routeId, line: offeredLineSchema });
export type NewLineOffer = z.infer<typeof newLineOfferSchema>;

export const lineOfferSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  line: offeredLineSchema,
  status: z.enum(OFFER_STATUSES),
  createdAt: instant,
});
export type LineOffer = z.infer<typeof lineOfferSchema>;

/** As a moderator sees it: with who offers it, and the route as it stands. */
export const waitingOfferSchema = lineOfferSchema
  .pick({ id: true, line: true, createdAt: true })
  .extend({ author: authorSchema, route: routeSchema });
export type WaitingOffer = z.infer<typeof waitingOfferSchema>;

export const offerDecisionSchema = z.object({
  status: lineOfferSchema.shape.status.exclude(['open']),
});
export type OfferDecision = z.infer<typeof offerDecisionSchema>;
