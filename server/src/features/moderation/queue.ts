import type { Page } from '@cengia/core/api';
import type { ReportedItem } from '@cengia/core/moderation';
import type { Report, TargetKey } from '@cengia/core/reports';
import { and, count, desc, eq, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import type { Context } from '../../context';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { found } from '../../http/refusal';
import { authorColumns, isInactive, users } from '../../tables/members';
import { photos } from '../../tables/photos';
import { reports, reportsOn } from '../../tables/reports';
import { reviews } from '../../tables/reviews';
import { tips } from '../../tables/tips';
import { countOpenReports } from './reporting';
import { findTarget, type Target } from './targets';

const ITEMS_A_PAGE = 20;
const REASONS_SHOWN = 10;

const cursorKey = z.tuple([z.string(), z.string()]);

/** The first open report of each item stands for it in the queue. */
function firstOpenReports({ db }: Context, [createdAt, id] = ['', '']): Report[] {
  const other = alias(reports, 'other');
  const place = sql`(${reports.createdAt}, ${reports.id})`;

  const earlier = and(
    eq(other.targetType, reports.targetType),
    eq(other.targetId, reports.targetId),
    eq(other.status, 'open'),
    sql`(${other.createdAt}, ${other.id}) < ${place}`,
  );
  // Its reports wait outside the queue, in case it is posted again.
  const deletedReview = and(
    eq(reports.targetType, 'review'),
    eq(reviews.id, reports.targetId),
    eq(reviews.deleted, true),
  );

  const bySuspendedAuthor = [photos, reviews, tips].map((posts) =>
    db
      .select({ id: posts.id })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.userId))
      .where(and(eq(posts.id, reports.targetId), isInactive)),
  );

  return db
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.status, 'open'),
        sql`${place} > (${createdAt}, ${id})`,
        notExists(db.select().from(other).where(earlier)),
        notExists(db.select().from(reviews).where(deletedReview)),
        ...bySuspendedAuthor.map(notExists),
      ),
    )
    .orderBy(reports.createdAt, reports.id)
    .limit(ITEMS_A_PAGE + 1)
    .all();
}

function commonestReasons({ db }: Context, key: TargetKey): ReportedItem['reasons'] {
  return db
    .select({ reason: reports.reason, count: count() })
    .from(reports)
    .where(reportsOn(key, 'open'))
    .groupBy(reports.reason)
    .orderBy(desc(count()), reports.reason)
    .limit(REASONS_SHOWN)
    .all();
}

function present(ctx: Context, first: Report, target: Target): ReportedItem {
  const author = ctx.db.select(authorColumns).from(users).where(eq(users.id, target.userId)).get();

  return {
    targetType: first.targetType,
    targetId: first.targetId,
    routeId: target.routeId,
    author: found(author),
    content: target,
    hidden: target.status === 'hidden',
    reasons: commonestReasons(ctx, first),
    reportCount: countOpenReports(ctx, first),
    firstReportedAt: first.createdAt,
  };
}

export function reportedItems(ctx: Context, cursor?: string): Page<ReportedItem> {
  const rows = firstOpenReports(ctx, readCursor(ctx, cursor, cursorKey));
  const page = toPage(rows, ITEMS_A_PAGE, (last) => writeCursor(ctx, last.createdAt, last.id));

  const items = page.items.flatMap((first) => {
    const target = findTarget(ctx, first);

    return target ? [present(ctx, first, target)] : [];
  });

  return { items, next: page.next };
}
