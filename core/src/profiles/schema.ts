import { z } from 'zod';

import { conditionListSchema } from '../conditions';
import { day, instant, rating, routeId } from '../fields';
import { userSchema } from '../members';
import { BADGE_CODES, gradeCountSchema, monthCountSchema } from '../scores';

export const profileSchema = userSchema.extend({
  checkInsPerMonth: z.array(monthCountSchema),
  routesPerGrade: z.array(gradeCountSchema),
  /** What the badges count beside the statistics. */
  progress: z.object({ hardRoutes: z.int(), visiblePhotos: z.int() }),
});
export type Profile = z.infer<typeof profileSchema>;

const moment = z.object({
  id: z.string(),
  /** The day of a climb. For the rest, the day in Rome on which the server got it. */
  date: day,
  createdAt: instant,
});

const onRoute = moment.extend({ routeId });

/** One step of a member's public timeline. */
export const activitySchema = z.discriminatedUnion('kind', [
  onRoute.extend({
    kind: z.literal('checkIn'),
    rating: rating.nullable(),
    conditions: conditionListSchema,
  }),
  onRoute.extend({ kind: z.literal('review'), rating, text: z.string() }),
  onRoute.extend({ kind: z.literal('tip'), text: z.string() }),
  onRoute.extend({ kind: z.literal('photo'), mediaId: z.string() }),
  moment.extend({ kind: z.literal('badge'), code: z.enum(BADGE_CODES) }),
]);
export type Activity = z.infer<typeof activitySchema>;
