import { z } from 'zod';

import { DAY_MIN } from '../daylight/clock';
import { day, nameText, routeId } from '../fields';

export const PLAN_ROUTES_MAX = 6;
const HUT_NAME_MAX = 80;

/** In percent of the guide's times. */
export const PACES = { brisk: 85, steady: 100, relaxed: 125, slow: 150 } as const;
export const PACE_RANGE = { least: 60, most: 200 };

const minutes = z.int().min(0).max(DAY_MIN);

/** Minutes after midnight, on the mountain's own clocks. */
const timeOfDay = minutes.lt(DAY_MIN);

/** A stage goes by its routes and not by its place, so a time never slips onto another stage. */
const changedStageSchema = z.object({
  /** A `link` is the walk from one ferrata to the next. */
  name: z.enum(['approach', 'ferrata', 'link', 'back']),
  routeId,
  /** For a link, the route before it. For the way back of a linked day, the first route. */
  after: routeId.nullable().default(null),
  minutes,
});
export type ChangedStage = z.infer<typeof changedStageSchema>;

/** What the member has decided about a day. All the rest follows the guide as it is today. */
export const planSchema = z.object({
  /** Null takes the proposed start. */
  start: timeOfDay.nullable().default(null),
  pace: z.int().min(PACE_RANGE.least).max(PACE_RANGE.most).default(PACES.steady),
  /** Taken after each ferrata. */
  breakMin: minutes.default(30),
  /** To be left before sunset and the last lift. */
  marginMin: minutes.default(60),
  lastLift: timeOfDay.nullable().default(null),
  /** Null begins or ends the day where the guide does. */
  fromHut: nameText(1, HUT_NAME_MAX).nullable().default(null),
  toHut: nameText(1, HUT_NAME_MAX).nullable().default(null),
  stages: z
    .array(changedStageSchema)
    .max(2 * PLAN_ROUTES_MAX + 1)
    .default([]),
});
export type Plan = z.infer<typeof planSchema>;

export const USUAL_PLAN: Plan = planSchema.parse({});

/** All that a timetable is made from. An outing is one. */
export const plannedDaySchema = z.object({
  routeIds: z.array(routeId).min(1).max(PLAN_ROUTES_MAX),
  date: day,
  plan: planSchema,
});
export type PlannedDay = z.infer<typeof plannedDaySchema>;
