import { describe, expect, it } from 'vitest';

import { climbDate, knownDate, withWholeDate } from './dates';
import { NO_DETAILS } from './details';
import { isBareTick } from './rules';
import { checkInChangesSchema } from './schema';
import { durationsOf, NO_TIMES } from './times';

describe("a climb's date", () => {
  it.each([
    ['day', '2016-08-14', '2016-08-14'],
    ['month', '2016-08-01', '2016-08'],
    ['year', '2016-01-01', '2016'],
    ['unknown', '2016-08-14', ''],
  ] as const)('as a %s is held as %s', (precision, held, known) => {
    const date = climbDate('2016-08-14', precision);

    expect([date.date, knownDate(date)]).toEqual([held, known]);
  });

  it('becomes a day when an edit gives another date alone', () => {
    const tick = climbDate('2026-05-02', 'unknown');

    expect(withWholeDate({ date: '2019-07-03' }, tick)).toEqual(climbDate('2019-07-03', 'day'));
    expect(withWholeDate({ date: tick.date }, tick)).toEqual(tick);
    expect(withWholeDate({}, tick)).toEqual({});
  });
});

describe("a climb's times", () => {
  it('run on past midnight', () => {
    const times = { setOff: '21:30', atCable: '23:50', atExit: '02:10', back: '04:00' };

    expect(durationsOf({ ...times, totalMin: 60 })).toEqual({
      approachMin: 140,
      ferrataMin: 140,
      descentMin: 110,
      totalMin: 390,
    });
  });

  it('give only the stages whose two ends are known', () => {
    const times = { ...NO_TIMES, atCable: '08:00', atExit: '10:15', totalMin: 300 };

    expect(Object.values(durationsOf(times))).toEqual([null, 135, null, 300]);
  });

  it.each([{ setOff: '07:00', atCable: '06:30', back: '12:00' }, { back: '24:10' }])(
    'are refused as %j',
    (times) => expect(checkInChangesSchema.safeParse({ times }).success).toBe(false),
  );
});

it('takes a tick for bare only while it has no detail, conditions included', () => {
  const tick = { ...NO_DETAILS, imported: true, datePrecision: 'unknown' } as const;

  expect(isBareTick(tick)).toBe(true);
  expect(isBareTick({ ...tick, partners: ['Ada'] })).toBe(false);
  expect(isBareTick({ ...tick, conditions: ['crowded'] })).toBe(false);
});
