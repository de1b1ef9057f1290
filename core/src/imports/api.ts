import { doneSchema, type Endpoints } from '../api';
import { idParams } from '../fields';
import { BATCH_MAX, importBatchSchema, importSchema, newImportSchema } from './schema';

export const importApi = {
  create: {
    method: 'POST',
    path: '/imports',
    summary: 'Begin an import of past climbs',
    access: 'member',
    body: newImportSchema,
    reply: importSchema,
  },
  addClimbs: {
    method: 'POST',
    path: '/imports/:id/climbs',
    summary: 'Add a batch of climbs to an import. Those that are already logged are passed over.',
    access: 'owner',
    params: idParams,
    body: importBatchSchema.refine(
      (batch) => Object.values(batch).flat().length <= BATCH_MAX,
      `A batch takes at most ${BATCH_MAX} records`,
    ),
    reply: doneSchema,
  },
  undo: {
    method: 'DELETE',
    path: '/imports/:id',
    summary:
      'Undo an import: delete all that it brought, and make ticks again of those that it dated',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
