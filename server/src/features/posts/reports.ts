import type { TargetKey } from '@cengia/core/reports';

import type { Context } from '../../context';
import { SyncedRecords } from '../../records/syncedRecords';
import { onRestore } from '../../records/withdrawals';
import { hidingOf, hidings, reports, reportsOn } from '../../tables/reports';

export const reportRecords = new SyncedRecords({
  type: 'report',
  table: reports,
  key: ['id'],
  owner: 'reporterId',
  guards: { status: true },
});

const unlistOnRestore = onRestore('hiding unlisted', unlistHiding);

/** Takes an item off the moderators' list of what is hidden, where a restore would put it again. */
export function unlistHiding(ctx: Context, target: TargetKey): void {
  const { changes } = ctx.db.delete(hidings).where(hidingOf(target)).run();

  if (changes > 0) unlistOnRestore(ctx, target);
}

/**
 * Removes the reports on an item that is deleted. One that is reworded loses only those that were
 * dismissed, so that the same members can report its new words.
 */
export function dropReports(ctx: Context, target: TargetKey, only?: 'dismissed' | 'hidden'): void {
  if (only !== 'dismissed') unlistHiding(ctx, target);

  reportRecords.removeWhere(ctx, reportsOn(target, only));
}
