import type { Group, NewGroup } from '@cengia/core/groups';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { idTaken } from '../../http/refusal';
import { newInviteCode } from '../../records/inviteCode';
import { madeBefore, requireOwn } from '../../records/ownership';
import { withdrawal } from '../../records/withdrawals';
import { groupRemovals } from '../../tables/groups';
import { listRecords } from '../lists/records';
import { groupRecords, requireGroup } from './records';
import { enrol } from './roster';

export function createGroup(ctx: Context, ownerId: string, { id, name }: NewGroup): Group {
  if (madeBefore(ctx, groupRecords, ownerId, id)) return requireGroup(ctx, ownerId, id);
  if (listRecords.find(ctx, { id })) throw idTaken();

  const createdAt = ctx.now().toISOString();

  groupRecords.insert(ctx, { id, ownerId, name, inviteCode: newInviteCode(), createdAt });
  enrol(ctx, id, ownerId, 'owner');

  // Its members' phones hold this invite, and join by it again if a restore loses the group.
  const made = requireGroup(ctx, ownerId, id);
  groupRecords.withdrawals.keepFor(ctx, { id }, { inviteCode: made.inviteCode });

  return made;
}

export function renameGroup(ctx: Context, userId: string, id: string, name: string): Group {
  groupRecords.update(ctx, requireOwn(ctx, groupRecords, userId, id), { name });

  return requireGroup(ctx, userId, id);
}

/** Those who were removed know only the old code. Giving them the new one asks them back. */
const forgetRemovals = withdrawal('invite replaced', (ctx, id: string) => {
  ctx.db.delete(groupRemovals).where(eq(groupRemovals.groupId, id)).run();
});

export function renewInvite(ctx: Context, userId: string, id: string): Group {
  const group = requireOwn(ctx, groupRecords, userId, id);
  groupRecords.update(ctx, group, { inviteCode: newInviteCode() });
  forgetRemovals(ctx, id);

  return requireGroup(ctx, userId, id);
}
