import { ACCOUNT_DELETED } from '@cengia/core/account';
import type { Access } from '@cengia/core/api';
import { oncePer } from '@cengia/core/memo';
import { millisecondsInDay } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { ifWritable } from '../../db/transaction';
import type { Caller } from '../../http/api';
import { notAllowed, Refusal } from '../../http/refusal';
import { sha256 } from '../../sha256';
import { deletedSessions, sessions } from '../../tables/auth';
import { users } from '../../tables/members';
import { expiryAfter, SESSION_DAYS } from './sessions';

const sessionByHash = oncePer((db: Db) =>
  db
    .select({ id: users.id, role: users.role, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare(),
);

function hashOfToken(authorization = ''): string | undefined {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];

  return token && sha256(token);
}

/** Null for a guest. A lapsed sign-in counts as one. */
export function identify(ctx: Context, authorization: string | undefined): Caller | null {
  const tokenHash = hashOfToken(authorization);
  if (!tokenHash) return null;

  const now = ctx.now();
  const session = sessionByHash(ctx.db).get({ tokenHash });
  if (!session) return null;

  const daysLeft = (Date.parse(session.expiresAt) - now.getTime()) / millisecondsInDay;
  // While the clock is in doubt, only housekeeping can tell which sessions have lapsed.
  if (daysLeft <= 0 && !ctx.clockHasJumped) return null;

  // Sliding the expiry once a day keeps all other reads off the disk.
  if (daysLeft < SESSION_DAYS - 1) {
    const expiresAt = expiryAfter(now);
    const slide = ctx.db
      .update(sessions)
      .set({ expiresAt })
      .where(eq(sessions.tokenHash, tokenHash));
    ifWritable(ctx.db, () => slide.run());
  }

  return { id: session.id, role: session.role, tokenHash };
}

function notSignedIn({ db }: Context, tokenHash = ''): Refusal {
  const ofDeleted = eq(deletedSessions.tokenHash, tokenHash);

  return db.select().from(deletedSessions).where(ofDeleted).get()
    ? new Refusal(401, ACCOUNT_DELETED, 'This account has been deleted')
    : new Refusal(401, 'sign_in_needed', 'Sign in to do this');
}

export function checkAccess(
  ctx: Context,
  { caller, headers }: Pick<FastifyRequest, 'caller' | 'headers'>,
  access: Access,
): void {
  if (access === 'public') return;

  if (!caller) throw notSignedIn(ctx, hashOfToken(headers.authorization));
  if (access === 'moderator' && caller.role !== 'moderator') throw notAllowed();
}
