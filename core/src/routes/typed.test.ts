import { describe, expect, it } from 'vitest';

import { readDayOfYear, readMetres, readMinutes, readSpot } from '.';

describe('typing metres', () => {
  it.each(['2800', '2.800', '2,800', '2 800 m', '2\u202F800\u00A0m', '2’800', '2,8 km', '2799,6'])(
    'reads %s as 2,800 m',
    (text) => expect(readMetres(text)).toBe(2800),
  );

  it.each(['2,8', '300-400', '-20', '9000 ft', '28 00', '1e3', 'high'])('refuses %s', (text) =>
    expect(readMetres(text)).toBeUndefined(),
  );
});

describe('typing a time', () => {
  it.each(['2h 30', '2h30', '2:30', '2:30 h', '2,5 ore', '2 Std. 30 Min.', '150 min', '150'])(
    'reads %s as two and a half hours',
    (text) => expect(readMinutes(text)).toBe(150),
  );

  it.each(['2', '2.30', '2.30 h', '2h 75', '2-3 h', 'long'])('refuses %s', (text) =>
    expect(readMinutes(text)).toBeUndefined(),
  );
});

describe('pasting a position', () => {
  it.each([
    '46.5, 11.8',
    '46.5,11.8',
    '46,5 11,8',
    '46,5, 11,8',
    '(46.5; 11.8)',
    '46,50000° N, 11,80000° E',
    '46°30\'00.0"N 11°48′00″E',
    "N 46° 30.000' E 011° 48.000'",
  ])('reads %s', (text) => expect(readSpot(text)).toEqual({ lat: 46.5, lng: 11.8 }));

  it.each(['36.7, -5.1', '36.7 N 5.1 W'])('reads %s as west of Greenwich', (text) =>
    expect(readSpot(text)).toEqual({ lat: 36.7, lng: -5.1 }),
  );

  it.each(['46,5', '46.5', '46.5 N 11.8 O', "46°75' 11°48'", 'Corvara'])('refuses %s', (text) =>
    expect(readSpot(text)).toBeUndefined(),
  );
});

describe('typing a day of the year', () => {
  it.each(['15/5', '15.05.', '15 May', 'May 15th', '15 maggio', '15. Mai'])('reads %s', (text) =>
    expect(readDayOfYear(text)).toBe('05-15'),
  );

  it.each(['5/15', '30/2', '31 April', '15/5/2027', 'May', '15 spring'])('refuses %s', (text) =>
    expect(readDayOfYear(text)).toBeUndefined(),
  );
});
