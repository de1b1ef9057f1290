import { z } from 'zod';

import { importId, instant, routeId } from '../fields';

/** It syncs under its route's id. */
export const favouriteSchema = z.object({
  userId: z.string(),
  routeId,
  importId,
  createdAt: instant,
});

export const favouriteKeySchema = z.object({ routeId });

export const newFavouriteSchema = favouriteKeySchema.extend({ importId });
