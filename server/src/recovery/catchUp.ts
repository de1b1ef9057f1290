import { isNull } from 'drizzle-orm';

import { backupsFolder, finishedBackups } from '../backupFolders';
import type { Context } from '../context';
import { ifWritable, inTransaction } from '../db/transaction';
import { features } from '../features';
import { closeAccount, eraseAccount } from '../features/account/deletion';
import { readDeletions } from '../features/backups/deletions';
import { finishMerges } from '../features/merging/following';
import { startEpoch } from '../features/sync/epochs';
import { type JournalEntry, readJournal } from '../journal';
import { redo } from '../records/redoing';
import { latestRun, nextSeq, startRun } from '../records/sequence';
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
export function catchUp(ctx: Context, missed: Missed): CatchUpReport {
  const members = ctx.db.select({ id: users.id }).from(users).where(isNull(users.deletedAt)).all();
  const deleted = members.filter(({ id }) => missed.isDeleted(id));

  inTransaction(ctx.db, () => {
    // This uses up numbers that the journal already holds, so none of it may be noted there.
    redo({ stamp: nextSeq(ctx), source: 'journal' }, () => {
      // First, while they have the sessions by which their phones learn of it.
      for (const { id } of deleted) {
        closeAccount(ctx, features, id);
        Array.from(eraseAccount(ctx, features, id));
      }

      // The copy may date from the middle of a merge, which later withdrawals take as done.
      Array.from(finishMerges(ctx));
    });

    redoWithdrawals(ctx, missed.withdrawals);
    startEpoch(ctx, missed.withdrawals.at(-1)?.seq);
  });

  return { accountsKeptDeleted: deleted.length };
}

/** At start. A database that knows less than the journal has been put back from a copy. */
export function resume(ctx: Context): void {
  const withdrawals = readJournal([backupsFolder(ctx.dataDir)], latestRun(ctx).last);
  const isDeleted = readDeletions(finishedBackups(ctx.dataDir));
  if (withdrawals.length > 0) catchUp(ctx, { withdrawals, isDeleted });

  ifWritable(ctx.db, () => startRun(ctx));
}
