import { type Report, REPORT_STATUSES, REPORT_TARGETS, type TargetKey } from '@cengia/core/reports';
import { and, eq, type SQL } from 'drizzle-orm';
import { index, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { memberIdColumn } from './members';

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    reporterId: memberIdColumn(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: text().notNull(),
    reason: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('reports_reporter').on(table.reporterId, table.targetType, table.targetId),
    index('reports_target').on(
      table.targetType,
      table.targetId,
      table.status,
      table.createdAt,
      table.id,
    ),
    index('reports_queue').on(table.status, table.createdAt, table.id),
  ],
);

/** A condition for the reports on one item: all of them, or those with one status. */
export function reportsOn(target: TargetKey, status?: Report['status']): SQL | undefined {
  return and(
    eq(reports.targetType, target.targetType),
    eq(reports.targetId, target.targetId),
    status && eq(reports.status, status),
  );
}

/** When each hidden item was hidden, so that moderators can find it again. */
export const hidings = sqliteTable(
  'hidings',
  {
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: text().notNull(),
    hiddenAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.targetType, table.targetId] }),
    index('hidings_order').on(table.hiddenAt, table.targetId),
  ],
);

export function hidingOf({ targetType, targetId }: TargetKey): SQL | undefined {
  return and(eq(hidings.targetType, targetType), eq(hidings.targetId, targetId));
}
