import { bundledRoutes } from '@cengia/core/catalogue';
import type { Spot } from '@cengia/core/distance';
import { type Route, routeSchema } from '@cengia/core/routes';
import type { Fix } from '@cengia/core/tracks';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

import { aGpx } from './gpx';

const METRES_A_DEGREE = 111_320;
const FOOT = { lat: 46, lng: 11 };

/** Metres east and north of an origin, the height, and the minutes that it took to get there. */
export type Move = [eastM: number, northM: number, heightM: number, minutes: number];

export function spotAt(eastM: number, northM: number, { lat, lng }: Spot = FOOT): Spot {
  return {
    lat: lat + northM / METRES_A_DEGREE,
    lng: lng + eastM / METRES_A_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}

/** A made-up ferrata that runs due north from 1,000 m, with a car park 1 km south of it. */
export function aWall(id: string, { eastM = 0, northM = 0, spanM = 300, riseM = 250 } = {}): Route {
  const [exit, parking] = [spotAt(eastM, northM + spanM), spotAt(0, -1000)];

  return routeSchema.parse({
    ...bundledRoutes[0],
    ...spotAt(eastM, northM),
    id,
    country: 'IT',
    difficulty: 4,
    startKnown: true,
    exitLat: exit.lat,
    exitLng: exit.lng,
    startAltM: 1000,
    exitAltM: 1000 + riseM,
    lengthM: Math.round(spanM * 1.2),
    parkingLat: parking.lat,
    parkingLng: parking.lng,
    landmarks: [],
  });
}

/** From `aWall`'s car park to its foot in 30 minutes, up it in 90, and down by a path in 60. */
export const TO_THE_FOOT: Move[] = [
  [0, -1000, 800, 0],
  [0, 0, 1000, 30],
];
export const UP_THE_WALL: Move = [0, 300, 1250, 90];
export const DOWN_THE_PATH: Move[] = [
  [700, 300, 1150, 20],
  [0, -1000, 800, 40],
];
export const WHOLE_DAY = [...TO_THE_FOOT, UP_THE_WALL, ...DOWN_THE_PATH];

/** The fixes of someone who makes these moves, each in a straight line. */
export function fixesOf(
  moves: Move[],
  { start = '2021-07-04T05:00:00Z', everyS = 10, origin = FOOT } = {},
): Fix[] {
  let timeMs = Date.parse(start);

  return moves.flatMap((move, index) => {
    const before = moves[index - 1] ?? move;
    const length = Math.max(1, Math.round((move[3] * 60) / everyS));

    return Array.from({ length }, (_fix, step) => {
      const at = (axis: 0 | 1 | 2): number =>
        before[axis] + ((move[axis] - before[axis]) * (step + 1)) / length;
      timeMs += Math.round((move[3] * 60_000) / length);

      return { ...spotAt(at(0), at(1), origin), heightM: at(2), timeMs };
    });
  });
}

function textsOf({ lat, lng, heightM, timeMs }: Fix): string[] {
  return [lat.toFixed(7), lng.toFixed(7), heightM?.toFixed(1) ?? '', new Date(timeMs).toJSON()];
}

export function asGpx(fixes: Fix[], title = 'Morning hike'): Buffer {
  const points = fixes
    .map(textsOf)
    .map(
      ([lat, lng, height, time]) =>
        `<trkpt lat="${lat}" lon="${lng}"><ele>${height}</ele><time>${time}</time></trkpt>`,
    );

  return Buffer.from(aGpx(`<trk><name>${title}</name><trkseg>${points.join('\n')}</trkseg></trk>`));
}

/** As Strava exports it, with spaces before its declaration. */
export function asTcx(fixes: Fix[]): Buffer {
  const points = fixes.map(textsOf).map(
    ([lat, lng, height, time]) => `<Trackpoint><Time>${time}</Time><Position>
<LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lng}</LongitudeDegrees>
</Position><AltitudeMeters>${height}</AltitudeMeters></Trackpoint>`,
  );

  return Buffer.from(`          <?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities><Activity><Lap><Track>${points.join('\n')}</Track></Lap></Activity></Activities>
</TrainingCenterDatabase>`);
}

const FIT_RECORD = 20;

export function asFit(fixes: Fix[]): Buffer {
  const { Uint32, Sint32, Uint16 } = FitBaseType;
  const semicircles = (degrees: number): number => Math.round((degrees * 2 ** 31) / 180);
  const encoder = new FitEncoder();

  for (const { lat, lng, heightM, timeMs } of fixes) {
    const time = FitEncoder.toFitTimestamp(new Date(timeMs));

    encoder.writeMessage(FIT_RECORD, [
      { number: 253, size: 4, baseType: Uint32, value: time },
      { number: 0, size: 4, baseType: Sint32, value: semicircles(lat) },
      { number: 1, size: 4, baseType: Sint32, value: semicircles(lng) },
      { number: 2, size: 2, baseType: Uint16, value: Math.round((Number(heightM) + 500) * 5) },
    ]);
  }

  return Buffer.from(encoder.close());
}
