import type { ConditionReport, NewConditionReport, Sighting } from '@cengia/core/conditions';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { found } from '../../http/refusal';
import { checkIns } from '../../tables/checkins';
import { conditionReports, hiddenSightings } from '../../tables/conditions';
import { refuseFuture } from '../checkins/queries';
import { requireRoute } from '../routes/queries';
import { markChanged } from '../sync/changes';
import { Ownership } from '../sync/ownership';

const ownConditionReport = new Ownership<ConditionReport>(
  'conditionReport',
  finderBy(conditionReports, conditionReports.id),
  (report, userId) => report.userId === userId,
);

export function createConditionReport(
  ctx: Context,
  userId: string,
  input: NewConditionReport,
): ConditionReport {
  const existing = ownConditionReport.beforeCreate(ctx, userId, input.id);
  if (existing) return existing;

  requireRoute(ctx, input.routeId);
  refuseFuture(ctx, input.date);

  const report = { ...input, userId, createdAt: ctx.now().toISOString() };
  ctx.db.insert(conditionReports).values(report).run();
  markChanged(ctx, userId, 'conditionReport', report.id);

  return report;
}

export function removeConditionReport(ctx: Context, userId: string, id: string): void {
  if (!ownConditionReport.beforeRemove(ctx, userId, id)) return;

  ctx.db.delete(conditionReports).where(eq(conditionReports.id, id)).run();
}

export function hideSighting(
  { db }: Context,
  { id, source }: Pick<Sighting, 'id' | 'source'>,
): void {
  const table = source === 'checkIn' ? checkIns : conditionReports;
  const { userId } = found(
    db.select({ userId: table.userId }).from(table).where(eq(table.id, id)).get(),
  );

  db.insert(hiddenSightings).values({ userId, id }).onConflictDoNothing().run();
}

export function forgetConditionReports(ctx: Context, userId: string): void {
  ctx.db.delete(hiddenSightings).where(eq(hiddenSightings.userId, userId)).run();
  ctx.db.delete(conditionReports).where(eq(conditionReports.userId, userId)).run();
}
