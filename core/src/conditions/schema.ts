import { z } from 'zod';

import { day, instant, recordId, routeId } from '../fields';
import { authorSchema } from '../members';

export const CONDITIONS = [
  'dry',
  'wet_rock',
  'snow_or_ice',
  'damaged_cable',
  'rockfall',
  'crowded',
] as const;
export type Condition = (typeof CONDITIONS)[number];

/** The most check-ins that a member has for one date, and likewise reports of conditions. */
export const VISITS_A_DATE = 10;
export const VISITS_A_ROUTE_AND_DATE = 3;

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
export type ConditionReport = z.infer<typeof conditionReportSchema>;

export const conditionReportFormSchema = z.object({
  date: day,
  conditions: conditionListSchema.min(1),
});

export const newConditionReportSchema = conditionReportFormSchema.extend({ id: recordId, routeId });
export type NewConditionReport = z.infer<typeof newConditionReportSchema>;

/** What one member found on a route on one day: all that is public of a check-in or a report. */
export const sightingSchema = z.object({
  id: z.string(),
  source: z.enum(['checkIn', 'conditionReport']),
  date: day,
  conditions: conditionListSchema,
  createdAt: instant,
  author: authorSchema,
});
export type Sighting = z.infer<typeof sightingSchema>;

/** Tells a member that a moderator has hidden the conditions of their check-in or report. */
export const hiddenSightingSchema = sightingSchema.pick({ id: true });
