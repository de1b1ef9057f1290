import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlFile, SqlValue } from '@/src/lib/services/databases';

export type Sql = SqliteRemoteDatabase;

/** SQLite's own 2 MB are outgrown at about 2,000 climbs, and each write then reads them all again. */
const CACHE_KIB = 32_000;

/**
 * For a new file. SQLite writes each page by a call of its own, and with its usual 4 kB a first pull
 * of 5,000 climbs makes thousands. Where a call is slow, as in a browser, that is most of its time.
 */
const PAGE_BYTES = 16_384;

/** One SQLite file on one connection. Work takes turns, since transactions cannot overlap. */
export class Database {
  private readonly turns = new Mutex();
  private readonly sql: Sql;

  private constructor(private readonly file: SqlFile) {
    this.sql = drizzle(
      async (statement, params: SqlValue[], method) => {
        const rows = await file.query(statement, params);

        return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
      },
      // No batches. The driver reads its casing only from the third argument.
      undefined,
      { casing: 'snake_case' },
    );
  }

  /** Runs the migrations that the file lacks. Its `user_version` counts those that it has had. */
  static async open(file: SqlFile, migrations: readonly string[]): Promise<Database> {
    const database = new Database(file);
    await file.execute(`PRAGMA page_size = ${PAGE_BYTES}; PRAGMA cache_size = -${CACHE_KIB}`);

    const [row] = await file.query('PRAGMA user_version', []);
    const missing = migrations.slice(Number(row?.[0]));

    if (missing.length > 0) {
      const script = [...missing, `PRAGMA user_version = ${migrations.length};`].join('\n');
      await database.transaction(() => file.execute(script));
    }

    return database;
  }

  /** For reads, and for a change that is one statement. */
  use<Result>(work: (sql: Sql) => PromiseLike<Result>): Promise<Result> {
    return this.turns.runExclusive(async () => await work(this.sql));
  }

  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.use(async (sql) => {
      await this.file.execute('BEGIN IMMEDIATE');

      try {
        const result = await work(sql);
        await this.file.execute('COMMIT');

        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and the first error is the one to tell.
        await this.file.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.use(() => this.file.close());
  }
}
