import { type Import, importApi, IMPORTS_MAX, type NewImport } from '@cengia/core/imports';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { countRows } from '../../db/count';
import { inSteps } from '../../db/transaction';
import { Refusal } from '../../http/refusal';
import { madeBefore, removeOwn, requireOwn } from '../../records/ownership';
import { imports } from '../../tables/imports';
import type { Feature } from '../feature';
import { catchUpStats } from '../scores/stats';
import { addBatch } from './batches';
import { importRecords } from './records';
import { undoClimbs } from './undoing';

function createImport(ctx: Context, userId: string, input: NewImport): Import {
  const existing = madeBefore(ctx, importRecords, userId, input.id);
  if (existing) return existing;

  if (countRows(ctx.db, imports, eq(imports.userId, userId)) >= IMPORTS_MAX) {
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

    api.handle(importApi.undo, async ({ caller, params, commit }) => {
      const undone = importRecords.read(ctx, caller.id, params.id);

      // Its climbs go first, in steps. If that breaks off, the import is still there to undo.
      catchUpStats(ctx, caller.id);
      if (undone) await inSteps(ctx.db, undoClimbs(ctx, undone));

      return commit(() => {
        removeOwn(ctx, importRecords, caller.id, params.id);

        return {};
      });
    });
  },

  records: [importRecords],
};
