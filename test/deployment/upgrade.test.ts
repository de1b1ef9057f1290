import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { bundledRoutes } from '@cengia/core/catalogue';
import { checkInApi } from '@cengia/core/checkins';
import { correctionApi } from '@cengia/core/corrections';
import { meApi } from '@cengia/core/members';
import { editLogApi, moderationApi } from '@cengia/core/moderation';
import { profileApi } from '@cengia/core/profiles';
import { rankingApi } from '@cengia/core/rankings';
import { syncApi } from '@cengia/core/sync';
import { backupName, backupsFolder } from '@cengia/server/backupFolders';
import { DATABASE_FILE, type Db } from '@cengia/server/db/open';
import { makeMediaFolders } from '@cengia/server/features/photos/storage';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { describe, expect, it } from 'vitest';

import journal from '../../server/migrations/meta/_journal.json';
import { expectTotalsToEqualRecount } from '../simulation/recount';
import { aCheckIn, TRIDENTINA } from '../support/factories';
import { Host } from './host';

type Row = Record<string, unknown>;

/** Ada's check-ins: an imported one, two in August, and one that she has deleted. */
const climb = (number: 1 | 2 | 3 | 4): string => `00000000-0000-4000-8000-00000000000${number}`;

const MIGRATIONS_OF_0_1_3 = 9;

const TABLES =
  "select name from sqlite_schema where type = 'table' and name != '__drizzle_migrations'";

function contentsOf({ $client }: Db): Record<string, Row[]> {
  const tables = $client.prepare<[], string>(TABLES).pluck().all();
  const rowsOf = (table: string): Row[] => $client.prepare<[], Row>(`select * from ${table}`).all();

  return Object.fromEntries(tables.map((table) => [table, rowsOf(table)]));
}

/** Brings a database to an earlier format: that which it has after so many migrations. */
function migrateTo(host: Host, db: BetterSQLite3Database, count: number): void {
  const migrationsFolder = join(host.folder, 'earlier-migrations');
  const earlierJournal = { ...journal, entries: journal.entries.slice(0, count) };

  cpSync(join(host.folder, 'migrations'), migrationsFolder, { recursive: true });
  writeFileSync(join(migrationsFolder, 'meta/_journal.json'), JSON.stringify(earlierJournal));
  db.run('pragma foreign_keys = OFF');
  migrate(db, { migrationsFolder });
}

/** Gives the host a database of the first release, and returns what is in it. */
function installFirstFormat(
  host: Host,
  folder = host.dataDir,
  moreSql = '',
): Record<string, Row[]> {
  makeMediaFolders({ dataDir: folder });

  const old = drizzle(join(folder, DATABASE_FILE));
  migrateTo(host, old, 1);

  old.$client.exec(readFileSync(join(__dirname, 'released/0000_initial.sql'), 'utf8'));
  old.$client.exec(moreSql);

  const contents = contentsOf(old);
  old.$client.close();

  return contents;
}

