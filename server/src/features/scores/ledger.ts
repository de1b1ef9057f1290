import { type Contribution, POINTS } from '@cengia/core/scores';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { users } from '../members/tables';
import { markChanged } from '../sync/changes';
import { romeDay } from './periods';
import { addToStandings, takeFromStandings } from './standings';
import { scoreEvents } from './tables';

/** A check-in, review, photo or tip. */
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

const takeEvent = prepared((db) =>
  db
    .delete(scoreEvents)
    .where(
      and(
        eq(scoreEvents.kind, sql.placeholder('kind')),
        eq(scoreEvents.sourceId, sql.placeholder('sourceId')),
      ),
    )
    .returning(),
);

const addReputation = prepared((db) =>
  db
    .update(users)
    .set({ reputation: sql`${users.reputation} + ${sql.placeholder('points')}` })
    .where(eq(users.id, sql.placeholder('userId'))),
);

function changeReputation(ctx: Context, userId: string, points: number): void {
  addReputation(ctx.db).run({ userId, points });
  markChanged(ctx, userId, 'me', userId);
}

/** Gives a contribution its points, in reputation and rankings. A second call does nothing. */
export function award(
  ctx: Context,
  kind: Contribution,
  { id: sourceId, userId, routeId, createdAt }: Source,
  day = romeDay(createdAt),
): void {
  const event = { kind, sourceId, userId, routeId, day, createdAt };
  if (addEvent(ctx.db).run(event).changes === 0) return;

  changeReputation(ctx, userId, POINTS[kind]);
  addToStandings(ctx, event);
}

/** Takes back the points of something hidden or deleted, if it has any. */
export function withdraw(ctx: Context, kind: Contribution, sourceId: string): void {
  const event = takeEvent(ctx.db).get({ kind, sourceId });
  if (!event) return;

  changeReputation(ctx, event.userId, -POINTS[kind]);
  takeFromStandings(ctx, event);
}
