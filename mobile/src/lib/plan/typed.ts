import { DAY_MIN, readClockTime } from '@cengia/core/daylight';
import { readMinutes } from '@cengia/core/typed';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { typedField } from '@/src/utils/typedField';

/** Reads what was typed into one field. A blank field is null. */
export type Typed<Value> = z.ZodType<Value | null, string>;

export function typedDuration(t: TFunction): Typed<number> {
  return typedField(readMinutes, t('plan.fault.duration')).refine(
    (minutes) => minutes === null || minutes <= DAY_MIN,
    t('plan.fault.tooLong'),
  );
}

export function typedTime(t: TFunction): Typed<number> {
  return typedField(readClockTime, t('plan.fault.time'));
}
