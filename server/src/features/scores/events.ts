import type { CheckIn } from '@cengia/core/checkins';
import type { Contribution } from '@cengia/core/scores';
import { sql } from 'drizzle-orm';
import { QueryBuilder, unionAll } from 'drizzle-orm/sqlite-core';

import { checkIns, notImported } from '../../tables/checkins';
import { scoreEvents } from '../../tables/scores';

export type ScoreEvent = typeof scoreEvents.$inferSelect;

const query = new QueryBuilder({ casing: 'snake_case' });

/** A check-in ranks by the day of the climb, however much later it was sent. */
export function eventOfClimb({ id, userId, routeId, date, createdAt }: CheckIn): ScoreEvent {
  return { kind: 'checkIn', sourceId: id, userId, routeId, day: date, createdAt };
}

/** Every contribution that counts right now. Reputation and rankings are their sums. */
export const events = unionAll(
  query.select().from(scoreEvents),
  query
    .select({
      // With a column's type, or SQLite would not merge the two in the order of their indexes.
      kind: sql<Contribution>`cast('checkIn' as text)`,
      sourceId: checkIns.id,
      userId: checkIns.userId,
      routeId: checkIns.routeId,
      day: checkIns.date,
      createdAt: checkIns.createdAt,
    })
    .from(checkIns)
    .where(notImported),
).as('events');
