import { z } from 'zod';

import { doneSchema, type Endpoints, pageOf, pageQuery } from '../api';
import { idParams } from '../fields';
import { conditionReportSchema, newConditionReportSchema, sightingSchema } from './schema';

export const conditionApi = {
  ofRoute: {
    method: 'GET',
    path: '/routes/:id/conditions',
    summary: "A route's conditions of the last 30 days, from check-ins and reports, newest first",
    access: 'public',
    params: idParams,
    query: pageQuery,
    reply: pageOf(sightingSchema).extend({
      /** The newest sighting of each hazard, on whichever page it is listed. */
      hazards: z.array(sightingSchema),
    }),
  },
  create: {
    method: 'POST',
    path: '/conditions',
    summary: 'Report conditions without a check-in. It earns no points.',
    access: 'member',
    body: newConditionReportSchema,
    reply: conditionReportSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/conditions/:id',
    summary: 'Delete a report of conditions',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
  hide: {
    method: 'POST',
    path: '/moderation/conditions',
    summary: "Take false conditions, of a report or a check-in, off their route's page",
    access: 'moderator',
    body: sightingSchema.pick({ id: true, source: true }),
    reply: doneSchema,
  },
} as const satisfies Endpoints;
