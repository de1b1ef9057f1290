export type SqlValue = string | number | null;

/** One open SQLite file. */
export interface SqlFile {
  /** Runs one statement, and gives its rows as arrays of values. */
  query: (sql: string, params: SqlValue[]) => Promise<unknown[][]>;
  /** Runs statements that have no parameters and give no rows. */
  execute: (script: string) => Promise<void>;
  close: () => Promise<void>;
}

export interface Databases {
  open: (name: string) => Promise<SqlFile>;
  remove: (name: string) => Promise<void>;
}
