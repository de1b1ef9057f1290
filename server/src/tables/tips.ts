import { index, sqliteTable } from 'drizzle-orm/sqlite-core';

import { postColumns } from './posts';

export const tips = sqliteTable('tips', postColumns, (table) => [
  index('tips_user').on(table.userId, table.status, table.createdAt, table.importId),
  index('tips_route').on(table.routeId, table.status, table.createdAt, table.id),
]);
