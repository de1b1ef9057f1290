import { z } from 'zod';

import { doneSchema, type Endpoints, pageOf, pageQuery } from '../api';
import { idParams, routeId } from '../fields';
import {
  newOwnClimbSchema,
  newOwnRouteSchema,
  ownClimbChangesSchema,
  ownClimbSchema,
  ownRouteChangesSchema,
  ownRouteSchema,
  proposalSchema,
} from './schema';

export const ownRouteApi = {
  create: {
    method: 'POST',
    path: '/own-routes',
    summary: 'Keep a private record of a ferrata that the catalogue lacks',
    access: 'member',
    body: newOwnRouteSchema,
    reply: ownRouteSchema,
  },
  edit: {
    method: 'PUT',
    path: '/own-routes/:id',
    summary: 'Change the given fields of an own route. `proposed` offers it to the moderators.',
    access: 'owner',
    params: idParams,
    body: ownRouteChangesSchema,
    reply: ownRouteSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/own-routes/:id',
    summary: 'Delete an own route and its climbs. Those that have become check-ins stay.',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
  proposals: {
    method: 'GET',
    path: '/moderation/proposals',
    summary: 'The own routes that members have proposed, oldest first',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(proposalSchema),
  },
  decide: {
    method: 'PUT',
    path: '/moderation/proposals/:id',
    summary: 'Name the route that a proposal is, which takes over its climbs. Null declines it.',
    access: 'moderator',
    params: idParams,
    body: z.object({ routeId: routeId.nullable() }),
    reply: doneSchema,
  },
} as const satisfies Endpoints;

export const ownClimbApi = {
  create: {
    method: 'POST',
    path: '/own-climbs',
    summary: 'Log a climb of an own route',
    access: 'member',
    body: newOwnClimbSchema,
    reply: ownClimbSchema,
  },
  edit: {
    method: 'PUT',
    path: '/own-climbs/:id',
    summary: 'Change the given fields of such a climb, or of the check-in that it has become',
    access: 'owner',
    params: idParams,
    body: ownClimbChangesSchema,
    reply: doneSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/own-climbs/:id',
    summary: 'Delete such a climb, or the check-in that it has become',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
