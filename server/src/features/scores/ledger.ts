import { type Contribution, POINTS } from '@cengia/core/scores';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { users } from '../../tables/members';
import { scoreEvents } from '../../tables/scores';
import { markChanged } from '../sync/changes';
import type { ScoreEvent } from './events';
import { romeDay } from './periods';
import { addToStandings, takeFromStandings } from './standings';

type PostKind = Exclude<Contribution, 'checkIn'>;

/** A review, photo or tip. */
interface Source {
  id: string;
  userId: string;
  routeId: string;
  createdAt: string;
}

const addEvent = prepared((db) =>
  db
    .insert(scoreEvents)
    .values({
      kind: sql.placeholder('kind'),
      sourceId: sql.placeholder('sourceId'),
      userId: sql.placeholder('userId'),
      routeId: sql.placeholder('routeId'),
      day: sql.placeholder('day'),
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing(),
);

const isEvent = and(
  eq(scoreEvents.kind, sql.placeholder('kind')),
  eq(scoreEvents.sourceId, sql.placeholder('sourceId')),
);

const findEvent = prepared((db) => db.select().from(scoreEvents).where(isEvent));
const dropEvent = prepared((db) => db.delete(scoreEvents).where(isEvent));

const addReputation = prepared((db) =>
  db
    .update(users)
    .set({ reputation: sql`${users.reputation} + ${sql.placeholder('points')}` })
    .where(eq(users.id, sql.placeholder('userId'))),
);

/** Call it once for an event that has begun to count, and then mark the member as changed. */
export function addPoints(ctx: Context, event: ScoreEvent): void {
  addReputation(ctx.db).run({ userId: event.userId, points: POINTS[event.kind] });
  addToStandings(ctx, event);
}

/** Likewise, for an event that no longer counts. */
export function takePoints(ctx: Context, event: ScoreEvent): void {
  addReputation(ctx.db).run({ userId: event.userId, points: -POINTS[event.kind] });
  takeFromStandings(ctx, event);
}

/** Gives a post its points, in reputation and rankings. A second call does nothing. */
export function award(
  ctx: Context,
  kind: PostKind,
  { id: sourceId, userId, routeId, createdAt }: Source,
): void {
  const event = { kind, sourceId, userId, routeId, day: romeDay(createdAt), createdAt };
  if (addEvent(ctx.db).run(event).changes === 0) return;

  addPoints(ctx, event);
  markChanged(ctx, userId, 'me', userId);
}

/** Takes back the points of a post that is hidden or deleted, if it has any. */
export function withdraw(ctx: Context, kind: PostKind, sourceId: string): void {
  const event = findEvent(ctx.db).get({ kind, sourceId });
  if (!event) return;

  dropEvent(ctx.db).run(event);
  takePoints(ctx, event);
  markChanged(ctx, event.userId, 'me', event.userId);
}
