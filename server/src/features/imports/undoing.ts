import { effectOfUndoing, type Import } from '@cengia/core/imports';
import { and, eq, inArray, notExists, or, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { checkIns } from '../../tables/checkins';
import { imports } from '../../tables/imports';
import { ownClimbs, ownRoutes } from '../../tables/ownRoutes';
import { checkInRecords } from '../checkins/records';
import { ownClimbRecords, ownRouteRecords } from '../ownRoutes/records';
import { removeBelongings } from './belongings';

const CLIMBS_A_STEP = 50;

type Undone = Pick<Import, 'id' | 'userId' | 'datedTicks'>;
type Climbs = typeof checkIns | typeof ownClimbs;

function touchedBy({ id, userId, datedTicks }: Undone, table: Climbs): SQL | undefined {
  const ticks = datedTicks.map((tick) => tick.id);

  return and(eq(table.userId, userId), or(eq(table.importId, id), inArray(table.id, ticks)));
}

function undoSome(ctx: Context, undone: Undone, table: Climbs, ids: string[]): void {
  const records = table === checkIns ? checkInRecords : ownClimbRecords;

  const { removed, edits } = effectOfUndoing(
    undone,
    ctx.db.select().from(imports).where(eq(imports.userId, undone.userId)).all(),
    ctx.db.select().from(table).where(inArray(table.id, ids)).all(),
  );

  for (const id of removed) records.remove(ctx, { id });
  for (const { id, changes } of edits) records.update(ctx, { id }, changes);
}

/** Takes back all that an import did. It is safe to start again. */
export function* undoClimbs(ctx: Context, undone: Undone): Steps {
  for (const table of [checkIns, ownClimbs]) {
    const rows = ctx.db.select({ id: table.id }).from(table).where(touchedBy(undone, table)).all();

    while (rows.length > 0) {
      const ids = rows.splice(0, CLIMBS_A_STEP).map(({ id }) => id);

      yield undoSome(ctx, undone, table, ids);
    }
  }

  const itsClimbs = ctx.db.select().from(ownClimbs).where(eq(ownClimbs.ownRouteId, ownRoutes.id));
  const isItsOwn = and(eq(ownRoutes.userId, undone.userId), eq(ownRoutes.importId, undone.id));

  yield* ownRouteRecords.removeInSteps(ctx, and(isItsOwn, notExists(itsClimbs)));
  yield* removeBelongings(ctx, undone);
}
