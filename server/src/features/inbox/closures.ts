import { and, eq, isNull } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';

import type { Context } from '../../context';
import { favourites } from '../favourites/tables';
import { groupMembers } from '../groups/tables';
import { listItems, lists } from '../lists/tables';
import { notify } from './notify';

/** Tells everyone who has the route among their favourites, their lists or their groups' lists. */
export function announceClosure(ctx: Context, routeId: string): void {
  const { db } = ctx;
  const listed = and(eq(listItems.listId, lists.id), eq(listItems.routeId, routeId));

  const planners = union(
    db
      .select({ userId: favourites.userId })
      .from(favourites)
      .where(eq(favourites.routeId, routeId)),
    db
      .select({ userId: lists.ownerId })
      .from(lists)
      .innerJoin(listItems, listed)
      .where(isNull(lists.groupId)),
    db
      .select({ userId: groupMembers.userId })
      .from(lists)
      .innerJoin(listItems, listed)
      .innerJoin(groupMembers, eq(groupMembers.groupId, lists.groupId)),
  ).all();

  for (const { userId } of planners) notify(ctx, userId, { kind: 'route_closed', routeId });
}
