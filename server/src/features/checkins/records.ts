import { and, eq, inArray, sql } from 'drizzle-orm';

import { SyncedRecords } from '../../records/syncedRecords';
import { checkIns } from '../../tables/checkins';
import { dropReports } from '../posts/reports';
import { adjustTotals } from '../routes/queries';
import { rankMember, rankRoute } from '../scores/standings';
import { refreshStats } from '../scores/stats';
import { refreshVote } from '../scores/votes';
import { firstShownDay } from '../sightings/find';
import { noteSightings } from '../sightings/hazards';

export const checkInRecords = new SyncedRecords({
  type: 'checkIn',
  table: checkIns,
  key: ['id'],
  owner: 'userId',
  beforeRemove: (ctx, { id }) => dropReports(ctx, { targetType: 'conditions', targetId: id }),

  // A tick of a route that is already logged is never stored, so a merge leaves none either.
  beforeMove(ctx, { userId, routeId }, into): void {
    const [, ...later] = ctx.db
      .select()
      .from(checkIns)
      .where(and(eq(checkIns.userId, userId), inArray(checkIns.routeId, [routeId, into])))
      .orderBy(checkIns.createdAt, sql`rowid`)
      .all();

    for (const tick of later.filter(({ imported, note, rating }) => imported && !note && !rating)) {
      checkInRecords.remove(ctx, tick);
    }
  },

  afterChange(ctx, { userId, routeId }, { before, after }) {
    const rankedDays = [before, after].flatMap((state) =>
      state?.imported === false ? state.date : [],
    );

    const isSighting = [before, after].some(
      (state) => state?.conditions.length && state.date >= firstShownDay(ctx),
    );

    for (const day of new Set(rankedDays)) {
      rankMember(ctx, userId, day);
      rankRoute(ctx, routeId, day);
    }

    if (!before || !after) adjustTotals(ctx, routeId, { checkinCount: after ? 1 : -1 });
    if (before?.rating || after?.rating) refreshVote(ctx, { userId, routeId });
    if (isSighting) noteSightings(ctx, { routeId });
    refreshStats(ctx, userId);
  },
});
