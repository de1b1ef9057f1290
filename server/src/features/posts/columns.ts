import { POST_STATUSES } from '@cengia/core/posts';
import { text } from 'drizzle-orm/sqlite-core';

import { users } from '../members/tables';
import { routes } from '../routes/tables';

/** The columns that reviews and tips share. */
export const postColumns = {
  id: text().primaryKey(),
  userId: text()
    .notNull()
    .references(() => users.id),
  routeId: text()
    .notNull()
    .references(() => routes.id),
  text: text().notNull(),
  status: text({ enum: POST_STATUSES }).notNull(),
  createdAt: text().notNull(),
};
