import { expect, it } from 'vitest';

import { clockAt, dayAt, instantAt, readClockTime, writeClockTime } from '.';

const SELLA = { country: 'IT', lat: 46.54566, lng: 11.82494 };

it.each([
  ['2027-01-08', '00:30', '2027-01-07T23:30Z'],
  ['2027-07-17', '06:30', '2027-07-17T04:30Z'],
  ['2027-03-28', '01:30', '2027-03-28T00:30Z'],
  ['2027-03-28', '03:30', '2027-03-28T01:30Z'],
  ['2027-10-31', '03:30', '2027-10-31T02:30Z'],
])("%s at %s on the mountain's clocks is %s", (day, time, inUtc) => {
  const instant = Date.parse(inUtc);

  expect(instantAt(SELLA, day, Number(readClockTime(time)))).toBe(instant);
  expect([dayAt(SELLA, instant), writeClockTime(clockAt(SELLA, instant))]).toEqual([day, time]);
});

it('counts on past midnight', () => {
  const time = clockAt(SELLA, Date.parse('2027-07-17T23:10Z'), '2027-07-17');

  expect([time, writeClockTime(time)]).toEqual([25 * 60 + 10, '01:10']);
});
