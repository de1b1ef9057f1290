import { instantAt, writeClockTime } from '@cengia/core/daylight';
import { blankableText, nameText } from '@cengia/core/fields';
import {
  type HomeTimes,
  type NewOuting,
  outingChangesSchema,
  placeHomeTimes,
} from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { typedTime } from '@/src/lib/plan/typed';

const PARTY_MAX = 5000;
const EXTRA_MAX = 300;

export type Arrangements = Omit<NewOuting, 'id' | 'routeIds' | 'plan'>;
type TypedArrangements = Omit<Arrangements, 'meetAt' | 'places'> &
  Record<'meetAt' | 'places', string>;

export function arrangementsSchema(t: TFunction): z.ZodType<Arrangements, TypedArrangements> {
  const { date, groupId, meetingPlace, places } = outingChangesSchema.shape;

  return z.object({
    date: date.unwrap(),
    groupId: groupId.unwrap(),
    meetAt: typedTime(t),
    meetingPlace: meetingPlace.unwrap(),
    places: z
      .string()
      .transform((typed) => (typed.trim() === '' ? null : Number(typed)))
      .pipe(places.unwrap()),
  });
}

/** What the member adds to a day's facts, for someone at home. */
export interface Telling extends HomeTimes {
  party: string;
  extra: string | null;
}
type TypedTelling = Record<'back' | 'alarm' | 'party', string> & Pick<Telling, 'extra'>;

/** A wrong time here calls out a rescue, or fails to. So none is guessed at. */
export function tellingSchema(
  t: TFunction,
  timetable: Timetable,
  now: number,
): z.ZodType<Telling, TypedTelling> {
  const { start, routes, date } = timetable;
  const time = typedTime(t).pipe(z.number(t('plan.fault.time')));

  return z
    .object({
      back: time,
      alarm: time,
      party: nameText(1, PARTY_MAX),
      extra: blankableText(EXTRA_MAX),
    })
    .transform((typed, { issues }) => {
      const { back, alarm } = placeHomeTimes(timetable, typed);

      function refuse(field: keyof HomeTimes, message: string): void {
        issues.push({ code: 'custom', path: [field], message, input: typed[field] });
      }

      if (start !== null && back <= start) {
        refuse('back', t('tellSomeone.fault.beforeStart', { time: writeClockTime(start) }));
      } else if (alarm <= back) {
        refuse('alarm', t('tellSomeone.fault.beforeBack'));
      } else if (instantAt(routes[0], date, alarm) <= now) {
        refuse('alarm', t('tellSomeone.fault.passed'));
      }

      return { ...typed, back, alarm };
    });
}
