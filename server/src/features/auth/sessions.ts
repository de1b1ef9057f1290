import { randomBytes } from 'node:crypto';

import type { SignIn } from '@cengia/core/auth';
import { addDays } from 'date-fns/addDays';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { withdrawal } from '../../records/withdrawals';
import { sha256 } from '../../sha256';
import { deletedSessions, identities, sessions } from '../../tables/auth';
import { findUser } from '../../tables/members';
import { createMember, loadMe } from '../members/queries';
import { newMemberId } from './memberIds';

/** Long enough to last from one climbing season to the next. */
export const SESSION_DAYS = 365;

export interface Identity {
  provider: string;
  subject: string;
  name: string;
}

export function expiryAfter(lastUse: Date): string {
  return addDays(lastUse, SESSION_DAYS).toISOString();
}

function memberFor(ctx: Context, { provider, subject, name }: Identity): string {
  const known = ctx.db
    .select({ id: identities.userId })
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)))
    .get();

  if (known) return known.id;

  const userId = newMemberId(ctx, provider, subject);
  createMember(ctx, userId, name);
  ctx.db.insert(identities).values({ provider, subject, userId }).run();

  return userId;
}

/** Signs a verified identity in, as a new member if it is the first time. */
export function openSession(ctx: Context, identity: Identity): SignIn {
  const userId = memberFor(ctx, identity);
  // A new account too, if a restore has lost it after its suspension.
  if (findUser(ctx, userId)?.suspendedAt)
    throw new Refusal(403, 'suspended', 'This account is suspended');

  const token = randomBytes(32).toString('base64url');

  ctx.db
    .insert(sessions)
    .values({ tokenHash: sha256(token), userId, expiresAt: expiryAfter(ctx.now()) })
    .run();

  return { token, user: loadMe(ctx, userId) };
}

export const closeSession = withdrawal('signed out', (ctx, tokenHash: string) => {
  ctx.db.delete(sessions).where(eq(sessions.tokenHash, tokenHash)).run();
});

export const closeAllSessions = withdrawal('signed out everywhere', (ctx, userId: string) => {
  ctx.db.delete(sessions).where(eq(sessions.userId, userId)).run();
});

/** Closes them in a way that tells each of the member's phones to clear itself. */
export function closeSessionsOfDeleted(ctx: Context, userId: string): void {
  const theirs = ctx.db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.userId, userId));

  ctx.db.insert(deletedSessions).select(theirs).run();
  closeAllSessions(ctx, userId);
}
