import type { OwnRecord, RecordType } from '@cengia/core/sync';
import type { SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Context } from '../context';

export type Row<Table extends SQLiteTable> = Table['$inferSelect'];
export type Column<Table extends SQLiteTable> = keyof Row<Table> & string;

/** A new row has no `before`, and a removed one no `after`. */
export interface RowChange<Row> {
  before?: Row;
  after?: Row;
}

/** Which changes of a column count: all, or those that pass the test. */
export type Guard<Value> = true | ((next: Value, present: Value) => boolean);

interface Storage<Type, Table extends SQLiteTable, Key> {
  /** Its name in core's `recordSchemas`. Phones get the fields of that schema, and no others. */
  type: Type;
  table: Table;
  /**
   * The columns that tell its rows apart. Phones know a record by their values, with a slash
   * between them. If only its owner holds it, that column goes without saying.
   */
  key: Key[];
  /** The column that names its member. Their phones hold it, and it is erased with their account. */
  owner?: Column<Table>;
  /** Everyone whose phones hold it, if not just its owner. When they change, `touch` it. */
  holders?: (ctx: Context, row: Row<Table>) => string[];
  /** Who may edit or delete it, if not all who hold it. */
  mayChange?: (row: Row<Table>, userId: string) => boolean;
  /** The rows that are erased with an account, if not just those that it owns. */
  erasedWith?: (userId: string) => SQL | undefined;
  /**
   * The columns that take access or content away. A restore does not undo their changes, as it
   * undoes no removal and refills no column that was cleared. They must hold nobody's words.
   */
  guards?: { [Name in Column<Table>]?: Guard<Row<Table>[Name]> };
  /** For a row that itself takes access away, and holds nobody's words. A restore keeps it. */
  restricts?: true;
  /** Removes the rows that cannot be without it. */
  beforeRemove?: (ctx: Context, row: Row<Table>) => void;
  /** When its route is merged into another: moves the rows that depend on it, or drops repeats. */
  beforeMove?: (ctx: Context, row: Row<Table>, routeId: string) => void;
  /** If that route has a row of the same key, what this one adds to it before it is removed. */
  combine?: (kept: Row<Table>, dropped: Row<Table>) => Partial<Row<Table>>;
  /** Updates what is derived from it, after every insert, update and removal. */
  afterChange?: (ctx: Context, row: Row<Table>, change: RowChange<Row<Table>>) => void;
}

interface Presentation<Type extends RecordType, Table extends SQLiteTable> {
  /** Makes the record that one holder sees. Phones drop one for which it gives nothing. */
  present: (ctx: Context, row: Row<Table>, holderId: string) => OwnRecord<Type> | undefined;
}

/** Without `present`, it compiles only if the table has a column for each field of the schema. */
export type Declaration<Type extends RecordType, Table extends SQLiteTable, Key> = Storage<
  Type,
  Table,
  Key
> &
  Partial<Presentation<Type, Table>> &
  (Row<Table> extends OwnRecord<Type> ? unknown : Presentation<Type, Table>);
