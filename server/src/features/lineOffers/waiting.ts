import type { Page } from '@cengia/core/api';
import type { WaitingOffer } from '@cengia/core/lineOffers';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { lineOffers } from '../../tables/lineOffers';
import { authorColumns, isActive, users } from '../../tables/members';
import { presentRoute, requireRoute } from '../routes/queries';

/** Each has its line, and a map of its own on the screen. */
const OFFERS_A_PAGE = 5;

const cursorKey = z.tuple([z.string(), z.string()]);

export function waitingOffers(
  ctx: Context,
  publicUrl: string,
  cursor?: string,
): Page<WaitingOffer> {
  const [createdAt, id] = readCursor(ctx, cursor, cursorKey) ?? ['', ''];
  const pastCursor = sql`(${lineOffers.createdAt}, ${lineOffers.id}) > (${createdAt}, ${id})`;

  const rows = ctx.db
    .select({ ...getTableColumns(lineOffers), author: authorColumns })
    .from(lineOffers)
    .innerJoin(users, eq(users.id, lineOffers.userId))
    .where(and(eq(lineOffers.status, 'open'), isActive, pastCursor))
    .orderBy(lineOffers.createdAt, lineOffers.id)
    .limit(OFFERS_A_PAGE + 1)
    .all()
    .map((row) => ({ ...row, route: presentRoute(requireRoute(ctx, row.routeId), publicUrl) }));

  return toPage(rows, OFFERS_A_PAGE, (last) => writeCursor(ctx, last.createdAt, last.id));
}
