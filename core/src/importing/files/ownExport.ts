import { z } from 'zod';

import { checkInSchema, DATE_PRECISIONS, knownDate } from '../../checkins';
import { daysBetween } from '../../days';
import { recordId } from '../../fields';
import { PHOTO_MAX_MB } from '../../photos';
import { type Exported, readExported } from '../belongings/exported';
import type { FoundClimb } from '../found';
import { MEGABYTE } from '../limits';
import { FileFault } from './fault';
import type { Format } from './format';
import { textOf } from './text';

const LATEST_FORMAT = 1;

/** It names what is left behind, so that a check-in's new field comes back by itself. */
const climbSchema = checkInSchema.omit({ userId: true, routeId: true, importId: true }).extend({
  id: recordId.optional().catch(undefined),
  datePrecision: z.enum(DATE_PRECISIONS).optional(),
  conditions: checkInSchema.shape.conditions.default([]),
});

const envelopeSchema = z.object({ format: z.int(), exportedAt: z.string(), records: z.unknown() });

const recordsSchema = z.object({
  checkIn: z.array(climbSchema.extend({ routeId: z.string(), routeName: z.string().optional() })),
  ownRoute: z.array(z.object({ id: z.string(), routeId: z.string().nullish() })).default([]),
  ownClimb: z.array(climbSchema.extend({ ownRouteId: z.string() })).default([]),
});

function foundOf(
  climb: z.infer<typeof climbSchema>,
): Pick<FoundClimb, 'date' | 'details' | 'exportedId'> {
  const { id, date, datePrecision, imported, createdAt, ...details } = climb;

  // Before there were precisions, a tick held the day it was made on until it was given its own.
  const isTick = imported && Math.abs(daysBetween(date, createdAt.slice(0, 10))) <= 1;
  const precision = datePrecision ?? (isTick ? 'unknown' : 'day');

  return { exportedId: id, date: knownDate({ date, datePrecision: precision }), details };
}

function read(bytes: Uint8Array, file: string): { climbs: FoundClimb[]; exported: Exported } {
  const envelope = envelopeSchema.safeParse(JSON.parse(textOf(bytes))).data;
  if (!envelope) throw new FileFault('other_format');
  if (envelope.format > LATEST_FORMAT) throw new FileFault('newer_export');

  const { checkIn, ownRoute, ownClimb } = recordsSchema.parse(envelope.records);
  const exported = readExported(envelope.records);
  const ownRoutes = new Map(exported.ownRoute.map((route) => [route.id, route]));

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

  // These come with their climbs, or have joined the catalogue.
  for (const { ownRouteId } of ownClimb) ownRoutes.delete(ownRouteId);
  for (const { id, routeId } of ownRoute) if (routeId) ownRoutes.delete(id);

  return {
    climbs: [...checkIns, ...ownClimbs],
    exported: { ...exported, ownRoute: [...ownRoutes.values()] },
  };
}

/** The app's own export: `data.json` in its archive, or that file alone, as it first was. */
export const ownExportFormat: Format = {
  names: /\.json$/i,
  inArchives: /^(?:[^/]+\/)?data\.json$/,
  maxBytes: 64 * MEGABYTE,
  read,
};

/** Hands each photo in an export's archive to `keep`, with its id. Without it they are passed over. */
export function exportedPhotoFormat(
  keep: (id: string, bytes: Uint8Array) => Promise<void>,
): Format {
  return {
    inArchives: /^(?:[^/]+\/)?photos\/[^/]+\/[\da-f-]{36}\.jpg$/,
    maxBytes: PHOTO_MAX_MB * MEGABYTE,
    async read(bytes, path) {
      await keep(path.replace(/^.*\/|\.jpg$/g, ''), bytes);

      return {};
    },
  };
}
