import { type NewReport, type Report, REPORTS_TO_HIDE, type TargetKey } from '@cengia/core/reports';
import { and, count, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { found, Refusal } from '../../http/refusal';
import { reports, reportsOn } from '../../tables/reports';
import { markChanged } from '../sync/changes';
import { Ownership } from '../sync/ownership';
import { findTarget, hideTarget, restoreTarget } from './targets';

const ownReport = new Ownership<Report>(
  'report',
  finderBy(reports, reports.id),
  (report, userId) => report.reporterId === userId,
);

export function countOpenReports(ctx: Context, key: TargetKey): number {
  const open = ctx.db.select({ count: count() }).from(reports).where(reportsOn(key, 'open')).get();

  return open?.count ?? 0;
}

function earlierReport(ctx: Context, reporterId: string, key: TargetKey): Report | undefined {
  return ctx.db
    .select()
    .from(reports)
    .where(and(eq(reports.reporterId, reporterId), reportsOn(key)))
    .get();
}

export function createReport(ctx: Context, reporterId: string, input: NewReport): Report {
  const existing =
    ownReport.beforeCreate(ctx, reporterId, input.id) ?? earlierReport(ctx, reporterId, input);
  if (existing) return existing;

  const target = found(findTarget(ctx, input));
  if (target.userId === reporterId) {
    throw new Refusal(403, 'own_content', 'You cannot report what you posted yourself');
  }

  // Hidden with no open report means that a moderator has ruled, and need not be asked again.
  const openBefore = countOpenReports(ctx, input);
  const status = target.status === 'hidden' && openBefore === 0 ? 'hidden' : 'open';

  const report: Report = { ...input, reporterId, status, createdAt: ctx.now().toISOString() };
  ctx.db.insert(reports).values(report).run();
  markChanged(ctx, reporterId, 'report', report.id);

  if (openBefore + 1 >= REPORTS_TO_HIDE) hideTarget(ctx, target);

  return report;
}

export function forgetReports(ctx: Context, userId: string): void {
  const made = ctx.db.delete(reports).where(eq(reports.reporterId, userId)).returning().all();

  // An item that has lost its last open report leaves the queue, so it cannot stay hidden.
  for (const report of made) {
    const leftQueue = report.status === 'open' && countOpenReports(ctx, report) === 0;
    const target = leftQueue && findTarget(ctx, report);

    if (target) restoreTarget(ctx, target);
  }
}