describe('a database of the first release', () => {
  it('keeps every row, but no total that is now counted and no stored reply', async () => {
    const host = await Host.install();
    const { score_events, ranking_tiers, vote_counts, ...kept } = installFirstFormat(host);
    const expected = {
      ...kept,
      users: kept.users.map(
        ({ reputation, completed_count, max_altitude_m, total_gain_m, regions_count, ...user }) =>
          user,
      ),
      receipts: kept.receipts.map(({ reply, ...receipt }) => receipt),
    };

    host.inDatabase((ctx) => {
      const upgraded = contentsOf(ctx.db);

      for (const [table, rows] of Object.entries(expected)) {
        expect(upgraded[table], table).toHaveLength(rows.length);
        for (const row of rows)
          expect(upgraded[table]).toContainEqual(expect.objectContaining(row));
      }

      expect(ctx.db.$client.pragma('foreign_key_check')).toEqual([]);
      expectTotalsToEqualRecount(ctx);
    });
  });

  it.each([
    ['2027-01-08', {}, 'unknown'],
    ['2019-07-03', {}, 'day'],
    ['2019-07-03', { note: 9 }, 'day'],
    ['2027-01-08', { created: 8, note: 9 }, 'unknown'],
    ['2027-01-08', { created: 8, date: 9 }, 'day'],
  ])(
    'takes the date of a tick, %s, stamped %j in 0.1.3, as %s',
    async (date, stamps, date_precision) => {
      const host = await Host.install();
      installFirstFormat(
        host,
        host.dataDir,
        `update check_ins set date = '${date}' where imported`,
      );

      const released = drizzle(join(host.dataDir, DATABASE_FILE));
      migrateTo(host, released, MIGRATIONS_OF_0_1_3);
      released.$client
        .exec(`update changes set stamps = '${JSON.stringify(stamps)}' where id = '${climb(1)}'`)
        .close();

      host.inDatabase(({ db }) => {
        const tick = contentsOf(db).check_ins.find(({ id }) => id === climb(1));

        expect(tick).toMatchObject({ date, date_precision });
      });
    },
  );

  it('shows its check-ins, remembers its writes, and takes back old points', async () => {
    const host = await Host.install();
    installFirstFormat(host);

    const call = (await host.start()).clientFor(host.signIn('Ada'));
    const ada = await call(meApi.get, {});
    expect(ada).toMatchObject({ reputation: 25, stats: { completedCount: 2 } });

    const { items } = await call(profileApi.activity, { params: ada, query: {} });
    const climbs = items.filter(({ kind }) => kind === 'checkIn');
    expect(climbs).toMatchObject([{ id: climb(3) }, { id: climb(2) }]);

    const replay = { headers: { 'Idempotency-Key': 'sent-before' } };
    const repeat = call(checkInApi.create, { body: aCheckIn({ id: climb(4) }) }, replay);
    await expect(repeat).rejects.toMatchObject({ code: 'deleted_since' });
    await call(checkInApi.remove, { params: { id: climb(3) } });

    const query = { period: 'month', type: 'user', day: '2026-08-01' } as const;
    expect((await call(rankingApi.list, { query })).own).toMatchObject({ score: 10, position: 1 });
    host.inDatabase(expectTotalsToEqualRecount);
  });

  it("stops counting an author's own like towards Featured", async () => {
    const host = await Host.install();
    installFirstFormat(host);
    drizzle(join(host.dataDir, DATABASE_FILE))
      .$client.exec(
        'update photo_likes set user_id = (select user_id from photos where id = photo_id)',
      )
      .close();

    host.inDatabase((ctx) => {
      const likes = 'select sum(like_count), sum(recent_like_count) from photos';

      expect(ctx.db.$client.prepare(likes).raw().get()).toEqual([2, 0]);
      expectTotalsToEqualRecount(ctx);
    });
  });

  it("stops counting a suspended member's likes", async () => {
    const host = await Host.install();
    installFirstFormat(host, host.dataDir, `update users set suspended_at = created_at`);

    host.inDatabase(({ db }) => {
      const likes = 'select sum(like_count), sum(recent_like_count) from photos';

      expect(db.$client.prepare(likes).raw().get()).toEqual([0, 0]);
    });
  });

  it('tells a member of the conditions that were hidden before the upgrade', async () => {
    const host = await Host.install();
    installFirstFormat(host);
    drizzle(join(host.dataDir, DATABASE_FILE))
      .$client.exec(
        `insert into hidden_sightings select user_id, id from check_ins where id = '${climb(2)}'`,
      )
      .close();

    const call = (await host.start()).clientFor(host.signIn('Ada'));
    const { items } = await call(syncApi.pull, { query: {} });

    expect(items.filter(({ type }) => type === 'hiddenSighting')).toMatchObject([
      { record: { id: climb(2) } },
    ]);
  });

  it('lists its edits and what it hid, and holds an old suggestion against a closure', async () => {
    const host = await Host.install();
    const closure = { reason: 'Test works', checkedOn: '2027-01-08' };
    const edits = JSON.stringify({ gainM: 123, lat: 46.5, lng: 11.8, hut: null, closure });

    installFirstFormat(
      host,
      host.dataDir,
      `update routes set edits = '${edits}', facts = json_patch(facts, '${edits}');
       update corrections set changes = '{"closure":null}'`,
    );

    const call = (await host.start()).clientFor(host.signIn('Mara', 'moderator'));
    const { items } = await call(editLogApi.list, { params: TRIDENTINA, query: {} });
    const gainM = bundledRoutes.find(({ id }) => id === TRIDENTINA.id)?.gainM;

    expect(items).toMatchObject([
      { after: { lat: 46.5, lng: 11.8 } },
      { after: { hut: null } },
      { kind: 'earlier', editor: null, createdAt: null, before: { gainM }, after: { gainM: 123 } },
      { after: { closure } },
    ]);

    const params = { id: TRIDENTINA.id, editId: items[2].id };
    expect(await call(editLogApi.revert, { params, body: {} })).toMatchObject({ gainM, closure });

    const [lifted] = (await call(correctionApi.waiting, { query: {} })).items;
    const accepted = call(correctionApi.decide, { params: lifted, body: { status: 'accepted' } });
    await expect(accepted).rejects.toMatchObject({ code: 'edit_conflict' });

    const hidden = await call(moderationApi.hidden, { query: {} });
    expect(hidden.items).toMatchObject([{ content: { text: 'Written by Ben' } }]);
  });

  it('is restored from a backup', async () => {
    const host = await Host.install();
    installFirstFormat(host, join(backupsFolder(host.dataDir), backupName(new Date())));

    await host.admin('restore', 'latest', '--allow-missing-photos');

    const call = (await host.start()).clientFor(host.signIn('Ada'));
    expect(await call(meApi.get, {})).toMatchObject({ reputation: 25 });
  });
});
