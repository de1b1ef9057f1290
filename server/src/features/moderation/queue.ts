import type { Page } from '@cengia/core/api';
import type { HiddenItem, JudgedItem, ReportedItem } from '@cengia/core/moderation';
import type { Report, ReportTarget } from '@cengia/core/reports';
import {
  and,
  count,
  desc,
  eq,
  not,
  notExists,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { found } from '../../http/refusal';
import { checkIns, isPublicClimb } from '../../tables/checkins';
import { conditionReports } from '../../tables/conditions';
import { lists } from '../../tables/lists';
import { authorColumns, isInactive, users } from '../../tables/members';
import { photos } from '../../tables/photos';
import { hidings, reports, reportsOn } from '../../tables/reports';
import { reviews } from '../../tables/reviews';
import { tips } from '../../tables/tips';
import { countOpenReports } from './reporting';
import { findTarget, type Target } from './targets';

const ITEMS_A_PAGE = 20;
const REASONS_SHOWN = 10;

const cursorKey = z.tuple([z.string(), z.string()]);

/** The reports of an item that others no longer see wait outside the queue, in case it returns. */
function isStillPublic(db: Db): (SQL | undefined)[] {
  const unseen = (id: SQLiteColumn, authorId: SQLiteColumn, isWithdrawn?: SQL): SQLWrapper =>
    db
      .select({ id })
      .from(id.table)
      .innerJoin(users, eq(users.id, authorId))
      .where(and(eq(id, reports.targetId), or(isInactive, isWithdrawn)));

  // Members choose their ids, so one names an item only together with its type.
  const unseenByType: Record<ReportTarget, SQLWrapper[]> = {
    photo: [unseen(photos.id, photos.userId, eq(photos.keptPrivate, true))],
    review: [unseen(reviews.id, reviews.userId, eq(reviews.deleted, true))],
    tip: [unseen(tips.id, tips.userId)],
    conditions: [
      unseen(
        checkIns.id,
        checkIns.userId,
        or(eq(checkIns.conditions, []), sql`not (${isPublicClimb})`),
      ),
      unseen(conditionReports.id, conditionReports.userId),
    ],
    profile: [
      db
        .select()
        .from(users)
        .where(and(eq(users.id, reports.targetId), isInactive)),
    ],
    list: [unseen(lists.id, lists.ownerId, not(lists.shared))],
  };

  return Object.entries(unseenByType).map(([type, items]) =>
    or(sql`${reports.targetType} <> ${type}`, and(...items.map(notExists))),
  );
}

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

  return db
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.status, 'open'),
        sql`${place} > (${createdAt}, ${id})`,
        notExists(db.select().from(other).where(earlier)),
        ...isStillPublic(db),
      ),
    )
    .orderBy(reports.createdAt, reports.id)
    .limit(ITEMS_A_PAGE + 1)
    .all();
}

function commonestReasons({ db }: Context, reportsCounted?: SQL): JudgedItem['reasons'] {
  return db
    .select({ reason: reports.reason, count: count() })
    .from(reports)
    .where(reportsCounted)
    .groupBy(reports.reason)
    .orderBy(desc(count()), reports.reason)
    .limit(REASONS_SHOWN)
    .all();
}

function present(ctx: Context, target: Target, status: Report['status']): JudgedItem {
  const key = { targetType: target.type, targetId: target.id };
  const author = ctx.db.select(authorColumns).from(users).where(eq(users.id, target.userId)).get();

  return {
    ...key,
    routeId: target.routeId ?? null,
    author: found(author),
    content: target,
    reasons: commonestReasons(ctx, reportsOn(key, status)),
  };
}

export function reportedItems(ctx: Context, cursor?: string): Page<ReportedItem> {
  const rows = firstOpenReports(ctx, readCursor(ctx, cursor, cursorKey));
  const page = toPage(rows, ITEMS_A_PAGE, (last) => writeCursor(ctx, last.createdAt, last.id));

  const items = page.items.flatMap((first) => {
    const target = findTarget(ctx, first);
    if (!target) return [];

    return {
      ...present(ctx, target, 'open'),
      hidden: target.hidden,
      reportCount: countOpenReports(ctx, first),
      firstReportedAt: first.createdAt,
    };
  });

  return { items, next: page.next };
}

/** Without those that reports alone have hidden, which wait in the queue. */
export function hiddenItems(ctx: Context, cursor?: string): Page<HiddenItem> {
  const [before, id] = readCursor(ctx, cursor, cursorKey) ?? ['9999', ''];
  const isOpen = and(
    eq(reports.targetType, hidings.targetType),
    eq(reports.targetId, hidings.targetId),
    eq(reports.status, 'open'),
  );

  const rows = ctx.db
    .select()
    .from(hidings)
    .where(
      and(
        sql`(${hidings.hiddenAt}, ${hidings.targetId}) < (${before}, ${id})`,
        notExists(ctx.db.select().from(reports).where(isOpen)),
      ),
    )
    .orderBy(desc(hidings.hiddenAt), desc(hidings.targetId))
    .limit(ITEMS_A_PAGE + 1)
    .all();
  const page = toPage(rows, ITEMS_A_PAGE, (last) => writeCursor(ctx, last.hiddenAt, last.targetId));

  const items = page.items.flatMap((hiding) => {
    const target = findTarget(ctx, hiding);

    return target?.hidden ? { ...present(ctx, target, 'hidden'), ...hiding } : [];
  });

  return { items, next: page.next };
}
