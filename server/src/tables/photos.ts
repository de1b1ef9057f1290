import { PHOTO_STATUSES } from '@cengia/core/photos';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn, users } from './members';
import { routeIdColumn } from './routes';

// SQLite uses a partial index only for a query that repeats its condition, with no parameter.
export const hasRecentLikes = sql`recent_like_count > 0`;
export const isRecentLike = sql`recent = 1`;

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    userId: memberIdColumn(),
    routeId: routeIdColumn(),
    checkInId: text(),
    mediaId: text().notNull().unique('photos_media'),
    width: integer().notNull(),
    height: integer().notNull(),
    likeCount: integer().notNull().default(0),
    /** Those of its likes that are still `recent`. */
    recentLikeCount: integer().notNull().default(0),
    status: text({ enum: PHOTO_STATUSES }).notNull(),
    /** As its check-in is, or last was. It holds while the photo is pending or hidden too. */
    keptPrivate: integer({ mode: 'boolean' }).notNull().default(false),
    importId: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('photos_user').on(table.userId, table.status, table.createdAt, table.id, table.importId),
    index('photos_gallery').on(
      table.status,
      table.routeId,
      sql`like_count desc`,
      table.createdAt,
      table.id,
      // With the rest of what a gallery shows, its page is one stretch of this index.
      table.userId,
      table.checkInId,
      table.mediaId,
      table.width,
      table.height,
    ),
    index('photos_featured')
      .on(table.status, table.routeId, sql`recent_like_count desc`, table.createdAt, table.id)
      .where(hasRecentLikes),
    index('photos_route').on(table.routeId),
    index('photos_check_in').on(table.checkInId),
  ],
);

export const photoLikes = sqliteTable(
  'photo_likes',
  {
    photoId: text()
      .notNull()
      .references(() => photos.id),
    userId: memberIdColumn(),
    /** False while its member is suspended. */
    counted: integer({ mode: 'boolean' }).notNull().default(true),
    /** Whether it still counts towards Featured. The author's own never does. */
    recent: integer({ mode: 'boolean' }).notNull().default(true),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.photoId] }),
    index('photo_likes_photo').on(table.photoId),
    index('photo_likes_recent').on(table.createdAt).where(isRecentLike),
  ],
);

/** How many photos each member sent on the last day that they sent any. */
export const photoQuotas = sqliteTable('photo_quotas', {
  userId: text()
    .primaryKey()
    .references(() => users.id),
  day: text().notNull(),
  used: integer().notNull(),
});

/** Files of deleted photos. They go after the transaction, which could still be rolled back. */
export const discardedMedia = sqliteTable('discarded_media', { mediaId: text().primaryKey() });
