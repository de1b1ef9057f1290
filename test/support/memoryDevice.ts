import Sqlite from 'better-sqlite3';
import { createStore } from 'zustand';

import type { Connection } from '../../mobile/src/lib/services/connection';
import type { Databases } from '../../mobile/src/lib/services/databases';
import type { Secrets } from '../../mobile/src/lib/services/secrets';

/** Real SQLite in memory. A file keeps its contents when it is closed and opened again. */
export function memoryDatabases(): Databases & { names: () => string[] } {
  const files = new Map<string, Sqlite.Database>();

  return {
    names: () => [...files.keys()],
    remove: async (name) => void files.delete(name),
    async open(name) {
      const file = files.get(name) ?? new Sqlite(':memory:');
      files.set(name, file);

      return {
        async query(sql, params) {
          const statement = file.prepare<unknown[], unknown[]>(sql);
          if (statement.reader) return statement.raw().all(...params);

          statement.run(...params);

          return [];
        },
        execute: async (script) => void file.exec(script),
        close: async () => undefined,
      };
    },
  };
}

export function memorySecrets(): Secrets {
  const values = new Map<string, string>();

  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

export function switchableConnection(): Connection & { setOnline: (online: boolean) => void } {
  const online = createStore(() => true);

  return { isOnline: online.getState, subscribe: online.subscribe, setOnline: online.setState };
}
