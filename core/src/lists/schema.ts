import { z } from 'zod';

import { instant, routeId } from '../fields';

export const listSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** Set on a group's shared list, which all of its members edit. */
  groupId: z.string().nullable(),
  name: z.string(),
  note: z.string().nullable(),
  /** Whether anyone with the link can read it, notes included. */
  shared: z.boolean(),
  position: z.int(),
  createdAt: instant,
});

export const listItemSchema = z.object({
  listId: z.string(),
  routeId,
  note: z.string().nullable(),
  position: z.int(),
});
