import { oncePer } from '@cengia/core/memo';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/open';
import { sha256 } from '../sha256';
import { awaitedRows } from '../tables/sync';
import type { Guard, RowChange } from './declaration';
import { redoing } from './redoing';
import { onRestore } from './withdrawals';

type Values = Record<string, unknown>;

interface Kind {
  type: string;
  key: string[];
  guards?: Partial<Record<string, Guard<never>>>;
  restricts?: true;
}

interface Rows {
  find(ctx: Context, key: Values): Values | undefined;
  insert(ctx: Context, row: Values): unknown;
  update(ctx: Context, key: Values, changes: Values): unknown;
  remove(ctx: Context, key: Values): void;
}

const awaitedByHash = oncePer((db: Db) =>
  db
    .select()
    .from(awaitedRows)
    .where(eq(awaitedRows.hash, sql.placeholder('hash')))
    .prepare(),
);

function isBlank(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

function pick(values: Values, test: (name: string, value: unknown) => boolean): Values | undefined {
  const picked = Object.entries(values).filter(([name, value]) => test(name, value));

  return picked.length > 0 ? Object.fromEntries(picked) : undefined;
}

/**
 * What a restore must not undo of one kind of record: removals, cleared columns, its `guards`, and
 * the making of one that `restricts`. If the backup lacks the row, they wait until a phone sends it.
 */
export class RecordWithdrawals {
  private readonly noteInsert;
  private readonly noteUpdate;
  private readonly noteRemoval;

  constructor(
    private readonly kind: Kind,
    private readonly rows: Rows,
  ) {
    this.noteInsert = onRestore(`${kind.type} made`, (ctx, row: Values) => {
      if (!rows.find(ctx, row)) rows.insert(ctx, row);
    });

    this.noteUpdate = onRestore(`${kind.type} changed`, (ctx, key: Values, values: Values) =>
      this.apply(ctx, key, { ...this.awaited(ctx, key)?.guards, ...values }),
    );

    this.noteRemoval = onRestore(`${kind.type} removed`, (ctx, key: Values) => {
      if (rows.find(ctx, key)) rows.remove(ctx, key);
      else this.keepWaiting(ctx, key, { removed: redoing()?.stamp });
    });
  }

  /** After every change of a row. */
  follow(ctx: Context, row: Values, { before, after }: RowChange<Values>): void {
    const key = Object.fromEntries(this.kind.key.map((name) => [name, row[name]]));
    if (!after) return this.noteRemoval(ctx, key);

    const withdrawn =
      before &&
      pick(after, (name, value) => {
        return value !== before[name] && (isBlank(value) || this.guards(name, value, before));
      });

    if (withdrawn) this.noteUpdate(ctx, key, withdrawn);
    if (!before && this.kind.restricts) this.noteInsert(ctx, after);

    const waiting = this.kind.guards && this.awaited(ctx, key)?.guards;
    if (waiting) this.apply(ctx, key, waiting);
  }

  /** For `guards` that the server chose for a new row. If a restore loses it, it returns with them. */
  keepFor(ctx: Context, key: Values, guards: Values): void {
    this.noteUpdate(ctx, key, guards);
  }

  /** Whether a row that the backup lacked has been removed: at all, or after a stamp. */
  wasRemoved(ctx: Context, key: Values, after = 0): boolean {
    return (this.awaited(ctx, key)?.removed ?? 0) > after;
  }

  private guards(name: string, value: unknown, row: Values): boolean {
    const guard = this.kind.guards?.[name] as Guard<unknown> | undefined;

    return guard === true || (guard?.(value, row[name]) ?? false);
  }

  private apply(ctx: Context, key: Values, values: Values): void {
    const row = this.rows.find(ctx, key);
    const mustWait = (name: string, value: unknown): boolean =>
      name in (this.kind.guards ?? {}) && !(row && this.guards(name, value, row));
    const due = pick(values, (name, value) => !mustWait(name, value));
    const guards = pick(values, mustWait) ?? null;

    if (guards || this.awaited(ctx, key)) this.keepWaiting(ctx, key, { guards });
    if (row && due) this.rows.update(ctx, key, due);
  }

  private hashOf(key: Values): string {
    return sha256([this.kind.type, ...this.kind.key.map((name) => key[name])].join('/'));
  }

  private awaited(ctx: Context, key: Values): typeof awaitedRows.$inferSelect | undefined {
    return awaitedByHash(ctx.db).get({ hash: this.hashOf(key) });
  }

  private keepWaiting(
    ctx: Context,
    key: Values,
    set: Partial<typeof awaitedRows.$inferSelect>,
  ): void {
    ctx.db
      .insert(awaitedRows)
      .values({ ...set, hash: this.hashOf(key) })
      .onConflictDoUpdate({ target: awaitedRows.hash, set })
      .run();
  }
}
