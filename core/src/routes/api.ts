import { z } from 'zod';

import { type Endpoints, pageOf } from '../api';
import { idParams } from '../fields';
import { routeSchema } from './schema';

export const routeApi = {
  changed: {
    method: 'GET',
    path: '/routes',
    summary: 'Routes changed after `since`, oldest change first. `next` is the next `since`.',
    access: 'public',
    query: z.object({ since: z.iso.datetime({ offset: true }).or(z.literal('')).optional() }),
    reply: pageOf(routeSchema),
  },
  get: {
    method: 'GET',
    path: '/routes/:id',
    summary: 'One route',
    access: 'public',
    params: idParams,
    reply: routeSchema,
  },
} as const satisfies Endpoints;
