import { ANSWERS, type KitTick, type Outing } from '@cengia/core/outings';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { groups } from './groups';
import { memberIdColumn } from './members';

export const outings = sqliteTable(
  'outings',
  {
    id: text().primaryKey(),
    organiserId: memberIdColumn(),
    groupId: text().references(() => groups.id),
    routeIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    date: text().notNull(),
    plan: text({ mode: 'json' }).$type<Outing['plan']>().notNull(),
    meetAt: integer(),
    meetingPlace: text(),
    places: integer(),
    cancelled: integer({ mode: 'boolean' }).notNull().default(false),
    inviteCode: text().notNull().unique('outings_invite_code'),
    createdAt: text().notNull(),
  },
  (table) => [
    index('outings_organiser').on(table.organiserId),
    index('outings_group').on(table.groupId),
  ],
);
export type OutingRow = typeof outings.$inferSelect;

const outingAndUser = {
  outingId: text()
    .notNull()
    .references(() => outings.id),
  userId: memberIdColumn(),
};

/** An outing's people: its organiser, those who came by its link, and those who have answered. */
export const outingAnswers = sqliteTable(
  'outing_answers',
  {
    ...outingAndUser,
    answer: text({ enum: ANSWERS }),
    note: text(),
    byLink: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.outingId, table.userId] }),
    index('outing_answers_user').on(table.userId),
  ],
);

export const kitTicks = sqliteTable(
  'kit_ticks',
  {
    ...outingAndUser,
    item: text().$type<KitTick['item']>().notNull(),
    packed: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.outingId, table.userId, table.item] }),
    index('kit_ticks_user').on(table.userId),
  ],
);

/**
 * Those who are kept out. It has no foreign keys, since it must hold after a restore for an outing
 * or an account that a phone has yet to bring back.
 */
export const outingRemovals = sqliteTable(
  'outing_removals',
  {
    outingId: text().notNull(),
    userId: text().notNull(),
    /** One whom the group's owner removed loses only the link: the group may ask them back. */
    removedFrom: text({ enum: ['outing', 'group'] }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.outingId, table.userId, table.removedFrom] }),
    index('outing_removals_user').on(table.userId),
  ],
);
