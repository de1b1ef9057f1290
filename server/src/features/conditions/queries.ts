import type { ConditionReport, NewConditionReport } from '@cengia/core/conditions';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { idTaken } from '../../http/refusal';
import { madeBefore } from '../../records/ownership';
import { SyncedRecords } from '../../records/syncedRecords';
import { checkIns } from '../../tables/checkins';
import { conditionReports, hiddenSightings } from '../../tables/conditions';
import { refuseFullDay, refuseFuture } from '../checkins/limits';
import { checkInRecords } from '../checkins/records';
import { dropReports } from '../posts/reports';
import { requireRouteId } from '../routes/queries';
import { noteSightings } from '../sightings/hazards';

export const conditionRecords = new SyncedRecords({
  type: 'conditionReport',
  table: conditionReports,
  key: ['id'],
  owner: 'userId',
  beforeRemove: (ctx, { id }) => dropReports(ctx, { targetType: 'conditions', targetId: id }),
  afterChange: noteSightings,
});

export const hiddenRecords = new SyncedRecords({
  type: 'hiddenSighting',
  table: hiddenSightings,
  key: ['userId', 'id'],
  owner: 'userId',
  restricts: true,

  afterChange(ctx, { id }) {
    for (const table of [checkIns, conditionReports]) {
      const seen = ctx.db.select({ routeId: table.routeId }).from(table).where(eq(table.id, id));
      for (const sighting of seen.all()) noteSightings(ctx, sighting);
    }
  },
});

export function createConditionReport(
  ctx: Context,
  userId: string,
  input: NewConditionReport,
): ConditionReport {
  const existing = madeBefore(ctx, conditionRecords, userId, input.id);
  if (existing) return existing;
  if (checkInRecords.find(ctx, input)) throw idTaken();

  const sameDay = and(eq(conditionReports.userId, userId), eq(conditionReports.date, input.date));

  requireRouteId(ctx, input.routeId);
  refuseFuture(ctx, input.date);
  refuseFullDay(ctx.db.select().from(conditionReports).where(sameDay).all(), input.routeId);

  return conditionRecords.insert(ctx, { ...input, userId, createdAt: ctx.now().toISOString() });
}
