import {
  areInOrder,
  type CheckInForm,
  checkInFormSchema,
  type ClimbTimes,
  climbTimesSchema,
  NO_DETAILS,
} from '@cengia/core/checkins';
import { readClockTime, writeClockTime } from '@cengia/core/daylight';
import { withPartners } from '@cengia/core/logbook';
import { readMinutes } from '@cengia/core/typed';
import type { Format } from '@cengia/core/wording';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { changedFields } from '@/src/utils/changedFields';
import { typedField } from '@/src/utils/typedField';

type TypedTimes = Record<keyof ClimbTimes, string>;

/** A climb as its form holds it. */
export interface TypedClimb extends Omit<CheckInForm, 'times'> {
  times: TypedTimes;
  /** Names that are typed, and not yet chips. Saving takes them too. */
  morePartners: string;
}

export type ClimbControl = Control<TypedClimb, unknown, CheckInForm>;

export function blankClimb(date: string): CheckInForm {
  return { ...NO_DETAILS, date, datePrecision: 'day', keptPrivate: false };
}

/** Just the form's fields of a record. */
export function formFieldsOf(climb: CheckInForm): CheckInForm {
  const names = checkInFormSchema.keyof().options;

  return Object.fromEntries(names.map((name) => [name, climb[name]])) as CheckInForm;
}

/** What an edit sends. A date and its precision go together. */
export function climbChanges(before: CheckInForm, after: CheckInForm): Partial<CheckInForm> {
  const changes = changedFields(before, after);
  const { date, datePrecision } = after;

  return 'date' in changes || 'datePrecision' in changes
    ? { ...changes, date, datePrecision }
    : changes;
}

export function typedClimb(format: Format, { times, ...climb }: CheckInForm): TypedClimb {
  return {
    ...climb,
    morePartners: '',
    times: {
      setOff: times?.setOff ?? '',
      atCable: times?.atCable ?? '',
      atExit: times?.atExit ?? '',
      back: times?.back ?? '',
      totalMin: times?.totalMin ? format.minutes(times.totalMin) : '',
    },
  };
}

export function typedTimesSchema(t: TFunction): z.ZodType<ClimbTimes | null, TypedTimes> {
  const clock = typedField(readClockTime, t('checkInForm.fault.time')).transform((minutes) =>
    minutes === null ? null : writeClockTime(minutes),
  );
  const totalMin = typedField(readMinutes, t('checkInForm.fault.duration')).pipe(
    climbTimesSchema.shape.totalMin.unwrap(),
  );

  return z
    .object({ setOff: clock, atCable: clock, atExit: clock, back: clock, totalMin })
    .refine(areInOrder, t('checkInForm.fault.order'))
    .transform((times) => (Object.values(times).some(Boolean) ? times : null));
}

export function typedClimbSchema(t: TFunction): z.ZodType<CheckInForm, TypedClimb> {
  return checkInFormSchema
    .extend({ times: typedTimesSchema(t), morePartners: z.string() })
    .transform(({ morePartners, ...climb }): z.input<typeof checkInFormSchema> => ({
      ...climb,
      partners: withPartners(climb.partners, morePartners),
    }))
    .pipe(checkInFormSchema);
}
