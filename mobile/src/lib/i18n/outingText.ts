import { writeClockTime } from '@cengia/core/daylight';
import { daysBetween } from '@cengia/core/days';
import type { Outing } from '@cengia/core/outings';
import type { Format } from '@cengia/core/wording';
import type { TFunction } from 'i18next';

const COUNTED_DAYS = 30;

export function outingName(routes: { name: string }[]): string {
  return routes.map(({ name }) => name).join(' + ');
}

/** "Tomorrow", "In 3 days", or another year. */
export function nearness(t: TFunction, date: string, today: string): string | null {
  const count = daysBetween(today, date);

  if (count === 0) return t('common.today');
  if (Math.abs(count) === 1) return t(count > 0 ? 'plan.tomorrow' : 'common.yesterday');
  if (count > 0 && count <= COUNTED_DAYS) return t('outings.inDays', { count });

  return date.slice(0, 4) === today.slice(0, 4) ? null : date.slice(0, 4);
}

/** "Saturday 17 July · In 3 days". */
export function whenText(t: TFunction, format: Format, date: string, today: string): string {
  return [format.day(date, 'spelledOut'), nearness(t, date, today) ?? []].flat().join(' · ');
}

export function meetingText(t: TFunction, { meetAt, meetingPlace }: Outing): string | null {
  const parts = [meetAt === null ? [] : writeClockTime(meetAt), meetingPlace ?? []].flat();

  return parts.length > 0 ? t('outings.meet', { details: parts.join(', ') }) : null;
}

/** "3 going · 1 maybe · 2 places left". */
export function headCountText(t: TFunction, { goingCount, people, places }: Outing): string {
  const maybe = people.filter(({ answer }) => answer === 'maybe').length;
  const left = places === null ? null : places - goingCount;

  return [
    t('outings.goingCount', { count: goingCount }),
    maybe > 0 && t('outings.maybeCount', { count: maybe }),
    left !== null && (left > 0 ? t('outings.placesLeft', { count: left }) : t('outings.full')),
  ]
    .filter(Boolean)
    .join(' · ');
}
