import type { RecordType } from '@cengia/core/sync';

import type { Context } from '../context';
import { inSteps, type Steps } from '../db/transaction';
import { alreadyDeleted, idTaken, notAllowed, notFound } from '../http/refusal';
import { everHad, markChanged } from './marks';
import type { RecordWithdrawals } from './recordWithdrawals';

// The rules that all records with an id from the phone share, when a write repeats or is late.

interface RecordsById<Row> {
  type: RecordType;
  withdrawals: RecordWithdrawals;
  find: (ctx: Context, key: { id: string }) => Row | undefined;
  mayChange: (ctx: Context, row: Row, userId: string) => boolean;
  remove: (ctx: Context, key: { id: string }) => void;
}

/** The row if this member has made it already, or nothing if the id is free. */
export function madeBefore<Row>(
  ctx: Context,
  records: RecordsById<Row>,
  userId: string,
  id: string,
): Row | undefined {
  const row = records.find(ctx, { id });

  if (row && !records.mayChange(ctx, row, userId)) throw idTaken();
  if (!row && everHad(ctx, userId, records.type, id)) throw alreadyDeleted();
  if (!row && records.withdrawals.wasRemoved(ctx, { id })) throw alreadyDeleted();

  return row;
}

/** The row, for a member who may change it. */
export function requireOwn<Row>(
  ctx: Context,
  records: RecordsById<Row>,
  userId: string,
  id: string,
): Row {
  const row = records.find(ctx, { id });

  if (!row) throw everHad(ctx, userId, records.type, id) ? alreadyDeleted() : notFound();
  if (!records.mayChange(ctx, row, userId)) throw notAllowed();

  return row;
}

/** Whether or not the record has arrived, a create that comes late cannot bring it back. */
export function removeOwn<Row>(
  ctx: Context,
  records: RecordsById<Row>,
  userId: string,
  id: string,
): void {
  const row = records.find(ctx, { id });
  if (!row) return markChanged(ctx, userId, records.type, id, ['removed']);

  if (!records.mayChange(ctx, row, userId)) throw notAllowed();
  records.remove(ctx, { id });
}

interface Removal {
  caller: { id: string };
  params: { id: string };
  commit: (change: () => Record<string, never>) => Record<string, never>;
}

/** For a record of many parts, which go first. If that breaks off, it is still there to remove. */
export async function removeOwnInSteps<Row>(
  ctx: Context,
  records: RecordsById<Row>,
  { caller, params, commit }: Removal,
  removeParts: (ctx: Context, row: Row) => Steps,
  remove = (): void => removeOwn(ctx, records, caller.id, params.id),
): Promise<Record<string, never>> {
  const row = records.find(ctx, params);
  if (row && records.mayChange(ctx, row, caller.id)) await inSteps(ctx.db, removeParts(ctx, row));

  return commit(() => {
    remove();

    return {};
  });
}
