import { readClockTime } from '@cengia/core/daylight';
import {
  type Plan,
  type PlannedDay,
  plannedDaySchema,
  planSchema,
  USUAL_PLAN,
} from '@cengia/core/plan';
import { readMinutes } from '@cengia/core/typed';
import { z } from 'zod';

import { carriedKey, type Preference } from '@/src/lib/db/preferences';

type TypedTimes = Partial<Record<string, string>>;

const NOTHING_TYPED: TypedTimes = {};
const STAGE_OF_FIELD = { approach: 'approach', route: 'ferrata', descent: 'back' } as const;

/** The day that is being planned from a route's page. */
export function draftOf(routeId: string): Preference<PlannedDay | null> {
  return {
    key: carriedKey(`plan:${routeId}`),
    scope: 'member',
    schema: plannedDaySchema,
    initial: null,
  };
}

/** A route's times as releases up to 0.1.3 kept them: as they were typed, readable or not. */
export function typedTimesOf(routeId: string): Preference<TypedTimes> {
  return {
    key: `outing:${routeId}`,
    scope: 'member',
    schema: z.record(z.string(), z.string()),
    initial: NOTHING_TYPED,
  };
}

export function planFromTyped(routeId: string, typed: TypedTimes): Plan {
  function minutesIn(field: string): number | undefined {
    return planSchema.shape.marginMin.unwrap().safeParse(readMinutes(typed[field] ?? '')).data;
  }

  return {
    ...USUAL_PLAN,
    marginMin: minutesIn('margin') ?? USUAL_PLAN.marginMin,
    lastLift: readClockTime(typed.lastLift ?? ''),
    stages: Object.entries(STAGE_OF_FIELD).flatMap(([field, name]) => {
      const minutes = minutesIn(field);

      return minutes === undefined ? [] : { name, routeId, after: null, minutes };
    }),
  };
}
