import { markOf } from '@cengia/core/imports';
import { DELETED_SINCE } from '@cengia/core/sync';
import { and, like, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Context } from '../context';
import { countRows } from '../db/count';
import { Refusal } from '../http/refusal';
import { isStamped } from './marks';
import { redoing } from './redoing';

// The rules for what an import brings back from an export. A phone takes either refusal as done.

interface Copy {
  importId?: string | null;
}

/** It can wait for days behind a daily limit, and another phone may undo its import meanwhile. */
export function refuseIfUndone(ctx: Context, userId: string, { importId }: Copy): void {
  if (importId && isStamped(ctx, userId, 'import', importId, 'removed')) {
    throw new Refusal(410, DELETED_SINCE, 'The import that brought this has been undone');
  }
}

/** Finds a record of an export under any of its ids. */
export function isCopyOf(column: SQLiteColumn, id: string): SQL {
  return like(column, `%${markOf(id)}`);
}

/** Two phones can import one export before either has synced. `isOwn` finds the member's rows. */
export function refuseIfHeld(
  ctx: Context,
  table: SQLiteTable & { id: SQLiteColumn },
  isOwn: SQL | undefined,
  { id, importId }: Copy & { id: string },
): void {
  // What a restore has lost was taken once, and may come ahead of its twin's lost removal.
  if (!importId || redoing()) return;

  if (countRows(ctx.db, table, and(isOwn, isCopyOf(table.id, id))) > 0) {
    throw new Refusal(410, DELETED_SINCE, 'Another import has brought this already');
  }
}
