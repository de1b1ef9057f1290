import type { Import } from '@cengia/core/imports';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';

export const imports = sqliteTable(
  'imports',
  {
    id: text().primaryKey(),
    userId: memberIdColumn(),
    name: text().notNull(),
    datedTicks: text({ mode: 'json' }).$type<Import['datedTicks']>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('imports_user').on(table.userId)],
);
