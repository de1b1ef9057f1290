import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { inSteps, inTransaction, type Steps } from '../../db/transaction';
import { users } from '../../tables/members';
import { changes, receipts } from '../../tables/sync';
import { type Feature, recordsOf } from '../feature';

const ROWS_A_STEP = 200;

/** Every column is named, so that a new one cannot be overlooked. */
function blankRow(deletedAt: string): Omit<typeof users.$inferSelect, 'id'> {
  return {
    displayName: '',
    hiddenName: null,
    avatarUrl: null,
    role: 'member',
    statsEdition: '',
    closuresHeard: 0,
    onboarded: false,
    createdAt: deletedAt,
    termsAcceptedAt: null,
    suspendedAt: null,
    deletedAt,
  };
}

/** Signs a member out for good, and hides all that they made. A blank row stays until the purge. */
export function closeAccount(ctx: Context, features: readonly Feature[], userId: string): void {
  inTransaction(ctx.db, () => {
    for (const feature of features) feature.forget?.(ctx, userId);

    ctx.db.update(users).set(blankRow(ctx.now().toISOString())).where(eq(users.id, userId)).run();
  });
}

/** Removes whatever is left of a closed account. Housekeeping finishes one that was cut short. */
export function* eraseAccount(ctx: Context, features: readonly Feature[], userId: string): Steps {
  for (const feature of features) yield* feature.leave?.(ctx, userId) ?? [];
  for (const records of recordsOf(features)) yield* records.erase(ctx, userId);

  for (const table of [receipts, changes]) {
    const some = ctx.db.delete(table).where(eq(table.userId, userId)).limit(ROWS_A_STEP);
    while (some.run().changes > 0) yield;
  }
}

/** The account is closed when this returns, and erased when its promise resolves. */
export function deleteAccount(
  ctx: Context,
  features: readonly Feature[],
  userId: string,
): Promise<void> {
  closeAccount(ctx, features, userId);

  return inSteps(ctx.db, eraseAccount(ctx, features, userId));
}
