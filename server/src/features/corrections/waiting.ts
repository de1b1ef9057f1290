import type { Page } from '@cengia/core/api';
import type { WaitingCorrection } from '@cengia/core/corrections';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { corrections } from '../../tables/corrections';
import { authorColumns, isActive, users } from '../../tables/members';
import { presentRoute, requireRoute } from '../routes/queries';

const CORRECTIONS_A_PAGE = 20;

const cursorKey = z.tuple([z.string(), z.string()]);

export function waitingCorrections(
  ctx: Context,
  publicUrl: string,
  cursor?: string,
): Page<WaitingCorrection> {
  const [createdAt, id] = readCursor(ctx, cursor, cursorKey) ?? ['', ''];
  const pastCursor = sql`(${corrections.createdAt}, ${corrections.id}) > (${createdAt}, ${id})`;

  const rows = ctx.db
    .select({ ...getTableColumns(corrections), author: authorColumns })
    .from(corrections)
    .innerJoin(users, eq(users.id, corrections.userId))
    .where(and(eq(corrections.status, 'open'), isActive, pastCursor))
    .orderBy(corrections.createdAt, corrections.id)
    .limit(CORRECTIONS_A_PAGE + 1)
    .all()
    .map((row) => ({ ...row, route: presentRoute(requireRoute(ctx, row.routeId), publicUrl) }));

  return toPage(rows, CORRECTIONS_A_PAGE, (last) => writeCursor(ctx, last.createdAt, last.id));
}
