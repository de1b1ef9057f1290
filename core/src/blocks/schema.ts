import { z } from 'zod';

import { instant } from '../fields';

/** It syncs under the blocked member's id. */
export const blockSchema = z.object({
  blockedId: z.string(),
  displayName: z.string(),
  createdAt: instant,
});
export type Block = z.infer<typeof blockSchema>;
