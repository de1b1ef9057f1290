import type { Db } from './open';
import { perDatabase } from './perDatabase';

/** Builds a query once for each database. For hot paths: building costs more than running. */
export function prepared<Query>(build: (db: Db) => { prepare: () => Query }): (db: Db) => Query {
  return perDatabase((db) => build(db).prepare());
}
