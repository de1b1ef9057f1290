import { z } from 'zod';

import { type Endpoints, pageOf } from '../api';
import { idParams, instant, routeId } from '../fields';
import { newRouteSchema, routeChangesSchema } from './changes';
import { proposalSchema, questionSchema } from './questions';
import { routeSchema } from './schema';

const ROUTES_PER_PAGE = 1000;

/** A page this short holds nobody else up on the server, and gets through on one bar. */
export const ROUTES_PER_SYNC_PAGE = 50;

export const routeApi = {
  changed: {
    method: 'GET',
    path: '/routes',
    summary: 'Routes changed after `since`, oldest change first. `next` is the next `since`.',
    access: 'public',
    query: z.object({
      since: z.iso.datetime({ offset: true }).or(z.literal('')).optional(),
      limit: z.coerce
        .number<number | string>()
        .int()
        .min(1)
        .max(ROUTES_PER_PAGE)
        .default(ROUTES_PER_PAGE),
    }),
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
  question: {
    method: 'POST',
    path: '/moderation/questions',
    summary: 'What is doubtful in changes to a route, or in a new one. It saves nothing.',
    access: 'moderator',
    body: proposalSchema,
    reply: z.object({ questions: z.array(questionSchema) }),
  },
  merge: {
    method: 'POST',
    path: '/routes/:id/merge',
    summary: 'Merge a duplicate into another route, for good. The reply is the one that stays.',
    access: 'moderator',
    params: idParams,
    body: z.object({ into: routeId }),
    reply: routeSchema,
  },
} as const satisfies Endpoints;
