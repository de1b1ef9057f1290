import type { Page } from '@cengia/core/api';
import { type Change, recordSchemas } from '@cengia/core/sync';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { toPage } from '../../http/paging';
import type { Feature, RecordLoaders } from '../feature';
import { changes } from './tables';

const CHANGES_PER_PAGE = 500;

const changesAfter = prepared((db) =>
  db
    .select({ seq: changes.seq, type: changes.type, id: changes.id })
    .from(changes)
    .where(
      and(eq(changes.userId, sql.placeholder('userId')), gt(changes.seq, sql.placeholder('seq'))),
    )
    .orderBy(changes.seq)
    .limit(CHANGES_PER_PAGE + 1),
);

export function loadersOf(features: readonly Feature[]): RecordLoaders {
  return features.reduce<RecordLoaders>(
    (loaders, feature) => ({ ...loaders, ...feature.records }),
    {},
  );
}

/** A member's records that changed after `seq`, each as it stands now. */
export function pull(
  ctx: Context,
  loaders: RecordLoaders,
  userId: string,
  seq: number,
): Page<Change> {
  const rows = changesAfter(ctx.db).all({ userId, seq });
  const page = toPage(rows, CHANGES_PER_PAGE, (last) => String(last.seq));

  const items = page.items.map((change) => {
    const row = loaders[change.type]?.(ctx, userId, change.id);

    // Parsing drops any column that is not part of the record.
    return { ...change, record: row ? recordSchemas[change.type].parse(row) : null };
  });

  return { items, next: page.next };
}
