import { setImmediate } from 'node:timers/promises';

import { memoryDatabases } from '@test/support/memoryDevice';
import { sql as raw } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { z } from 'zod';

import type { SqlFile } from '@/src/lib/services/databases';
import { pendingWrites } from '@/src/lib/sync/pendingWrites';
import { records, syncPosition } from '@/src/lib/sync/tables';

import { Database } from './database';
import { deviceMigrations, memberMigrations } from './migrations';
import { type Preference, Preferences } from './preferences';

const FIRST = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('Kept');";
const SECOND = 'ALTER TABLE notes ADD stars INTEGER DEFAULT 3;';

let file: SqlFile;

beforeEach(async () => {
  file = await memoryDatabases().open('test.db');
});

function notes(): Promise<unknown[][]> {
  return file.query('SELECT * FROM notes', []);
}

it('runs only the new migrations after an update, and none after a downgrade', async () => {
  await Database.open(file, [FIRST]);
  await Database.open(file, [FIRST, SECOND]);
  await Database.open(file, [FIRST]);
  await Database.open(file, [FIRST, SECOND]);

  expect(await notes()).toEqual([['Kept', 3]]);
});

it('leaves the file as it was when an update breaks off', async () => {
  await Database.open(file, [FIRST]);

  await expect(Database.open(file, [FIRST, SECOND, 'BROKEN;'])).rejects.toThrow('syntax');
  expect(await notes()).toEqual([['Kept']]);

  await Database.open(file, [FIRST, SECOND]);
  expect(await notes()).toEqual([['Kept', 3]]);
});

it("gives a member's database every column that the queue and sync read", async () => {
  const database = await Database.open(file, memberMigrations);

  const rows = await database.use((sql) =>
    Promise.all([records, pendingWrites, syncPosition].map((table) => sql.select().from(table))),
  );

  expect(rows).toEqual([
    [],
    [],
    [{ epoch: 0, cursor: 0, recovering: false, latestSeen: 0, unreadAfter: null }],
  ]);
});

it('keeps a change that was made while another transaction failed', async () => {
  const database = await Database.open(file, [FIRST]);

  await Promise.allSettled([
    database.transaction(async (sql) => {
      await sql.run(raw`DELETE FROM notes`);
      await setImmediate();
      throw new Error('The disk is full');
    }),
    database.transaction((sql) => sql.run(raw`INSERT INTO notes VALUES ('Added')`)),
  ]);

  expect(await notes()).toEqual([['Kept'], ['Added']]);
});

it('remembers a preference, and ignores one that no longer has its shape', async () => {
  const zoom: Preference<number> = { key: 'zoom', scope: 'device', schema: z.int(), initial: 1 };
  const database = await Database.open(file, deviceMigrations);
  await (await Preferences.load(database)).set(zoom, 12);

  const relaunched = await Preferences.load(database);

  expect(relaunched.get(zoom)).toBe(12);
  expect(relaunched.get({ ...zoom, schema: z.int().max(10) })).toBe(1);
});

it("takes a stored tick's date as unknown, unless it was edited", async () => {
  const released = await Database.open(file, memberMigrations.slice(0, 4));
  const insert = raw`
    INSERT INTO records (type, id, shown, stamps) VALUES
      ('checkIn', 'edited', '{"imported":true}', '{"date":7}'),
      ('checkIn', 'logged', '{"imported":false}', '{}'),
      ('checkIn', 'ticked', '{"imported":true}', NULL)
  `;
  await released.use((sql) => sql.run(insert));

  const database = await Database.open(file, memberMigrations);
  const rows = await database.use((sql) => sql.select().from(records));

  expect(rows.filter(({ shown }) => shown?.includes('unknown'))).toMatchObject([{ id: 'ticked' }]);
});
