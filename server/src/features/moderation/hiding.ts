import type { News } from '@cengia/core/inbox';

import type { Context } from '../../context';
import { withdrawal } from '../../records/withdrawals';
import { hidingOf, hidings } from '../../tables/reports';
import { notify } from '../inbox/notify';
import { retractNotice } from '../inbox/queries';
import { unlistHiding } from '../posts/reports';
import { setHidden, type Target } from './targets';

const listAsHidden = withdrawal('hiding listed', ({ db }, hiding: typeof hidings.$inferSelect) => {
  db.delete(hidings).where(hidingOf(hiding)).run();
  db.insert(hidings).values(hiding).run();
});

function newsOfHiding({ type, routeId }: Target): News {
  return { kind: 'content_hidden', targetType: type, routeId };
}

/** Takes an item and its points away, and tells its author. */
export function hideTarget(ctx: Context, target: Target): void {
  if (target.hidden) return;

  const hiddenAt = ctx.now().toISOString();

  setHidden(ctx, target, true);
  listAsHidden(ctx, { targetType: target.type, targetId: target.id, hiddenAt });
  notify(ctx, target.userId, newsOfHiding(target));
}

export function restoreTarget(ctx: Context, target: Target): void {
  if (!target.hidden) return;

  setHidden(ctx, target, false);
  unlistHiding(ctx, { targetType: target.type, targetId: target.id });
  retractNotice(ctx, target.userId, newsOfHiding(target));
}
