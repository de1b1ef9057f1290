import { isDeepStrictEqual } from 'node:util';

import { oncePer } from '@cengia/core/memo';
import { type OwnRecord, recordSchemas, type RecordType } from '@cengia/core/sync';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { compiled } from '../compiled';
import type { Context } from '../context';
import { type Inserter, inserterOf } from '../db/inserter';
import type { Db } from '../db/open';
import type { Steps } from '../db/transaction';
import { alreadyDeleted, found } from '../http/refusal';
import type { Column, Declaration, Row, RowChange } from './declaration';
import { cameLater, markChanged, outdated, yieldTo } from './marks';
import { RecordWithdrawals } from './recordWithdrawals';
import { inConsequence, redoing } from './redoing';

const ROWS_READ_AT_ONCE = 200;

type Field = [name: string, value: unknown];

/** What pulls, receipts, merges and account deletion need of a kind of record. */
export interface AnyRecords {
  type: RecordType;
  table: SQLiteTable;
  idOf: (record: object) => string;
  keyOf: (userId: string, id: string) => object;
  move(ctx: Context, key: object, routeId: string): void;
  moveInSteps: (ctx: Context, routeId: string, into: () => string) => Steps;
  read: (ctx: Context, userId: string, id: string) => object | undefined;
  erase: (ctx: Context, userId: string) => Steps;
}

/** The kinds that have a `routeId`. They follow a route that is merged into another. */
export const recordsOnRoutes = new Map<RecordType, AnyRecords>();

/**
 * A table whose rows phones keep a copy of. Change it only through this class, which tells those
 * phones and runs the declaration's hooks. Read it in any way.
 */
export class SyncedRecords<
  Type extends RecordType,
  Table extends SQLiteTable,
  Key extends Column<Table>,
