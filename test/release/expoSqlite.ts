// The part of expo-sqlite that the app calls, over real SQLite, with its native side's refusals.
import Sqlite from 'better-sqlite3';

const files = new Map<string, Sqlite.Database>();
const openNames = new Set<string>();

export const unfinalizedStatements = new Set<object>();

function prepare(file: Sqlite.Database, sql: string): object {
  const statement = file.prepare(sql);
  unfinalizedStatements.add(statement);

  function run(params: unknown[]): unknown[] {
    if (statement.reader) return statement.raw().all(params);

    statement.run(params);

    return [];
  }

  return {
    async executeForRawResultAsync(params: unknown[]) {
      const rows = run(params);

      return { getAllAsync: async () => rows };
    },
    finalizeAsync: async () => void unfinalizedStatements.delete(statement),
  };
}

export async function openDatabaseAsync(name: string): Promise<object> {
  const file = files.get(name) ?? new Sqlite(':memory:');
  files.set(name, file);
  openNames.add(name);

  return {
    prepareAsync: async (sql: string) => prepare(file, sql),
    execAsync: async (script: string) => void file.exec(script),
    closeAsync: async () => void openNames.delete(name),
  };
}

export async function deleteDatabaseAsync(name: string): Promise<void> {
  if (openNames.has(name)) throw new Error(`The database '${name}' is currently open`);
  if (!files.delete(name)) throw new Error(`Database '${name}' not found`);
}
