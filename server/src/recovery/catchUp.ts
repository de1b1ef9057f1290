import { isNull } from 'drizzle-orm';

import { backupsFolder, finishedBackups } from '../backupFolders';
import type { Context } from '../context';
import { ifWritable, inSteps, inTransaction } from '../db/transaction';
import { features } from '../features';
import { deleteAccount } from '../features/account/deletion';
import { readDeletions } from '../features/backups/deletions';
import { finishMerges } from '../features/merging/following';
import { startEpoch } from '../features/sync/epochs';
import { type JournalEntry, readJournal } from '../journal';
import { latestRun, startRun } from '../records/sequence';
import { redoWithdrawals } from '../records/withdrawals';
import { users } from '../tables/members';

/** What is known of the time that a database has missed. */
interface Missed {
  withdrawals: JournalEntry[];
  isDeleted: (userId: string) => boolean;
}

export interface CatchUpReport {
  accountsKeptDeleted: number;
}

/** Takes from an earlier database what has been taken away since, and has phones fill in the rest. */
export async function catchUp(ctx: Context, missed: Missed): Promise<CatchUpReport> {
  const members = ctx.db.select({ id: users.id }).from(users).where(isNull(users.deletedAt)).all();
  const deleted = members.filter(({ id }) => missed.isDeleted(id));

  // First, while they have the sessions by which their phones learn of it.
  for (const { id } of deleted) await deleteAccount(ctx, features, id);

  // The copy may date from the middle of a merge, which later withdrawals take as done.
  await inSteps(ctx.db, finishMerges(ctx));

  inTransaction(ctx.db, () => {
    redoWithdrawals(ctx, missed.withdrawals);
    startEpoch(ctx, missed.withdrawals.at(-1)?.seq);
  });

  return { accountsKeptDeleted: deleted.length };
}

/** At start. A database that knows less than the journal has been put back from a copy. */
export async function resume(ctx: Context): Promise<void> {
  const withdrawals = readJournal([backupsFolder(ctx.dataDir)], latestRun(ctx).last);
  const isDeleted = readDeletions(finishedBackups(ctx.dataDir));
  if (withdrawals.length > 0) await catchUp(ctx, { withdrawals, isDeleted });

  ifWritable(ctx.db, () => startRun(ctx));
}
