import { createStore } from 'zustand';

import type { Databases, SqlFile } from '@/src/lib/services/databases';

/** SQLite's own words for a damaged file. A full disk or a lock is no damage. */
const DAMAGE = /disk image is malformed|malformed database schema|file is not a database/;

/** Notices a damaged file whoever was using it, a background sync too. */
export class WatchedDatabases implements Databases {
  /** The name of the file that was found damaged. */
  readonly damaged = createStore<string | null>(() => null);

  private readonly openFiles = new Map<string, SqlFile>();

  constructor(private readonly databases: Databases) {}

  async open(name: string): Promise<SqlFile> {
    const notice = (error: unknown): never => {
      if (DAMAGE.test(String(error))) this.damaged.setState(name);
      throw error;
    };

    // A launch that failed has left its files open.
    const file = this.openFiles.get(name) ?? (await this.databases.open(name).catch(notice));
    this.openFiles.set(name, file);

    return {
      query: (sql, params) => file.query(sql, params).catch(notice),
      execute: (script) => file.execute(script).catch(notice),
      close: () => this.close(name),
    };
  }

  remove(name: string): Promise<void> {
    return this.databases.remove(name);
  }

  async removeDamaged(): Promise<void> {
    const name = this.damaged.getState();
    if (name === null) return;

    await this.close(name);
    await this.remove(name);
  }

  private async close(name: string): Promise<void> {
    const file = this.openFiles.get(name);

    this.openFiles.delete(name);
    await file?.close();
  }
}
