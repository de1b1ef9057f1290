import { oncePer } from '@cengia/core/memo';
import Sqlite from 'better-sqlite3';

import type { Context } from '../context';
import { afterCommit, inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { appendToJournal, type JournalEntry } from '../journal';
import { redo, redoing } from './redoing';
import { nextSeq } from './sequence';

// A withdrawal takes access or content away. Each is noted beside the backups, and made again
// after a restore. So is what no phone would give back, such as a moderator's work. The arguments
// are kept there, so they must hold no member's words.

type Act<Args extends unknown[]> = (ctx: Context, ...args: Args) => void;

const declared = new Map<string, Act<unknown[]>>();

const journalOf = oncePer(
  (ctx: Context) => (entries: JournalEntry[]) => appendToJournal(ctx.dataDir, entries),
);

/** Gives a function that has a restore call `act`. Later releases must keep name and arguments. */
export function onRestore<Args extends unknown[]>(name: string, act: Act<Args>): Act<Args> {
  declared.set(name, act as Act<unknown[]>);

  return (ctx, ...args) => {
    if (redoing()?.source === 'journal') return;

    const seq = nextSeq(ctx);
    afterCommit(journalOf(ctx), { seq, stamp: redoing()?.stamp ?? seq, name, args });
  };
}

/** Declares a withdrawal from a table that holds no records. Records note their own. */
export function withdrawal<Args extends unknown[]>(name: string, act: Act<Args>): Act<Args> {
  const note = onRestore(name, act);

  return (ctx, ...args) => {
    note(ctx, ...args);
    act(ctx, ...args);
  };
}

function namesLostRow(error: unknown): boolean {
  if (error instanceof Sqlite.SqliteError) return error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY';

  return error instanceof Refusal && error.status === 404;
}

export function redoWithdrawals(ctx: Context, entries: JournalEntry[]): void {
  for (const { stamp, name, args } of entries) {
    try {
      // A name that is not declared is a later release's, as are the rows that it concerned.
      redo({ stamp, source: 'journal' }, () =>
        inTransaction(ctx.db, () => declared.get(name)?.(ctx, ...args)),
      );
    } catch (error) {
      if (!namesLostRow(error)) throw error;
    }
  }
}
