import { sql } from 'drizzle-orm';

/**
 * A limit for a prepared query. Drizzle sends a plain number as a parameter, and SQLite compiles
 * a statement anew each time that its limit is bound. Drizzle takes SQL there, though its types
 * do not say so.
 */
export function fixedLimit(rows: number): number {
  return sql.raw(String(rows)) as unknown as number;
}
