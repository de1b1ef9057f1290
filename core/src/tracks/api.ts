import { z } from 'zod';

import type { Endpoints } from '../api';
import { idParams } from '../fields';
import { routeSchema } from '../routes';
import { GPX_MAX_MEGABYTES, GPX_MIME_TYPE, leftOutSchema } from './track';

export const trackApi = {
  download: {
    method: 'GET',
    path: '/routes/:id/gpx',
    summary: "A route's track as GPX 1.1. This is where its `gpxUrl` leads.",
    access: 'public',
    params: idParams,
    reply: z.string(),
  },
  attach: {
    method: 'PUT',
    path: '/routes/:id/gpx',
    summary: `Set a route's track. The body is a file of up to ${GPX_MAX_MEGABYTES} MB, sent as \`${GPX_MIME_TYPE}\`.`,
    access: 'moderator',
    params: idParams,
    body: z.string(),
    reply: routeSchema.extend({ leftOut: leftOutSchema }),
  },
  remove: {
    method: 'DELETE',
    path: '/routes/:id/gpx',
    summary: "Remove a route's track",
    access: 'moderator',
    params: idParams,
    reply: routeSchema,
  },
} as const satisfies Endpoints;
