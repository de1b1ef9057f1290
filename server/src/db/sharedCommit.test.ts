import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeEach, expect, it } from 'vitest';

import { type Db, openDatabase } from './open';
import { inSharedCommit } from './sharedCommit';

let db: Db;
let onlooker: Db;

beforeEach(() => {
  const dataDir = mkdtempSync(join(tmpdir(), 'cengia-commit-'));
  [db, onlooker] = [openDatabase(dataDir), openDatabase(dataDir)];
  db.$client.exec('create table notes (name primary key, parent references notes (name))');

  return () => {
    for (const { $client } of [db, onlooker]) $client.close();
    rmSync(dataDir, { recursive: true });
  };
});

function add(name: string, parent: string | null = null): void {
  db.$client.prepare('insert into notes values (?, ?)').run(name, parent);
}

function committed(): unknown[] {
  return onlooker.$client.prepare('select name from notes order by rowid').pluck().all();
}

it('commits work that arrives together once, in order, and answers only afterwards', async () => {
  const seen = await Promise.all([
    inSharedCommit(db, () => add('first')).then(committed),
    inSharedCommit(db, () => add('second')).then(committed),
    inSharedCommit(db, committed),
  ]);

  expect(seen).toEqual([['first', 'second'], ['first', 'second'], []]);
});

it('undoes the work that fails, and keeps that of its neighbours once each', async () => {
  const outcomes = await Promise.allSettled([
    inSharedCommit(db, () => add('before')),
    inSharedCommit(db, () => ['half done', 'before'].forEach((name) => add(name))),
    inSharedCommit(db, () => add('after')),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(committed()).toEqual(['before', 'after']);
});

it('acknowledges nothing whose commit fails', async () => {
  const refusedAtCommit = inSharedCommit(db, () => {
    db.$client.pragma('defer_foreign_keys = ON');
    add('orphan', 'nobody');
  });

  await expect(refusedAtCommit).rejects.toThrow('FOREIGN KEY');
  expect(committed()).toEqual([]);
});
