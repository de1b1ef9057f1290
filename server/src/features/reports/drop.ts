import type { TargetKey } from '@cengia/core/reports';

import type { Context } from '../../context';
import { reports, reportsOn } from '../../tables/reports';
import { markChanged } from '../sync/changes';

/**
 * Removes the reports on an item that is deleted. One that is reworded loses only those that were
 * dismissed, so that the same members can report its new words.
 */
export function dropReports(ctx: Context, target: TargetKey, only?: 'dismissed'): void {
  const dropped = ctx.db.delete(reports).where(reportsOn(target, only)).returning().all();

  for (const { id, reporterId } of dropped) markChanged(ctx, reporterId, 'report', id);
}
