import { PERIODS, SUBJECT_TYPES } from '@cengia/core/rankings';
import { BADGE_CODES } from '@cengia/core/scores';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';

export const rankingEntries = sqliteTable(
  'ranking_entries',
  {
    period: text({ enum: PERIODS }).notNull(),
    /** `2027-W01` or `2027-01`. */
    periodKey: text().notNull(),
    subjectType: text({ enum: SUBJECT_TYPES }).notNull(),
    subjectId: text().notNull(),
    score: integer().notNull(),
    /** The server time of the last event that still counts. */
    reachedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subjectType, table.subjectId, table.periodKey] }),
    index('ranking_entries_order').on(
      table.periodKey,
      table.subjectType,
      sql`score desc`,
      table.reachedAt,
      table.subjectId,
    ),
  ],
);

/** At most one row, which is replaced whenever a route's name or a counted figure is edited. */
export const figureEditions = sqliteTable('figure_editions', { id: text().primaryKey() });

export const userBadges = sqliteTable(
  'user_badges',
  {
    userId: memberIdColumn(),
    code: text({ enum: BADGE_CODES }).notNull(),
    earnedAt: text().notNull(),
    /** When it was earned as others see it, without the climbs that are kept private. */
    shownAt: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })],
);
