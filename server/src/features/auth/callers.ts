import type { Access } from '@cengia/core/api';
import type { Role } from '@cengia/core/members';
import { subDays } from 'date-fns/subDays';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { notAllowed, Refusal } from '../../http/refusal';
import { users } from '../members/tables';
import { expiryAfter, sha256 } from './sessions';
import { sessions } from './tables';

/** The member behind a request. */
export interface Caller {
  id: string;
  role: Role;
  tokenHash: string;
}

const sessionByHash = prepared((db) =>
  db
    .select({ id: users.id, role: users.role, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

/** Null for a guest. A lapsed sign-in counts as one. */
export function identify(ctx: Context, authorization = ''): Caller | null {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) return null;

  const now = ctx.now();
  const tokenHash = sha256(token);
  const session = sessionByHash(ctx.db).get({ tokenHash });
  if (!session || session.expiresAt <= now.toISOString()) return null;

  // Sliding the expiry once a day keeps all other reads off the disk.
  if (session.expiresAt < expiryAfter(subDays(now, 1))) {
    const expiresAt = expiryAfter(now);
    ctx.db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash)).run();
  }

  return { id: session.id, role: session.role, tokenHash };
}

export function checkAccess(caller: Caller | null, access: Access): void {
  if (access === 'public') return;

  if (!caller) throw new Refusal(401, 'sign_in_needed', 'Sign in to do this');
  if (access === 'moderator' && caller.role !== 'moderator') throw notAllowed();
}

/** Checks a sign-in anew, for a request that has taken long. */
export function admit(ctx: Context, authorization: string | undefined, access: Access): void {
  checkAccess(identify(ctx, authorization), access);
}
