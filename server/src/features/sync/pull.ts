import type { Reply } from '@cengia/core/api';
import { oncePer } from '@cengia/core/memo';
import type { syncApi } from '@cengia/core/sync';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { toPage } from '../../http/paging';
import { changes } from '../../tables/sync';
import { type Feature, recordsOf } from '../feature';
import { currentEpoch } from './epochs';

const CHANGES_PER_PAGE = 500;

/** A member's records that changed after the cursor, each as it stands now. */
type Pull = (ctx: Context, userId: string, cursor: number) => Reply<typeof syncApi.pull>;

const changesAfter = oncePer((db: Db) =>
  db
    .select({ seq: changes.seq, type: changes.type, id: changes.id, stamps: changes.stamps })
    .from(changes)
    .where(
      and(
        eq(changes.userId, sql.placeholder('userId')),
        gt(changes.seq, sql.placeholder('cursor')),
      ),
    )
    .orderBy(changes.seq)
    .limit(CHANGES_PER_PAGE + 1)
    .prepare(),
);

export function pullFrom(features: readonly Feature[]): Pull {
  const byType = new Map(recordsOf(features).map((records) => [records.type, records]));

  return (ctx, userId, cursor) => {
    const rows = changesAfter(ctx.db).all({ userId, cursor });
    const page = toPage(rows, CHANGES_PER_PAGE, (last) => String(last.seq));

    const items = page.items.map(({ seq, type, id, stamps }) => {
      const record = byType.get(type)?.read(ctx, userId, id) ?? null;

      return { seq, type, id, record, stamps: stamps ?? undefined };
    });

    return { items, next: page.next, epoch: currentEpoch(ctx) };
  };
}
