import type { Page } from '@cengia/core/api';
import type { Author } from '@cengia/core/members';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import type { Context } from '../context';
import { readCursor, toPage, writeCursor } from '../http/paging';
import { authorColumns, isActive, users } from '../tables/members';

type Offers = SQLiteTable & Record<'id' | 'userId' | 'createdAt', SQLiteColumn>;
type Waiting<Table extends Offers> = Table['$inferSelect'] & { author: Author };

interface Queue<Table> {
  table: Table;
  isWaiting: SQL;
  pageSize: number;
}

const cursorKey = z.tuple([z.string(), z.string()]);

/** What active members have sent to the moderators, oldest first. */
export function waitingPage<Table extends Offers>(
  ctx: Context,
  { table, isWaiting, pageSize }: Queue<Table>,
  cursor?: string,
): Page<Waiting<Table>> {
  const [createdAt, id] = readCursor(ctx, cursor, cursorKey) ?? ['', ''];
  const pastCursor = sql`(${table.createdAt}, ${table.id}) > (${createdAt}, ${id})`;

  const rows = ctx.db
    .select({ ...getTableColumns<SQLiteTable>(table), author: authorColumns })
    .from<SQLiteTable>(table)
    .innerJoin(users, eq(users.id, table.userId))
    .where(and(isWaiting, isActive, pastCursor))
    .orderBy(table.createdAt, table.id)
    .limit(pageSize + 1)
    .all() as Waiting<Table>[];

  return toPage(rows, pageSize, (last) =>
    writeCursor(ctx, String(last.createdAt), String(last.id)),
  );
}
