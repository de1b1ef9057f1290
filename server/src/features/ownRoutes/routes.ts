import {
  type NewOwnRoute,
  OWN_ROUTES_MAX,
  type OwnRoute,
  type OwnRouteForm,
} from '@cengia/core/ownRoutes';

import type { Context } from '../../context';
import { madeBefore, requireOwn } from '../../records/ownership';
import { ownRoutes } from '../../tables/ownRoutes';
import { checkRoomForProposal, checkRoomIn } from './limits';
import { ownRouteRecords } from './records';

export function createOwnRoute(ctx: Context, userId: string, input: NewOwnRoute): OwnRoute {
  const existing = madeBefore(ctx, ownRouteRecords, userId, input.id);
  if (existing) return existing;

  checkRoomIn(ctx, ownRoutes, userId, OWN_ROUTES_MAX);
  if (input.proposed) checkRoomForProposal(ctx, userId);

  return ownRouteRecords.insert(ctx, { ...input, userId, createdAt: ctx.now().toISOString() });
}

export function editOwnRoute(
  ctx: Context,
  userId: string,
  id: string,
  changes: Partial<OwnRouteForm>,
): OwnRoute {
  const route = requireOwn(ctx, ownRouteRecords, userId, id);
  if (route.proposed || !changes.proposed) return ownRouteRecords.update(ctx, route, changes);

  checkRoomForProposal(ctx, userId);

  return ownRouteRecords.update(ctx, route, { ...changes, declined: false });
}
