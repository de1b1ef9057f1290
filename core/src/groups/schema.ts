import { z } from 'zod';

import { instant } from '../fields';

export const groupSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  /** Null on the phone until the server has the group. */
  inviteCode: z.string().nullable(),
  createdAt: instant,
});
