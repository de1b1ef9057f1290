import type { Db } from './open';
import { perDatabase } from './perDatabase';
import { inTransaction } from './transaction';

interface Job {
  /** Does the work, and gives the way to report it once it is on the disk. */
  run: () => () => void;
  fail: (error: unknown) => void;
}

const waitingJobs = perDatabase((): Job[] => []);

function commit(db: Db, jobs: Job[]): void {
  try {
    const reports = inTransaction(db, () => jobs.map((job) => job.run()));

    for (const report of reports) report();
  } catch (error) {
    if (jobs.length === 1) return jobs[0]?.fail(error);

    // All were rolled back. On its own, each can fail only itself.
    for (const job of jobs) commit(db, [job]);
  }
}

/**
 * Runs work in one transaction with whatever else arrives in this turn of the event loop, so that
 * they wait for the disk once. It settles only after that commit. The work may be rolled back and
 * run again, so it must change nothing but the database.
 */
export function inSharedCommit<Result>(db: Db, work: () => Result): Promise<Result> {
  const waiting = waitingJobs(db);
  if (waiting.length === 0) setImmediate(() => commit(db, waiting.splice(0)));

  return new Promise((resolve, fail) => {
    function run(): () => void {
      const result = work();

      return () => resolve(result);
    }

    waiting.push({ run, fail });
  });
}
