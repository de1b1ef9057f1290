import { PERIODS, SUBJECT_TYPES } from '@cengia/core/rankings';
import { BADGE_CODES, type Contribution } from '@cengia/core/scores';
import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';
import { routeIdColumn } from './routes';

/** A query must repeat this, with no parameter, to use the index of members' places. */
export const ranksMember = sql`subject_type = 'user'`;

/** One row for each review, photo and tip that counts right now. A check-in is its own event. */
export const scoreEvents = sqliteTable(
  'score_events',
  {
    kind: text().$type<Contribution>().notNull(),
    sourceId: text().notNull(),
    userId: memberIdColumn(),
    routeId: routeIdColumn(),
    /** The day that decides its week and month. */
    day: text().notNull(),
    /** When the server received it, which decides ties. */
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.sourceId] }),
    index('score_events_user').on(table.userId, table.day, table.createdAt),
    check('score_events_kind', sql`kind != 'checkIn'`),
  ],
);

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
    primaryKey({ columns: [table.periodKey, table.subjectType, table.subjectId] }),
    index('ranking_entries_order')
      .on(table.periodKey, table.subjectType, sql`score desc`, table.reachedAt, table.subjectId)
      .where(ranksMember),
  ],
);

/** How many members of a ranking hold each score, by the day on which they reached it. */
export const rankingTiers = sqliteTable(
  'ranking_tiers',
  {
    periodKey: text().notNull(),
    score: integer().notNull(),
    reachedOn: text().notNull(),
    members: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.periodKey, table.score, table.reachedOn] })],
);

/** At most one row, which is replaced whenever a route's name or a counted figure is edited. */
export const figureEditions = sqliteTable('figure_editions', { id: text().primaryKey() });

export const userBadges = sqliteTable(
  'user_badges',
  {
    userId: memberIdColumn(),
    code: text({ enum: BADGE_CODES }).notNull(),
    earnedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })],
);
