import { z } from 'zod';

import { instant, routeId } from '../fields';
import { POST_STATUSES } from '../reviews';

export const tipSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  text: z.string(),
  status: z.enum(POST_STATUSES),
  createdAt: instant,
});
