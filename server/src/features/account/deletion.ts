import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { inTransaction } from '../../db/transaction';
import { users } from '../../tables/members';
import type { Feature } from '../feature';

/** Every column is named, so that a new one cannot be overlooked. */
function blankRow(deletedAt: string): Omit<typeof users.$inferSelect, 'id'> {
  return {
    displayName: '',
    avatarUrl: null,
    role: 'member',
    reputation: 0,
    completedCount: 0,
    maxAltitudeM: 0,
    totalGainM: 0,
    regionsCount: 0,
    statsEdition: '',
    closuresHeard: 0,
    onboarded: false,
    createdAt: deletedAt,
    termsAcceptedAt: null,
    suspendedAt: null,
    deletedAt,
  };
}

/** Removes all that the features hold of a member. A blank row marks them for the purge. */
export function deleteAccount(ctx: Context, features: readonly Feature[], userId: string): void {
  inTransaction(ctx.db, () => {
    for (const feature of features) feature.forget?.(ctx, userId);

    ctx.db.update(users).set(blankRow(ctx.now().toISOString())).where(eq(users.id, userId)).run();
  });
}
