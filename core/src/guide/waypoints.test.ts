import { describe, expect, it } from 'vitest';

import { NOTHING_RECORDED, type RouteFacts } from '../routes';
import { routeGpx, stretchesOf, waypointsOf } from '.';

const BARE: RouteFacts = {
  ...NOTHING_RECORDED,
  name: 'Made up',
  country: 'IT',
  region: 'Veneto',
  difficulty: 3,
  lat: 46.02,
  lng: 11,
};

const KNOWN: RouteFacts = {
  ...BARE,
  startKnown: true,
  parkingLat: 46,
  parkingLng: 11,
  exitLat: 46.04,
  exitLng: 11,
};

const SPOT = { name: null, altM: null, lat: 46.01, lng: 11.01 };
const LANDMARKS: RouteFacts['landmarks'] = [
  { ...SPOT, kind: 'hut' },
  { ...SPOT, kind: 'nearest_parking' },
];

describe('waypoints', () => {
  const kindsOf = (route: RouteFacts): string[] => waypointsOf(route).map(({ kind }) => kind);

  it('come in the order of the day, and a confirmed car park replaces the nearest', () => {
    expect(kindsOf({ ...KNOWN, landmarks: LANDMARKS })).toEqual([
      'parking',
      'start',
      'exit',
      'hut',
    ]);
  });

  it('pass no guess off as a start or a car park', () => {
    expect(kindsOf({ ...BARE, landmarks: LANDMARKS })).toEqual([
      'nearest_parking',
      'somewhere',
      'hut',
    ]);
  });

  it.each([
    [2410, true],
    [2900, false],
  ])("take a summit of %i m only if it is the day's top", (altM, taken) => {
    const route: RouteFacts = {
      ...KNOWN,
      altMaxM: 2400,
      landmarks: [{ ...SPOT, kind: 'summit', altM }],
    };

    expect(kindsOf(route).includes('summit')).toBe(taken);
  });

  it("do not give a car park the height of a lift's top", () => {
    const [parking] = waypointsOf({ ...KNOWN, dayFrom: { kind: 'lift', name: null, altM: 2500 } });

    expect(parking).toMatchObject({ kind: 'parking', altM: null });
  });
});

describe('the GPX of a route', () => {
  const namesIn = (file: string): string[] =>
    [...file.matchAll(/<wpt.*?<name>(.*?)</gs)].map(([, name]) => String(name));

  it('names its waypoints, credits the map, and joins them by nothing', () => {
    const file = routeGpx({ ...KNOWN, parkingName: 'Tom & <Jerry>', startAltM: 1965 }, String);

    expect(namesIn(file)).toEqual([
      'parking: Tom &amp; &lt;Jerry&gt;',
      'start: Made up',
      'exit: Made up',
    ]);
    expect(file).toMatch(/OpenStreetMap.*<wpt lat="46.0200000" lon="11.0000000">\s*<ele>1965.0/s);
    expect(file).not.toMatch(/<trk|<rte/);
  });

  it('carries a line after them, and no start that is not known', () => {
    const segments = [[46, 46.01].map((lat) => ({ lat, lng: 11, heightM: null }))];
    const file = routeGpx({ ...BARE, landmarks: LANDMARKS }, String, {
      segments,
      creditsOsm: false,
    });

    expect(namesIn(file)).toEqual(['nearest_parking: Made up', 'hut: Made up']);
    expect(file).toMatch(/<\/wpt>\s*<trk>/);
  });
});

it.each([
  ['the cable alone', [46.02, 46.03, 46.04], 'cable 3'],
  ['a line from the car park', [46, 46.01, 46.02, 46.04, 46.05], 'walk 3, cable 3'],
  ['a whole day', [46, 46.02, 46.04, 46.01, 46], 'walk 2, cable 2, walk 3'],
  ['a day in the other direction', [46, 46.04, 46.02, 46], 'cable 4'],
  ['a line that misses the start', [46, 46.01, 46.04], 'cable 3'],
])('finds the walks in %s', (_, latitudes, expected) => {
  const line = latitudes.map((lat) => ({ lat, lng: 11 }));
  const stretches = stretchesOf(line, waypointsOf(KNOWN));

  expect(stretches.map(({ kind, points }) => `${kind} ${points.length}`).join(', ')).toBe(expected);
});
