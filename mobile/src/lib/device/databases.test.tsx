import { unfinalizedStatements } from '@test/release/expoSqlite';

import type { SqlFile } from '@/src/lib/services/databases';

import { databases } from './databases';

jest.mock('expo-sqlite', () => jest.requireActual('@test/release/expoSqlite'));

const INSERT = 'INSERT INTO climbs VALUES (?, ?, ?)';
const CLIMB = ["Ferrata dell'Amicizia", 650, null];

async function logbookIn(name: string): Promise<SqlFile> {
  const file = await databases.open(name);

  await file.execute('CREATE TABLE climbs (name TEXT UNIQUE, gain INTEGER, note TEXT);');
  await file.query(INSERT, CLIMB);

  return file;
}

it('gives rows as arrays, even where two columns share a name', async () => {
  const file = await logbookIn('rows.db');

  expect(await file.query('SELECT *, 1 AS gain FROM climbs', [])).toEqual([[...CLIMB, 1]]);
  expect(await file.query('SELECT * FROM climbs WHERE gain > ?', [700])).toEqual([]);
});

it('frees a statement that SQLite refuses, and passes the cause on', async () => {
  const file = await logbookIn('refused.db');

  await expect(file.query(INSERT, CLIMB)).rejects.toMatchObject({
    message: expect.stringContaining('UNIQUE'),
  });
  expect(unfinalizedStatements.size).toBe(0);
});

it('removes a file once it is closed, and says so if it is not', async () => {
  const file = await logbookIn('removed.db');
  await expect(databases.remove('removed.db')).rejects.toThrow('currently open');

  await file.close();
  await databases.remove('removed.db');

  const again = await databases.open('removed.db');
  expect(await again.query('SELECT name FROM sqlite_schema', [])).toEqual([]);
});
