import type { NewTip, Tip } from '@cengia/core/tips';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { found } from '../../http/refusal';
import { tips } from '../../tables/tips';
import { settlePoints } from '../posts/points';
import { dropReports } from '../reports/drop';
import { requireRoute } from '../routes/queries';
import { withdraw } from '../scores/ledger';
import { markChanged } from '../sync/changes';
import { Ownership } from '../sync/ownership';

export const findTip = finderBy(tips, tips.id);

const ownTip = new Ownership('tip', findTip, (tip, userId) => tip.userId === userId);

function save(ctx: Context, tip: Tip): Tip {
  ctx.db.insert(tips).values(tip).onConflictDoUpdate({ target: tips.id, set: tip }).run();

  markChanged(ctx, tip.userId, 'tip', tip.id);
  settlePoints(ctx, 'tip', tip);

  return tip;
}

export function createTip(ctx: Context, userId: string, input: NewTip): Tip {
  const existing = ownTip.beforeCreate(ctx, userId, input.id);
  if (existing) return existing;

  requireRoute(ctx, input.routeId);

  return save(ctx, { ...input, userId, status: 'visible', createdAt: ctx.now().toISOString() });
}

export function editTip(ctx: Context, userId: string, id: string, text: string): Tip {
  const before = ownTip.beforeEdit(ctx, userId, id);
  if (text === before.text) return before;

  dropReports(ctx, { targetType: 'tip', targetId: id }, 'dismissed');

  return save(ctx, { ...before, text });
}

export function setTipHidden(ctx: Context, id: string, hidden: boolean): void {
  save(ctx, { ...found(findTip(ctx, id)), status: hidden ? 'hidden' : 'visible' });
}

function erase(ctx: Context, id: string): void {
  ctx.db.delete(tips).where(eq(tips.id, id)).run();

  withdraw(ctx, 'tip', id);
  dropReports(ctx, { targetType: 'tip', targetId: id });
}

export function removeTip(ctx: Context, userId: string, id: string): void {
  if (ownTip.beforeRemove(ctx, userId, id)) erase(ctx, id);
}

export function forgetTips(ctx: Context, userId: string): void {
  const written = ctx.db.select({ id: tips.id }).from(tips).where(eq(tips.userId, userId)).all();

  for (const { id } of written) erase(ctx, id);
}
