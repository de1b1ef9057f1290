import { bundledRoutes } from '@cengia/core/catalogue';
import { parkingOf, type Route } from '@cengia/core/routes';
import { bearingBetween } from '@cengia/core/underway';

import type { Stance } from '../standIns/walk';

type Corner = Omit<Stance, 'headingDeg'>;

/** Car park, start and exit. The pretend climber goes straight from each to the next. */
interface PretendDay {
  id: string;
  name: string;
  corners: [Corner, Corner, Corner];
}

/** Places along the day, where each whole number is a corner. */
export const STOPS = {
  'At the car park': 0,
  'On the approach': 0.5,
  'At the first cable': 1,
  'Halfway up': 1.5,
  'At the exit': 2,
  'On the way down': 2.5,
  'Back at the car': 3,
};

const DEMO_TOWER: PretendDay = {
  id: 'demo-tower',
  name: 'Demo ferrata of the Tower',
  corners: [
    { lat: 46.5712, lng: 11.8391, altitudeM: 1950 },
    { lat: 46.5805, lng: 11.8312, altitudeM: 2200 },
    { lat: 46.5848, lng: 11.8449, altitudeM: 2800 },
  ],
};

function dayOn(route: Route): PretendDay[] {
  const { id, name, lat, lng, exitLat, exitLng, startAltM, exitAltM, dayFrom } = route;
  const parking = parkingOf(route);
  if (!parking || !route.startKnown || startAltM === null) return [];

  const corners: PretendDay['corners'] = [
    { ...parking, altitudeM: dayFrom?.altM ?? startAltM },
    { lat, lng, altitudeM: startAltM },
    { lat: exitLat ?? lat, lng: exitLng ?? lng, altitudeM: exitAltM ?? startAltM },
  ];

  return [{ id, name, corners }];
}

export function pretendDays(): [PretendDay, ...PretendDay[]] {
  const real = bundledRoutes.flatMap(dayOn).sort((a, b) => a.name.localeCompare(b.name));

  return [DEMO_TOWER, ...real];
}

/** The climber faces the next corner, and then turns on the spot by `turnDeg`. */
export function stanceAlong({ corners }: PretendDay, along: number, turnDeg: number): Stance {
  const [from, to] = [0, 1].map((next) => corners[(Math.floor(along) + next) % corners.length]) as [
    Corner,
    Corner,
  ];
  const between = (name: keyof Corner): number =>
    from[name] + (to[name] - from[name]) * (along % 1);

  return {
    lat: between('lat'),
    lng: between('lng'),
    altitudeM: between('altitudeM'),
    headingDeg: (bearingBetween(from, to) + turnDeg + 360) % 360,
  };
}
