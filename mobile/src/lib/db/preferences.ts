import { eq } from 'drizzle-orm';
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

const CARRIED = 'carried:';

/** A key for a `member` preference that a guest takes along when they sign in. */
export function carriedKey(name: string): string {
  return CARRIED + name;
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
    if (stored === undefined) return initial;

    // The stored object itself and not a parsed copy, so that React sees when nothing changed.
    return schema.safeParse(stored).success ? (stored as Value) : initial;
  }

  set<Value>({ key }: Preference<Value>, next: Value): Promise<void> {
    return this.store(key, next);
  }

  /** Moves what a guest takes along into a member's preferences, whose own values stand. */
  async carryInto(member: Preferences): Promise<void> {
    for (const [key, value] of Object.entries(this.values.getState())) {
      if (!key.startsWith(CARRIED) || value === undefined) continue;

      await member.store(key, member.values.getState()[key] ?? value);
      await this.database.use((sql) => sql.delete(preferences).where(eq(preferences.key, key)));
      this.values.setState({ [key]: undefined });
    }
  }

  private async store(key: string, next: unknown): Promise<void> {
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
