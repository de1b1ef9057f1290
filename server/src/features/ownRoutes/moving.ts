import { isBareTick, isTick } from '@cengia/core/checkins';
import { oncePer } from '@cengia/core/memo';
import type { OwnClimb } from '@cengia/core/ownRoutes';
import { and, eq, exists, isNotNull, or, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { ifWritable } from '../../db/transaction';
import { Refusal } from '../../http/refusal';
import { everHad } from '../../records/marks';
import { ownClimbs, ownRoutes } from '../../tables/ownRoutes';
import { changes } from '../../tables/sync';
import { createCheckIn } from '../checkins/queries';
import { currentRouteId } from '../routes/queries';
import { ownClimbRecords } from './records';

/** The rest follow at the member's next pulls. */
const MOVED_AT_ONCE = 100;

const dueToMove = oncePer((db: Db) => {
  // After a restore, a phone gives back the check-in that a climb had become.
  const asCheckIn = and(
    eq(changes.userId, ownClimbs.userId),
    eq(changes.type, 'checkIn'),
    eq(changes.id, ownClimbs.id),
  );
  const isDue = or(
    isNotNull(ownRoutes.routeId),
    exists(db.select().from(changes).where(asCheckIn)),
  );

  return db
    .select({ climb: ownClimbs, routeId: ownRoutes.routeId })
    .from(ownClimbs)
    .innerJoin(ownRoutes, eq(ownRoutes.id, ownClimbs.ownRouteId))
    .where(and(eq(ownClimbs.userId, sql.placeholder('userId')), isDue))
    .limit(MOVED_AT_ONCE)
    .prepare();
});

/** False if the logbook does not take it, and it must stay as it is. */
function logAsCheckIn(ctx: Context, climb: OwnClimb, routeId: string): boolean {
  // A tick of a logged route is skipped, which must not lose what the member added to it.
  const imported = isTick(climb) ? isBareTick(climb) : climb.imported;
  const checkIn = { ...climb, routeId, imported, conditions: [], keptPrivate: true };

  try {
    createCheckIn(ctx, climb.userId, checkIn);
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }

  return true;
}

function move(ctx: Context, climb: OwnClimb, routeId: string | null): void {
  const isLogged =
    everHad(ctx, climb.userId, 'checkIn', climb.id) ||
    (routeId !== null && logAsCheckIn(ctx, climb, currentRouteId(ctx, routeId)));
  if (!isLogged) return;

  // Not `remove`, which a restore would repeat even though it has lost the check-in.
  ctx.db.delete(ownClimbs).where(eq(ownClimbs.id, climb.id)).run();
  ownClimbRecords.touch(ctx, climb);
}

/** Turns a member's climbs of routes that have joined the catalogue into private check-ins. */
export function moveClimbsOver(ctx: Context, userId: string): void {
  const due = dueToMove(ctx.db).all({ userId });
  if (due.length === 0) return;

  ifWritable(ctx.db, () => {
    for (const { climb, routeId } of due) move(ctx, climb, routeId);
  });
}
