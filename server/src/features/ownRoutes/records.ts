import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { SyncedRecords } from '../../records/syncedRecords';
import { ownClimbs, ownRoutes } from '../../tables/ownRoutes';

export const ownClimbRecords = new SyncedRecords({
  type: 'ownClimb',
  table: ownClimbs,
  key: ['id'],
  owner: 'userId',
});

export function removeClimbsOf(ctx: Context, { id }: { id: string }): Steps {
  return ownClimbRecords.removeInSteps(ctx, eq(ownClimbs.ownRouteId, id));
}

export const ownRouteRecords = new SyncedRecords({
  type: 'ownRoute',
  table: ownRoutes,
  key: ['id'],
  owner: 'userId',
  guards: { proposed: true, declined: true, routeId: true },
  beforeRemove: (ctx, route) => Array.from(removeClimbsOf(ctx, route)),
});
