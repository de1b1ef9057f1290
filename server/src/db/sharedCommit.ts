import { oncePer } from '@cengia/core/memo';

import type { Db } from './open';
import { inTransaction } from './transaction';

interface Job {
  /** Does the work, and gives the way to report it once it is on the disk. */
  run: () => () => void;
  fail: (error: unknown) => void;
}

const ENOUGH_JOBS = 32;

const waitingJobs = oncePer((_db: Db): Job[] => []);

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

/** Looks again after each turn of the event loop that has brought more, and never waits idle. */
function commitOnceQuiet(db: Db, waiting: Job[], seen = 0): void {
  const count = waiting.length;

  if (count > seen && count < ENOUGH_JOBS) setImmediate(() => commitOnceQuiet(db, waiting, count));
  else commit(db, waiting.splice(0));
}

/**
 * Runs work in one transaction with whatever else is arriving at the same time, so that
 * they wait for the disk once. It settles only after that commit. The work may be rolled back and
 * run again, so it must change nothing but the database.
 */
export function inSharedCommit<Result>(db: Db, work: () => Result): Promise<Result> {
  const waiting = waitingJobs(db);
  if (waiting.length === 0) setImmediate(() => commitOnceQuiet(db, waiting));

  return new Promise((resolve, fail) => {
    function run(): () => void {
      const result = work();

      return () => resolve(result);
    }

    waiting.push({ run, fail });
  });
}
