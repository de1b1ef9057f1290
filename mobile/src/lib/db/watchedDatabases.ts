import { createStore } from 'zustand';

import type { Databases, SqlFile } from '../services/databases';

/** SQLite's own words for a damaged file. A full disk or a lock is no damage. */
const DAMAGE = /disk image is malformed|malformed database schema|file is not a database/;

/** Notices a damaged file whoever was using it, a background sync too. */
export class WatchedDatabases implements Databases {
  /** The name of the file that was found damaged. */
  readonly damaged = createStore<string | null>(() => null);

  private readonly openFiles = new Set<SqlFile>();

  constructor(private readonly databases: Databases) {}

  async open(name: string): Promise<SqlFile> {
    const notice = (error: unknown): never => {
      if (DAMAGE.test(String(error))) this.damaged.setState(name);
      throw error;
    };

    const file = await this.databases.open(name).catch(notice);
    this.openFiles.add(file);

    return {
      query: (sql, params) => file.query(sql, params).catch(notice),
      execute: (script) => file.execute(script).catch(notice),
      close: () => this.close(file),
    };
  }

  remove(name: string): Promise<void> {
    return this.databases.remove(name);
  }

  /** Closes every file first, also those of failed launches: an open one cannot be removed. */
  async removeDamaged(): Promise<void> {
    const name = this.damaged.getState();

    for (const file of [...this.openFiles]) await this.close(file);
    if (name !== null) await this.remove(name);
  }

  private async close(file: SqlFile): Promise<void> {
    if (this.openFiles.delete(file)) await file.close();
  }
}
