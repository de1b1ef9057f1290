import { type Page, PAGE_SIZE, type Reply } from '@cengia/core/api';
import { oncePer } from '@cengia/core/memo';
import type { GalleryPhoto, photoApi, SharedPhoto } from '@cengia/core/photos';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { authorColumns, users } from '../../tables/members';
import { photoLikes, photos } from '../../tables/photos';
import { authorIsShown } from '../blocks/visibility';
import { withDayOnly, withDaysOnly } from '../posts/dayOnly';
import { requireRouteId } from '../routes/queries';
import { featuredPhotoIds } from './featured';

interface Reader {
  /** Null for a guest. */
  viewerId: string | null;
  cursor?: string;
}

type Listing = (
  ctx: Context,
  values: Record<string, unknown>,
  featuredIds?: string[],
) => GalleryPhoto[];

const galleryKey = z.tuple([z.number(), z.string(), z.string()]);
const memberKey = z.tuple([z.string(), z.string()]);

const viewer = sql.placeholder('viewerId');
const likes = sql.placeholder('likeCount');
const age = sql`(${photos.createdAt}, ${photos.id})`;
const cursorAge = sql`(${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`;

const viewerLikes = sql<number>`exists (
  select 1 from ${photoLikes} where photo_id = ${photos.id} and user_id = ${viewer}
)`;

// All are in the index `photos_gallery`. One that is not would cost a look-up for each photo.
const shownColumns = {
  id: photos.id,
  userId: photos.userId,
  routeId: photos.routeId,
  checkInId: photos.checkInId,
  mediaId: photos.mediaId,
  width: photos.width,
  height: photos.height,
  likeCount: photos.likeCount,
  status: photos.status,
  createdAt: photos.createdAt,
};

function listing(filters: SQL[], order: SQL[]): Listing {
  const query = oncePer((db: Db) =>
    db
      .select({ photo: shownColumns, author: authorColumns, liked: viewerLikes })
      .from(photos)
      .innerJoin(users, eq(users.id, photos.userId))
      .where(and(eq(photos.status, 'visible'), authorIsShown, ...filters))
      .orderBy(...order)
      .limit(PAGE_SIZE + 1)
      .prepare(),
  );

  return (ctx, values, featuredIds = []) =>
    query(ctx.db)
      .all(values)
      .map(({ photo, author, liked }) => {
        return { author, liked: liked === 1, featured: featuredIds.includes(photo.id), ...photo };
      });
}

const byLikes = listing(
  [
    eq(photos.routeId, sql.placeholder('routeId')),
    sql`${photos.likeCount} <= ${likes}`,
    sql`(${photos.likeCount} < ${likes} or ${age} > ${cursorAge})`,
  ],
  [desc(photos.likeCount), sql`${photos.createdAt}, ${photos.id}`],
);

const newestFirst = listing(
  [eq(photos.userId, sql.placeholder('userId')), sql`${age} < ${cursorAge}`],
  [desc(photos.createdAt), desc(photos.id)],
);

const byId = listing([eq(photos.id, sql.placeholder('id'))], []);

export function galleryOf(
  ctx: Context,
  routeId: string,
  reader: Reader,
): Reply<typeof photoApi.gallery> {
  const [likeCount, createdAt, id] = readCursor(ctx, reader.cursor, galleryKey) ?? [
    Infinity,
    '',
    '',
  ];
  const mark = { viewerId: reader.viewerId, routeId, likeCount, createdAt, id };

  const featuredIds = featuredPhotoIds(ctx, routeId);
  const rows = byLikes(ctx, mark, featuredIds);
  if (rows.length === 0) requireRouteId(ctx, routeId);

  const page = toPage(rows, PAGE_SIZE, (last) =>
    writeCursor(ctx, last.likeCount, last.createdAt, last.id),
  );

  const [cover] = (reader.cursor ? [] : featuredIds).flatMap(
    (photoId) =>
      rows.find((row) => row.id === photoId) ?? byId(ctx, { ...mark, id: photoId }, featuredIds),
  );

  return { ...withDaysOnly(page), cover: cover && withDayOnly(cover) };
}

export function photosOf(ctx: Context, userId: string, reader: Reader): Page<SharedPhoto> {
  const [createdAt, id] = readCursor(ctx, reader.cursor, memberKey) ?? ['9999', ''];
  const rows = newestFirst(ctx, { ...reader, userId, createdAt, id });

  const page = toPage(rows, PAGE_SIZE, (last) => writeCursor(ctx, last.createdAt, last.id));

  return withDaysOnly(page);
}
