import { oncePer } from '@cengia/core/memo';

import type { Db } from './open';

const transaction = oncePer((db: Db) => db.$client.transaction((work: () => unknown) => work()));

/** All of the work or none. It takes the write lock first, since admin commands share the file. */
export function inTransaction<Result>(db: Db, work: () => Result): Result {
  return transaction(db).immediate(work) as Result;
}

/** For many reads in a row: they see one state of the file, and lock it once between them. */
export function inSnapshot<Result>(db: Db, read: () => Result): Result {
  return transaction(db).deferred(read) as Result;
}
