import { randomUUID } from 'node:crypto';

import { newOutingSchema, type Outing } from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import type { Route } from '@cengia/core/routes';
import { Format, loadWords } from '@cengia/core/wording';
import { at, madeUpRoute, plannedOn, SUMMER } from '@test/support/days';
import { createInstance } from 'i18next';
import ICAL from 'ical.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { areas } from '@/src/lib/i18n/text';

import { calendarFile } from './calendar';
import { tellingSchema } from './forms';
import { homeMessage } from './homeMessage';

const { t } = loadWords(createInstance(), { areas, locale: 'en' });
const format = new Format('en-GB');

const ROUTE = madeUpRoute('tower', { name: 'Tower' });

/** It ends five hours later. */
function dayFrom(start: string, date = SUMMER, route = ROUTE): Timetable {
  return plannedOn(date, [route], { start: at(start) });
}

describe('the calendar file', () => {
  function fileFor(day: Timetable, given: Partial<Outing> = {}): string {
    const outing = newOutingSchema.parse({ ...day, id: randomUUID(), ...given }) as Outing;

    return calendarFile(t, format, outing, day);
  }

  it.each([
    ['America/Los_Angeles', SUMMER, '06:30', '20270717T043000Z', '20270717T100000Z'],
    ['Pacific/Auckland', '2027-01-16', '00:30', '20270115T233000Z', '20270116T110000Z'],
    // The clocks change between the meeting and the day's end.
    ['Europe/Rome', '2027-03-28', '01:30', '20270328T003000Z', '20270328T100000Z'],
    ['Asia/Kolkata', '2027-10-31', '01:30', '20271030T233000Z', '20271031T110000Z'],
  ])("keeps the mountain's time on a phone in %s, on %s", (zone, date, meetAt, start, end) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());

    const file = fileFor(dayFrom('07:00', date), { meetAt: at(meetAt) });

    expect(file).toContain(`DTSTART:${start}\r\nDTEND:${end}\r\n`);
  });

  it('takes the whole day where no time is known', () => {
    const day = plannedOn(SUMMER, [madeUpRoute('sparse', { approachMin: null })]);

    expect(fileFor(day)).toContain('DTSTART;VALUE=DATE:20270717\r\nSUMMARY');
  });

  it('keeps what a member typed as text', () => {
    const typed = `Bar "Toni"; 1,2\\3\rEND:VEVENT\r\nBEGIN:VEVENT $t(kit.title) ${'è🧗'.repeat(25)}`;
    const calendar = ICAL.Component.fromString(fileFor(dayFrom('07:00'), { meetingPlace: typed }));
    const events = calendar.getAllSubcomponents().map((event) => new ICAL.Event(event));
    const tidied = typed.replace(/\r\n?/g, '\n');

    expect(events.map(({ location }) => location)).toEqual([tidied]);
    expect(events[0]?.description).toContain(tidied);
  });
});

describe('telling someone', () => {
  function tell(day: Timetable, back: string, alarm: string, now = 0): string | undefined {
    const typed = { back, alarm, party: 'Ada, Bea', extra: '' };
    const { data, error } = tellingSchema(t, day, now).safeParse(typed);

    return data ? homeMessage(t, format, day, data) : error.issues[0]?.message;
  }

  const NEAREST = { kind: 'nearest_parking', name: null, lat: 46.4, lng: 11.7, altM: 900 } as const;
  const CONFIRMED = { parkingLat: 46.6, parkingLng: 11.9, parkingName: 'Pass' };

  it.each<[Partial<Route>, string]>([
    [{ ...CONFIRMED, landmarks: [NEAREST] }, 'Car park: Pass, 46.60000, 11.90000\n'],
    [{ landmarks: [NEAREST] }, '(the nearest on the map, we may use another): 46.40000, 11.70000'],
    [{}, 'Car park: not known'],
  ])('is no surer of the car park than the guide', (facts, line) => {
    expect(tell(dayFrom('07:00', SUMMER, { ...ROUTE, ...facts }), '12', '14')).toContain(line);
  });

  it("does not give the guide's car park for a day from a hut", () => {
    const day = plannedOn(SUMMER, [{ ...ROUTE, ...CONFIRMED }], { fromHut: 'Rifugio Alto' });

    expect(tell(day, '12', '14')).toMatch(/Car park: not known\nSetting off: Rifugio Alto/);
  });

  it('names the party, and the next day for a time after midnight', () => {
    expect(tell(dayFrom('17:00'), '22.30', '0:30')).toMatch(
      /Party: Ada, Bea.*back by 22:30 on Sat.*by 00:30 on Sun.*call 112/s,
    );
  });

  it.each([
    ['5', '19:00', 'You only set off at 07:00'],
    ['14:00', '6', 'This must be after you are due back'],
    ['14:00', '', 'Write a time such as 16:30'],
    ['12:00', '12:30', 'This time has passed'],
  ])('refuses %s and %s, and guesses at no other day', (back, alarm, fault) => {
    expect(tell(dayFrom('07:00'), back, alarm, Date.parse(`${SUMMER}T11:00Z`))).toBe(fault);
  });
});
