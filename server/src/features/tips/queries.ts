import { type NewTip, type Tip, TIPS_PER_DAY, TIPS_PER_ROUTE } from '@cengia/core/tips';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { refuseIfHeld, refuseIfUndone } from '../../records/copies';
import { madeBefore, requireOwn } from '../../records/ownership';
import { SyncedRecords } from '../../records/syncedRecords';
import { tips } from '../../tables/tips';
import { dropReports } from '../posts/reports';
import { renewEdition, requireRouteId } from '../routes/queries';
import { romeDay, secondsLeftInRomeDay } from '../scores/periods';
import { rankAuthor } from '../scores/standings';

export const tipRecords = new SyncedRecords({
  type: 'tip',
  table: tips,
  key: ['id'],
  owner: 'userId',
  guards: { status: true },
  beforeRemove: (ctx, { id }) => dropReports(ctx, { targetType: 'tip', targetId: id }),

  afterChange(ctx, tip) {
    rankAuthor(ctx, tip);
    renewEdition(ctx, tip.routeId, 'tips');
  },
});

function checkRoomForTip(ctx: Context, userId: string, routeId: string): void {
  const own = ctx.db
    .select({ routeId: tips.routeId, createdAt: tips.createdAt })
    .from(tips)
    .where(eq(tips.userId, userId))
    .all();
  const today = romeDay(ctx.now());

  if (own.filter((tip) => tip.routeId === routeId).length >= TIPS_PER_ROUTE) {
    throw new Refusal(
      409,
      'too_many_tips',
      `You can have at most ${TIPS_PER_ROUTE} tips on a route`,
    );
  }

  if (own.filter((tip) => romeDay(tip.createdAt) === today).length >= TIPS_PER_DAY) {
    const message = `You can post at most ${TIPS_PER_DAY} tips a day`;
    throw new Refusal(403, 'tip_quota', message, secondsLeftInRomeDay(ctx.now().toISOString()));
  }
}

export function createTip(ctx: Context, userId: string, input: NewTip): Tip {
  const existing = madeBefore(ctx, tipRecords, userId, input.id);
  if (existing) return existing;

  requireRouteId(ctx, input.routeId);
  refuseIfUndone(ctx, userId, input);
  refuseIfHeld(ctx, tips, eq(tips.userId, userId), input);
  checkRoomForTip(ctx, userId, input.routeId);

  const createdAt = ctx.now().toISOString();

  return tipRecords.insert(ctx, { ...input, userId, status: 'visible', createdAt });
}

export function editTip(ctx: Context, userId: string, id: string, text: string): Tip {
  const tip = requireOwn(ctx, tipRecords, userId, id);
  if (text !== tip.text) dropReports(ctx, { targetType: 'tip', targetId: id }, 'dismissed');

  return tipRecords.update(ctx, tip, { text });
}
