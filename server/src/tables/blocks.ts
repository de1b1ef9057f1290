import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';

export const blocks = sqliteTable(
  'blocks',
  {
    userId: memberIdColumn(),
    blockedId: memberIdColumn(),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId),
  ],
);
