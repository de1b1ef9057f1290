import { oncePer } from '@cengia/core/memo';
import { and, eq, gt, isNull, max, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { ifWritable } from '../../db/transaction';
import { favourites } from '../../tables/favourites';
import { groupMembers } from '../../tables/groups';
import { closures } from '../../tables/inbox';
import { listItems, lists } from '../../tables/lists';
import { users } from '../../tables/members';
import { addNotice } from './notify';

const unheardClosures = oncePer((db: Db) =>
  db
    .select({ routeId: closures.routeId, createdAt: closures.createdAt })
    .from(users)
    .innerJoin(closures, gt(closures.number, users.closuresHeard))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare(),
);

/** The routes among a member's favourites, their lists and their groups' lists. */
function routesPlannedBy({ db }: Context, userId: string): Set<string> {
  const { routeId } = listItems;
  const listed = eq(listItems.listId, lists.id);

  const rows = db
    .select({ routeId: favourites.routeId })
    .from(favourites)
    .where(eq(favourites.userId, userId))
    .union(
      db
        .select({ routeId })
        .from(lists)
        .innerJoin(listItems, listed)
        .where(and(eq(lists.ownerId, userId), isNull(lists.groupId))),
    )
    .union(
      db
        .select({ routeId })
        .from(groupMembers)
        .innerJoin(lists, eq(lists.groupId, groupMembers.groupId))
        .innerJoin(listItems, listed)
        .where(eq(groupMembers.userId, userId)),
    )
    .all();

  return new Set(rows.map((row) => row.routeId));
}

export function latestClosure({ db }: Context): number {
  return (
    db
      .select({ number: max(closures.number) })
      .from(closures)
      .get()?.number ?? 0
  );
}

/** Each member hears of it at their next sync, since thousands can be planning one route. */
export function announceClosure(ctx: Context, routeId: string): void {
  ctx.db.insert(closures).values({ routeId, createdAt: ctx.now().toISOString() }).run();
}

/** Tells a member which of the routes that they plan have closed since they last synced. */
export function catchUpClosures(ctx: Context, userId: string): void {
  const { db } = ctx;
  if (!unheardClosures(db).get({ userId })) return;

  ifWritable(db, () => {
    const planned = routesPlannedBy(ctx, userId);

    for (const { routeId, createdAt } of unheardClosures(db).all({ userId })) {
      if (!planned.has(routeId)) continue;

      addNotice(ctx, { userId, news: { kind: 'route_closed', routeId }, createdAt });
    }

    db.update(users)
      .set({ closuresHeard: latestClosure(ctx) })
      .where(eq(users.id, userId))
      .run();
  });
}
