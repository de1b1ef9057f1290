import { SyncedRecords } from '../../records/syncedRecords';
import { checkIns } from '../../tables/checkins';
import { adjustTotals } from '../routes/queries';
import { rankMember, rankRoute } from '../scores/standings';
import { refreshStats } from '../scores/stats';
import { refreshVote } from '../scores/votes';
import { noteSightings } from '../sightings/hazards';

export const checkInRecords = new SyncedRecords({
  type: 'checkIn',
  table: checkIns,
  key: ['id'],
  owner: 'userId',

  afterChange(ctx, { userId, routeId }, { before, after }) {
    const rankedDays = [before, after].flatMap((state) =>
      state?.imported === false ? state.date : [],
    );

    for (const day of new Set(rankedDays)) {
      rankMember(ctx, userId, day);
      rankRoute(ctx, routeId, day);
    }

    if (!before || !after) adjustTotals(ctx, routeId, { checkinCount: after ? 1 : -1 });
    if (before?.rating || after?.rating) refreshVote(ctx, { userId, routeId });
    if (before?.conditions.length || after?.conditions.length) noteSightings(ctx, { routeId });
    refreshStats(ctx, userId);
  },
});
