import type { Verdict } from '@cengia/core/moderation';

import type { Context } from '../../context';
import { found, Refusal } from '../../http/refusal';
import { reports, reportsOn } from '../../tables/reports';
import { countOpenReports } from '../reports/queries';
import { findTarget, hideTarget, restoreTarget } from '../reports/targets';
import { markChanged } from '../sync/changes';

/** Closes all of an item's reports. A later verdict replaces an earlier one. */
export function applyVerdict(ctx: Context, verdict: Verdict): void {
  const target = found(findTarget(ctx, verdict));
  const status = verdict.action === 'hide' ? 'hidden' : 'dismissed';

  if (verdict.onlyIfOpen && countOpenReports(ctx, verdict) === 0) {
    throw new Refusal(409, 'already_decided', 'These reports have already been decided');
  }

  const closed = ctx.db.update(reports).set({ status }).where(reportsOn(verdict)).returning().all();
  for (const { id, reporterId } of closed) markChanged(ctx, reporterId, 'report', id);

  if (verdict.action === 'hide') hideTarget(ctx, target);
  else restoreTarget(ctx, target);
}
