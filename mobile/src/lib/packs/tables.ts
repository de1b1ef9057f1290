import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const PARTS = ['track', 'conditions', 'tips', 'map'] as const;
export type Part = (typeof PARTS)[number];

/** The owner of a pack that a guest saved. All who use the phone see it. */
export const ANYONE = '';

/** What was asked for: a route, or the routes of a list. */
export const packs = sqliteTable('packs', {
  ownerId: text().notNull(),
  id: text().notNull(),
  name: text().notNull(),
  routeIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export type OwnedPack = typeof packs.$inferSelect;
export type Pack = Omit<OwnedPack, 'ownerId'>;

/** What has arrived. It is kept by route, so a route in two packs is there once. */
export const savedParts = sqliteTable('saved_parts', {
  routeId: text().notNull(),
  part: text({ enum: PARTS }).notNull(),
  /** What it was fetched for. Null once a fresh copy has been asked for. */
  edition: text(),
  bytes: integer().notNull(),
  savedAt: text().notNull(),
  /** Empty for a map, which Mapbox keeps. */
  content: text().notNull(),
});

export type SavedPart = typeof savedParts.$inferSelect;
export type PartInfo = Omit<SavedPart, 'content'>;
