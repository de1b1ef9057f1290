import type { Db } from './open';

/** Makes a value once for each database, when it is first asked for. */
export function perDatabase<Value>(make: (db: Db) => Value): (db: Db) => Value {
  const values = new WeakMap<Db, Value>();

  return (db) => {
    let value = values.get(db);
    if (value === undefined) values.set(db, (value = make(db)));

    return value;
  };
}
