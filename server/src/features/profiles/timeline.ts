import { type Page, PAGE_SIZE } from '@cengia/core/api';
import { latestFirst } from '@cengia/core/days';
import { type Activity, activitySchema } from '@cengia/core/profiles';
import type { Contribution } from '@cengia/core/scores';
import { and, type Column, desc, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import { fixedLimit } from '../../db/limit';
import { prepared } from '../../db/prepared';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { checkIns } from '../../tables/checkins';
import { photos } from '../../tables/photos';
import { reviews } from '../../tables/reviews';
import { tips } from '../../tables/tips';
import { badgesOf } from '../scores/badges';
import { events } from '../scores/events';
import { romeDay } from '../scores/periods';

const cursorKey = z.tuple([z.string(), z.string(), z.string()]);
const END_OF_TIME = ['9999-12-31', '', ''] as const;

// What counts is just what is public: nothing hidden, and no imported climb, which has no date.
// The page is picked before anything is joined, or SQLite would read the member's whole history.
const contributionsBefore = prepared((db) => {
  const page = db
    .select()
    .from(events)
    .where(
      and(
        eq(events.userId, sql.placeholder('userId')),
        sql`(${events.day}, ${events.createdAt}, ${events.sourceId})
          < (${sql.placeholder('date')}, ${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(desc(events.day), desc(events.createdAt), desc(events.sourceId))
    .limit(fixedLimit(PAGE_SIZE + 1))
    .as('page');

  const isSource = (kind: Contribution, id: Column): SQL | undefined =>
    and(eq(page.kind, kind), eq(id, page.sourceId));

  return db
    .select({
      kind: page.kind,
      id: page.sourceId,
      date: page.day,
      createdAt: page.createdAt,
      routeId: page.routeId,
      rating: sql`coalesce(${checkIns.rating}, ${reviews.rating})`,
      conditions: checkIns.conditions,
      text: sql`coalesce(${reviews.text}, ${tips.text})`,
      mediaId: photos.mediaId,
    })
    .from(page)
    .leftJoin(checkIns, isSource('checkIn', checkIns.id))
    .leftJoin(reviews, isSource('review', reviews.id))
    .leftJoin(tips, isSource('tip', tips.id))
    .leftJoin(photos, isSource('photo', photos.id));
});

function sortKey({ date, createdAt, id }: Pick<Activity, 'date' | 'createdAt' | 'id'>): string {
  return date + createdAt + id;
}

function badgeSteps(ctx: Context, userId: string): Activity[] {
  return badgesOf(ctx, userId).map(({ code, earnedAt }) => ({
    kind: 'badge',
    id: code,
    code,
    date: romeDay(earnedAt),
    createdAt: earnedAt,
  }));
}

export function loadTimeline(ctx: Context, userId: string, cursor?: string): Page<Activity> {
  const [date, createdAt, id] = readCursor(cursor, cursorKey) ?? END_OF_TIME;
  const mark = { date, createdAt, id };

  const contributions = contributionsBefore(ctx.db)
    .all({ userId, ...mark })
    .map((row) => activitySchema.parse(row));
  const badges = badgeSteps(ctx, userId).filter((badge) => sortKey(badge) < sortKey(mark));
  const steps = [...contributions, ...badges].sort(latestFirst(sortKey));

  return toPage(steps, PAGE_SIZE, (last) => writeCursor(last.date, last.createdAt, last.id));
}
