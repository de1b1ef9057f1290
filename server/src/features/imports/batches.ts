import { completeCheckIn, completeClimb } from '@cengia/core/checkins';
import { effectOfBatch, type Import, type ImportBatch } from '@cengia/core/imports';
import { and, eq, inArray } from 'drizzle-orm';

import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { everHad } from '../../records/marks';
import { checkIns } from '../../tables/checkins';
import { ownClimbs, ownRoutes } from '../../tables/ownRoutes';
import { checkRoomInLogbook } from '../checkins/limits';
import { createCheckIn, editCheckIn } from '../checkins/queries';
import { createOwnClimb, editOwnClimb } from '../ownRoutes/climbs';
import { createOwnRoute } from '../ownRoutes/routes';
import { currentRouteId } from '../routes/queries';

/** What the member has deleted or changed meanwhile stays so, and stops nothing else in its batch. */
function unlessDeleted(write: () => unknown): void {
  try {
    write();
  } catch (error) {
    if (!(error instanceof Refusal && error.status === 410)) throw error;
  }
}

function addCheckIns(ctx: Context, into: Import, batch: ImportBatch): void {
  const { id: importId, userId, datedTicks } = into;
  const given = batch.checkIns.map(({ tickId, routeId, ...climb }) => ({
    ...completeCheckIn({
      ...climb,
      routeId: currentRouteId(ctx, routeId),
      imported: true,
      importId,
    }),
    tickId,
  }));
  const onItsRoutes = inArray(
    checkIns.routeId,
    given.map(({ routeId }) => routeId),
  );
  const logged = ctx.db
    .select()
    .from(checkIns)
    .where(and(eq(checkIns.userId, userId), onItsRoutes))
    .all();

  const { added, edits } = effectOfBatch(given, logged, datedTicks);

  checkRoomInLogbook(ctx, { userId, imported: true }, added.length);

  for (const { id, changes } of edits) unlessDeleted(() => editCheckIn(ctx, userId, id, changes));
  for (const climb of added)
    unlessDeleted(() => createCheckIn(ctx, userId, climb, { hasRoom: true }));
}

/** Gives the id of each route that the member has already, as from another phone's import, by its new one. */
function addOwnRoutes(ctx: Context, into: Import, batch: ImportBatch): Map<string, string> {
  const { id: importId, userId } = into;
  const names = batch.ownRoutes.map(({ name }) => name);
  const namesakes = ctx.db
    .select()
    .from(ownRoutes)
    .where(and(eq(ownRoutes.userId, userId), inArray(ownRoutes.name, names)))
    .all()
    .filter((route) => route.importId !== importId);
  const twins = new Map<string, string>();

  for (const route of batch.ownRoutes) {
    const twin = namesakes.find(({ name, place }) => name === route.name && place === route.place);

    if (twin && !everHad(ctx, userId, 'ownRoute', route.id)) twins.set(route.id, twin.id);
    else unlessDeleted(() => createOwnRoute(ctx, userId, { ...route, proposed: false, importId }));
  }

  return twins;
}

function addOwnClimbs(ctx: Context, into: Import, batch: ImportBatch): void {
  const { id: importId, userId, datedTicks } = into;
  const twins = addOwnRoutes(ctx, into, batch);

  const given = batch.ownClimbs.map((climb) => {
    const ownRouteId = twins.get(climb.ownRouteId) ?? climb.ownRouteId;

    return completeClimb({ ...climb, ownRouteId, imported: true, importId });
  });
  const onItsRoutes = inArray(
    ownClimbs.ownRouteId,
    given.map(({ ownRouteId }) => ownRouteId),
  );
  const logged = ctx.db
    .select()
    .from(ownClimbs)
    .where(and(eq(ownClimbs.userId, userId), onItsRoutes))
    .all();

  const { added, edits } = effectOfBatch(given, logged, datedTicks);

  for (const { id, changes } of edits) unlessDeleted(() => editOwnClimb(ctx, userId, id, changes));
  for (const climb of added) unlessDeleted(() => createOwnClimb(ctx, userId, climb));
}

export function addBatch(ctx: Context, into: Import, batch: ImportBatch): void {
  addCheckIns(ctx, into, batch);
  addOwnClimbs(ctx, into, batch);
}
