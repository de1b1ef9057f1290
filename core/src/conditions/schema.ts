import { z } from 'zod';

import { day, instant, routeId } from '../fields';

export const CONDITIONS = [
  'dry',
  'wet_rock',
  'snow_or_ice',
  'damaged_cable',
  'rockfall',
  'crowded',
] as const;
export type Condition = (typeof CONDITIONS)[number];

/** Each condition once, in the order that the chips show them. */
export const conditionListSchema = z
  .array(z.enum(CONDITIONS))
  .max(CONDITIONS.length)
  .overwrite((chosen) => CONDITIONS.filter((condition) => chosen.includes(condition)));

/** Conditions posted without a check-in, by someone who turned back. */
export const conditionReportSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  date: day,
  conditions: conditionListSchema,
  createdAt: instant,
});
