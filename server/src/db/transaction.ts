import { setTimeout as pause } from 'node:timers/promises';

import { oncePer } from '@cengia/core/memo';
import Sqlite from 'better-sqlite3';

import type { Db } from './open';

/** Long work, which yields wherever it could stop and leave the database in order. */
export type Steps = Generator<void, void>;

const SLICE_MS = 20;

const transaction = oncePer((db: Db) => db.$client.transaction((work: () => unknown) => work()));

/** All of the work or none. It takes the write lock first, since admin commands share the file. */
export function inTransaction<Result>(db: Db, work: () => Result): Result {
  return transaction(db).immediate(work) as Result;
}

/** For many reads in a row: they see one state of the file, and lock it once between them. */
export function inSnapshot<Result>(db: Db, read: () => Result): Result {
  return transaction(db).deferred(read) as Result;
}

/** For the upkeep that a read does on its way. On a full disk or during a rewrite, it can wait. */
export function ifWritable(db: Db, upkeep: () => void): void {
  try {
    inTransaction(db, upkeep);
  } catch (error) {
    const canWait = error instanceof Sqlite.SqliteError && /FULL|IOERR|READONLY/.test(error.code);
    if (!canWait) throw error;
  }
}

/** True if steps are left. */
function runSlice(steps: Steps): boolean {
  const end = performance.now() + SLICE_MS;

  while (!steps.next().done) {
    if (performance.now() > end) return true;
  }

  return false;
}

/**
 * Runs long work in short transactions, and leaves as much time between them to everyone else. It
 * breaks off if the database is closed, so the work must be safe to start again.
 */
export async function inSteps(db: Db, steps: Steps): Promise<void> {
  while (db.$client.open && inTransaction(db, () => runSlice(steps))) await pause(SLICE_MS);
}
