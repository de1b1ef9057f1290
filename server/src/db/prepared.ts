import type { Db } from './open';

/** Builds a query once for each database. For hot paths: building costs more than running. */
export function prepared<Query>(build: (db: Db) => { prepare: () => Query }): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();

  return (db) => {
    const query = queries.get(db) ?? build(db).prepare();
    queries.set(db, query);

    return query;
  };
}
