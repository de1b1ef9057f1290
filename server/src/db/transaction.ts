import type { Db } from './open';

/** All of the work or none. It takes the write lock first, since admin commands share the file. */
export function inTransaction<Result>(db: Db, work: () => Result): Result {
  return db.$client.transaction(work).immediate();
}
