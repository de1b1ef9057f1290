import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { profileApi } from '@cengia/core/profiles';
import { DATABASE_FILE } from '@cengia/server/db/open';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { expect, it } from 'vitest';

import journal from '../../server/migrations/meta/_journal.json';
import { Host } from './host';

const ADA = '6f1d1c52-7c0b-4c57-9d5e-0a4a1f0b2c11';

/** In the first migration's own columns. A migration that moves data adds rows of that kind here. */
const FIRST_ROWS = `
  insert into users (id, display_name, created_at) values ('${ADA}', 'Ada', '2026-06-01T08:00:00.000Z');
`;

it('opens a database that the first migration made, and keeps its data', async () => {
  const host = await Host.install();
  const migrationsFolder = join(host.folder, 'first-migration');
  const firstJournal = { ...journal, entries: journal.entries.slice(0, 1) };

  cpSync(join(host.folder, 'migrations'), migrationsFolder, { recursive: true });
  writeFileSync(join(migrationsFolder, 'meta/_journal.json'), JSON.stringify(firstJournal));
  mkdirSync(host.dataDir);

  const old = drizzle(join(host.dataDir, DATABASE_FILE));
  migrate(old, { migrationsFolder });
  old.$client.exec(FIRST_ROWS).close();

  const call = (await host.start()).clientFor(host.signIn('Ben'));

  expect(await call(profileApi.get, { params: { id: ADA } })).toMatchObject({ displayName: 'Ada' });
});
