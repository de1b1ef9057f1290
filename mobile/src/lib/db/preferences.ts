import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Database } from './database';

const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** A small value that stays on this phone. The area that uses it declares it. */
export interface Preference<Value> {
  key: string;
  /** A member's preferences leave the phone with them. */
  scope: 'device' | 'member';
  schema: z.ZodType<Value>;
  initial: Value;
}

export class Preferences {
  private constructor(
    private readonly database: Database,
    readonly values: StoreApi<Record<string, unknown>>,
  ) {}

  static async load(database: Database): Promise<Preferences> {
    const rows = await database.use((sql) => sql.select().from(preferences));
    const entries = rows.map(({ key, value }): [string, unknown] => [key, JSON.parse(value)]);

    return new Preferences(
      database,
      createStore(() => Object.fromEntries(entries)),
    );
  }

  get<Value>({ key, schema, initial }: Preference<Value>): Value {
    const stored = this.values.getState()[key];

    // The stored object itself and not a parsed copy, so that React sees when nothing changed.
    return schema.safeParse(stored).success ? (stored as Value) : initial;
  }

  async set<Value>({ key }: Preference<Value>, next: Value): Promise<void> {
    const value = JSON.stringify(next);

    await this.database.use((sql) =>
      sql
        .insert(preferences)
        .values({ key, value })
        .onConflictDoUpdate({ target: preferences.key, set: { value } }),
    );
    this.values.setState({ [key]: next });
  }
}
