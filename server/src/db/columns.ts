import type { NotNull } from 'drizzle-orm';
import type { SQLiteTextBuilderInitial } from 'drizzle-orm/sqlite-core';

/** The type of `text().notNull()`. */
export type RequiredText = NotNull<SQLiteTextBuilderInitial<'', [string, ...string[]], undefined>>;
