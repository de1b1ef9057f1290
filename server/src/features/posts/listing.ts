import type { Page } from '@cengia/core/api';
import type { Author } from '@cengia/core/members';
import { oncePer } from '@cengia/core/memo';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { authorColumns, users } from '../../tables/members';
import type { reviews } from '../../tables/reviews';
import type { tips } from '../../tables/tips';
import { authorIsShown } from '../blocks/visibility';
import { requireRouteId } from '../routes/queries';
import { withDaysOnly } from './dayOnly';

const POSTS_A_PAGE = 20;
const AFTER_EVERY_POST = ['9999', ''];

const cursorKey = z.tuple([z.string(), z.string()]);

type PostTable = typeof reviews | typeof tips;

interface PageRequest {
  params: { id: string };
  query: { cursor?: string };
  caller: { id: string } | null;
}

type Listing<Row> = (ctx: Context, request: PageRequest) => Page<Row & { author: Author }>;

/** Lists a route's posts, newest first, without those that are hidden or by a blocked member. */
export function listingOf<Table extends PostTable>(table: Table): Listing<Table['$inferSelect']> {
  const posts: PostTable = table;
  const before = sql`(${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`;

  const newest = oncePer((db: Db) =>
    db
      .select({ post: posts, author: authorColumns })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.userId))
      .where(
        and(
          eq(posts.routeId, sql.placeholder('routeId')),
          eq(posts.status, 'visible'),
          sql`(${posts.createdAt}, ${posts.id}) < ${before}`,
          authorIsShown,
        ),
      )
      .orderBy(desc(posts.createdAt), desc(posts.id))
      .limit(POSTS_A_PAGE + 1)
      .prepare(),
  );

  return (ctx, { params, query, caller }) => {
    const routeId = requireRouteId(ctx, params.id);
    const [createdAt, id] = readCursor(ctx, query.cursor, cursorKey) ?? AFTER_EVERY_POST;

    const rows = newest(ctx.db).all({ routeId, createdAt, id, viewerId: caller?.id ?? null });
    const signed = rows.map(({ post, author }) => ({ ...post, author }));

    const page = toPage(signed, POSTS_A_PAGE, (last) => writeCursor(ctx, last.createdAt, last.id));

    return withDaysOnly(page);
  };
}
