import type { Received, Reply } from '@cengia/core/api';
import type { conditionApi } from '@cengia/core/conditions';
import { z } from 'zod';

import type { Context } from '../../context';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { withDayOnly, withDaysOnly } from '../posts/dayOnly';
import { requireRouteId } from '../routes/queries';
import { findHazards, findPage, SIGHTINGS_A_PAGE } from '../sightings/find';

const cursorKey = z.tuple([z.string(), z.string(), z.string()]);

type Listing = typeof conditionApi.ofRoute;

export function listSightings(
  ctx: Context,
  viewerId: string | null,
  { params, query }: Received<Listing>,
): Reply<Listing> {
  const routeId = requireRouteId(ctx, params.id);
  const before = readCursor(ctx, query.cursor, cursorKey);

  const page = toPage(findPage(ctx, { routeId, viewerId, before }), SIGHTINGS_A_PAGE, (last) =>
    writeCursor(ctx, last.date, last.createdAt, last.id),
  );

  return { ...withDaysOnly(page), hazards: findHazards(ctx, routeId).map(withDayOnly) };
}
