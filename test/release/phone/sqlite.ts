import Sqlite from 'better-sqlite3';

class NativeStatement {
  sql!: Sqlite.Statement<unknown[], unknown[]>;
  private rows: unknown[][] = [];

  async runAsync(_database: unknown, params: Record<number, unknown>): Promise<object> {
    if (this.sql.reader) this.rows = this.sql.raw().all(Object.values(params));
    else this.sql.run(Object.values(params));

    return { firstRowValues: this.rows.shift() ?? [] };
  }

  getAllAsync = async (): Promise<unknown[][]> => this.rows;
  getColumnNamesAsync = async (): Promise<string[]> => [];
  finalizeAsync = async (): Promise<void> => undefined;
}

/** expo-sqlite's native side, over real SQLite in memory. */
export function sqliteModule(): object {
  const files: Record<string, Sqlite.Database> = {};

  class NativeDatabase {
    private readonly file: Sqlite.Database;

    constructor(path: string) {
      this.file = files[path] ??= new Sqlite(':memory:');
    }

    async prepareAsync(statement: NativeStatement, sql: string): Promise<void> {
      statement.sql = this.file.prepare(sql);
    }

    execAsync = async (script: string): Promise<unknown> => this.file.exec(script);
    initAsync = async (): Promise<void> => undefined;
    closeAsync = async (): Promise<void> => undefined;
  }

  return { NativeDatabase, NativeStatement, defaultDatabaseDirectory: '/databases' };
}
