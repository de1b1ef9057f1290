import { POST_STATUSES } from '@cengia/core/posts';
import { text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';
import { routeIdColumn } from './routes';

/** The columns that reviews and tips share. */
export const postColumns = {
  id: text().primaryKey(),
  userId: memberIdColumn(),
  routeId: routeIdColumn(),
  text: text().notNull(),
  status: text({ enum: POST_STATUSES }).notNull(),
  importId: text(),
  createdAt: text().notNull(),
};
