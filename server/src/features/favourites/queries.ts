import type { Favourite } from '@cengia/core/favourites';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { favourites } from '../../tables/favourites';
import { requireRoute } from '../routes/queries';
import { markChanged } from '../sync/changes';

const hasKey = and(
  eq(favourites.userId, sql.placeholder('userId')),
  eq(favourites.routeId, sql.placeholder('routeId')),
);

const favouriteByKey = prepared((db) => db.select().from(favourites).where(hasKey));

function findFavourite(ctx: Context, userId: string, routeId: string): Favourite | undefined {
  return favouriteByKey(ctx.db).get({ userId, routeId });
}

export function addFavourite(ctx: Context, userId: string, routeId: string): Favourite {
  const existing = findFavourite(ctx, userId, routeId);
  if (existing) return existing;

  requireRoute(ctx, routeId);

  const favourite = { userId, routeId, createdAt: ctx.now().toISOString() };
  ctx.db.insert(favourites).values(favourite).run();
  markChanged(ctx, userId, 'favourite', routeId);

  return favourite;
}

export function removeFavourite(ctx: Context, userId: string, routeId: string): void {
  const { changes } = ctx.db.delete(favourites).where(hasKey).run({ userId, routeId });

  if (changes > 0) markChanged(ctx, userId, 'favourite', routeId);
}

export function forgetFavourites(ctx: Context, userId: string): void {
  ctx.db.delete(favourites).where(eq(favourites.userId, userId)).run();
}
