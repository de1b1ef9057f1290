import { firstDisplayName, type Me } from '@cengia/core/members';
import { statsSchema } from '@cengia/core/scores';

import type { Context } from '../../context';
import { found } from '../../http/refusal';
import { authorChanged } from '../../records/authors';
import { SyncedRecords } from '../../records/syncedRecords';
import { onRestore } from '../../records/withdrawals';
import { findUser, users } from '../../tables/members';
import { latestClosure } from '../inbox/closures';
import { currentFigures } from '../routes/figures';
import { badgesOf } from '../scores/badges';
import { pointsOf } from '../scores/points';
import { catchUpStats, statsOf } from '../scores/stats';

type UserRow = typeof users.$inferSelect;

function present(ctx: Context, user: UserRow): Me {
  const { id, displayName, avatarUrl, role, createdAt, termsAcceptedAt, onboarded } = user;

  return {
    id,
    displayName,
    avatarUrl,
    role,
    reputation: pointsOf(ctx, id).score,
    stats: statsSchema.parse(statsOf(ctx, id).self),
    badges: badgesOf(ctx, id, 'self'),
    createdAt,
    termsAcceptedAt,
    onboarded,
  };
}

/** It has no `owner`, since a deleted account keeps a blank row until the purge. */
export const meRecords = new SyncedRecords({
  type: 'me',
  table: users,
  key: ['id'],
  holders: (_ctx, user) => [user.id],
  guards: { role: true, suspendedAt: true },
  present,
  afterChange: (ctx, { id }) => authorChanged(ctx, id),
});

/** Adds a member, who accepted the terms by signing in. */
export function createMember(ctx: Context, id: string, name: string): void {
  const createdAt = ctx.now().toISOString();

  meRecords.insert(ctx, {
    id,
    displayName: firstDisplayName(name),
    createdAt,
    termsAcceptedAt: createdAt,
    statsEdition: currentFigures(ctx).edition,
    closuresHeard: latestClosure(ctx),
  });
}

export function changeMember(ctx: Context, id: string, changes: Partial<UserRow>): void {
  meRecords.update(ctx, { id }, changes);
}

/** For a name that the operator replaces. The member's phones know the new one. */
export const withdrawName = onRestore('name replaced', (ctx, id: string) =>
  changeMember(ctx, id, { displayName: firstDisplayName('') }),
);

export function loadMe(ctx: Context, id: string): Me {
  catchUpStats(ctx, id);

  return present(ctx, found(findUser(ctx, id)));
}
