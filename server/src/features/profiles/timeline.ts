import { type Page, PAGE_SIZE } from '@cengia/core/api';
import { latestFirst } from '@cengia/core/days';
import { oncePer } from '@cengia/core/memo';
import type { Activity } from '@cengia/core/profiles';
import { and, desc, eq, lt, or, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { checkIns, isPublicClimb, publicClimbColumns } from '../../tables/checkins';
import { photos } from '../../tables/photos';
import { reviews } from '../../tables/reviews';
import { tips } from '../../tables/tips';
import { withDaysOnly } from '../posts/dayOnly';
import { badgesOf } from '../scores/badges';
import { ALL_TIME, romeDay, spanOf } from '../scores/periods';
import { requireMember } from './queries';

type PostTable = typeof reviews | typeof photos | typeof tips;
type Search = Record<'userId' | 'date' | 'createdAt' | 'id' | 'startsAt' | 'endsAt', string>;

const cursorKey = z.tuple([z.iso.date(), z.string(), z.string()]);

const END_OF_TIME = [ALL_TIME.lastDay, ALL_TIME.endsAt, ''] as const;

const given = sql.placeholder;

const climbsBefore = oncePer((db: Db) => {
  const order = [checkIns.date, checkIns.createdAt, checkIns.id];
  const beforeCursor = sql`${order} < (${given('date')}, ${given('createdAt')}, ${given('id')})`;

  return db
    .select(publicClimbColumns)
    .from(checkIns)
    .where(and(eq(checkIns.userId, given('userId')), isPublicClimb, beforeCursor))
    .orderBy(...order.map(desc))
    .limit(PAGE_SIZE + 1)
    .prepare();
});

/** Finds visible posts from before the cursor's day, or from earlier on it. */
function postsBefore<const Kind, Table extends PostTable>(
  kind: Kind,
  table: Table,
): (ctx: Context, search: Search) => (Table['$inferSelect'] & { kind: Kind; date: string })[] {
  const posts: PostTable = table;
  const cameEarlier = sql`(${posts.createdAt}, ${posts.id}) < (${given('createdAt')}, ${given('id')})`;

  const query = oncePer((db: Db) =>
    db
      .select()
      .from(posts)
      .where(
        and(
          eq(posts.userId, given('userId')),
          eq(posts.status, 'visible'),
          lt(posts.createdAt, given('endsAt')),
          or(lt(posts.createdAt, given('startsAt')), cameEarlier),
        ),
      )
      .orderBy(desc(posts.createdAt), desc(posts.id))
      .limit(PAGE_SIZE + 1)
      .prepare(),
  );

  return (ctx, search) =>
    query(ctx.db)
      .all(search)
      .map((post) => ({ ...post, kind, date: romeDay(post.createdAt) }));
}

const POSTS = [
  postsBefore('review', reviews),
  postsBefore('tip', tips),
  postsBefore('photo', photos),
];

function sortKey({ date, createdAt, id }: Pick<Activity, 'date' | 'createdAt' | 'id'>): string {
  return date + createdAt + id;
}

function badgeSteps(ctx: Context, userId: string): Activity[] {
  return badgesOf(ctx, userId, 'others').map(({ code, earnedAt }) => ({
    kind: 'badge',
    id: code,
    code,
    date: romeDay(earnedAt),
    createdAt: earnedAt,
  }));
}

export function loadTimeline(ctx: Context, userId: string, cursor?: string): Page<Activity> {
  if (requireMember(ctx, userId).suspendedAt) return { items: [], next: null };

  const [date, createdAt, id] = readCursor(ctx, cursor, cursorKey) ?? END_OF_TIME;
  const search = { userId, date, createdAt, id, ...(cursor ? spanOf(date, date) : ALL_TIME) };

  const steps: Activity[] = [
    ...climbsBefore(ctx.db)
      .all(search)
      .map((climb) => ({ ...climb, kind: 'checkIn' as const })),
    ...POSTS.flatMap((find): Activity[] => find(ctx, search)),
    ...badgeSteps(ctx, userId).filter((badge) => sortKey(badge) < sortKey(search)),
  ];

  const page = toPage(steps.sort(latestFirst(sortKey)), PAGE_SIZE, (last) =>
    writeCursor(ctx, last.date, last.createdAt, last.id),
  );

  return withDaysOnly(page);
}
