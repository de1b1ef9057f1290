import { DAY_MIN, readClockTime } from '@cengia/core/daylight';
import { readMinutes } from '@cengia/core/routes';
import type { TFunction } from 'i18next';
import { z } from 'zod';

/** Reads what was typed into one field. A blank field is null. */
export type Typed<Value> = z.ZodType<Value | null, string>;

function blankOr(read: (typed: string) => number | null | undefined, fault: string): Typed<number> {
  return z
    .string()
    .transform((typed) => (typed.trim() === '' ? null : (read(typed) ?? NaN)))
    .pipe(z.number(fault).nullable());
}

export function typedDuration(t: TFunction): Typed<number> {
  return blankOr(readMinutes, t('plan.fault.duration')).refine(
    (minutes) => minutes === null || minutes <= DAY_MIN,
    t('plan.fault.tooLong'),
  );
}

export function typedTime(t: TFunction): Typed<number> {
  return blankOr(readClockTime, t('plan.fault.time'));
}
