import { type Outing, readClockTime } from '@cengia/core/daylight';
import { readMinutes } from '@cengia/core/routes';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Preference } from '@/src/lib/db/preferences';

const LONGEST_STAGE_MINUTES = 24 * 60;
const NOTHING_TYPED = {};

/** The planner's fields, as they were typed. */
export type TypedOuting = Record<keyof Outing, string>;

/** Only the fields that the member has changed, so a corrected route time still reaches them. */
export function rememberedOuting(routeId: string): Preference<Partial<TypedOuting>> {
  return {
    key: `outing:${routeId}`,
    scope: 'member',
    schema: z.record(z.string(), z.string()),
    initial: NOTHING_TYPED,
  };
}

function blankOr(
  read: (typed: string) => number | null | undefined,
  message: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((typed) => (typed.trim() === '' ? null : (read(typed) ?? NaN)))
    .pipe(z.number(message).nullable());
}

export function outingSchema(t: TFunction, sunrise: number): z.ZodType<Outing, TypedOuting> {
  const duration = blankOr(readMinutes, t('daylight.fault.duration')).refine(
    (minutes) => minutes === null || minutes <= LONGEST_STAGE_MINUTES,
    t('daylight.fault.tooLong'),
  );

  // A last lift at "4:30" means the afternoon, but that is for the member to say.
  const lastLift = blankOr(readClockTime, t('daylight.fault.time')).refine(
    (time) => time === null || time > sunrise,
    t('daylight.fault.beforeSunrise'),
  );

  return z.object({
    approach: duration,
    route: duration,
    descent: duration,
    margin: duration,
    lastLift,
  });
}
