import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases, SqlFile } from '../services/databases';

async function open(name: string): Promise<SqlFile> {
  const database = await openDatabaseAsync(name);

  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);

      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);

        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    execute: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  };
}

export const databases: Databases = { open, remove: deleteDatabaseAsync };
