import { PHOTO_STATUSES } from '@cengia/core/photos';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from '../members/tables';
import { routes } from '../routes/tables';

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    routeId: text()
      .notNull()
      .references(() => routes.id),
    checkInId: text(),
    mediaId: text().notNull().unique('photos_media'),
    width: integer().notNull(),
    height: integer().notNull(),
    likeCount: integer().notNull().default(0),
    status: text({ enum: PHOTO_STATUSES }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('photos_user').on(table.userId, table.status, table.createdAt)],
);

export const photoLikes = sqliteTable(
  'photo_likes',
  {
    photoId: text()
      .notNull()
      .references(() => photos.id),
    userId: text()
      .notNull()
      .references(() => users.id),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.photoId, table.userId] }),
    index('photo_likes_user').on(table.userId),
  ],
);
