import { z } from 'zod';

import { instant, routeId } from '../fields';

/** It syncs under its route's id. */
export const favouriteSchema = z.object({ userId: z.string(), routeId, createdAt: instant });

export const favouriteKeySchema = z.object({ routeId });
