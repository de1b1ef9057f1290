import { eq } from 'drizzle-orm';

import { SyncedRecords } from '../../records/syncedRecords';
import { ownClimbs, ownRoutes } from '../../tables/ownRoutes';

export const ownClimbRecords = new SyncedRecords({
  type: 'ownClimb',
  table: ownClimbs,
  key: ['id'],
  owner: 'userId',
});

export const ownRouteRecords = new SyncedRecords({
  type: 'ownRoute',
  table: ownRoutes,
  key: ['id'],
  owner: 'userId',
  guards: { proposed: true },
  beforeRemove: (ctx, { id }) => ownClimbRecords.removeWhere(ctx, eq(ownClimbs.ownRouteId, id)),
});
