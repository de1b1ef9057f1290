import type { Group } from '@cengia/core/groups';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { found } from '../../http/refusal';
import { SyncedRecords } from '../../records/syncedRecords';
import { groupMembers, groupRemovals, groups, memberIdsOf } from '../../tables/groups';
import { listRecords } from '../lists/records';
import { releaseOutings } from '../outings/ofGroups';

export const groupRecords = new SyncedRecords({
  type: 'group',
  table: groups,
  key: ['id'],
  holders: (ctx, { id }) => memberIdsOf(ctx, id),
  mayChange: (group, userId) => group.ownerId === userId,
  guards: { inviteCode: true },
  present: (ctx, group) => ({ ...group, memberCount: memberIdsOf(ctx, group.id).length }),

  beforeRemove(ctx, { id }) {
    listRecords.remove(ctx, { id });
    Array.from(releaseOutings(ctx, { id }));
    ctx.db.delete(groupRemovals).where(eq(groupRemovals.groupId, id)).run();
    ctx.db.delete(groupMembers).where(eq(groupMembers.groupId, id)).run();
  },

  // Its list has its id, its name and its owner.
  afterChange(ctx, { id, name, ownerId, createdAt }, { before, after }) {
    if (!before)
      listRecords.insert(ctx, { id, groupId: id, name, ownerId, position: 0, createdAt });
    else if (after) listRecords.update(ctx, { id }, { name, ownerId });
  },
});

/** The group for one of its members. Anyone else is not even told that it exists. */
export function requireGroup(ctx: Context, userId: string, id: string): Group {
  return found(groupRecords.read(ctx, userId, id));
}
