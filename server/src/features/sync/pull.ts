import { recordSchemas, type RecordType } from '@cengia/core/sync';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { fixedLimit } from '../../db/limit';
import { prepared } from '../../db/prepared';
import { toPage } from '../../http/paging';
import type { Feature } from '../feature';
import { currentEpoch } from './changes';
import { recordJson } from './recordJson';
import { type RecordSources, wanted } from './sources';
import { changes } from './tables';

const CHANGES_PER_PAGE = 500;

/** As JSON text: a member's records that changed after the cursor, each as it stands now. */
type Pull = (ctx: Context, userId: string, cursor: number) => string;

export function pullFrom(features: readonly Feature[]): Pull {
  const sources = features.reduce<RecordSources>(
    (all, { records }) => ({ ...all, ...records }),
    {},
  );

  const changesAfter = prepared((db) =>
    db
      .select({ seq: changes.seq, type: changes.type, id: changes.id, json: recordJson(sources) })
      .from(changes)
      .where(and(eq(changes.userId, wanted.userId), gt(changes.seq, sql.placeholder('cursor'))))
      .orderBy(changes.seq)
      .limit(fixedLimit(CHANGES_PER_PAGE + 1)),
  );

  function loadJson(ctx: Context, userId: string, type: RecordType, id: string): string {
    const source = sources[type];
    const record = typeof source === 'function' && source(ctx, userId, id);

    // Parsing drops any field that is not part of the record.
    return JSON.stringify(record ? recordSchemas[type].parse(record) : null);
  }

  return (ctx, userId, cursor) => {
    const rows = changesAfter(ctx.db).all({ userId, cursor });
    const page = toPage(rows, CHANGES_PER_PAGE, (last) => String(last.seq));

    const items = page.items.map(({ seq, type, id, json }) => {
      const record = json ?? loadJson(ctx, userId, type, id);

      return `{"seq":${seq},"type":"${type}","id":${JSON.stringify(id)},"record":${record}}`;
    });

    return `{"items":[${items.join()}],"next":${JSON.stringify(page.next)},"epoch":${currentEpoch(ctx)}}`;
  };
}
