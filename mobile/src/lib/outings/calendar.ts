import { instantAt, MINUTE_MS } from '@cengia/core/daylight';
import { APP_SCHEME } from '@cengia/core/links';
import type { Outing } from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import type { Format } from '@cengia/core/wording';
import type { TFunction } from 'i18next';
import ICAL from 'ical.js';

import { meetingText, outingName } from '@/src/lib/i18n/outingText';
import { stopText, stopTimeText } from '@/src/lib/i18n/planText';

/** As jCal has it: the name, its parameters, the value's type, and the value. */
type Property = [string, object, string, string | number];

function text(name: string, value: string): Property {
  return [name, {}, 'text', value];
}

/** In UTC, which every calendar shows rightly wherever its owner is. */
function instant(name: string, time: number): Property {
  return [name, {}, 'date-time', `${new Date(time).toISOString().slice(0, 19)}Z`];
}

/** From the meeting to the day's end. A day with no known time is a whole day. */
function spanOf({ meetAt }: Outing, { routes, date, start, end }: Timetable): Property[] {
  const begins = Math.min(meetAt ?? Infinity, start ?? Infinity);
  if (begins === Infinity) return [['dtstart', {}, 'date', date]];

  const at = (name: string, time: number): Property =>
    instant(name, instantAt(routes[0], date, time));

  return end === null ? [at('dtstart', begins)] : [at('dtstart', begins), at('dtend', end)];
}

function descriptionOf(t: TFunction, format: Format, outing: Outing, day: Timetable): string {
  const stops = day.stops.map((stop) => {
    const { label, place } = stopText(t, day, stop);

    return `${stopTimeText(format, stop)} ${place ? `${label}: ${place}` : label}`;
  });

  return [meetingText(t, outing) ?? [], stops, t('outings.calendarNote')].flat().join('\n');
}

/** An `.ics` file. It holds no invite and no names, since calendars are often shared. */
export function calendarFile(
  t: TFunction,
  format: Format,
  outing: Outing,
  timetable: Timetable,
): string {
  const now = Date.now();

  const event: Property[] = [
    text('uid', `${outing.id}@${APP_SCHEME}`),
    instant('dtstamp', now),
    // So that a later file replaces the event that an earlier one made.
    ['sequence', {}, 'integer', Math.floor(now / MINUTE_MS)],
    ...spanOf(outing, timetable),
    text('summary', outingName(timetable.routes)),
    text('location', outing.meetingPlace ?? timetable.from.name ?? timetable.routes[0].region),
    text('description', descriptionOf(t, format, outing, timetable)),
  ];

  const header = [text('version', '2.0'), text('prodid', '-//Cengia//Outings//EN')];

  return ICAL.stringify(['vcalendar', header, [['vevent', event, []]]]);
}
