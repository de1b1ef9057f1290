import { z } from 'zod';

import { checkInSchema, DATE_PRECISIONS, knownDate } from '../../checkins';
import { daysBetween } from '../../days';
import { GRADES } from '../../routes';
import type { FoundClimb } from '../found';
import { MEGABYTE } from '../limits';
import { FileFault } from './fault';
import type { Format } from './format';
import { textOf } from './text';

const LATEST_FORMAT = 1;

const climbSchema = checkInSchema
  .pick({
    date: true,
    note: true,
    rating: true,
    times: true,
    partners: true,
    keptPrivate: true,
    imported: true,
    createdAt: true,
  })
  .extend({
    datePrecision: z.enum(DATE_PRECISIONS).optional(),
    conditions: checkInSchema.shape.conditions.default([]),
  });

const ownRouteSchema = z.object({
  id: z.string(),
  name: z.string(),
  place: z.string().nullable(),
  difficulty: z.literal(GRADES).nullable(),
  gainM: z.int().nullable(),
  altMaxM: z.int().nullable(),
  note: z.string().nullable(),
});

const envelopeSchema = z.object({ format: z.int(), exportedAt: z.string(), records: z.unknown() });

const recordsSchema = z.object({
  checkIn: z.array(climbSchema.extend({ routeId: z.string(), routeName: z.string().optional() })),
  ownRoute: z.array(ownRouteSchema).default([]),
  ownClimb: z.array(climbSchema.extend({ ownRouteId: z.string() })).default([]),
});

function foundOf(climb: z.infer<typeof climbSchema>): Pick<FoundClimb, 'date' | 'details'> {
  const { date, imported, createdAt, note, rating, conditions, times, partners, keptPrivate } =
    climb;

  // Before there were precisions, a tick held the day it was made on until it was given its own.
  const isTick = imported && Math.abs(daysBetween(date, createdAt.slice(0, 10))) <= 1;
  const { datePrecision = isTick ? 'unknown' : 'day' } = climb;

  return {
    date: knownDate({ date, datePrecision }),
    details: { note, rating, conditions, times, partners, keptPrivate },
  };
}

function read(bytes: Uint8Array, file: string): { climbs: FoundClimb[] } {
  const envelope = envelopeSchema.safeParse(JSON.parse(textOf(bytes))).data;
  if (!envelope) throw new FileFault('other_format');
  if (envelope.format > LATEST_FORMAT) throw new FileFault('newer_export');

  const { checkIn, ownRoute, ownClimb } = recordsSchema.parse(envelope.records);
  const ownRoutes = new Map(ownRoute.map(({ id, ...facts }) => [id, facts]));

  const checkIns = checkIn.map(({ routeId, routeName = routeId, ...climb }): FoundClimb => ({
    source: { file, text: routeName },
    verdict: { is: 'route', routeId },
    ...foundOf(climb),
  }));

  const ownClimbs = ownClimb.flatMap(({ ownRouteId, ...climb }): FoundClimb[] => {
    const asOwn = ownRoutes.get(ownRouteId);

    return asOwn
      ? [{ source: { file, text: asOwn.name }, verdict: { is: 'own' }, asOwn, ...foundOf(climb) }]
      : [];
  });

  return { climbs: [...checkIns, ...ownClimbs] };
}

/** The app's own export: `data.json` in its archive, or that file alone, as it first was. */
export const ownExportFormat: Format = {
  names: /\.json$/i,
  inArchives: /^(?:[^/]+\/)?data\.json$/,
  maxBytes: 64 * MEGABYTE,
  read,
};
