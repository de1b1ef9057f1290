import { completeCheckIn, completeClimb } from '@cengia/core/checkins';
import { idParams, recordId } from '@cengia/core/fields';
import {
  effectOfBatch,
  effectOfUndoing,
  importApi,
  importBatchSchema,
  newImportSchema,
} from '@cengia/core/imports';
import { z } from 'zod';

import { hasStatus } from '@/src/lib/api/errors';
import type { Draft } from '@/src/lib/sync/draft';

import { parentsOfCopy, UNDOING } from './copies';
import { type RecordKey, type Subject, writeKind } from './kind';

const batchSchema = importBatchSchema.extend({ importId: recordId, part: z.int() });
type Batch = z.infer<typeof batchSchema>;

interface Made {
  userId: string;
  createdAt: string;
}

/** A batch is tens of kilobytes, on one bar. */
const BATCH_TIMEOUT_MS = 60_000;

function target({ id }: { id: string }): RecordKey {
  return `import:${id}`;
}

async function subject({ id }: { id: string }, draft: Draft): Promise<Subject> {
  return { text: (await draft.get('import', id))?.name };
}

function keysOf(
  type: 'checkIn' | 'ownClimb' | 'ownRoute',
  items: { id: string; tickId?: string }[],
): RecordKey[] {
  return items
    .flatMap(({ id, tickId }) => (tickId ? [id, tickId] : id))
    .map((id): RecordKey => `${type}:${id}`);
}

/**
 * A batch is applied again at each pull, so it reads only its ticks of a long logbook. What another
 * phone has logged since the review shows twice until the server has passed over it.
 */
function tickIdsOf(climbs: { tickId?: string }[]): string[] {
  return climbs.flatMap(({ tickId }) => tickId ?? []);
}

async function addCheckIns({ checkIns, importId }: Batch, draft: Draft, made: Made): Promise<void> {
  const given = checkIns.map(({ tickId, ...climb }) => ({
    ...completeCheckIn({ ...climb, imported: true, importId }),
    ...made,
    tickId,
  }));

  const { added, edits } = effectOfBatch(given, await draft.some('checkIn', tickIdsOf(given)));

  for (const { id, changes } of edits) await draft.patch('checkIn', id, changes);
  await draft.addAll('checkIn', added);
}

async function addOwnClimbs(batch: Batch, draft: Draft, made: Made): Promise<void> {
  const { ownRoutes, ownClimbs, importId } = batch;
  const unjudged = { ...made, importId, proposed: false, declined: false, routeId: null };
  const routeIds = ownClimbs.map(({ ownRouteId }) => ownRouteId);

  await draft.addAll(
    'ownRoute',
    ownRoutes.map((route) => ({ ...route, ...unjudged })),
  );
  const routes = await draft.some('ownRoute', routeIds);

  const given = ownClimbs
    .filter(({ ownRouteId }) => routes.some(({ id }) => id === ownRouteId))
    .map((climb) => completeClimb({ ...climb, ...made, imported: true, importId }));
  const { added, edits } = effectOfBatch(given, await draft.some('ownClimb', tickIdsOf(given)));

  for (const { id, changes } of edits) await draft.patch('ownClimb', id, changes);
  await draft.addAll('ownClimb', added);
}

async function undo({ id: importId }: { id: string }, draft: Draft): Promise<void> {
  const imports = await draft.all('import');
  const undone = imports.find(({ id }) => id === importId);
  if (!undone) return;

  const tickIds = undone.datedTicks.map(({ id }) => id);

  for (const type of ['checkIn', 'ownClimb'] as const) {
    const climbs = [await draft.where(type, 'importId', importId), await draft.some(type, tickIds)];
    const { removed, edits } = effectOfUndoing(undone, imports, climbs.flat());

    await draft.removeAll(type, removed);
    for (const { id, changes } of edits) await draft.patch(type, id, changes);
  }

  const climbed = new Set((await draft.all('ownClimb')).map(({ ownRouteId }) => ownRouteId));
  const routeIds = (await draft.where('ownRoute', 'importId', importId)).map(({ id }) => id);

  await draft.removeAll(
    'ownRoute',
    routeIds.filter((id) => !climbed.has(id)),
  );
  await draft.remove('import', importId);
}

export const importKinds = {
  createImport: writeKind({
    payload: newImportSchema,
    effect: 'create',
    target,
    subject: ({ name }) => ({ text: name }),
    apply: (given, draft, made) => draft.add('import', given.id, { ...given, ...made }),
    send: (body, call) => call(importApi.create, { body }),
    resend: (lost) => lost.created('import', (record) => record),
  }),

  // After a restore its records go back one by one, each by its own kind.
  importClimbs: writeKind({
    payload: batchSchema,
    effect: 'create',
    target: ({ importId, part }) => target({ id: `${importId}/${part}` }),
    parents: parentsOfCopy,
    others: ({ checkIns, ownRoutes, ownClimbs }) => [
      ...keysOf('checkIn', checkIns),
      ...keysOf('ownClimb', ownClimbs),
      ...keysOf('ownRoute', [...ownRoutes, ...ownClimbs.map(({ ownRouteId: id }) => ({ id }))]),
    ],
    subject: ({ importId }, draft) => subject({ id: importId }, draft),
    async apply(batch, draft, made) {
      if (!(await draft.get('import', batch.importId))) return;

      await addCheckIns(batch, draft, made);
      await addOwnClimbs(batch, draft, made);
    },
    send: ({ importId: id, part, ...body }, call) =>
      call(importApi.addClimbs, { params: { id }, body }, { timeout: BATCH_TIMEOUT_MS }).catch(
        (error: unknown) => {
          // Another phone has undone the import.
          if (!hasStatus(error, 410)) throw error;
        },
      ),
  }),

  undoImport: writeKind({
    payload: idParams,
    effect: 'remove',
    target,
    others: () => [UNDOING],
    subject,
    apply: undo,
    send: (params, call) => call(importApi.undo, { params }, { timeout: BATCH_TIMEOUT_MS }),
    // An undoing that the server has made did not reach the climbs that this phone gives back.
    resend: (lost) => [
      ...lost.removed('import', (id) => ({ id })),
      ...lost.removedThere('import', (id) => ({ id })),
    ],
  }),
};
