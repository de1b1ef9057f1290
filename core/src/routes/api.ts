import { z } from 'zod';

import { type Endpoints, pageOf } from '../api';
import { idParams, instant } from '../fields';
import { newRouteSchema, routeChangesSchema } from './changes';
import { routeSchema } from './schema';

export const routeApi = {
  changed: {
    method: 'GET',
    path: '/routes',
    summary: 'Routes changed after `since`, oldest change first. `next` is the next `since`.',
    access: 'public',
    query: z.object({ since: z.iso.datetime({ offset: true }).or(z.literal('')).optional() }),
    reply: pageOf(routeSchema).extend({
      /** Comes with any changes. A client's route that is older was lost in a restore. */
      earliestUpdate: instant.optional(),
    }),
  },
  get: {
    method: 'GET',
    path: '/routes/:id',
    summary: 'One route',
    access: 'public',
    params: idParams,
    reply: routeSchema,
  },
  create: {
    method: 'POST',
    path: '/routes',
    summary: 'Add a route. Facts that are left out are not recorded.',
    access: 'moderator',
    body: newRouteSchema,
    reply: routeSchema,
  },
  edit: {
    method: 'PUT',
    path: '/routes/:id',
    summary: 'Change the given facts of a route, retire it or bring it back',
    access: 'moderator',
    params: idParams,
    body: routeChangesSchema,
    reply: routeSchema,
  },
} as const satisfies Endpoints;
