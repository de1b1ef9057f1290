import { z } from 'zod';

import type { Preference } from '@/src/lib/db/preferences';

/** Whether anyone on this phone has signed in, or chosen to go on as a guest. */
export const welcomeSeen: Preference<boolean> = {
  key: 'welcomeSeen',
  scope: 'device',
  schema: z.boolean(),
  initial: false,
};
