import { oncePer } from '@cengia/core/memo';
import { type OwnRecord, parseRecord, type RecordType } from '@cengia/core/sync';
import { and, type Column, eq, type SQL, sql as raw } from 'drizzle-orm';

import type { Sql } from '@/src/lib/db/database';

import { records } from './tables';

/** JSON never holds this character unescaped. */
const SEPARATOR = '\x1e';

/** For each database and type, the records as they were last read whole, by their stored text. */
const lastRead = oncePer((_sql: Sql) => new Map<RecordType, Map<string, object>>());

function hasIdAmong(ids: string[]): SQL {
  return raw`${records.id} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** The member's records as screens show them, to read and change within one transaction. */
export class Draft {
  /** The types that have changed, for screens to read again. */
  readonly touched = new Set<string>();

  constructor(readonly sql: Sql) {}

  /** Screens read a long logbook again after each write, so only what has changed is parsed. */
  async all<Type extends RecordType>(type: Type): Promise<OwnRecord<Type>[]> {
    const texts = await this.texts(type);
    const before = lastRead(this.sql).get(type);
    const read = new Map<string, object>();
    lastRead(this.sql).set(type, read);

    return texts.map((text) => {
      const record = before?.get(text) ?? parseRecord(type, JSON.parse(text));
      read.set(text, record);

      return record as OwnRecord<Type>;
    });
  }

  /** As the server last sent them, without the pending writes. */
  confirmed<Type extends RecordType>(type: Type): Promise<OwnRecord<Type>[]> {
    return this.select(type, undefined, records.confirmed);
  }

  where<Type extends RecordType>(
    type: Type,
    field: keyof OwnRecord<Type> & string,
    value: string,
  ): Promise<OwnRecord<Type>[]> {
    return this.select(type, raw`${records.shown} ->> ${field} = ${value}`);
  }

  /** Those whose field, a day, is this one or later. */
  since<Type extends RecordType>(
    type: Type,
    field: keyof OwnRecord<Type> & string,
    day: string,
  ): Promise<OwnRecord<Type>[]> {
    return this.select(type, raw`${records.shown} ->> ${field} >= ${day}`);
  }

  some<Type extends RecordType>(type: Type, ids: string[]): Promise<OwnRecord<Type>[]> {
    return this.select(type, hasIdAmong(ids));
  }

  async get<Type extends RecordType>(type: Type, id: string): Promise<OwnRecord<Type> | undefined> {
    const [record] = await this.select(type, eq(records.id, id));

    return record;
  }

  put<Type extends RecordType>(type: Type, id: string, record: OwnRecord<Type>): Promise<void> {
    // Parsed here too, so that no write can store what would not load.
    return this.show(type, id, JSON.stringify(parseRecord(type, record)));
  }

  /** Leaves a record that is already there as it is, as the server does. */
  async add<Type extends RecordType>(
    type: Type,
    id: string,
    record: OwnRecord<Type>,
  ): Promise<void> {
    if (!(await this.get(type, id))) await this.put(type, id, record);
  }

  /** The same for many, in one statement. */
  async addAll<Type extends RecordType>(
    type: Type,
    added: (OwnRecord<Type> & { id: string })[],
  ): Promise<void> {
    if (added.length === 0) return;
    this.touched.add(type);

    await this.sql.run(raw`
      insert into ${records} (type, id, shown)
      select ${type}, value ->> 'id', value
      from json_each(${JSON.stringify(added.map((record) => parseRecord(type, record)))}) where true
      on conflict do update set shown = coalesce(shown, excluded.shown)
    `);
  }

  /** Does nothing where the record is gone: deletion beats an edit. */
  async patch<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<OwnRecord<Type>>,
  ): Promise<void> {
    const record = await this.get(type, id);
    if (record) await this.put(type, id, { ...record, ...changes });
  }

  remove(type: RecordType, id: string): Promise<void> {
    return this.show(type, id, null);
  }

  async removeAll(type: RecordType, ids: string[]): Promise<void> {
    this.touched.add(type);

    await this.sql
      .update(records)
      .set({ shown: null })
      .where(and(eq(records.type, type), hasIdAmong(ids)));
  }

  private async select<Type extends RecordType>(
    type: Type,
    filter?: SQL,
    copy?: Column,
  ): Promise<OwnRecord<Type>[]> {
    const texts = await this.texts(type, filter, copy);

    return texts.map((text) => parseRecord(type, JSON.parse(text)));
  }

  private async texts(
    type: RecordType,
    filter?: SQL,
    copy: Column = records.shown,
  ): Promise<string[]> {
    // As one string, which crosses from SQLite far faster than thousands of rows.
    const [result] = await this.sql
      .select({ list: raw<string | null>`group_concat(${copy}, ${SEPARATOR})` })
      .from(records)
      .where(and(eq(records.type, type), filter));

    return result?.list?.split(SEPARATOR) ?? [];
  }

  private async show(type: RecordType, id: string, shown: string | null): Promise<void> {
    this.touched.add(type);

    await this.sql
      .insert(records)
      .values({ type, id, shown })
      .onConflictDoUpdate({ target: [records.type, records.id], set: { shown } });
  }
}