> implements AnyRecords {
  readonly type: Type;
  readonly table: SQLiteTable;
  readonly withdrawals: RecordWithdrawals;

  private readonly idColumns: Key[];
  private readonly hasKey: SQL | undefined;
  /** A record with no id of its own can be made anew, which outdates the values that it had. */
  private readonly renewal: string[];

  private readonly insertRow: Inserter<Table>;

  private readonly byKey = oncePer((db: Db) => ({
    select: db.select().from(this.table).where(this.hasKey).prepare(),
    delete: db.delete(this.table).where(this.hasKey).prepare(),
  }));

  constructor(private readonly declared: Declaration<Type, Table, Key>) {
    const { type, table, key, owner, holders } = declared;

    this.type = type;
    this.table = table;
    this.insertRow = inserterOf(table);
    this.idColumns = holders ? key : key.filter((name) => name !== owner);
    this.hasKey = and(...key.map((name) => eq(this.column(name), sql.placeholder(name))));
    this.renewal = key.length > 1 ? ['created'] : [];
    this.withdrawals = new RecordWithdrawals(declared, this);

    if ('routeId' in table) recordsOnRoutes.set(type, this);
  }

  /** The id by which phones know a record, or its row. */
  idOf(record: object): string {
    return this.idColumns.map((name) => (record as Row<Table>)[name]).join('/');
  }

  /** The reverse of `idOf`, for the phones of one member. */
  keyOf(userId: string, id: string): Pick<Row<Table>, Key> {
    const parts = id.split('/');
    const values = this.declared.key.map((name) => [
      name,
      parts[this.idColumns.indexOf(name)] ?? userId,
    ]);

    return Object.fromEntries(values) as Pick<Row<Table>, Key>;
  }

  find(ctx: Context, key: Pick<Row<Table>, Key>): Row<Table> | undefined {
    return this.byKey(ctx.db).select.get(key);
  }

  /** The record as this member's phones should hold it, or nothing if they should not. */
  read(ctx: Context, userId: string, id: string): OwnRecord<Type> | undefined {
    const row = this.find(ctx, this.keyOf(userId, id));
    if (!row || !this.isHeldBy(ctx, row, userId)) return undefined;

    const record = this.declared.present ? this.declared.present(ctx, row, userId) : row;

    return record && (compiled(recordSchemas[this.type]).parse(record) as OwnRecord<Type>);
  }

  isHeldBy(ctx: Context, row: Row<Table>, userId: string): boolean {
    return this.holdersOf(ctx, row).includes(userId);
  }

  mayChange(ctx: Context, row: Row<Table>, userId: string): boolean {
    return this.declared.mayChange?.(row, userId) ?? this.isHeldBy(ctx, row, userId);
  }

  insert(ctx: Context, values: Table['$inferInsert']): Row<Table> {
    const after: Row<Table> = this.insertRow(ctx.db, values);

    this.yieldToRemoval(ctx, after);
    this.changed(ctx, after, { after }, ['created']);

    return after;
  }

  /** For a row that is added again: gives it if it is there, and outdates any lost removal of it. */
  keep(ctx: Context, key: Pick<Row<Table>, Key>): Row<Table> | undefined {
    const row = this.find(ctx, key);
    if (row) markChanged(ctx, this.holdersOf(ctx, row), this.type, this.idOf(row), ['kept']);

    return row;
  }

  /** Sets the given columns, or throws a 404. */
  update(ctx: Context, key: Pick<Row<Table>, Key>, changes: Partial<Row<Table>>): Row<Table> {
    const before = found(this.find(ctx, key));
    const given = this.withoutOutdated(
      ctx,
      before,
      Object.entries(changes).filter(([, value]) => value !== undefined),
    );
    const fields = given.map(([name]) => name);

    const news = given.filter(([name, value]) => !isDeepStrictEqual(value, before[name]));
    const values = Object.fromEntries(news);
    const after = { ...before, ...values };

    if (news.length > 0) ctx.db.update(this.table).set(values).where(this.hasKey).run(key);
    this.changed(ctx, after, { before, after }, fields);

    return after;
  }

  /** Does nothing if there is no such row. */
  remove(ctx: Context, key: Pick<Row<Table>, Key>): void {
    const before = this.find(ctx, key);
    if (!before) return this.markLostRemoval(ctx, key);

    yieldTo(ctx, this.type, this.idOf(before), [...this.renewal, 'kept']);

    // Asked first, since the rows that say who holds it may go with it.
    const holders = this.holdersOf(ctx, before);

    inConsequence(() => this.declared.beforeRemove?.(ctx, before));
    this.byKey(ctx.db).delete.run(key);
    this.changed(ctx, before, { before }, ['removed'], holders);
  }

  /** To the route into which its own was merged. What is derived sees it go, and then arrive. */
  move(ctx: Context, key: Pick<Row<Table>, Key>, routeId: string): void {
    const { beforeMove, combine, afterChange } = this.declared;
    const before = this.find(ctx, key);
    if (!before || before.routeId === routeId) return;

    beforeMove?.(ctx, before, routeId);
    if (!this.find(ctx, key)) return;

    const after = { ...before, routeId };
    const isRenamed = this.idOf(after) !== this.idOf(before);
    const twin = isRenamed && this.find(ctx, after);

    if (twin) {
      if (combine) this.update(ctx, twin, combine(twin, before));

      return this.remove(ctx, key);
    }

    const holders = this.holdersOf(ctx, before);

    ctx.db.update(this.table).set({ routeId }).where(this.hasKey).run(key);
    this.touch(ctx, before, holders);
    if (isRenamed) markChanged(ctx, holders, this.type, this.idOf(after), ['created']);

    afterChange?.(ctx, before, { before });
    afterChange?.(ctx, after, { after });
  }

  removeWhere(ctx: Context, condition: SQL | undefined): void {
    Array.from(this.removeInSteps(ctx, condition));
  }

  /** For more rows than one request should remove. */
  removeInSteps(ctx: Context, condition: SQL | undefined): Steps {
    return this.drain(ctx, condition, (row) => this.remove(ctx, row));
  }

  /** Moves all the rows of a route that was merged. */
  moveInSteps(ctx: Context, routeId: string, into: () => string): Steps {
    const theirs = eq(this.column('routeId'), routeId);

    return this.drain(ctx, theirs, (row) => this.move(ctx, row, into()));
  }

  /** Removes the rows that go with a member's account. */
  *erase(ctx: Context, userId: string): Steps {
    const { owner, erasedWith } = this.declared;
    const theirs = erasedWith?.(userId) ?? (owner && eq(this.column(owner), userId));

    if (theirs) yield* this.removeInSteps(ctx, theirs);
  }

  /**
   * Has phones fetch a record again although its row is the same: because `present` now gives
   * something else, or because the given members have gained or lost it.
   */
  touch(ctx: Context, row: Row<Table>, userIds = this.holdersOf(ctx, row)): void {
    markChanged(ctx, userIds, this.type, this.idOf(row));
  }

  /** Refuses what a phone gives back after a restore, if this record was removed after it. */
  yieldToRemoval(ctx: Context, key: Pick<Row<Table>, Key>): void {
    const { stamp, yieldsTo } = redoing() ?? {};
    if (yieldsTo && this.withdrawals.wasRemoved(ctx, key, stamp)) throw alreadyDeleted();

    yieldTo(ctx, this.type, this.idOf(key), ['removed']);
  }

  /** Of the fields that a phone gives back after a restore, those that were not set since. */
  private withoutOutdated(ctx: Context, row: Row<Table>, fields: Field[]): Field[] {
    if (!redoing()?.yieldsTo) return fields;
    this.yieldToRemoval(ctx, row);

    // Whoever made it anew did not know of the lost value, and a blank does not replace that.
    const due = fields.filter(([name]) => {
      const events = row[name] === null ? [name] : [name, ...this.renewal];

      return !cameLater(ctx, this.type, this.idOf(row), events);
    });
    if (due.length === 0 && fields.length > 0) throw outdated();

    return due;
  }

  /** `take` must leave its row no longer meeting the condition. */
  private *drain(ctx: Context, condition: SQL | undefined, take: (row: Row<Table>) => void): Steps {
    let rows: Row<Table>[];

    do {
      rows = ctx.db.select().from(this.table).where(condition).limit(ROWS_READ_AT_ONCE).all();
      for (const row of rows) yield take(row);
    } while (rows.length === ROWS_READ_AT_ONCE);
  }

  /** Every change of a row passes here. */
  private changed(
    ctx: Context,
    row: Row<Table>,
    change: RowChange<Row<Table>>,
    events: string[],
    holders = this.holdersOf(ctx, row),
  ): void {
    markChanged(ctx, holders, this.type, this.idOf(row), events);

    inConsequence(() => {
      this.declared.afterChange?.(ctx, row, change);
      this.withdrawals.follow(ctx, row, change);
    });
  }

  /** A restore has lost both a row and its removal. Another phone may yet send the row. */
  private markLostRemoval(ctx: Context, key: object): void {
    const userId = redoing()?.yieldsTo;
    if (userId) markChanged(ctx, userId, this.type, this.idOf(key), ['removed']);
  }

  private holdersOf(ctx: Context, row: Row<Table>): string[] {
    const { owner, holders } = this.declared;

    return holders?.(ctx, row) ?? (owner ? [String(row[owner])] : []);
  }

  private column(name: string): SQLiteColumn {
    return getTableColumns(this.table)[name] as SQLiteColumn;
  }
}
