import { type Change, recordSchemas, type RecordType } from '@cengia/core/sync';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { fixedLimit } from '../../db/limit';
import { prepared } from '../../db/prepared';
import { toPage } from '../../http/paging';
import { changes } from '../../tables/sync';
import type { Feature } from '../feature';
import { changeJson } from './changeJson';
import { currentEpoch } from './changes';
import { type RecordSources, wanted } from './sources';

const CHANGES_PER_PAGE = 500;

/** As JSON text: a member's records that changed after the cursor, each as it stands now. */
type Pull = (ctx: Context, userId: string, cursor: number) => string;

function parseChange(json: string): Change & { type: RecordType } {
  return JSON.parse(json) as Change & { type: RecordType };
}

export function pullFrom(features: readonly Feature[]): Pull {
  const sources = features.reduce<RecordSources>(
    (all, { records }) => ({ ...all, ...records }),
    {},
  );

  const changesAfter = prepared((db) =>
    db
      .select({ json: changeJson(sources) })
      .from(changes)
      .where(and(eq(changes.userId, wanted.userId), gt(changes.seq, sql.placeholder('cursor'))))
      .orderBy(changes.seq)
      .limit(fixedLimit(CHANGES_PER_PAGE + 1)),
  );

  function withLoadedRecord(ctx: Context, userId: string, json: string): string {
    const { seq, type, id } = parseChange(json);
    const source = sources[type];
    const row = typeof source === 'function' && source(ctx, userId, id);

    // Parsing drops any field that is not part of the record.
    return row ? JSON.stringify({ seq, type, id, record: recordSchemas[type].parse(row) }) : json;
  }

  return (ctx, userId, cursor) => {
    const rows = changesAfter(ctx.db).all({ userId, cursor });
    const page = toPage(rows, CHANGES_PER_PAGE, (last) => String(parseChange(last.json).seq));

    // SQLite leaves the record null where its source is a loader, and not a row.
    const items = page.items.map(({ json }) =>
      json.endsWith('"record":null}') ? withLoadedRecord(ctx, userId, json) : json,
    );

    return `{"items":[${items.join()}],"next":${JSON.stringify(page.next)},"epoch":${currentEpoch(ctx)}}`;
  };
}
