import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from '../members/tables';

export const blocks = sqliteTable(
  'blocks',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    blockedId: text()
      .notNull()
      .references(() => users.id),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId),
  ],
);
