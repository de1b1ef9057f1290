import type { Track } from '@cengia/core/tracks';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { routes } from './routes';

export const tracks = sqliteTable('tracks', {
  routeId: text()
    .primaryKey()
    .references(() => routes.id),
  /** `gpx` is a file that a person chose, which no import from OpenStreetMap replaces. */
  source: text({ enum: ['osm', 'gpx'] }).notNull(),
  track: text({ mode: 'json' }).$type<Track>().notNull(),
});
