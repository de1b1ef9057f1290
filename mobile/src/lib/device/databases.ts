import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases, SqlFile } from '@/src/lib/services/databases';

async function open(name: string): Promise<SqlFile> {
  const database = await openDatabaseAsync(name);

  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);

      const rows = await statement
        .executeForRawResultAsync<Record<string, unknown>>(params)
        .then((result) => result.getAllAsync())
        .catch(async (error: unknown) => {
          // Finalising a failed statement fails too, and would hide the cause.
          await statement.finalizeAsync().catch(() => undefined);
          throw error;
        });
      await statement.finalizeAsync();

      return rows;
    },
    execute: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  };
}

export const databases: Databases = { open, remove: deleteDatabaseAsync };
