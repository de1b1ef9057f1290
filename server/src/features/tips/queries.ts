import type { NewTip, Tip } from '@cengia/core/tips';

import type { Context } from '../../context';
import { madeBefore, requireOwn } from '../../records/ownership';
import { SyncedRecords } from '../../records/syncedRecords';
import { tips } from '../../tables/tips';
import { dropReports } from '../posts/reports';
import { requireRoute } from '../routes/queries';
import { rankAuthor } from '../scores/standings';

export const tipRecords = new SyncedRecords({
  type: 'tip',
  table: tips,
  key: ['id'],
  owner: 'userId',
  beforeRemove: (ctx, { id }) => dropReports(ctx, { targetType: 'tip', targetId: id }),
  afterChange: rankAuthor,
});

export function createTip(ctx: Context, userId: string, input: NewTip): Tip {
  const existing = madeBefore(ctx, tipRecords, userId, input.id);
  if (existing) return existing;

  requireRoute(ctx, input.routeId);

  const createdAt = ctx.now().toISOString();

  return tipRecords.insert(ctx, { ...input, userId, status: 'visible', createdAt });
}

export function editTip(ctx: Context, userId: string, id: string, text: string): Tip {
  const tip = requireOwn(ctx, tipRecords, userId, id);
  if (text === tip.text) return tip;

  dropReports(ctx, { targetType: 'tip', targetId: id }, 'dismissed');

  return tipRecords.update(ctx, tip, { text });
}
