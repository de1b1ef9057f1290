import { doneSchema, type Endpoints } from '../api';
import { idParams } from '../fields';
import { blockSchema } from './schema';

export const blockApi = {
  create: {
    method: 'POST',
    path: '/blocks',
    summary: 'Stop seeing what a member posts. They are not told.',
    access: 'member',
    body: blockSchema.pick({ blockedId: true }),
    reply: blockSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Unblock the member with this id',
    access: 'member',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
