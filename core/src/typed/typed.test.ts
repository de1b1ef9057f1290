import { describe, expect, it } from 'vitest';

import { readDayOfYear, readGrade, readMetres, readMinutes, readSpot } from '.';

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
  it.each([
    '2h 30',
    '2h30',
    '2:30',
    '2:30 h',
    '2,5 ore',
    '2 Std. 30 Min.',
    '150 min',
    '150',
    '2 ore e 30',
    '2 ore e mezza',
    'ore 2:30',
    '2 hours and 30 minutes',
    'ca. 2½ Std.',
    '2 1/2 h',
    '2 ore, 30 min',
    '2 and a half hours',
  ])('reads %s as two and a half hours', (text) => expect(readMinutes(text)).toBe(150));

  it.each([
    ['¾ h', 45],
    ['1/2 Std.', 30],
    ["un'ora e un quarto", 75],
    ['anderthalb Stunden', 90],
  ])('reads %s as %i minutes', (text, minutes) => expect(readMinutes(text)).toBe(minutes));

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

  it.each([
    'N46°33.072 E11°49.926',
    'N 46 33.072 E 11 49.926',
    '46 33 04.3 N 11 49 55.6 E',
    '46º33\'04.3"N, 11º49\'55.6"E',
    '46,5512° N, 11,8321° O',
    'Lat: 46.5512, Lon: 11.8321',
    'Lng: 11.8321, Lat: 46.5512',
    '11.8321 E, 46.5512 N',
    'E11.8321 N46.5512',
    'N46.5512E11.8321',
    '46.5512N11.8321E',
    'Breite 46,5512 Länge 11,8321',
    '46.5512 nord, 11.8321 est',
    '46°33‘04.3“N 11°49‘55.6“E',
    '\u200eGPS: +46.5512, +11.8321',
    'geo:46.5512,11.8321?z=15',
    'https://www.google.com/maps/@46.5512,11.8321,17z',
    'https://www.google.com/maps/place/Parking/@46.6,11.9,12z/data=!3m1!3d46.5512!4d11.8321',
    'https://www.google.com/maps/search/?api=1&query=46.5512%2C11.8321',
    'https://maps.apple.com/?q=Parking&ll=46.5512,11.8321',
    'https://maps.apple.com/?ll=46.6,11.9&q=46.5512,11.8321',
    'https://www.google.com/maps/dir/45.4,9.1/46.5512,11.8321/@46.0,10.5,8z',
    'https://osmand.net/map?pin=46.5512,11.8321#9/46.6/11.9',
    'https://www.openstreetmap.org/?mlat=46.5512&mlon=11.8321#map=12/46.6/11.9',
    'https://www.openstreetmap.org/#map=17/46.5512/11.8321',
    'https://mapy.com/en/turisticka?x=11.8321&y=46.5512&z=17',
  ])('finds the car park in %s', (text) =>
    expect(readSpot(text)).toEqual({
      lat: expect.closeTo(46.5512, 4),
      lng: expect.closeTo(11.8321, 4),
    }),
  );

  it.each(['36.7, -5.1', '36.7 N 5.1 W'])('reads %s as west of Greenwich', (text) =>
    expect(readSpot(text)).toEqual({ lat: 36.7, lng: -5.1 }),
  );

  it.each([
    '46,5',
    '46.5',
    '36.7 N 5.1 O',
    'https://maps.app.goo.gl/abc',
    'https://www.google.com/maps/dir/45.4,9.1/Corvara/@46.0,10.5,8z',
    "46°75' 11°48'",
    'Corvara',
  ])('refuses %s', (text) => expect(readSpot(text)).toBeUndefined());
});

describe('typing a grade', () => {
  it.each([
    ['4', 4],
    ['k 3', 3],
    ['4+', 5],
    ['K4-', 4],
    ['K3-4', 4],
    ['K3–K4', 4],
    ['3,5', 4],
    ['KS 6+', 6],
    ['a/b', 2],
    ['C/D', 4],
    ['K3 (C/D)', 4],
    ['C-D', 4],
    ['Grad C bis D', 4],
    ['D/E', 5],
    ['E/F', 6],
    ['PD', 2],
    ['AD+', 4],
    ['EEA-MD', 5],
    ['molto difficile', 5],
  ])('reads %s as K%i', (text, grade) => expect(readGrade(text)).toBe(grade));

  it.each(['', '0', '7', 'F', 'EEA', 'C/X', 'steep'])('refuses %j', (text) =>
    expect(readGrade(text)).toBeUndefined(),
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
