import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { jsonColumn } from '@/src/lib/db/jsonColumn';

export const ROUTE_PARTS = ['track', 'conditions', 'tips', 'map'] as const;
export type RoutePart = (typeof ROUTE_PARTS)[number];

/** The owner of a pack that a guest saved. All who use the phone see it. */
export const ANYONE = '';

/** What was asked for: a name and some routes, which follow the source that has the pack's id. */
export const packs = sqliteTable('packs', {
  ownerId: text().notNull(),
  id: text().notNull(),
  source: text({
    enum: ['route', 'favourites', 'list', 'sharedList', 'outing', 'massif'],
  }).notNull(),
  name: text().notNull(),
  routeIds: jsonColumn(z.array(z.string())).notNull(),
});

export type OwnedPack = typeof packs.$inferSelect;
export type Pack = Omit<OwnedPack, 'ownerId'>;

/** What has arrived. It is kept by route, so a route in two packs is there once. */
export const savedParts = sqliteTable('saved_parts', {
  /** The id of the route, or of the shared list. */
  subjectId: text().notNull(),
  part: text({ enum: [...ROUTE_PARTS, 'sharedList'] }).notNull(),
  /** What it was fetched for. Null where that is not known, or it is not all there. */
  edition: text(),
  bytes: integer().notNull(),
  savedAt: text().notNull(),
  /** A query's data as JSON. Empty for a map, which Mapbox keeps. */
  content: text().notNull(),
});

export type SavedPart = typeof savedParts.$inferSelect;
export type PartInfo = Omit<SavedPart, 'content'>;
export type PartName = Pick<SavedPart, 'subjectId' | 'part'>;
