import { z } from 'zod';

import { instant, routeId } from '../fields';
import { routeFactsSchema } from '../routes';

export const CORRECTION_STATUSES = ['open', 'accepted', 'declined'] as const;

export const correctionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  changes: routeFactsSchema.partial(),
  status: z.enum(CORRECTION_STATUSES),
  createdAt: instant,
});
