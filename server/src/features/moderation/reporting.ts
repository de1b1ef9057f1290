import {
  type NewReport,
  type Report,
  REPORTS_PER_DAY,
  REPORTS_TO_HIDE,
  type TargetKey,
} from '@cengia/core/reports';
import { HAZARDS } from '@cengia/core/routes';
import { and, between, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { countRows } from '../../db/count';
import type { Steps } from '../../db/transaction';
import { found, Refusal } from '../../http/refusal';
import { madeBefore } from '../../records/ownership';
import { reports, reportsOn } from '../../tables/reports';
import { reportRecords } from '../posts/reports';
import { romeDay, secondsLeftInRomeDay, spanOf } from '../scores/periods';
import { hideTarget, restoreTarget } from './hiding';
import { findTarget, type Target } from './targets';

export function countOpenReports(ctx: Context, key: TargetKey): number {
  return countRows(ctx.db, reports, reportsOn(key, 'open'));
}

function earlierReport(ctx: Context, reporterId: string, key: TargetKey): Report | undefined {
  return ctx.db
    .select()
    .from(reports)
    .where(and(eq(reports.reporterId, reporterId), reportsOn(key)))
    .get();
}

function checkQuota(ctx: Context, reporterId: string): void {
  const today = romeDay(ctx.now());
  const { startsAt, endsAt } = spanOf(today, today);
  const todays = and(
    eq(reports.reporterId, reporterId),
    between(reports.createdAt, startsAt, endsAt),
  );

  if (countRows(ctx.db, reports, todays) >= REPORTS_PER_DAY) {
    const message = `You can send at most ${REPORTS_PER_DAY} reports a day`;
    throw new Refusal(403, 'report_quota', message, secondsLeftInRomeDay(ctx.now().toISOString()));
  }
}

/** Only a moderator takes such a warning down. */
function warnsOfHazard(target: Target): boolean {
  return target.type === 'conditions' && HAZARDS.some((each) => target.conditions.includes(each));
}

export function createReport(ctx: Context, reporterId: string, input: NewReport): Report {
  const existing =
    madeBefore(ctx, reportRecords, reporterId, input.id) ?? earlierReport(ctx, reporterId, input);
  if (existing) return existing;

  const target = found(findTarget(ctx, input));
  if (target.userId === reporterId) {
    throw new Refusal(403, 'own_content', 'You cannot report what you posted yourself');
  }

  checkQuota(ctx, reporterId);

  // Hidden with no open report means that a moderator has ruled, and need not be asked again.
  const openBefore = countOpenReports(ctx, input);
  const status = target.hidden && openBefore === 0 ? 'hidden' : 'open';

  const createdAt = ctx.now().toISOString();
  const report = reportRecords.insert(ctx, { ...input, reporterId, status, createdAt });

  if (openBefore + 1 >= REPORTS_TO_HIDE && !warnsOfHazard(target)) hideTarget(ctx, target);

  return report;
}

/** Takes back the open reports of a member who is suspended or deleted. */
export function* withdrawReports(ctx: Context, userId: string): Steps {
  const theirs = and(eq(reports.reporterId, userId), eq(reports.status, 'open'));

  for (const { id } of ctx.db.select({ id: reports.id }).from(reports).where(theirs).all()) {
    // A moderator may have ruled since the last step.
    const report = reportRecords.find(ctx, { id });
    if (report?.status !== 'open') continue;

    reportRecords.remove(ctx, report);

    // An item that has lost its last open report leaves the queue, so it cannot stay hidden.
    const target = countOpenReports(ctx, report) === 0 && findTarget(ctx, report);
    if (target) restoreTarget(ctx, target);
    yield;
  }
}
