import type { Page } from '@cengia/core/api';
import { type Change, recordSchemas, type RecordType } from '@cengia/core/sync';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import { fixedLimit } from '../../db/limit';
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
    .limit(fixedLimit(CHANGES_PER_PAGE + 1)),
);

const compiledSchemas: Partial<Record<RecordType, z.ZodType>> = {};

function compiledSchemaOf(type: RecordType): z.ZodType {
  return (compiledSchemas[type] ??= z.compile(recordSchemas[type]));
}

export function loadersOf(features: readonly Feature[]): RecordLoaders {
  return features.reduce<RecordLoaders>(
    (loaders, feature) => ({ ...loaders, ...feature.records }),
    {},
  );
}

/** A member's records that changed after the cursor, each as it stands now. */
export function pull(
  ctx: Context,
  loaders: RecordLoaders,
  userId: string,
  cursor: number,
): Page<Change> {
  const rows = changesAfter(ctx.db).all({ userId, seq: cursor });
  const page = toPage(rows, CHANGES_PER_PAGE, (last) => String(last.seq));

  const items = page.items.map(({ seq, type, id }) => {
    const row = loaders[type]?.(ctx, userId, id);

    // Parsing drops any column that is not part of the record.
    return { seq, type, id, record: row ? compiledSchemaOf(type).parse(row) : null };
  });

  return { items, next: page.next };
}
