import type { TargetKey } from '@cengia/core/reports';

import type { Context } from '../../context';
import { SyncedRecords } from '../../records/syncedRecords';
import { hidingOf, hidings, reports, reportsOn } from '../../tables/reports';

export const reportRecords = new SyncedRecords({
  type: 'report',
  table: reports,
  key: ['id'],
  owner: 'reporterId',
  guards: { status: true },
});

/**
 * Removes the reports on an item that is deleted. One that is reworded loses only those that were
 * dismissed, so that the same members can report its new words.
 */
export function dropReports(ctx: Context, target: TargetKey, only?: 'dismissed' | 'hidden'): void {
  if (only !== 'dismissed') ctx.db.delete(hidings).where(hidingOf(target)).run();

  reportRecords.removeWhere(ctx, reportsOn(target, only));
}
