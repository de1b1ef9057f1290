import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { checkIns } from '../../tables/checkins';
import { conditionReports } from '../../tables/conditions';
import { photos } from '../../tables/photos';
import { reviews } from '../../tables/reviews';
import { tips } from '../../tables/tips';
import { renewEdition } from '../routes/queries';
import { noteSightings } from '../sightings/hazards';
import { rankAuthor, rankMember, rankRoute } from './standings';
import { refreshVote } from './votes';

function* renewPostsOf(ctx: Context, userId: string): Steps {
  const routesIn = (
    table: typeof checkIns | typeof conditionReports | typeof reviews | typeof tips,
  ): { routeId: string }[] =>
    ctx.db
      .selectDistinct({ routeId: table.routeId })
      .from(table)
      .where(eq(table.userId, userId))
      .all();

  for (const route of [checkIns, conditionReports].flatMap(routesIn))
    yield noteSightings(ctx, route);
  for (const { routeId } of routesIn(reviews)) yield renewEdition(ctx, routeId, 'reviews');
  for (const { routeId } of routesIn(tips)) yield renewEdition(ctx, routeId, 'tips');
}

/** Every route, ranking and rating in which a member has a part, once suspended or let back. */
export function* recountMember(ctx: Context, userId: string): Steps {
  yield* renewPostsOf(ctx, userId);

  const climbs = ctx.db
    .selectDistinct({ routeId: checkIns.routeId, date: checkIns.date })
    .from(checkIns)
    .where(eq(checkIns.userId, userId));

  for (const { routeId, date } of climbs.all()) {
    rankMember(ctx, userId, date);
    rankRoute(ctx, routeId, date);
    refreshVote(ctx, { userId, routeId });
    yield;
  }

  for (const table of [reviews, photos, tips]) {
    const posts = ctx.db
      .select({ routeId: table.routeId, createdAt: table.createdAt })
      .from(table)
      .where(eq(table.userId, userId));

    for (const { routeId, createdAt } of posts.all()) {
      rankAuthor(ctx, { userId, createdAt });
      refreshVote(ctx, { userId, routeId });
      yield;
    }
  }
}
