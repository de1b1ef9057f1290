import type { Verdict } from '@cengia/core/moderation';

import type { Context } from '../../context';
import { found, Refusal } from '../../http/refusal';
import { reports, reportsOn } from '../../tables/reports';
import { reportRecords } from '../posts/reports';
import { hideTarget, restoreTarget } from './hiding';
import { countOpenReports } from './reporting';
import { findTarget } from './targets';

/** Closes all of an item's reports. A later verdict replaces an earlier one. */
export function applyVerdict(ctx: Context, verdict: Verdict): void {
  const target = found(findTarget(ctx, verdict));
  const status = verdict.action === 'hide' ? 'hidden' : 'dismissed';

  if (verdict.onlyIfOpen && countOpenReports(ctx, verdict) === 0) {
    throw new Refusal(409, 'already_decided', 'These reports have already been decided');
  }

  for (const report of ctx.db.select().from(reports).where(reportsOn(verdict)).all()) {
    reportRecords.update(ctx, report, { status });
  }

  if (verdict.action === 'hide') hideTarget(ctx, target);
  else restoreTarget(ctx, target);
}
