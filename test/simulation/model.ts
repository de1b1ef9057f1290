import { isNotNull } from 'drizzle-orm';

import { Database, type Sql } from '../../mobile/src/lib/db/database';
import { memberMigrations } from '../../mobile/src/lib/db/migrations';
import { Draft } from '../../mobile/src/lib/sync/draft';
import { kindOf } from '../../mobile/src/lib/sync/kinds';
import type { PendingWrite } from '../../mobile/src/lib/sync/pendingWrites';
import { records } from '../../mobile/src/lib/sync/tables';
import { memoryDatabases } from '../support/memoryDevice';
import { actions } from './actions';
import type { Neighbour } from './neighbour';

export interface StoredRecord {
  type: string;
  id: string;
  record: unknown;
}

export async function readRecords(sql: Sql, copy: 'shown' | 'confirmed'): Promise<StoredRecord[]> {
  const rows = await sql.select().from(records).where(isNotNull(records[copy]));

  return rows.map((row) => ({ type: row.type, id: row.id, record: JSON.parse(`${row[copy]}`) }));
}

/** What becomes of some records when each write is applied once, with no queue and no server. */
export async function applyInTurn(
  start: StoredRecord[],
  writes: PendingWrite[],
  userId: string,
  neighbour: Neighbour,
): Promise<StoredRecord[]> {
  const database = await Database.open(await memoryDatabases().open('model'), memberMigrations);

  return database.use(async (sql) => {
    for (const { type, id, record } of start) {
      const shown = JSON.stringify(record);
      await sql.insert(records).values({ type, id, shown }).onConflictDoNothing();
    }

    for (const { kind, payload, createdAt } of writes) {
      const model = kindOf({ kind: actions[kind]?.resultLike ?? kind });
      await model.apply(payload, new Draft(sql), { userId, createdAt });
      await actions[kind]?.result?.(new Draft(sql), neighbour);
    }

    return readRecords(sql, 'shown');
  });
}
