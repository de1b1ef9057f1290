import { z } from 'zod';

import type { Preference } from '@/src/lib/db/preferences';

const pickSchema = z.object({
  /** The address of the screen that opened the picker. */
  screen: z.string(),
  limit: z.int(),
  /** What was picked while the app was gone, until that screen takes it. */
  stranded: z.array(z.string()).optional(),
});

/** Android can end the app while its picker is open. This tells where the photos then belong. */
export const lastPick: Preference<z.infer<typeof pickSchema> | null> = {
  key: 'lastPick',
  scope: 'member',
  schema: pickSchema.nullable(),
  initial: null,
};
