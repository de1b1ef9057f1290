import {
  ALL_DATED_TICKS_MAX,
  type Import,
  importApi,
  IMPORTS_MAX,
  type NewImport,
} from '@cengia/core/imports';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { inSteps } from '../../db/transaction';
import { Refusal } from '../../http/refusal';
import { madeBefore, removeOwnInSteps, requireOwn } from '../../records/ownership';
import { imports } from '../../tables/imports';
import type { Feature } from '../feature';
import { catchUpStats } from '../scores/stats';
import { addBatch } from './batches';
import { importRecords } from './records';
import { undoClimbs } from './undoing';

function createImport(ctx: Context, userId: string, input: NewImport): Import {
  const existing = madeBefore(ctx, importRecords, userId, input.id);
  if (existing) return existing;

  const earlier = ctx.db.select().from(imports).where(eq(imports.userId, userId)).all();

  if ([...earlier, input].flatMap(({ datedTicks }) => datedTicks).length > ALL_DATED_TICKS_MAX) {
    throw new Refusal(409, 'logbook_full', `Imports date at most ${ALL_DATED_TICKS_MAX} ticks`);
  }

  if (earlier.length >= IMPORTS_MAX) {
    throw new Refusal(409, 'too_many_imports', `A logbook takes at most ${IMPORTS_MAX} imports`);
  }

  return importRecords.insert(ctx, { ...input, userId, createdAt: ctx.now().toISOString() });
}

export const importsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(importApi.create, ({ caller, body }) => createImport(ctx, caller.id, body));

    api.act(importApi.addClimbs, ({ caller, params, body }) =>
      addBatch(ctx, requireOwn(ctx, importRecords, caller.id, params.id), body),
    );

    api.handle(importApi.undo, async (call) => {
      const { caller, params } = call;
      catchUpStats(ctx, caller.id);

      // After a restore, a phone can have given climbs back since their import was undone.
      if (!importRecords.find(ctx, params)) {
        const undone = { ...params, userId: caller.id, datedTicks: [] };

        await inSteps(ctx.db, undoClimbs(ctx, undone));
      }

      return removeOwnInSteps(ctx, importRecords, call, undoClimbs);
    });
  },

  records: [importRecords],
};
