import { setTimeout as pause } from 'node:timers/promises';

import { oncePer } from '@cengia/core/memo';
import Sqlite from 'better-sqlite3';

import type { Db } from './open';

/** Long work, which yields wherever it could stop and leave the database in order. */
export type Steps = Generator<void, void>;

const SLICE_MS = 20;

const transaction = oncePer((db: Db) => db.$client.transaction((work: () => unknown) => work()));

type Handler<Item> = (items: Item[]) => void;
type Left = [handle: Handler<never>, item: unknown][];

interface Pending {
  beforeCommit: Map<string, () => void>;
  afterCommit: Left;
}

/** What the running transaction leaves to do. None ever awaits, so there is one at a time. */
let pending: Pending | undefined;

/** As the last part of the running transaction, and once however often this key asks for it. */
export function beforeCommit(key: string, work: () => void): void {
  if (pending) pending.beforeCommit.set(key, work);
  else work();
}

/** Once the running transaction is committed, `handle` gets all the items that it left for it. */
export function afterCommit<Item>(handle: Handler<Item>, item: Item): void {
  if (pending) pending.afterCommit.push([handle, item]);
  else handle([item]);
}

function handOver(all: Left): void {
  for (const handle of new Set(all.map(([each]) => each))) {
    handle(all.filter(([each]) => each === handle).map(([, item]) => item as never));
  }
}

/** All of the work or none. It takes the write lock first, since admin commands share the file. */
export function inTransaction<Result>(db: Db, work: () => Result): Result {
  const outer = pending;
  const own: Pending = { beforeCommit: new Map(), afterCommit: [] };
  let result;

  function workAndFinish(): Result {
    const done = work();
    for (const [key, last] of own.beforeCommit) {
      if (outer) outer.beforeCommit.set(key, last);
      else last();
    }

    return done;
  }

  try {
    pending = own;
    result = transaction(db).immediate(workAndFinish) as Result;
  } finally {
    pending = outer;
  }

  if (outer) for (const each of own.afterCommit) outer.afterCommit.push(each);
  else handOver(own.afterCommit);

  return result;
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

/** All long work waits in one line, so that many jobs take no more of the server than one does. */
const lineOf = oncePer<Db, { lastTurn: Promise<void>; brake: AbortController }>(() => ({
  lastTurn: Promise.resolve(),
  brake: new AbortController(),
}));

/**
 * Runs long work in short transactions, and leaves as much time between them to everyone else. It
 * breaks off if the database is closed, so the work must be safe to start again.
 */
export async function inSteps(db: Db, steps: Steps): Promise<void> {
  const line = lineOf(db);
  const { signal } = line.brake;

  while (db.$client.open && inTransaction(db, () => runSlice(steps))) {
    line.lastTurn = line.lastTurn.then(() => pause(SLICE_MS, undefined, { signal }));
    await line.lastTurn;
  }
}

/** For a server that is stopping. From now on, long work fails at its first pause. */
export function breakOffSteps(db: Db): void {
  lineOf(db).brake.abort(new Error('The server is stopping. It goes on with this when it starts'));
}
