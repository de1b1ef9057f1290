import { isBareTick, isPublic } from '@cengia/core/checkins';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { SyncedRecords } from '../../records/syncedRecords';
import { checkIns } from '../../tables/checkins';
import { followCheckIn, noteIfShared } from '../photos/privacy';
import { dropReports } from '../posts/reports';
import { adjustTotals } from '../routes/queries';
import { rankMember, rankRoute } from '../scores/standings';
import { refreshStatsAtCommit, withholdBadges } from '../scores/stats';
import { refreshVote } from '../scores/votes';
import { firstShownDay } from '../sightings/find';
import { noteSightings } from '../sightings/hazards';

export const checkInRecords = new SyncedRecords({
  type: 'checkIn',
  table: checkIns,
  key: ['id'],
  owner: 'userId',
  guards: { keptPrivate: true },

  beforeRemove(ctx, checkIn) {
    dropReports(ctx, { targetType: 'conditions', targetId: checkIn.id });
    noteIfShared(ctx, checkIn);
  },

  // A tick of a route that is already logged is never stored, so a merge leaves none either.
  beforeMove(ctx, { userId, routeId }, into): void {
    const [, ...later] = ctx.db
      .select()
      .from(checkIns)
      .where(and(eq(checkIns.userId, userId), inArray(checkIns.routeId, [routeId, into])))
      .orderBy(checkIns.createdAt, sql`rowid`)
      .all();

    for (const tick of later.filter(isBareTick)) checkInRecords.remove(ctx, tick);
  },

  afterChange(ctx, { id, userId, routeId }, { before, after }) {
    const shown = [before, after].flatMap((state) => (state && isPublic(state) ? state : []));
    const rankedDays = shown.map(({ date }) => date);
    const checkinCount =
      Number(after?.keptPrivate === false) - Number(before?.keptPrivate === false);

    const isSighting = shown.some(
      ({ conditions, date }) => conditions.length > 0 && date >= firstShownDay(ctx),
    );

    for (const day of new Set(rankedDays)) {
      rankMember(ctx, userId, day);
      rankRoute(ctx, routeId, day);
    }

    if (checkinCount !== 0) adjustTotals(ctx, routeId, { checkinCount });
    if (before?.rating || after?.rating) refreshVote(ctx, { userId, routeId });
    if (isSighting) noteSightings(ctx, { routeId });

    const changesPrivacy = before && after && before.keptPrivate !== after.keptPrivate;
    if (changesPrivacy) followCheckIn(ctx, id, after.keptPrivate);

    // After a restore it may come back from an app that knows nothing of privacy.
    if (!before && after?.keptPrivate) {
      checkInRecords.withdrawals.keepFor(ctx, { id }, { keptPrivate: true });
    }

    if (changesPrivacy && after.keptPrivate) withholdBadges(ctx, userId);
    else refreshStatsAtCommit(ctx, userId);
  },
});
