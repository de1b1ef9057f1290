import { z } from 'zod';

import { type Endpoints, pageOf, pageQuery } from '../api';
import { idParams, instant, pathId, routeId } from '../fields';
import { authorSchema } from '../members';
import { basisSchema, routeSchema, routeValuesSchema } from '../routes';

/** `earlier` ones were made before edits were logged, so nobody knows by whom or when. */
export const EDIT_KINDS = ['added', 'edit', 'correction', 'revert', 'merge', 'earlier'] as const;

/** One entry in the log of a route's edits. */
const routeEditSchema = z.object({
  id: z.string(),
  routeId,
  kind: z.enum(EDIT_KINDS),
  /** Also null once the moderator has deleted their account. */
  editor: authorSchema.nullable(),
  createdAt: instant.nullable(),
  before: routeValuesSchema,
  after: routeValuesSchema,
  /** The names of those of `before`, and of `after`, that were estimates. */
  estimatedBefore: z.array(z.string()).default([]),
  estimatedAfter: z.array(z.string()).default([]),
  /** The same facts as they are now. */
  current: routeValuesSchema,
  /** What a revert would set them to. Null if it would change nothing. */
  revertsTo: routeValuesSchema.nullable(),
  /** Of a merge: the route that went into this one. */
  duplicate: z.object({ id: routeId, name: z.string() }).nullable(),
});
export type RouteEdit = z.infer<typeof routeEditSchema>;

export const editLogApi = {
  list: {
    method: 'GET',
    path: '/routes/:id/edits',
    summary: "The log of a route's edits, newest first",
    access: 'moderator',
    params: idParams,
    query: pageQuery,
    reply: pageOf(routeEditSchema),
  },
  revert: {
    method: 'POST',
    path: '/routes/:id/edits/:editId/revert',
    summary: 'Undo one edit. That is logged too, and can be undone in turn.',
    access: 'moderator',
    params: idParams.extend({ editId: pathId }),
    body: basisSchema,
    reply: routeSchema,
  },
} as const satisfies Endpoints;
